import { API_PREFIX } from '@city-guide/contract/routes/route';
import type { FastifyRequest } from 'fastify';
import { hash } from 'node:crypto';
import { newId } from '../../../platform/ids';
import { holdMember } from '../../../platform/locks';
import { Problem } from '../../../platform/problem';
import { say } from '../../../platform/texts';
import type { Keyed } from '../../../schema/keyed';
import type { Trx } from '../../../schema/tables';
import { memberOf } from '../accounts/access';

/** One member's request to post something, with its `Idempotency-Key` if it has one. */
export type Attempt<Input> = { memberId: string; input: Input; key?: string };

/** A request to change a post, with the revision that it was made on if it names one. */
export type Revision<Input> = { memberId: string; input: Input; id: string; revision?: number };

export const attemptOf = <Input>(
  request: FastifyRequest & { headers: { 'idempotency-key'?: string } },
  input: Input,
): Attempt<Input> => ({ memberId: memberOf(request).id, input, key: request.headers['idempotency-key'] });

export const revisionOf = <Input>(
  request: FastifyRequest & { params: { id: string }; query: { revision?: number } },
  input: Input,
): Revision<Input> => ({
  memberId: memberOf(request).id,
  input,
  id: request.params.id,
  revision: request.query.revision,
});

/** The columns by which a list of a member's own posts is narrowed. */
export const ownPostsFilter = (request: FastifyRequest & { query: { id?: string; key?: string } }) => ({
  memberId: memberOf(request).id,
  id: request.query.id,
  idempotencyKey: request.query.key,
});

/** Inserts a post and gives its id, unless an earlier try with the same key has made it already. */
export async function createOnce(
  trx: Trx,
  table: 'ads' | 'comments' | 'resumes' | 'vacancies',
  { memberId, input, key }: Attempt<unknown>,
  insert: (stamp: Keyed & { id: string; memberId: string }) => Promise<unknown>,
): Promise<string> {
  const requestDigest = key ? hash('sha256', JSON.stringify(input), 'base64url') : null;
  if (key) {
    await holdMember(trx, memberId);
    const earlier = await trx
      .selectFrom(table)
      .select(['id', 'requestDigest'])
      .where('memberId', '=', memberId)
      .where('idempotencyKey', '=', key)
      .executeTakeFirst();
    if (earlier?.requestDigest === requestDigest) return earlier.id;
    if (earlier) {
      const problem = new Problem(422, 'idempotency-conflict', say('refusals:request.keyInUse'));
      throw Object.assign(problem, { instance: `${API_PREFIX}/${table}/${earlier.id}` });
    }
  }
  const id = newId();
  await insert({ id, memberId, idempotencyKey: key || null, requestDigest });
  return id;
}

/** Refuses a change whose author saw something else than is stored. What they do not name is not compared. */
export function requireSeen<Value>(stored: Value, seen: Value | undefined) {
  if (seen !== undefined && seen !== stored)
    throw new Problem(409, 'stale-revision', say('refusals:request.stale'));
}
