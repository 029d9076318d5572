import { createHmac, randomBytes } from 'node:crypto';
import type { Context } from './context';
import { storeValueOnce } from './stored-values';

const keys = new WeakMap<Context, string>();

/** The key is made once and kept in the database, so all processes and a restored backup agree. */
export async function loadHashKey(context: Context) {
  keys.set(context, await storeValueOnce(context.db, 'hash-key', randomBytes(32).toString('base64url')));
}

/** A hash that only this server can make. Those of different purposes have nothing in common. */
export function keyedHash(context: Context, purpose: string, text: string): string {
  const key = keys.get(context);
  if (!key) throw new Error('The hash key is not loaded yet');
  return createHmac('sha256', key).update(`${purpose} ${text}`).digest('base64url');
}
