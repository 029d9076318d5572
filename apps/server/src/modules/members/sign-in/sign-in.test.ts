import { MINUTE } from '@city-guide/contract/common/durations';
import { describe, expect, onTestFinished, test } from 'vitest';
import { codeFlow, newAccount, visit } from '../../../test/browser';
import { serverForTests } from '../../../test/server';
import { startTestServer } from '../../../test/start';
import { hashToken } from '../accounts/members';

const server = serverForTests();
const statusOfMe = async (token) => (await server.call('GET', '/me', { token })).status;

async function signedUp() {
  const account = newAccount();
  return { account, token: await codeFlow(server.url).token('sign-up', account) };
}

describe('the code flow', () => {
  test('leads from the form back to the app with a code that buys a token', async () => {
    const flow = codeFlow(server.url);
    const form = await visit((await flow.start()).location);
    expect(form.text).toContain('Create an account');
    expect(form.headers.get('content-security-policy')).toContain("default-src 'none'");
    expect(form.headers.get('cross-origin-opener-policy')).toBeNull();

    const account = newAccount();
    const back = await flow.submit('sign-up', { ...account, email: ` ${account.email.toUpperCase()} ` });
    expect(back.location).toMatch(/^cityguide:\/\/auth\/callback\?code=\w+&state=the-state/);
    expect(back.headers.get('set-cookie')).toBeNull();
    const { token } = await flow.exchange(back.location);
    expect(await server.get('/me', token)).toMatchObject({
      email: account.email,
      isModerator: false,
      banReason: null,
    });
  });

  test.each(['127.0.0.1', 'localhost'])('returns to the web app on %s', async (host) => {
    const redirect_uri = `${server.url.replace('127.0.0.1', host)}/auth/callback`;
    expect(
      await statusOfMe(await codeFlow(server.url, { redirect_uri }).token('sign-up', newAccount())),
    ).toBe(200);
  });

  test('gives no code to an address that is not on the list, or to another client', async () => {
    const { account } = await signedUp();
    const wrong = [
      { redirect_uri: `${server.url}/auth/callback/more` },
      { redirect_uri: 'http://127.0.0.1/auth/callback' },
      { redirect_uri: 'cityguide://other' },
      { client_id: 'other' },
    ];
    for (const overrides of wrong) {
      const flow = codeFlow(server.url, overrides);
      expect((await flow.start()).location).toContain(`${server.url}/account/bad-link`);
      expect((await flow.submit('sign-in', account)).location).toContain(`${server.url}/account/bad-link`);
    }
  });

  test('requires PKCE, and a code works once', async () => {
    const plain = await codeFlow(server.url, { code_challenge_method: 'plain' }).start();
    expect(plain.location).toContain('error=invalid_request');

    const flow = codeFlow(server.url);
    const { location } = await flow.submit('sign-up', newAccount());
    expect((await flow.exchange(location, 'x'.repeat(48))).status).toBe(400);
    const { token } = await flow.exchange(location);
    expect(await statusOfMe(token)).toBe(200);
    expect((await flow.exchange(location)).status).toBe(400);
    expect(await statusOfMe(token)).toBe(401);
  });

  test.each(['sign-up/email', 'sign-in/email', 'oauth2/register', 'oauth2/create-client', 'update-user'])(
    'does not expose /api/auth/%s',
    async (path) => expect((await visit(`${server.url}/api/auth/${path}`, {})).status).toBe(404),
  );
});

