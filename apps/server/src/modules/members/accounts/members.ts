import { DAY } from '@city-guide/contract/common/durations';
import { createHash, randomBytes } from 'node:crypto';
import { shifted } from '../../../platform/clock';
import { newId } from '../../../platform/ids';
import { Problem } from '../../../platform/problem';
import { say } from '../../../platform/texts';
import type { Db, Trx } from '../../../schema/tables';

export const TOKEN_LIFETIME_MS = 180 * DAY;

export const newSecret = () => randomBytes(32).toString('base64url');

export const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url');

/** Makes members who have accepted the terms and have no password, for the demo and for tests. */
export async function createMembers(db: Db, displayNames: string[], now: Date): Promise<string[]> {
  const rows = displayNames.map((displayName) => ({ id: newId(), displayName, createdAt: now }));
  await db.insertInto('members').values(rows).execute();
  return rows.map((row) => row.id);
}

/** Tokens keep real time, whatever the demo does to the rules' clock. */
export async function issueToken(db: Db, memberId: string, lifetimeMs = TOKEN_LIFETIME_MS): Promise<string> {
  const token = newSecret();
  await db
    .insertInto('accessTokens')
    .values({ id: newId(), hash: hashToken(token), memberId, expiresAt: shifted(new Date(), lifetimeMs) })
    .execute();
  return token;
}

export async function revokeToken(db: Db, token: string) {
  await db.deleteFrom('accessTokens').where('hash', '=', hashToken(token)).execute();
}

/** Ends every token, unused code and reset link of a member. */
export async function revokeAllAccess(db: Db, memberId: string) {
  await db.deleteFrom('accessTokens').where('memberId', '=', memberId).execute();
  await db.deleteFrom('signInSessions').where('memberId', '=', memberId).execute();
  await db
    .deleteFrom('oneTimeCodes')
    .where((eb) => eb(eb.fn('strpos', ['value', eb.val(memberId)]), '>', 0))
    .execute();
}

/** Call it in `changePosts`, before a member stops being a moderator in any way. */
export async function refuseLastModerator(trx: Trx, memberId: string) {
  const [first, second] = await trx
    .selectFrom('members')
    .select('id')
    .where('isModerator', '=', true)
    .limit(2)
    .execute();
  if (first?.id === memberId && !second)
    throw new Problem(409, 'last-moderator', say('refusals:member.lastModerator'));
}
