import { HOUR, MINUTE } from '@city-guide/contract/common/durations';
import { normalizeIP } from '@fastify/rate-limit';
import { sql } from 'kysely';
import { shifted } from '../../../platform/clock';
import type { Context } from '../../../platform/context';
import { Problem } from '../../../platform/problem';
import { say } from '../../../platform/texts';
import { hashToken } from '../accounts/members';

type Limit = { by: ('email' | 'address')[]; max: number; windowMs: number };

/** Narrowest first: a guesser who is stopped early does not use up the account's wider limit. */
const LIMITS = {
  password: [
    { by: ['email', 'address'], max: 10, windowMs: 15 * MINUTE },
    { by: ['address'], max: 100, windowMs: 15 * MINUTE },
    { by: ['email'], max: 50, windowMs: HOUR },
  ],
  signUp: [{ by: ['address'], max: 20, windowMs: HOUR }],
  reset: [
    { by: ['address'], max: 20, windowMs: HOUR },
    { by: ['email'], max: 3, windowMs: HOUR },
  ],
} satisfies Record<string, Limit[]>;

export type Attempt = { action: keyof typeof LIMITS; email: string; ip: string };

const accountKey = (action: Attempt['action'], email: string) => hashToken(`${action} ${email}`);

function limitsOn({ settings }: Context, { action, email, ip }: Attempt) {
  const who = { email, address: normalizeIP(ip) };
  const limits: Limit[] = LIMITS[action];
  return limits
    .filter(({ by }) => by.includes('email') || !settings.isDemo)
    .map((limit) => ({ ...limit, key: hashToken([action, ...limit.by.map((part) => who[part])].join(' ')) }));
}

/** Counts an attempt before it is made, so that a burst across several processes cannot outrun the limit. */
export async function countAttempt(context: Context, attempt: Attempt) {
  const now = context.clock.now();
  for (const { key, by, max, windowMs } of limitsOn(context, attempt)) {
    const account = by.includes('email') ? accountKey(attempt.action, attempt.email) : null;
    const { count, endsAt } = await context.db
      .insertInto('attempts')
      .values({ key, account, count: 1, endsAt: shifted(now, windowMs) })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet({
          count: sql`case when attempts.ends_at > ${now} then attempts.count + 1 else 1 end`,
          endsAt: sql`case when attempts.ends_at > ${now} then attempts.ends_at else excluded.ends_at end`,
        }),
      )
      .returning(['count', 'endsAt'])
      .executeTakeFirstOrThrow();
    if (count <= max) continue;
    const minutes = Math.ceil((endsAt.getTime() - now.getTime()) / MINUTE);
    throw new Problem(429, 'rate-limit', say('signIn:refusal.tooManyAttempts', { count: minutes }));
  }
}

/** A right password was no guess. */
export async function refundAttempt(context: Context, attempt: Attempt) {
  for (const { key } of limitsOn(context, attempt)) {
    await context.db
      .updateTable('attempts')
      .set({ count: sql`count - 1` })
      .where('key', '=', key)
      .execute();
  }
}

/** Guesses at a password that has been replaced no longer lock its owner out, from any address. */
export const forgetGuesses = ({ db }: Context, email: string) =>
  db.deleteFrom('attempts').where('account', '=', accountKey('password', email)).execute();