describe('the forms', () => {
  test('name every faulty field and keep what was typed, but for the password', async () => {
    const form = { name: '"><b>Sample', email: 'nobody', password: 'tiny-1' };
    const { status, text } = await codeFlow(server.url).submit('sign-up', form);
    expect(status).toBe(400);
    for (const part of ['Enter an email address', 'Use at least 8', 'Accept the terms', 'value="nobody"'])
      expect(text).toContain(part);
    expect(text).not.toMatch(/<b>|tiny-1/);
  });

  test('refuse a second account for one email', async () => {
    const { account } = await signedUp();
    expect((await codeFlow(server.url).submit('sign-up', account)).text).toContain('already has an account');
  });

  test('let both halves of a double tap on Create account in', async () => {
    const [flow, account] = [codeFlow(server.url), newAccount()];
    for (const token of await Promise.all([1, 2].map(() => flow.token('sign-up', account))))
      expect((await server.get('/me', token)).email).toBe(account.email);
  });

  test('lead back to the back-office page that was asked for, and nowhere else', async () => {
    const { account } = await signedUp();
    const asked = `${server.url}/backoffice/ads?q=green%20sofa`;
    expect((await visit((await visit(asked)).location, account)).location).toBe(asked);
    for (const next of ['//other.example', 'https://other.example/backoffice', '/backoffice/../terms']) {
      const { location } = await visit(
        `${server.url}/account/sign-in?${new URLSearchParams({ next })}`,
        account,
      );
      expect(location).toBe(`${server.url}/backoffice`);
    }
  });

  test('refuse a post from another site', async () => {
    for (const headers of [{ 'sec-fetch-site': 'cross-site' }, { origin: 'https://other.example' }]) {
      expect((await visit(`${server.url}/account/sign-up`, newAccount(), headers)).status).toBe(403);
    }
  });

  test('allow ten wrong passwords, even at once, and more after the wait', async () => {
    const { account } = await signedUp();
    const flow = codeFlow(server.url);
    const guesses = await Promise.all(
      Array.from({ length: 14 }, () => flow.submit('sign-in', { ...account, password: 'wrong' })),
    );
    expect(guesses.filter(({ text }) => text.includes('password is wrong'))).toHaveLength(10);
    expect((await flow.submit('sign-in', account)).status).toBe(429);
    await server.setClock(Date.now() + 16 * MINUTE);
    expect(await statusOfMe(await flow.token('sign-in', account))).toBe(200);
  });
});

describe('a token', () => {
  test('ends at sign-out, and leaves other devices signed in', async () => {
    const { account, token } = await signedUp();
    const other = await codeFlow(server.url).token('sign-in', account);
    await server.ok('POST', '/me/sign-out', { token });
    expect([await statusOfMe(token), await statusOfMe(other)]).toEqual([401, 200]);
  });

  test.each(['expiresAt', 'revoked'])('ends once its %s has passed', async (column) => {
    const { token } = await signedUp();
    await server.db
      .updateTable('accessTokens')
      .set({ [column]: new Date() })
      .where('hash', '=', hashToken(token))
      .execute();
    expect(await statusOfMe(token)).toBe(401);
  });
});

test('the printed link makes one moderator, once', async () => {
  const link = server.notes.join('\n').match(/http\S+invitation=\S+/)[0];
  expect((await visit(`${link}x`)).status).toBe(410);
  const account = newAccount();
  const [joined, secondTap] = await Promise.all([visit(link, account), visit(link, account)]);
  expect([joined.location, secondTap.location]).toEqual(Array(2).fill(`${server.url}/backoffice`));
  expect(joined.headers.get('set-cookie')).toMatch(/Path=\/backoffice; HttpOnly; SameSite=Lax/);
  expect((await server.get('/me', await codeFlow(server.url).token('sign-in', account))).isModerator).toBe(
    true,
  );
  expect((await visit(link, newAccount())).status).toBe(410);
});

test.each(['https://guide.example', 'http://guide.example:4000'])(
  'at %s, only that address is returned to',
  async (PUBLIC_URL) => {
    const city = await startTestServer({ mode: 'start', env: { PUBLIC_URL } });
    onTestFinished(() => city.stop());
    const account = newAccount();
    const token = await codeFlow(city.url, { redirect_uri: `${PUBLIC_URL}/auth/callback` }).token(
      'sign-up',
      account,
    );
    expect((await city.get('/me', token)).email).toBe(account.email);
    const local = await codeFlow(city.url, { redirect_uri: `${city.url}/auth/callback` }).start();
    expect(local.location).toContain('/account/bad-link');
    const { headers } = await visit(`${city.url}/account/sign-in`, account);
    expect(headers.get('set-cookie').includes('Secure')).toBe(PUBLIC_URL.startsWith('https'));
  },
);
