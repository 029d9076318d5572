import { KINDS } from '@city-guide/contract/board/scope';
import { expect, it } from 'vitest';
import { truck } from '../test/board';
import { freshStorage, serverForTests, startTestServer } from '../test/server';

const server = serverForTests({ env: { DEMO_ADS: '300' } });

it('fills every subcategory with ads, nearly all with a picture', async () => {
  const ads = await server.all('/ads');
  expect(ads).toHaveLength(300);
  expect(new Set(ads.map((ad) => `${ad.category}/${ad.subcategory}`)).size).toBe(KINDS.length);
  const pictured = ads.filter((ad) => ad.thumbUrl);
  expect(pictured.length).toBeGreaterThan(270);
  expect((await fetch(server.url + pictured[0].thumbUrl)).headers.get('content-type')).toBe('image/jpeg');
});

it('publishes ads in bulk, with null for a refused one', async () => {
  const { ids } = await server.ok('POST', '/demo/ads', {
    body: { ads: [truck(), truck({ price: 'ask' }), truck()] },
  });
  expect(ids).toEqual([expect.any(String), null, expect.any(String)]);
  expect((await server.get('/ads')).items.slice(0, 2).map((ad) => ad.id)).toEqual([ids[2], ids[0]]);
});

it('fails the chosen routes alone, until told to stop', async () => {
  const fail = (mode, path?) => server.ok('POST', '/demo/faults', { body: { mode, path } });
  await fail('401', '/ads');
  expect([(await server.call('GET', '/ads')).status, (await server.call('GET', '/city')).status]).toEqual([
    401, 200,
  ]);
  await fail('offline');
  await expect(server.call('GET', '/city')).rejects.toThrow('fetch failed');
  await fail('none');
  expect((await server.call('GET', '/ads')).status).toBe(200);
});

it.each([
  ['start', 'demo', /belongs to a real city/],
  ['demo', 'start', /belongs to the demo/],
])('keeps the database of `%s` from `%s`', async (owner, other, message) => {
  const { env, remove } = await freshStorage();
  const first = await startTestServer({ mode: owner, env });
  expect((await first.call('POST', '/demo/members', { body: {} })).status).toBe(owner === 'demo' ? 200 : 404);
  await first.stop();
  await expect(startTestServer({ mode: other, env })).rejects.toThrow(message);
  await remove();
});
