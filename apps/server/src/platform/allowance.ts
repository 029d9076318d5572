import { DAY, HOUR } from '@city-guide/contract/common/durations';
import type { Trx } from '../schema/tables';
import { shifted } from './clock';
import { holdMember } from './locks';
import { Problem, type CountedRefusal } from './problem';
import type { TimedTask } from './scheduler';
import { say } from './texts';

/** At most `max` actions of one kind by one member in any window, which is a day at the longest. */
export type Allowance = { kind: CountedRefusal<'allowance'>; max: number; windowMs: number; code?: string };

/** Counts one action, or refuses it with 429. A repeat on the same `subject` within the window is free. */
export async function spendAllowance(
  trx: Trx,
  memberId: string,
  allowance: Allowance,
  now: Date,
  subject: string | null = null,
) {
  await holdMember(trx, memberId);
  const { spent, repeats } = await trx
    .selectFrom('memberActions')
    .select(({ fn }) => [
      fn.countAll<number>().as('spent'),
      fn.countAll<number>().filterWhere('subject', '=', subject).as('repeats'),
    ])
    .where('memberId', '=', memberId)
    .where('kind', '=', allowance.kind)
    .where('at', '>', shifted(now, -allowance.windowMs))
    .executeTakeFirstOrThrow();
  if (repeats > 0) return;
  if (spent >= allowance.max)
    throw new Problem(
      429,
      allowance.code ?? 'rate-limit',
      say(`refusals:allowance.${allowance.kind}`, { count: allowance.max }),
    );
  await trx
    .insertInto('memberActions')
    .values({ memberId, kind: allowance.kind, subject, at: now })
    .execute();
}

export const forgetOldActions: TimedTask = {
  name: 'forget-old-actions',
  everyMs: HOUR,
  run: ({ db, clock }) =>
    db.deleteFrom('memberActions').where('at', '<', shifted(clock.now(), -DAY)).execute(),
};
