import type { FastifyRequest } from 'fastify';
import type { Context } from '../../../platform/context';
import { prepared } from '../../../platform/database/prepared';
import type { App } from '../../../platform/module';
import { Problem } from '../../../platform/problem';
import { say } from '../../../platform/texts';
import type { Db } from '../../../schema/tables';
import { hashToken } from './members';

export function findByToken(db: Db, token: string) {
  return db
    .selectFrom('accessTokens')
    .innerJoin('members', 'members.id', 'accessTokens.memberId')
    .select(['members.id', 'displayName', 'isEmployer', 'isModerator', 'bannedAt'])
    .where('hash', '=', hashToken(token))
    .where('expiresAt', '>', new Date())
    .where('revoked', 'is', null)
    .modifyEnd(prepared)
    .executeTakeFirst();
}

export type Member = NonNullable<Awaited<ReturnType<typeof findByToken>>>;

declare module 'fastify' {
  interface FastifyRequest {
    /** Null for a guest, and for the back-office key. */
    member: Member | null;
  }
}

export const bearerOf = (request: FastifyRequest) =>
  /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];

export function memberOf(request: FastifyRequest): Member {
  if (!request.member) throw new Problem(401, 'sign-in', say('refusals:member.signIn'));
  return request.member;
}

/** Sets `request.member`, and enforces each route's `config.access` before its body is read. */
export function guardApi(api: App, { db, settings }: Context) {
  const keyHash = settings.BACKOFFICE_KEY && hashToken(settings.BACKOFFICE_KEY);
  api.decorateRequest('member', null);
  api.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    const token = bearerOf(request);
    if (token && access === 'moderator' && hashToken(token) === keyHash) return;
    if (token) request.member = (await findByToken(db, token)) ?? null;
    if (!access) return;
    const member = memberOf(request);
    if (access !== 'member' && member.bannedAt)
      throw new Problem(403, 'banned', say('refusals:member.banned'));
    if (access === 'moderator' && !member.isModerator)
      throw new Problem(403, 'forbidden', say('refusals:member.notModerator'));
  });
}
