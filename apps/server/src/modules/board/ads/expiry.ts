import { BOARD_LIMITS } from '@city-guide/contract/board/limits';
import { AD_MOVES } from '@city-guide/contract/board/states';
import { DAY, MINUTE } from '@city-guide/contract/common/durations';
import { sql } from 'kysely';
import { shifted } from '../../../platform/clock';
import type { Context } from '../../../platform/context';
import { changePosts } from '../../../platform/locks';
import type { TimedTask } from '../../../platform/scheduler';
import type { Db, Trx } from '../../../schema/tables';
import { notify } from '../../members/notices/notify';
import { unlist } from '../search/indexing';

// Small enough that the embedded database answers other requests in between.
const BATCH = 200;

const title = sql<string>`content->>'title'`.as('title');

const activeUntil = (db: Db, time: Date, ownerId?: string) =>
  db
    .selectFrom('ads')
    .select('id')
    .where('status', '=', sql.lit('active'))
    .where('expiresAt', '<=', time)
    .$if(ownerId !== undefined, (query) => query.where('ownerId', '=', ownerId ?? ''))
    .limit(BATCH);

const noticesOf = (kind: 'expiring' | 'expired', ads: { id: string; ownerId: string; title: string }[]) =>
  ads.map((ad) => ({
    memberId: ad.ownerId,
    kind,
    targetType: 'ad' as const,
    targetId: ad.id,
    subject: ad.title,
  }));

/** Records a batch of expiries, of one member or of anyone, and tells the owners. Reads never wait for it. */
export async function expireDue(trx: Trx, now: Date, ownerId?: string): Promise<number> {
  const ads = await trx
    .updateTable('ads')
    .set({ status: AD_MOVES.expire.to })
    .where('id', 'in', activeUntil(trx, now, ownerId))
    .returning(['id', 'ownerId', 'expiresAt', title])
    .execute();
  if (ads.length === 0) return 0;
  await unlist(
    trx,
    ads.map((ad) => ad.id),
  );
  const move = { move: 'expire', fromStatus: 'active', toStatus: 'expired' } as const;
  const moves = ads.map((ad) => ({
    ...move,
    adId: ad.id,
    ownerId: ad.ownerId,
    at: ad.expiresAt ?? now,
    title: ad.title,
  }));
  await trx.insertInto('adMoves').values(moves).execute();
  await notify(trx, noticesOf('expired', ads), now);
  return ads.length;
}

const reminderHorizon = (now: Date) => shifted(now, BOARD_LIMITS.reminderDays * DAY);

async function remindDue(trx: Trx, now: Date, ownerId?: string): Promise<number> {
  const due = activeUntil(trx, reminderHorizon(now), ownerId)
    .where('isReminded', '=', false)
    .where('expiresAt', '>', now);
  const ads = await trx
    .updateTable('ads')
    .set({ isReminded: true })
    .where('id', 'in', due)
    .returning(['id', 'ownerId', title])
    .execute();
  await notify(trx, noticesOf('expiring', ads), now);
  return ads.length;
}

/** Brings one member's expiries and reminders up to date, so that their inbox does not wait for the job. */
export async function catchUpExpiry(context: Context, ownerId: string) {
  const now = context.clock.now();
  const due = await activeUntil(context.db, reminderHorizon(now), ownerId)
    .where((eb) => eb('isReminded', '=', false).or('expiresAt', '<=', now))
    .executeTakeFirst();
  if (!due) return;
  await changePosts(
    context,
    async (trx) => (await expireDue(trx, now, ownerId)) + (await remindDue(trx, now, ownerId)),
  );
}

export const expireAds: TimedTask = {
  name: 'expire-ads',
  everyMs: MINUTE,
  async run(context) {
    for (const step of [expireDue, remindDue]) while ((await changePosts(context, step)) === BATCH);
  },
};
