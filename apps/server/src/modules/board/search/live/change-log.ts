// Triggers on `ads` and `members` write the log, so no change to what is listed can go past it.
import { MINUTE } from '@city-guide/contract/common/durations';
import { sql } from 'kysely';
import { prepared } from '../../../../platform/database/prepared';
import type { TimedTask } from '../../../../platform/scheduler';
import type { Db } from '../../../../schema/tables';
import { hasUnbannedAuthor } from '../../../members/posts/authors';

export const BATCH = 2000;
const KEPT_CHANGES = 20_000;

const lastNumber = (db: Db) => db.selectFrom('adChanges').select((eb) => eb.fn.max('number').as('number'));

export const lastChange = async (db: Db) => (await lastNumber(db).executeTakeFirstOrThrow()).number;

/** The entry of this number, if it is still kept, and a batch of those after it. */
export const changesFrom = (db: Db, number: number) =>
  db
    .selectFrom('adChanges')
    .selectAll()
    .where('number', '>=', number)
    .orderBy('number')
    .limit(sql.lit(BATCH))
    .modifyEnd(prepared)
    .execute();

/** Active ads of sellers who are not banned. Expiry and blocks are left to each read. */
const listedAds = (db: Db) =>
  db
    .selectFrom('ads')
    .select(['id', 'memberId', 'content', 'price', 'priceType', 'previousPrice'])
    .select(['createdAt', 'publishedAt', 'expiresAt', 'position', 'firstPosition'])
    .where('status', '=', sql.lit('active'))
    .where(hasUnbannedAuthor());

export const listedAfter = (db: Db, position: number) =>
  listedAds(db).where('position', '>', position).orderBy('position').limit(BATCH).execute();

export const listedAmong = (db: Db, ids: string[]) =>
  listedAds(db)
    .where('id', '=', sql<string>`any(${ids})`)
    .orderBy('position')
    .execute();

export const forgetOldChanges: TimedTask = {
  name: 'forget-old-ad-changes',
  everyMs: MINUTE,
  run: ({ db }) =>
    db
      .deleteFrom('adChanges')
      .where('number', '<', sql<number>`${lastNumber(db)} - ${KEPT_CHANGES}`)
      .execute(),
};
