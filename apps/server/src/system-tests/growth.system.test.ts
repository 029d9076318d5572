import { MINUTE } from '@city-guide/contract/common/durations';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { changePosts } from '../platform/locks';
import { boardOf, truck } from '../test/board';
import { startTestServer, storageForTest } from '../test/server';

const megabytesIn = (folder) =>
  readdirSync(folder, { recursive: true }).reduce((sum, name) => sum + statSync(join(folder, name)).size, 0) /
  2 ** 20;

// The edits write the rows that the API would, a thousand at a time.
it('keeps the embedded folder bounded through 100,000 edits', async () => {
  const env = await storageForTest('');
  const server = await startTestServer({ env });
  onTestFinished(server.stop);
  await boardOf(server).load(Array.from({ length: 1000 }, () => truck()));

  const sizes = [];
  for (let round = 1; round <= 100; round++) {
    await changePosts(server.context, (trx) => trx.updateTable('ads').set({ price: round }).execute());
    expect((await server.get(`/ads/facets?priceMin=${round}`)).total).toBe(1000);
    await server.setClock(server.context.clock.now().getTime() + MINUTE);
    if (round % 20 === 0) sizes.push(megabytesIn(env.DATA_DIR));
  }
  // One more 16 MB log file may come and go.
  expect(sizes.at(-1) - sizes[0]).toBeLessThan(24);
  expect((await server.get('/ads/facets?priceMin=100')).total).toBe(1000);
}, 600_000);
