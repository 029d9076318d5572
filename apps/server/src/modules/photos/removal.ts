import { PHOTO_LIMITS } from '@city-guide/contract/board/limits';
import { DAY, MINUTE, shifted } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Job } from '../../platform/jobs';
import { changeBoard } from '../ads/board-lock';
import { photoKeys } from './addresses';

const BATCH = 50;

/** Removes the files of discarded photos, then their rows. It never fails its caller: the job tries again. */
export async function removeDiscardedPhotos({ db, photos, log }: Context) {
  try {
    for (;;) {
      const rows = await db
        .selectFrom('photos')
        .select('id')
        .where('memberId', 'is', null)
        .limit(BATCH)
        .execute();
      if (rows.length === 0) return;
      const ids = rows.map((row) => row.id);
      await Promise.all(ids.flatMap((id) => Object.values(photoKeys(id))).map((key) => photos.remove(key)));
      await db.deleteFrom('photos').where('id', 'in', ids).execute();
    }
  } catch (err) {
    log.error({ err }, 'Discarded photos could not be removed');
  }
}

export const sweepPhotos: Job = {
  name: 'sweep-photos',
  everyMs: 10 * MINUTE,
  async run(context) {
    await changeBoard(context, (trx, now) =>
      trx
        .updateTable('photos')
        .set({ memberId: null })
        .where('wasAttached', '=', false)
        .where('createdAt', '<', shifted(now, -PHOTO_LIMITS.graceDays * DAY))
        .execute(),
    );
    await removeDiscardedPhotos(context);
  },
};
