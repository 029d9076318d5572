import { PHOTO_LIMITS } from '@city-guide/contract/board/limits';
import { DAY } from '@city-guide/contract/common/durations';
import { spendAllowance, type Allowance } from '../../../platform/allowance';
import type { Context } from '../../../platform/context';
import { newId } from '../../../platform/ids';
import { photoKeys } from './addresses';
import { compareWithOthers } from './likeness';

const UPLOADS: Allowance = { kind: 'photo-upload', max: PHOTO_LIMITS.uploadsPerDay, windowMs: DAY };

/** The row goes in before the files, so that whatever a crash leaves behind is found and swept. */
export async function storePhoto(
  { db, clock, photos }: Context,
  memberId: string,
  files: { full: Buffer; thumb: Buffer },
) {
  const id = newId();
  const looks = await compareWithOthers(db, files.thumb);
  await db.transaction().execute(async (trx) => {
    const createdAt = clock.now();
    await spendAllowance(trx, memberId, UPLOADS, createdAt);
    await trx
      .insertInto('photos')
      .values({ id, memberId, ...looks, wasAttached: false, createdAt })
      .execute();
  });
  const keys = photoKeys(id);
  await Promise.all([photos.put(keys.full, files.full), photos.put(keys.thumb, files.thumb)]);
  return id;
}
