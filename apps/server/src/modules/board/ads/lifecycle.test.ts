import { DAY } from '@city-guide/contract/common/durations';
import { beforeEach, describe, expect, it } from 'vitest';
import { boardOf, truck } from '../../../test/board';
import { serverForTests } from '../../../test/server';

const server = serverForTests();
const board = boardOf(server);

let token, id;
beforeEach(async () => void ({ token, id } = await server.member()));

const inDays = (days) => new Date(server.context.clock.now().getTime() + days * DAY);
const pass = (days) => server.setClock(inDays(days));
const seen = (ad) => server.get(`/ads/${ad.id}`);
const listed = async () => (await server.all(`/ads?seller=${id}`)).map((ad) => ad.id);
const inbox = async () => (await server.all('/me/notices', token)).map((notice) => notice.kind).toReversed();

describe('editing', () => {
  it('leaves a pending ad pending, and makes the revision that the moderator saw stale', async () => {
    const ad = await board.post(token, truck({ attributes: { fuel: 'diesel', axles: 2 } }));
    const edited = await board.edit(token, ad, { ...ad, title: 'Another title' });
    expect(edited).toMatchObject({
      status: 'pending',
      revision: 2,
      attributes: { fuel: 'diesel', axles: 2 },
    });
    expect(await board.decide(ad, 'approve')).toMatchObject({
      status: 409,
      body: { code: 'stale-revision' },
    });
  });

  it('asks for no review when an ad is saved unchanged', async () => {
    const ad = await board.publish(token, truck({ price: 150000 }));
    expect(await board.edit(token, ad, { ...ad, price: '150,000' })).toMatchObject({
      price: 150000,
      edit: null,
      revision: ad.revision,
    });
    expect((await board.decide(ad, 'approve')).status).toBe(409);
  });

  it('keeps the approved text live, applies a price at once, and moves nothing on approval', async () => {
    const [ad, newer] = [await board.publish(token), await board.publish(token)];
    await pass(10);
    await board.edit(token, ad, truck({ title: 'Unreviewed zeppelin' }));
    const edited = await board.edit(token, ad, truck({ title: 'Unreviewed zeppelin', price: 29500 }));
    expect(await seen(ad)).toMatchObject({ title: ad.title, price: 29500, previousPrice: 31500 });
    expect(JSON.stringify([await seen(ad), await server.get('/ads?q=zeppelin')])).not.toMatch(/zeppelin/i);
    await board.decide(edited, 'approve');
    expect(await seen(ad)).toMatchObject({
      title: 'Unreviewed zeppelin',
      price: 29500,
      expiresAt: ad.expiresAt,
    });
    expect(await listed()).toEqual([newer.id, ad.id]);
  });

  it('tells the owner why a change was rejected, and leaves the ad live', async () => {
    const ad = await board.publish(token);
    const edited = await board.edit(token, ad, truck({ title: 'Another title' }));
    const { body } = await board.decide(edited, 'reject', { reason: 'Misleading' });
    expect(body).toMatchObject({
      status: 'active',
      title: ad.title,
      rejectionReason: 'Misleading',
      edit: { status: 'rejected' },
    });
    expect(await inbox()).toEqual(['approved', 'edit-rejected']);
  });

  it('keeps a waiting edit through expiry and renewal, and discards it on a sale', async () => {
    const ad = await board.publish(token);
    const edited = await board.edit(token, ad, truck({ title: 'Another title' }));
    await pass(31);
    expect((await board.act(token, ad, 'renew')).body).toMatchObject({
      title: ad.title,
      edit: { status: 'pending' },
    });
    expect((await board.act(token, ad, 'sold')).body.edit).toBeNull();
    expect((await board.decide(edited, 'approve')).status).toBe(409);
  });
});

describe('expiry', () => {
  it('holds before any job has run, and is announced once', async () => {
    const ad = await board.publish(token);
    server.context.clock.moveTo(inDays(35));
    expect(await listed()).toEqual([]);
    expect((await server.get('/ads/facets')).total).toBe(0);
    expect(await seen(ad)).toMatchObject({ status: 'expired' });
    expect(await seen(ad)).not.toHaveProperty('phone');
    await Promise.all([inbox(), inbox(), pass(1)]);
    expect(await inbox()).toEqual(['approved', 'expired']);
  });

  it('reminds, and allows a renewal only in the last 7 days, which moves the ad up', async () => {
    const [ad, newer] = [await board.publish(token), await board.publish(token)];
    await pass(22);
    expect(await board.act(token, ad, 'renew')).toMatchObject({
      status: 409,
      body: { code: 'illegal-move' },
    });
    await pass(6);
    expect((await board.act(token, ad, 'renew')).body).toMatchObject({
      daysLeft: 30,
      actions: ['sold', 'edit', 'delete'],
    });
    expect(await listed()).toEqual([ad.id, newer.id]);
    expect(await inbox()).toEqual(['approved', 'approved', 'expiring', 'expiring']);
  });
});

it('records every move, with who made it and why', async () => {
  const ad = await board.post(token);
  await board.edit(token, ad, truck({ price: 1 }));
  await board.decide(await board.edit(token, ad, truck()), 'reject', { reason: 'Wrong photos' });
  await board.decide(await board.edit(token, ad, truck({ description: 'Fixed' })), 'approve');
  await board.decide(ad, 'take-down', { reason: 'Stolen' });
  expect((await server.call('GET', `/ads/${ad.id}`)).status).toBe(404);
  await server.ok('DELETE', `/ads/${ad.id}`, { token });
  const moves = await server.db
    .selectFrom('adMoves')
    .selectAll()
    .where('adId', '=', ad.id)
    .orderBy('id')
    .execute();
  expect(moves.map((move) => [move.fromStatus, move.toStatus, move.actorId, move.reason])).toEqual([
    ['draft', 'pending', id, null],
    ['pending', 'pending', id, null],
    ['pending', 'rejected', null, 'Wrong photos'],
    ['rejected', 'pending', id, null],
    ['pending', 'active', null, null],
    ['active', 'rejected', null, 'Stolen'],
    ['rejected', null, id, null],
  ]);
});

it('sends no notice of a kind that the member has turned off', async () => {
  await server.ok('PUT', '/me/notice-settings', {
    token,
    body: { moderation: false, expiry: true, savedSearches: true },
  });
  await board.publish(token);
  await pass(31);
  const { items, unread } = await server.get('/me/notices', token);
  expect([items.map((notice) => notice.kind), unread]).toEqual([['expired'], 1]);
  await server.ok('POST', '/me/notices/read', { token, body: { upTo: items[0].id } });
  expect((await server.get('/me/notices', token)).unread).toBe(0);
});
