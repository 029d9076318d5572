import { HOUR } from '@city-guide/contract/common/durations';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../../../platform/context';
import { issueToken, revokeToken } from '../accounts/members';

export const OFFICE_PATH = '/backoffice';
export const OFFICE_COOKIE = 'office';

const LIFETIME_MS = 12 * HOUR;

/** The page that was asked for before signing in, if it is one of the back office's. */
export const officeAddress = (asked = '') =>
  /^\/backoffice(\/[\w-]+)*(\?[!-~]*)?$/.test(asked) ? asked : OFFICE_PATH;

/** The back office keeps an ordinary token in a cookie that only its own pages receive. */
export async function openOfficeSession({ db, publicUrl }: Context, reply: FastifyReply, memberId: string) {
  reply.setCookie(OFFICE_COOKIE, await issueToken(db, memberId, LIFETIME_MS), {
    path: OFFICE_PATH,
    httpOnly: true,
    sameSite: 'lax',
    secure: publicUrl.startsWith('https:'),
    maxAge: LIFETIME_MS / 1000,
  });
}

export async function closeOfficeSession({ db }: Context, request: FastifyRequest, reply: FastifyReply) {
  await revokeToken(db, request.cookies[OFFICE_COOKIE] ?? '');
  reply.clearCookie(OFFICE_COOKIE, { path: OFFICE_PATH });
}
