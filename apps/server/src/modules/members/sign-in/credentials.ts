import { HOUR } from '@city-guide/contract/common/durations';
import type { z } from 'zod';
import { shifted } from '../../../platform/clock';
import type { Context } from '../../../platform/context';
import { invalid, Problem } from '../../../platform/problem';
import { say } from '../../../platform/texts';
import { restoreBan } from '../accounts/kept-bans';
import { newSecret } from '../accounts/members';
import { countAttempt, refundAttempt } from './attempts';
import { authOf } from './auth';
import type { signInSchema, signUpSchema } from './fields';

export const RESET_PATH = '/account/reset';

/** Proof that a member has just shown their password. `cookie` is for better-auth alone. */
export type Identity = { memberId: string; cookie: string };

async function admit(
  context: Context,
  { response, headers }: { response: { user: { id: string; email: string } }; headers: Headers },
): Promise<Identity> {
  await restoreBan(context, response.user);
  const cookie = headers
    .getSetCookie()
    .map((line) => line.split(';')[0])
    .join('; ');
  return { memberId: response.user.id, cookie };
}

/** Turns one of better-auth's refusals into ours. Any other failure stays what it is. */
const refuseOn = (status: number, problem: Problem) => (error: { statusCode?: number }) => {
  throw error.statusCode === status ? problem : error;
};

export async function checkPassword(
  context: Context,
  { email, password }: z.output<typeof signInSchema>,
  ip: string,
) {
  const attempt = { action: 'password', email, ip } as const;
  await countAttempt(context, attempt);
  const { api } = await authOf(context);
  const result = await api
    .signInEmail({ body: { email, password }, returnHeaders: true })
    .catch(refuseOn(401, new Problem(400, 'credentials', say('signIn:refusal.credentials'))));
  await refundAttempt(context, attempt);
  return admit(context, result);
}

export async function register(
  context: Context,
  { name, email, password }: z.output<typeof signUpSchema>,
  ip: string,
) {
  await countAttempt(context, { action: 'signUp', email, ip });
  const { api } = await authOf(context);
  const taken = invalid([{ path: 'email', message: say('signIn:fault.emailTaken') }]);
  return admit(
    context,
    await api
      .signUpEmail({ body: { name, email, password }, returnHeaders: true })
      .catch(refuseOn(422, taken)),
  );
}

const resetIdentifier = (token: string) => `reset-password:${token}`;

/** A link that sets a new password once, within an hour. */
export async function issueResetLink(context: Context, memberId: string): Promise<string> {
  const { internalAdapter } = await (await authOf(context)).$context;
  const token = newSecret();
  await internalAdapter.createVerificationValue({
    identifier: resetIdentifier(token),
    value: memberId,
    expiresAt: shifted(new Date(), HOUR),
  });
  return `${context.publicUrl}${RESET_PATH}?token=${token}`;
}

export async function isLiveResetLink(context: Context, token: string) {
  const { internalAdapter } = await (await authOf(context)).$context;
  const link = await internalAdapter.findVerificationValue(resetIdentifier(token));
  return link !== null && link.expiresAt > new Date();
}

export async function setNewPassword(context: Context, token: string, newPassword: string) {
  const { api } = await authOf(context);
  await api
    .resetPassword({ body: { token, newPassword } })
    .catch(refuseOn(400, new Problem(400, 'used-link', say('signIn:refusal.usedLink'))));
}
