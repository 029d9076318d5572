import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { CONFIGURED_CITY, placeRecord } from '../test/feed';
import { runCommand, spawnServer } from '../test/process';
import { storageForTest } from '../test/server';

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
