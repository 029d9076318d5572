import { DAY, HOUR, shifted } from './clock';
import type { Trx } from './database/tables';
import type { Job } from './jobs';
import { Problem } from './problem';

/** At most `max` actions of one kind by one member in any window, which is a day at the longest. */
export type Allowance = { kind: string; max: number; windowMs: number; message: string; code?: string };

/** Makes one member's transactions take turns, so that checking a limit and adding to it are one step. */
export const holdMember = (trx: Trx, memberId: string) =>
  trx.selectFrom('members').select('id').where('id', '=', memberId).forNoKeyUpdate().execute();

/** Counts one action, or refuses it with 429. */
export async function spendAllowance(trx: Trx, memberId: string, allowance: Allowance, now: Date) {
  await holdMember(trx, memberId);
  const { spent } = await trx
    .selectFrom('memberActions')
    .select((eb) => eb.fn.countAll<number>().as('spent'))
    .where('memberId', '=', memberId)
    .where('kind', '=', allowance.kind)
    .where('at', '>', shifted(now, -allowance.windowMs))
    .executeTakeFirstOrThrow();
  if (spent >= allowance.max) throw new Problem(429, allowance.code ?? 'rate-limit', allowance.message);
  await trx.insertInto('memberActions').values({ memberId, kind: allowance.kind, at: now }).execute();
}

export const forgetOldActions: Job = {
  name: 'forget-old-actions',
  everyMs: HOUR,
  run: ({ db, clock }) =>
    db.deleteFrom('memberActions').where('at', '<', shifted(clock.now(), -DAY)).execute(),
};
