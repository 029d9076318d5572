import { appReturnAddress, returnPath } from '@city-guide/contract/members/sign-in';
import type { Context } from '../../../platform/context';
import { newId } from '../../../platform/ids';
import { storeValueOnce } from '../../../platform/stored-values';
import { hashToken, newSecret, revokeAllAccess, TOKEN_LIFETIME_MS } from '../accounts/members';
import { forgetGuesses } from './attempts';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from './fields';
import { forgetMailFailure } from './mail-failures';

export const SIGN_IN_PATH = '/account/sign-in';
export const BAD_LINK_PATH = '/account/bad-link';

const LOOPBACK_NAMES = ['127.0.0.1', 'localhost'];
const CODE_LIFETIME_S = 300;

/** Where the web app runs. A local server is reached under either name of the loopback address. */
export function webOrigins(publicUrl: string): string[] {
  const { hostname } = new URL(publicUrl);
  return LOOPBACK_NAMES.includes(hostname)
    ? LOOPBACK_NAMES.map((name) => publicUrl.replace(hostname, name))
    : [publicUrl];
}

async function createAuth(context: Context) {
  const { db, publicUrl, log } = context;
  const [{ betterAuth }, { oauthProvider }, secret] = await Promise.all([
    import('better-auth'),
    import('@better-auth/oauth-provider'),
    storeValueOnce(db, 'auth-secret', newSecret()),
  ]);
  const returnAddresses = [appReturnAddress, ...webOrigins(publicUrl).map((origin) => origin + returnPath)];

  return betterAuth({
    secret,
    baseURL: publicUrl,
    database: { db, type: 'postgres', transaction: true },
    telemetry: { enabled: false },
    // Its limiter sees only calls over HTTP. The forms count their attempts in `attempts.ts`.
    rateLimit: { enabled: false },
    // Its details and its lower levels can hold email addresses.
    logger: { level: 'error', log: (_level, message) => log.debug(message) },
    onAPIError: { errorURL: BAD_LINK_PATH },
    advanced: {
      // The tables leave out the columns of features that are not reachable here.
      database: { generateId: newId, validateSchema: false },
      ipAddress: { disableIpTracking: true },
    },
    user: { modelName: 'members', fields: { name: 'displayName', image: 'avatarUrl' } },
    account: { modelName: 'credentials', fields: { userId: 'memberId' } },
    // A session never reaches a browser. It only has to outlive the code that it earned.
    session: {
      modelName: 'signInSessions',
      fields: { userId: 'memberId' },
      expiresIn: 2 * CODE_LIFETIME_S,
      disableSessionRefresh: true,
    },
    verification: { modelName: 'oneTimeCodes', storeIdentifier: 'hashed' },
    emailAndPassword: {
      enabled: true,
      minPasswordLength: MIN_PASSWORD_LENGTH,
      maxPasswordLength: MAX_PASSWORD_LENGTH,
      async onPasswordReset({ user }) {
        await revokeAllAccess(db, user.id);
        await forgetGuesses(context, user.email);
        await forgetMailFailure(db, user.id);
      },
    },
    plugins: [
      oauthProvider({
        loginPage: SIGN_IN_PATH,
        consentPage: BAD_LINK_PATH,
        scopes: ['member'],
        grantTypes: ['authorization_code'],
        disableJwtPlugin: true,
        clientPrivileges: () => false,
        // The default would accept any port on loopback.
        validateRedirectUri: (uri) => returnAddresses.includes(uri),
        allowInsecureRedirectUri: (url) => returnAddresses.includes(url.href),
        codeExpiresIn: CODE_LIFETIME_S,
        accessTokenExpiresIn: TOKEN_LIFETIME_MS / 1000,
        storeTokens: { hash: hashToken },
        schema: {
          oauthAccessToken: { modelName: 'accessTokens', fields: { token: 'hash', userId: 'memberId' } },
        },
      }),
    ],
  });
}

const instances = new WeakMap<Context, Awaited<ReturnType<typeof createAuth>>>();

/** better-auth is loaded by the first sign-in, since it is large and bearer tokens are checked without it. */
export async function authOf(context: Context) {
  const auth = instances.get(context) ?? (await createAuth(context));
  instances.set(context, auth);
  return auth;
}
