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

// Small enough that the embedded database answers other requests in between.
const BATCH = 200;

const title = sql<string>`content->>'title'`.as('title');

const activeUntil = (db: Db, time: Date, memberId?: string) =>
  db
    .selectFrom('ads')
    .select('id')
    .where('status', '=', sql.lit('active'))
    .where('expiresAt', '<=', time)
    .$if(memberId !== undefined, (query) => query.where('memberId', '=', memberId ?? ''))
    .limit(BATCH);

const noticesOf = (kind: 'expiring' | 'expired', ads: { id: string; memberId: string; title: string }[]) =>
  ads.map((ad) => ({
    memberId: ad.memberId,
    kind,
    targetType: 'ad' as const,
    targetId: ad.id,
    subject: ad.title,
  }));

/** Records a batch of expiries, of one member or of anyone, and tells the owners. Reads never wait for it. */
export async function expireDue(trx: Trx, now: Date, memberId?: string): Promise<number> {
  const ads = await trx
    .updateTable('ads')
    .set({ status: AD_MOVES.expire.to })
    .where('id', 'in', activeUntil(trx, now, memberId))
    .returning(['id', 'memberId', 'expiresAt', title])
    .execute();
  if (ads.length === 0) return 0;
  const move = { move: 'expire', fromStatus: 'active', toStatus: 'expired' } as const;
  const moves = ads.map((ad) => ({
    ...move,
    adId: ad.id,
    memberId: ad.memberId,
    at: ad.expiresAt ?? now,
    title: ad.title,
  }));
  await trx.insertInto('adMoves').values(moves).execute();
  await notify(trx, noticesOf('expired', ads), now);
  return ads.length;
}

const reminderHorizon = (now: Date) => shifted(now, BOARD_LIMITS.reminderDays * DAY);

async function remindDue(trx: Trx, now: Date, memberId?: string): Promise<number> {
  const due = activeUntil(trx, reminderHorizon(now), memberId)
    .where('isReminded', '=', false)
    .where('expiresAt', '>', now);
  const ads = await trx
    .updateTable('ads')
    .set({ isReminded: true })
    .where('id', 'in', due)
    .returning(['id', 'memberId', title])
    .execute();
  await notify(trx, noticesOf('expiring', ads), now);
  return ads.length;
}

/** Brings one member's expiries and reminders up to date, so that their inbox does not wait for the job. */
export async function catchUpExpiry(context: Context, memberId: string) {
  const now = context.clock.now();
  const due = await activeUntil(context.db, reminderHorizon(now), memberId)
    .where((eb) => eb('isReminded', '=', false).or('expiresAt', '<=', now))
    .executeTakeFirst();
  if (!due) return;
  await changePosts(
    context,
    async (trx) => (await expireDue(trx, now, memberId)) + (await remindDue(trx, now, memberId)),
  );
}

export const expireAds: TimedTask = {
  name: 'expire-ads',
  everyMs: MINUTE,
  async run(context) {
    for (const step of [expireDue, remindDue]) while ((await changePosts(context, step)) === BATCH);
  },
};
