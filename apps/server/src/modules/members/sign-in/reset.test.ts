import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { codeFlow, newAccount, visit } from '../../../test/browser';
import { newModerator } from '../../../test/office';
import { startTestServer } from '../../../test/server';

const mails = [];
let isMailDown = false;
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS', 'AUTH'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith('bounce') ? new Error('No such mailbox') : undefined),
  onConnect: (_session, done) => done(isMailDown ? new Error('Closed') : undefined),
  async onData(stream, session, done) {
    const body = (await text(stream)).replaceAll('=\r\n', '').replaceAll('=3D', '=');
    mails.push({ to: session.envelope.rcptTo[0].address, link: body.match(/http\S+token=\S+/)[0] });
    done();
  },
});
let server;

beforeAll(async () => {
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  server = await startTestServer({ env: { SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}` } });
});
afterAll(async () => {
  await server.stop();
  smtp.close();
});

const ask = (email) => visit(`${server.url}/account/forgot`, { email });

test('a mailed link sets a new password once, and ends all earlier access', async () => {
  const account = newAccount();
  const flow = codeFlow(server.url);
  const token = await flow.token('sign-up', account);
  const unusedCode = await flow.submit('sign-in', account);
  await ask(account.email);
  await ask(account.email);
  await vi.waitFor(() => expect(mails.map(({ to }) => to)).toEqual([account.email, account.email]), 20_000);

  const password = 'a new and longer one';
  expect((await visit(mails[0].link, { password: 'short' })).text).toContain('Use at least 8');
  const doubleTap = await Promise.all([1, 2].map(() => visit(mails[0].link, { password })));
  for (const { text } of doubleTap) expect(text).toContain('Password changed');
  for (const { link } of mails) {
    for (const { text } of [await visit(link), await visit(link, { password: 'yet another one' })]) {
      expect(text).toMatch(/already used.*href="\/account\/forgot"/);
      expect(text).not.toContain('<form');
    }
  }
  expect((await server.call('GET', '/me', { token })).status).toBe(401);
  expect((await flow.exchange(unusedCode.location)).status).toBe(400);
  expect((await flow.submit('sign-in', account)).status).toBe(400);
  expect((await flow.submit('sign-in', { ...account, password })).status).toBe(303);
});

test('an unknown address gets the same answer, three times an hour', async () => {
  const { email } = newAccount();
  for (let turn = 0; turn < 3; turn++) expect((await ask(email)).text).toContain('Check your email');
  expect((await ask(email)).status).toBe(429);
  expect(mails.map(({ to }) => to)).not.toContain(email);
});

test('moderators see a failed mail, and may issue a link only while mail fails, of which the member is told', async () => {
  const office = await newModerator(server);
  const account = { ...newAccount(), email: 'bounce@example.com' };
  const token = await codeFlow(server.url).token('sign-up', account);
  const member = await server.get('/me', token);
  await server.ok('PUT', '/me/notice-settings', {
    token,
    body: { moderation: false, expiry: false, savedSearches: false },
  });
  const issue = ({ id }) => office.send(`/members/${id}`, { action: 'reset-link' });
  expect((await issue(member)).status).toBe(409);

  await ask(account.email);
  await vi.waitFor(
    async () => expect((await office.open('')).text).toMatch(/Email failed.*EENVELOPE 550/),
    20_000,
  );
  const [link] = (await issue(member)).text.match(/http[^"]+token=[^"]+/);
  expect(await server.all('/me/notices', token)).toMatchObject([{ kind: 'password-link' }]);
  expect((await visit(link, { password: 'another password' })).text).toContain('Password changed');
  expect((await office.open('')).text).not.toContain('Email failed');

  isMailDown = true;
  expect((await issue(await server.member())).status).toBe(200);
});
