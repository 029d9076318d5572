import { german } from '@city-guide/contract/texts/de/all';
import { say } from '@city-guide/contract/texts/translator';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { SMTPServer } from 'smtp-server';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test, vi } from 'vitest';
import { boardOf, picture, truck } from '../test/board';
import { codeFlow, newAccount, visit } from '../test/browser';
import { WARSAW } from '../test/cities';
import { BACKOFFICE_KEY } from '../test/client';
import { freePorts } from '../test/free-ports';
import { runCommand } from '../test/process';
import { startTestServer, storageForTest } from '../test/server';
import { readSettings } from './settings';
import { faultsOf, flatten, keysOf } from './texts-file';

test.each([
  [{ board: { titel: 'Ogłoszenia' } }, 'board.titel is not a known text'],
  [{ board: { searchIn: 'Szukaj' } }, 'board.searchIn has lost {{scope}}'],
  [{ board: { count_few: 'ogłoszenia' } }, 'board.count_few has lost {{number}}'],
  [{ board: { title: '{{site}}' } }, 'board.title cannot use {{site}}'],
  [{ board: { title: 5 } }, 'board.title must be text'],
  [[], 'the whole file is not a known text'],
])('refuses %j', (texts, fault) => expect(faultsOf(texts, 'pl-PL')).toEqual([fault]));

test('the German is complete, and keeps every placeholder', () => {
  const translated = flatten(german);
  const missing = [...keysOf('de-DE').keys()].filter(
    (key) => !translated.has(key) && !key.startsWith('words.'),
  );
  expect(missing).toEqual([]);
  expect(faultsOf(german, 'de-DE')).toEqual([]);
});

test('the written file can be used as it is, and a faulty one stops the start', async () => {
  const env = { ...(await storageForTest('')), ...WARSAW };
  const TEXTS_FILE = join(env.DATA_DIR, 'pl.json');
  expect((await runCommand(['texts', 'pl.json'], env)).code).toBe(0);
  const written = readFileSync(TEXTS_FILE, 'utf8');
  expect(readSettings('start', { ...env, TEXTS_FILE }).texts).toMatchObject({
    board: { count_few: '{{number}} ads', count_many: '{{number}} ads' },
    words: { subcategory: { trucks: expect.stringContaining('lorry') } },
  });
  writeFileSync(TEXTS_FILE, written.replace('"searchIn"', '"searchWithin"'));
  expect(() => readSettings('start', { ...env, TEXTS_FILE })).toThrow(
    'TEXTS_FILE: board.searchWithin is not',
  );
  writeFileSync(TEXTS_FILE, written.slice(0, -1));
  expect(() => readSettings('start', { ...env, TEXTS_FILE })).toThrow('TEXTS_FILE: cannot be read as JSON');
});

test('a partial Polish file, a name and a logo reach the API, search, pages and mail', async () => {
  const env = await storageForTest();
  const [TEXTS_FILE, SITE_LOGO] = ['pl.json', 'logo.jpg'].map((name) => join(env.DATA_DIR, name));
  const forApp = {
    board: {
      count_one: '{{number}} ogłoszenie',
      count_few: '{{number}} ogłoszenia',
      count_many: '{{number}} ogłoszeń',
    },
    faults: { required: 'Wypełnij to pole' },
  };
  const polish = {
    ...forApp,
    mail: { reset: { subject: 'Nowe haslo' } },
    words: { subcategory: { trucks: 'ciężarówka' }, range: { atMost: 'do' } },
  };
  writeFileSync(TEXTS_FILE, `\ufeff${JSON.stringify(polish)}`);
  await picture(200, 100).toFile(SITE_LOGO);
  const [mails, [port]] = [[], await freePorts(1)];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    onData: (stream, _session, done) => text(stream).then((mail) => mails.push(mail) && done()),
  });
  smtp.listen(port, '127.0.0.1');
  onTestFinished(() => smtp.close());
  const SITE_NAME = 'Miasto <Online>';
  const server = await startTestServer({
    env: { ...env, ...WARSAW, TEXTS_FILE, SITE_NAME, SITE_LOGO, SMTP_URL: `smtp://127.0.0.1:${port}` },
  });
  onTestFinished(server.stop);

  expect(await server.get('/texts')).toEqual({ locale: 'pl-PL', texts: forApp });
  expect([1, 3, 12].map((count) => say('board:count', { count, number: count }))).toEqual([
    '1 ogłoszenie',
    '3 ogłoszenia',
    '12 ogłoszeń',
  ]);
  const refusal = await server.call('POST', '/ads', {
    ...(await server.member()),
    body: truck({ price: '' }),
  });
  expect(refusal.body).toMatchObject({
    detail: 'Some fields need correcting.',
    errors: [{ message: 'Wypełnij to pole' }],
  });
  const { body: report } = await server.call('POST', '/backoffice/feed', {
    token: BACKOFFICE_KEY,
    body: { version: 1, categories: [{ id: 'a' }] },
  });
  expect(report.skipped[0].reason).toContain('Wypełnij to pole');
  const [id] = await boardOf(server).load([truck(), truck({ price: 90_000 })]);
  expect(await server.all('/ads?q=ciężarówki+do+50000')).toMatchObject([{ id }]);

  const { site } = await server.get('/city');
  expect(site).toEqual({ name: SITE_NAME, logo: { url: expect.any(String), aspectRatio: 2 } });
  const pictureAt = async (path) => sharp(await (await fetch(server.url + path)).arrayBuffer()).metadata();
  expect(await pictureAt(site.logo.url)).toMatchObject({ format: 'png' });
  expect(await pictureAt('/favicon.ico')).toMatchObject({ width: 96, height: 96, hasAlpha: true });
  for (const path of ['/terms', '/backoffice', '/account/forgot']) {
    const page = await (await fetch(server.url + path)).text();
    expect(page).toContain('Miasto &lt;Online');
    expect(page).toContain(site.logo.url);
    expect(page).toContain('<link rel="icon" href="/favicon.ico"');
  }

  const account = newAccount();
  await codeFlow(server.url).token('sign-up', account);
  await visit(`${server.url}/account/forgot`, { email: account.email });
  await vi.waitFor(() => expect(mails).toHaveLength(1), 20_000);
  for (const part of ['From: "Miasto <Online>"', 'Subject: Nowe haslo', 'Content-ID: <logo>'])
    expect(mails[0]).toContain(part);
});
