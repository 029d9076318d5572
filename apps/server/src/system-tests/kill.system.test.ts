import { readdirSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import { expect, it } from 'vitest';
import { createDice } from '../demo/sample-ads/dice';
import { boardOf, truck } from '../test/board';
import { WARSAW } from '../test/cities';
import { spawnServer } from '../test/process';
import { storageForTest } from '../test/server';

it('keeps every acknowledged ad and photo through 30 rounds of kill -9', async () => {
  const env = { ...(await storageForTest('')), ...WARSAW };
  const dice = createDice(7);
  const [ads, photos] = [[], []];

  for (let round = 0; round < 30; round++) {
    const server = await spawnServer(env);
    const board = boardOf(server);
    const before = ads.length;
    async function postUntilKilled() {
      for (;;) {
        const { token } = await server.member();
        const photo = await board.photo(token);
        photos.push(photo);
        ads.push(await board.publish(token, truck({ photoIds: [photo.id] })));
      }
    }
    const posters = Promise.allSettled([postUntilKilled(), postUntilKilled(), postUntilKilled()]);
    await expect.poll(() => ads.length, { timeout: 60_000, interval: 5 }).toBeGreaterThan(before);
    await setTimeout(dice.between(0, 150));
    await server.kill('SIGKILL');
    for (const { reason } of await posters) expect(reason.message).toMatch(/fetch failed|terminated/);
  }

  const server = await spawnServer(env);
  const partials = () =>
    readdirSync(env.DATA_DIR, { recursive: true }).filter((name) => name.includes('.partial'));
  await expect.poll(partials, { timeout: 30_000 }).toEqual([]);
  const listed = await server.all('/ads');
  expect(listed.map((ad) => ad.id)).toEqual(expect.arrayContaining(ads.map((ad) => ad.id)));
  expect((await server.get('/ads/facets')).total).toBe(listed.length);
  for (const path of photos.flatMap((photo) => [photo.url, photo.thumbUrl])) {
    const bytes = Buffer.from(await (await fetch(server.url + path)).arrayBuffer());
    expect(bytes.subarray(-2).toString('hex'), 'the end marker of a JPEG').toBe('ffd9');
  }
}, 600_000);
