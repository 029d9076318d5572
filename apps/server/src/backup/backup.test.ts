import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { boardOf, truck } from '../test/board';
import { WARSAW } from '../test/cities';
import { runCommand, spawnServer } from '../test/process';
import { storageForTest } from '../test/server';

const NEWS =
  '<rss version="2.0"><channel><title>News</title><item><guid>1</guid><title>Most otwarty</title></item></channel></rss>';

async function whatUsersSee(server, token) {
  const paths = [
    '/me',
    '/me/ads',
    '/me/notices',
    '/me/saved-ads',
    '/ads?q=tippers',
    '/ads/facets',
    '/news?page=1',
  ];
  const replies = await Promise.all(paths.map((path) => server.get(path, token)));
  const photo = await fetch(server.url + replies[1].items[0].photoUrls[0]);
  return [...replies, Buffer.from(await photo.arrayBuffer())];
}

// With TEST_DATABASE_URL, the city goes from the embedded database to PostgreSQL and back.
it('moves a running city whole, from one engine to the other and back', async () => {
  const storages = [await storageForTest(''), await storageForTest(), await storageForTest('')].map(
    (env) => ({ ...env, ...WARSAW }),
  );
  let server = await spawnServer(storages[0]);
  await writeFile(join(storages[0].DATA_DIR, 'news.xml'), NEWS);
  expect((await runCommand(['import', 'news.xml'], storages[0])).output).toMatch('Imported 1 records');
  const board = boardOf(server);
  const { token } = await server.member();
  await board.load(Array.from({ length: 600 }, () => truck({ description: 'A "quoted" \\ 🚚\nline' })));
  const ad = await board.publish(
    token,
    truck({ title: 'Škoda tipper', price: 999_999_999_999, photoIds: [(await board.photo(token)).id] }),
  );
  await server.ok('PUT', `/me/saved-ads/${ad.id}`, { token });
  const before = await whatUsersSee(server, token);

  const file = join(storages[0].DATA_DIR, 'city.backup');
  for (const [from, to] of [storages.slice(0, 2), storages.slice(1)]) {
    expect(await runCommand(['backup', file], from)).toEqual({
      code: 0,
      output: expect.stringMatching(/and 1 photos\. The backup/),
    });
    expect(await runCommand(['restore', file], to)).toMatchObject({ code: 0 });
    await server.kill('SIGTERM');
    server = await spawnServer(to);
    expect(await whatUsersSee(server, token)).toEqual(before);
  }

  const later = await boardOf(server).publish(token);
  expect((await server.get('/ads')).items[0].id).toBe(later.id);
  expect((await runCommand(['restore', file], storages[2])).output).toMatch('This database is in use');
  expect(await runCommand(['backup', join(file, 'nowhere')], storages[2])).toMatchObject({
    code: 1,
    output: expect.stringMatching('ENOTDIR'),
  });
  expect((await server.get('/ads/facets')).total).toBe(602);

  const empty = await storageForTest();
  const cut = join(empty.DATA_DIR, 'cut.backup');
  await writeFile(cut, (await readFile(file)).subarray(0, -20));
  expect((await runCommand(['restore', cut], empty)).output).toMatch('is not a whole backup');
  expect((await runCommand(['backup', cut], empty)).output).toMatch('no city here');
  expect((await runCommand(['restore', file], empty)).code).toBe(0);
}, 300_000);
