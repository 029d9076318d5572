import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { BERLIN } from '../test/cities';
import { CONFIGURED_CITY, placeRecord } from '../test/feed';
import { runCommand, spawnServer } from '../test/process';
import { startTestServer, storageForTest } from '../test/server';

test('the command fails when nothing loads, and removes a whole section only with its flag', async () => {
  const env = { ...(await storageForTest('')), ...CONFIGURED_CITY };
  const server = await spawnServer(env);
  async function run(place, ...flags) {
    await writeFile(join(env.DATA_DIR, 'feed.json'), JSON.stringify({ version: 1, organisations: [place] }));
    return runCommand(['import', ...flags, 'feed.json'], env);
  }
  const ended = (code, pattern) => ({ code, output: expect.stringMatching(pattern) });

  expect(await run(placeRecord('a', { lat: 'north' }))).toEqual(ended(1, /Nothing was imported.*\n.*lat: /));
  expect(await run(placeRecord('a', { website: 'none' }))).toEqual(ended(0, /loaded without website: /));
  expect(await run(placeRecord('b'))).toEqual(ended(1, /organisations: Held back.*--allow-removal/));
  expect(await run(placeRecord('b'), '--allow-removal')).toEqual(ended(0, /Imported 1 /));
  expect(await server.all('/organisations')).toMatchObject([{ id: 'b' }]);
  await server.kill('SIGTERM');
});

test("with no server running, the command reads a story's date in the city's zone", async () => {
  const env = { ...(await storageForTest('')), ...BERLIN };
  const item = '<item><title>Brücke</title><pubDate>Tue, 15 Dec 2026 10:00:00</pubDate></item>';
  await writeFile(join(env.DATA_DIR, 'news.xml'), `<rss version="2.0"><channel>${item}</channel></rss>`);
  expect((await runCommand(['import', 'news.xml'], env)).code).toBe(0);
  const server = await startTestServer({ mode: 'start', env });
  expect(await server.all('/news').finally(server.stop)).toMatchObject([
    { publishedAt: '2026-12-15T09:00:00.000Z' },
  ]);
});
