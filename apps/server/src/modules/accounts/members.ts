import { createHash, randomBytes } from 'node:crypto';
import type { Db } from '../../platform/database/tables';
import { newId } from '../../platform/ids';

export const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url');

/** Makes members who have accepted the terms and have no password, for the demo and for tests. */
export async function createMembers(db: Db, displayNames: string[], now: Date): Promise<string[]> {
  const rows = displayNames.map((displayName) => ({ id: newId(), displayName, createdAt: now }));
  await db.insertInto('members').values(rows).execute();
  return rows.map((row) => row.id);
}

export async function issueToken(db: Db, memberId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('accessTokens')
    .values({ hash: hashToken(token), memberId })
    .execute();
  return token;
}
