import { PHOTO_LIMITS } from '@city-guide/contract/board/limits';
import { DAY, MINUTE } from '@city-guide/contract/common/durations';
import { shifted } from '../../../platform/clock';
import type { Context } from '../../../platform/context';
import { newId } from '../../../platform/ids';
import { changePosts } from '../../../platform/locks';
import type { TimedTask } from '../../../platform/scheduler';
import type { Db } from '../../../schema/tables';
import { photoKeys } from './addresses';

const BATCH = 50;
const HOLD = 'photo-hold:';

const liveHolds = (db: Db) =>
  db
    .selectFrom('jobRuns')
    .select('name')
    .where('name', 'like', `${HOLD}%`)
    .where('startedAt', '>', shifted(new Date(), -10 * MINUTE));

/** Keeps every process from removing photos while `work` copies them. The hold of a killed process lapses. */
export async function holdingPhotos<Result>(db: Db, work: () => Promise<Result>): Promise<Result> {
  const name = HOLD + newId();
  await db.insertInto('jobRuns').values({ name, startedAt: new Date() }).execute();
  const renew = () =>
    db.updateTable('jobRuns').set({ startedAt: new Date() }).where('name', '=', name).execute();
  const timer = setInterval(() => renew().catch(() => {}), MINUTE);
  try {
    return await work();
  } finally {
    clearInterval(timer);
    await db.deleteFrom('jobRuns').where('name', '=', name).execute();
  }
}

/** Removes the files of discarded photos, then their rows. It never fails its caller: the job tries again. */
export async function removeDiscardedPhotos({ db, photos, log }: Context) {
  try {
    for (;;) {
      const rows = await db
        .selectFrom('photos')
        .select('id')
        .where('memberId', 'is', null)
        .where(({ not, exists }) => not(exists(liveHolds(db))))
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

export const sweepPhotos: TimedTask = {
  name: 'sweep-photos',
  everyMs: 10 * MINUTE,
  async run(context) {
    await changePosts(context, (trx, now) =>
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
