import { describe, expect, it } from 'vitest';
import { boardOf, truck } from '../../../test/board';
import { serverForTests } from '../../../test/server';

const server = serverForTests();
const board = boardOf(server);
const times = (count, action) => Promise.all(Array.from({ length: count }, action));
const tally = (replies, status) => replies.filter((reply) => reply.status === status).length;

describe('a new ad', () => {
  it('is pending and private until it is approved', async () => {
    const [{ token }, stranger] = await times(2, server.member);
    const ad = await board.post(
      token,
      truck({ price: '31 500', vehicle: { make: 'vw', year: '2015', mileageKm: 0 } }),
    );
    expect(ad).toMatchObject({
      status: 'pending',
      revision: 1,
      price: 31500,
      phone: '+12025550142',
      vehicle: { make: 'Volkswagen', mileageKm: 0 },
    });
    expect((await server.call('GET', `/ads/${ad.id}`, stranger)).status).toBe(404);
    await board.decide(ad, 'approve');
    const seen = await server.get(`/ads/${ad.id}`);
    expect(seen).toMatchObject({ status: 'active', phone: '+12025550142', description: 'One owner.' });
    expect(seen).not.toHaveProperty('revision');
  });

  it('is refused with every faulty field', async () => {
    const { token } = await server.member();
    const body = truck({ price: '12,50', phone: '1', vehicle: { make: 'MAN', year: 1940, mileageKm: 1 } });
    const reply = await server.call('POST', '/ads', { token, body });
    expect(reply.body.errors.map((error) => error.path).sort()).toEqual(['phone', 'price', 'vehicle.year']);
    for (const junk of [null, [], 'ad', { category: 'constructor' }]) {
      expect((await server.call('POST', '/ads', { token, body: junk })).status).toBe(400);
    }
  });

  it('is posted once, however often it is sent with one key', async () => {
    const { token } = await server.member();
    const send = (body = truck()) =>
      server.call('POST', '/ads', { token, body, headers: { 'idempotency-key': 'tap' } });
    const ids = (await times(5, () => send())).map((reply) => reply.body.id);
    expect((await server.all('/me/ads', token)).map((ad) => ad.id)).toEqual([...new Set(ids)]);
    expect(await send(truck({ price: 1 }))).toMatchObject({
      status: 422,
      body: { instance: `/api/v1/ads/${ids[0]}` },
    });
  });

  it('may be an incomplete draft, which cannot be submitted until it is whole', async () => {
    const { token } = await server.member();
    const draft = await board.post(token, { draft: true, title: 'Vol' });
    expect(await board.act(token, draft, 'submit')).toMatchObject({
      status: 400,
      body: { code: 'validation' },
    });
    await board.edit(token, draft, truck({ draft: true }));
    expect((await board.act(token, draft, 'submit')).body.status).toBe('pending');
    expect((await server.get('/me/ads/summary', token)).lastPhone).toBe('+12025550142');
  });
});

describe('limits', () => {
  it('accepts exactly 20 of 30 posts sent at once, and keeps a refused draft', async () => {
    const { token } = await server.member();
    const replies = await times(30, () => server.call('POST', '/ads', { token, body: truck() }));
    expect([tally(replies, 201), tally(replies, 409)]).toEqual([20, 10]);
    const draft = await board.post(token, truck({ draft: true }));
    expect((await board.act(token, draft, 'submit')).body.code).toBe('ad-limit');
    expect(await server.get('/me/ads/summary', token)).toMatchObject({
      places: { used: 20, pending: 20 },
      counts: { current: 20, drafts: 1 },
    });
    expect(await server.all('/me/ads', token)).toHaveLength(21);
  });

  it('counts deleted ads toward the 60 submissions of a day', async () => {
    const { token } = await server.member();
    for (let count = 0; count < 60; count++)
      await server.ok('DELETE', `/ads/${(await board.post(token)).id}`, { token });
    expect(await server.call('POST', '/ads', { token, body: truck() })).toMatchObject({
      status: 429,
      body: { code: 'submission-limit' },
    });
  });

  it('keeps 50 drafts', async () => {
    const { token } = await server.member();
    const replies = await times(52, () => server.call('POST', '/ads', { token, body: { draft: true } }));
    expect([tally(replies, 201), tally(replies, 409)]).toEqual([50, 2]);
  });

  it('lets one of two simultaneous decisions through', async () => {
    const ad = await board.post((await server.member()).token);
    const replies = await Promise.all([
      board.decide(ad, 'approve'),
      board.decide(ad, 'reject', { reason: 'No' }),
    ]);
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 409]);
  });
});

it('puts a shared ad in the page head as text', async () => {
  const { token } = await server.member();
  const ad = await board.publish(
    token,
    truck({ title: '"><script>$&</script>', photoIds: [(await board.photo(token)).id] }),
  );
  const { adLinkPreview } = await import('./link-preview');
  const { render } = await import('preact-render-to-string');
  const head = render(await adLinkPreview(server.context, `/ads/${ad.id}`));
  expect(head).toContain(`content="${server.url}${ad.photoUrls[0]}"`);
  expect(head).not.toContain('<script>');
});
