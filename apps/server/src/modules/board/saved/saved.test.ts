import { DAY } from '@city-guide/contract/common/durations';
import { expect, it } from 'vitest';
import { boardOf, sofa, truck } from '../../../test/board';
import { serverForTests } from '../../../test/server';

const server = serverForTests();
const board = boardOf(server);

it('keeps a saved ad with its status once it ends, but not once it is taken down', async () => {
  const [seller, { token }] = [await server.member(), await server.member()];
  const [sold, removed, pending] = [
    await board.publish(seller.token),
    await board.publish(seller.token),
    await board.post(seller.token),
  ];
  for (const ad of [sold, sold, removed]) await server.ok('PUT', `/me/saved-ads/${ad.id}`, { token });
  expect((await server.call('PUT', `/me/saved-ads/${pending.id}`, { token })).status).toBe(404);
  await board.act(seller.token, sold, 'sold');
  await board.decide(removed, 'take-down', { reason: 'Stolen' });
  expect(await server.all('/me/saved-ads', token)).toMatchObject([{ id: sold.id, status: 'sold' }]);
  expect(await server.all('/me/notices', token)).toMatchObject([
    { kind: 'saved-ad-gone', subject: removed.title },
  ]);
  await server.ok('DELETE', `/me/saved-ads/${sold.id}`, { token });
  expect(await server.get('/me/saved-ads/ids', token)).toEqual({ ids: [] });
});

it('counts and announces a match of a saved search once, renewed or not', async () => {
  const [seller, { token }] = [await server.member(), await server.member()];
  const save = (query) => server.ok('POST', '/me/saved-searches', { token, body: { query } });
  const newCounts = async () =>
    (await server.all('/me/saved-searches', token)).map((search) => search.newCount);
  await board.publish(seller.token);
  const search = await save('q=tractor&make=volvo&priceMax=40 000');
  expect((await save('priceMax=40000&make=Volvo&q=tractor')).id).toBe(search.id);

  const match = await board.publish(seller.token);
  await board.load([sofa(), truck({ price: 50000 })]);
  await board.publish(token);
  expect(await newCounts()).toEqual([1]);
  await Promise.all([server.get('/me/notices', token), server.get('/me/notices', token)]);

  await server.ok('POST', `/me/saved-searches/${search.id}/seen`, { token });
  await server.setClock(Date.now() + 25 * DAY);
  expect((await board.act(seller.token, match, 'renew')).status).toBe(200);
  expect(await newCounts()).toEqual([0]);
  const notices = (await server.all('/me/notices', token)).filter((notice) => notice.kind === 'new-matches');
  expect(notices).toMatchObject([{ count: 1, targetId: search.id }]);
});

it('keeps 50 searches, and refuses one that the board would', async () => {
  const { token } = await server.member();
  const save = (query) => server.call('POST', '/me/saved-searches', { token, body: { query } });
  expect((await save('colur=red')).status).toBe(400);
  const replies = await Promise.all(Array.from({ length: 52 }, (_, index) => save(`priceMax=${index}`)));
  expect(replies.filter((reply) => reply.status === 201)).toHaveLength(50);
});

it('announces what a mistyped search shows, and moves the mark of one that matches nothing', async () => {
  const { id, token } = await server.member();
  const scania = truck({ title: 'Scania R450', vehicle: { make: 'Scania', year: 2018, mileageKm: 1 } });
  await board.load([scania]);
  for (const query of ['q=scnia', 'q=zeppelin'])
    await server.ok('POST', '/me/saved-searches', { token, body: { query } });
  await board.load([scania]);
  expect(await server.all('/me/notices', token)).toMatchObject([{ subject: 'q=scnia', count: 1 }]);
  const rows = await server.db.selectFrom('savedSearches').selectAll().where('memberId', '=', id).execute();
  expect(rows.map((row) => row.notifiedPosition - row.seenPosition)).toEqual([1, 1]);
});

it('refuses a seller that cannot be one, and is not harmed by one that is stored', async () => {
  const { id, token } = await server.member();
  const save = (query) => server.call('POST', '/me/saved-searches', { token, body: { query } });
  for (const query of ['seller=%00', 'seller=\ud800']) expect((await save(query)).status).toBe(400);
  await save('q=volvo');
  await server.db
    .updateTable('savedSearches')
    .set({ query: 'seller=%00' })
    .where('memberId', '=', id)
    .execute();
  await board.load([truck()]);
  expect(await server.all('/me/notices', token)).toEqual([]);
  expect(await server.all('/me/saved-searches', token)).toMatchObject([{ newCount: 0 }]);
});
