import { DAY } from '@city-guide/contract/common/durations';
import { sql } from 'kysely';
import { beforeEach, expect, it } from 'vitest';
import { boardOf, sofa, truck } from '../../../test/board';
import { serverForTests } from '../../../test/server';
import { listedAdIds } from '../search/index';

const server = serverForTests({ env: { CITY_DISTRICTS: 'Mitte, Neukölln,' } });
const board = boardOf(server);

let token, id;
beforeEach(async () => void ({ token, id } = await server.member()));

const send = (method, path, body?) => server.call(method, path, { token, body });
const faultyPaths = ({ body }) => body.errors.map(({ path }) => path).sort();
const idsOf = async (path) => (await server.all(path)).map((ad) => ad.id);
const pass = (days) => server.setClock(server.context.clock.now().getTime() + days * DAY);

it('sends a fix with the fault', async () => {
  expect((await send('POST', '/ads', sofa({ price: '898,69' }))).body.errors).toMatchObject([
    { path: 'price', fix: { label: 'Use 899', values: { price: '899' } } },
  ]);
});

it('takes listed districts and real phones, and lets stored ones stay', async () => {
  expect((await server.get('/city')).districts).toEqual(['Mitte', 'Neukölln']);
  const old = { phone: '+35387123456', attributes: { district: 'Atlantis' } };
  expect(faultyPaths(await send('POST', '/ads', sofa(old)))).toEqual(['attributes.district', 'phone']);
  const ad = await board.post(token, sofa({ attributes: { district: 'neukolln' }, draft: true }));
  expect(ad.attributes.district).toBe('Neukölln');

  await sql`update ads set content = content || ${JSON.stringify(old)}::text::jsonb where id = ${ad.id}`.execute(
    server.db,
  );
  expect((await board.act(token, ad, 'submit')).body).toMatchObject({ ...old, status: 'pending' });
  expect(await board.edit(token, ad, sofa({ ...old, phone: '87123456', price: 5 }))).toMatchObject(old);
  expect(faultyPaths(await send('PUT', `/ads/${ad.id}`, sofa({ phone: '087 123 457' })))).toEqual(['phone']);
});

it('holds a résumé to the same rule for phones', async () => {
  const resume = (phone) => ({ position: 'Driver', experience: 'Ten years', phone });
  expect(faultyPaths(await send('POST', '/resumes', resume('087 123 456')))).toEqual(['phone']);
  const path = `/resumes/${(await send('POST', '/resumes', resume('087 123 4567'))).body.id}`;
  expect(faultyPaths(await send('PUT', path, resume('087 123 456')))).toEqual(['phone']);
  await server.db.updateTable('resumes').set({ phone: '+35387123456' }).execute();
  expect((await send('PUT', path, resume('087 123 456'))).status).toBe(200);
});

it('compares a price with enough offers of the model or make, and keeps wanted ads apart', async () => {
  const guide = async (query) =>
    (await server.get(`/ads/price-guide?category=transport&subcategory=trucks&${query}`, token)).prices;
  const offers = await board.load(
    [10, 20, 30, 40, 50].map((thousands) => truck({ price: thousands * 1000 })),
  );
  const wanted = await board.publish(token, truck({ intent: 'wanted', price: 1 }));

  const prices = { count: 5, low: 20000, median: 30000, high: 40000 };
  expect(await guide('make=volvo&model=FH500&year=2016')).toEqual(prices);
  expect(await guide('make=Volvo&model=FM')).toEqual(prices);
  expect(await guide('make=Volvo&year=2024')).toBeUndefined();
  expect(await guide(`make=Volvo&except=${offers[0]}`)).toBeUndefined();

  expect(await idsOf('/ads?intent=wanted')).toEqual([wanted.id]);
  expect(await idsOf(`/ads?seller=${id}&intent=offer&intent=wanted`)).toEqual([wanted.id]);
  expect(await idsOf(`/ads/${offers[0]}/similar`)).toHaveLength(4);
  expect((await server.get('/ads/suggestions?q=volv')).items[0]).toMatchObject({ label: 'Volvo', count: 5 });
  expect(await listedAdIds(server.context, 'volvo', 10)).toContain(wanted.id);
});

it('proposes for members only', async () => {
  expect((await server.call('GET', '/ads/proposal?title=Sofa')).status).toBe(401);
  expect(await server.get('/ads/proposal?title=Sofa', token)).toEqual({
    category: 'goods',
    subcategory: 'home',
    attributes: { type: 'furniture' },
  });
});

it('lets only the owner discard an edit, and only the one that they saw', async () => {
  const ad = await board.publish(token, sofa());
  const edited = await board.edit(token, ad, sofa({ title: 'Golden sofa' }));
  const { revision } = (await board.decide(edited, 'reject', { reason: 'It is green' })).body;
  const path = `/ads/${ad.id}/edit?revision=`;
  expect((await server.call('DELETE', path + revision, await server.member())).status).toBe(404);
  expect((await send('DELETE', path + ad.revision)).status).toBe(409);
  for (const attempt of ['first', 'repeat'])
    expect((await send('DELETE', path + revision)).body, attempt).toMatchObject({
      status: 'active',
      title: 'Green sofa',
      edit: null,
      rejectionReason: null,
    });
});

it('renews all that are due, and expired ads as far as there are places', async () => {
  const renew = async (group) => (await send('POST', `/me/ads/renew?group=${group}`)).body.ids;
  const publish = async (count) => {
    const ids = [];
    while (ids.length < count) ids.push((await board.publish(token, sofa())).id);
    return ids;
  };
  const expired = await publish(3);
  await pass(10);
  const due = await publish(2);
  await pass(24);
  await publish(16);
  expect((await server.get('/me/ads/summary', token)).renewable).toEqual({ current: 2, ended: 2 });
  expect(await renew('current')).toEqual(due);
  expect(await renew('current')).toEqual([]);
  expect(await renew('ended')).toEqual(expired.slice(1));
  expect(await renew('ended')).toEqual([]);
});
