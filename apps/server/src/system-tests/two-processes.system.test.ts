import { DAY } from '@city-guide/contract/common/durations';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { openPhotoStore } from '../platform/photo-store/open';
import { readSettings } from '../platform/settings';
import { boardOf, truck } from '../test/board';
import { codeFlow, newAccount } from '../test/browser';
import { runCommand, spawnServer } from '../test/process';
import { storageForTest } from '../test/server';
import { startS3 } from './services';

/** Two servers started at the same moment on one empty database, each with a disk of its own. */
async function startBoth(settings = {}, command?) {
  const [shared, other] = [await storageForTest(), await storageForTest('')];
  const envs = [shared, { ...shared, ...other }].map((env) => ({ ...env, ...settings }));
  return { envs, servers: await Promise.all(envs.map((env) => spawnServer(env, command))) };
}

it('shows a change through one process in the next reply of the other', async () => {
  const { servers } = await startBoth({ DEMO_ADS: '3' });
  const [a, b] = servers;
  const { token } = await a.member();
  const seenByB = async () => [
    (await b.get('/ads?q=zeppelin')).items.length,
    (await b.get('/ads/facets')).total,
  ];
  const ads = [];
  for (let count = 0; count < 3; count++)
    ads.push(await boardOf(a).publish(token, truck({ title: 'Zeppelin' })));
  expect(await seenByB()).toEqual([3, 6]);
  await boardOf(a).act(token, ads[0], 'sold');
  expect(await seenByB()).toEqual([2, 5]);
  await boardOf(a).decide(ads[1], 'take-down', { reason: 'Stolen' });
  expect(await seenByB()).toEqual([1, 4]);

  await Promise.all(servers.map((server) => server.setClock(Date.now() + 31 * DAY)));
  expect(await seenByB()).toEqual([0, 0]);
  const inboxes = await Promise.all(servers.map((server) => server.all('/me/notices', token)));
  expect(inboxes.map((inbox) => inbox.filter((notice) => notice.kind === 'expired').length)).toEqual([1, 1]);
});

it("holds a member's limit and an idempotency key across both", async () => {
  const { servers } = await startBoth();
  const [many, twice] = await Promise.all(servers.map((server) => server.member()));
  const post = (count, options) =>
    Promise.all(
      Array.from({ length: count }, (_, index) =>
        servers[index % 2].call('POST', '/ads', { body: truck(), ...options }),
      ),
    );
  expect((await post(30, many)).filter((reply) => reply.status === 201)).toHaveLength(20);
  const retries = await post(6, { ...twice, headers: { 'idempotency-key': 'one' } });
  expect(new Set(retries.map((reply) => reply.body.id)).size).toBe(1);
});

it('counts wrong passwords across both', async () => {
  const { servers } = await startBoth({}, 'start');
  const account = newAccount();
  const token = await codeFlow(servers[0].url).token('sign-up', account);
  expect((await servers[1].get('/me', token)).email).toBe(account.email);
  const guess = (index) =>
    codeFlow(servers[index % 2].url).submit('sign-in', { ...account, password: 'a wrong guess' });
  const replies = await Promise.all(Array.from({ length: 16 }, (_, index) => guess(index)));
  expect(replies.filter((reply) => reply.status === 429)).toHaveLength(6);
});

it('shares photos through an S3 store, and backs them up from it', async () => {
  const s3 = await startS3();
  onTestFinished(s3.remove);
  const { servers, envs } = await startBoth(s3.env);
  const [a, b] = servers;
  const { token } = await a.member();
  const photo = await boardOf(a).photo(token);
  const ad = await boardOf(b).publish(token, truck({ photoIds: [photo.id] }));
  const statusAt = async (origin, path = photo.url) => (await fetch(origin + path)).status;
  expect(await statusAt(b.url)).toBe(200);
  expect(await statusAt(new URL(s3.env.S3_URL).origin)).toBe(403);

  const [file, onDisk] = [join(envs[0].DATA_DIR, 'city.backup'), await storageForTest()];
  expect((await runCommand(['backup', file], envs[0])).code).toBe(0);
  expect(
    await runCommand(['backup', 'lost.backup'], { ...envs[0], S3_URL: `${s3.env.S3_URL}-mistyped` }),
  ).toEqual({
    code: 1,
    output: expect.stringContaining('NoSuchBucket'),
  });
  expect(await openPhotoStore(readSettings('start', s3.env)).get('missing.jpg')).toBeUndefined();
  expect((await runCommand(['restore', file], onDisk)).code).toBe(0);
  await b.ok('DELETE', `/ads/${ad.id}`, { token });
  expect([await statusAt(a.url), await statusAt((await spawnServer(onDisk)).url)]).toEqual([404, 200]);
});
