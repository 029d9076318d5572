import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { codeFlow, newAccount, visit } from '../../../test/browser';
import { startTestServer } from '../../../test/server';

const mails = [];
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS', 'AUTH'],
  disableReverseLookup: true,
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
  expect((await visit(mails[0].link, { password })).text).toContain('Password changed');
  for (const { link } of mails) expect((await visit(link, { password })).text).toContain('already used');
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
