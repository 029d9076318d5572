import { DAY, MINUTE } from '@city-guide/contract/common/durations';
import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { Webhook } from 'standardwebhooks';
import { beforeEach, expect, test } from 'vitest';
import { packagePath } from '../../platform/paths';
import { visit } from '../../test/browser';
import { CONFIGURED_CITY } from '../../test/feed';
import { freshStorage, serverForTests, startTestServer } from '../../test/server';
import { signCallback } from './callback';

const secretOf = (letter) => `whsec_${Buffer.from(letter.repeat(32)).toString('base64')}`;
const CINEMA_SECRET = secretOf('a');
const server = serverForTests({ env: { CINEMA_SECRET } });

beforeEach(() => server.setClock(Date.now()));

async function ordered(on = server) {
  const { token } = await on.member();
  const session = await on.db
    .selectFrom('eventSessions')
    .selectAll()
    .where('ticketUrl', 'is not', null)
    .where('startsAt', '>', new Date(Date.now() + DAY))
    .orderBy('startsAt')
    .executeTakeFirstOrThrow();
  const order = () => on.call('POST', '/tickets', { token, body: { sessionId: session.id } });
  const ticket = (await order()).body;
  return { token, session, ticket, order, read: () => on.get(`/tickets/${ticket.id}`, token) };
}

function callBack(type, data, { secret = CINEMA_SECRET, sentAt = new Date(), sentData = data } = {}) {
  const headers = signCallback(new Webhook(secret), JSON.stringify({ type, data }), sentAt);
  return server.call('POST', '/cinema/callback', { headers, body: { type, data: sentData } });
}

test.each(['paid', 'failed', 'pending'])('the pretend cinema leaves an order %s', async (outcome) => {
  const { ticket, read } = await ordered();
  expect((await visit(ticket.checkoutUrl)).text).toContain('No money moves');
  const back = await visit(ticket.checkoutUrl, { outcome });
  expect((await visit(back.location)).text).toContain('Back to the app');
  expect(await read()).toMatchObject({ status: outcome, isAwaited: outcome === 'pending' });
});

test("the documentation's example pays an order", async () => {
  const { ticket, read } = await ordered();
  const [, example] = readFileSync(packagePath('docs/tickets.md'), 'utf8').match(/```js\n(.*?)```/s);
  const env = { GUIDE_URL: server.url, CINEMA_SECRET, ORDER_REF: ticket.orderRef };
  await promisify(execFile)(process.execPath, ['--input-type=module', '-e', example], { env });
  expect(await read()).toMatchObject({ status: 'paid', seats: 'Row 7, seat 12' });
});

test('a forged, altered or old callback changes nothing', async () => {
  const { ticket, read } = await ordered();
  const data = { orderRef: ticket.orderRef };
  const attempts = [
    server.call('POST', '/cinema/callback', { body: { type: 'order.paid', data } }),
    callBack('order.paid', data, { secret: secretOf('b') }),
    callBack('order.paid', { orderRef: 'another' }, { sentData: data }),
    callBack('order.paid', data, { sentAt: new Date(Date.now() - 6 * MINUTE) }),
  ];
  for (const { status } of await Promise.all(attempts)) expect(status).toBe(403);
  expect(await read()).toEqual(ticket);
  expect((await callBack('order.paid', { orderRef: 'unknown' })).status).toBe(404);
  expect((await callBack('order.lost', data)).body.errors).toMatchObject([{ path: 'type' }]);
});

test('a payment after a failure counts, and later callbacks change nothing', async () => {
  const { ticket, read } = await ordered();
  const { orderRef } = ticket;
  await callBack('order.failed', { orderRef });
  await callBack('order.paid', { orderRef, seats: 'A1' });
  for (const type of ['order.paid', 'order.failed'])
    expect((await callBack(type, { orderRef, seats: 'B2' })).status).toBe(204);
  expect(await read()).toMatchObject({ status: 'paid', seats: 'A1' });
});

test('a declined card and then a good one give one paid ticket, and trying again orders nothing', async () => {
  const { ticket, read, token } = await ordered();
  await visit(ticket.checkoutUrl, { outcome: 'failed' });
  expect(await read()).toMatchObject({ status: 'failed', isWatched: true });
  await visit(ticket.checkoutUrl, { outcome: 'paid' });
  const body = { sessionId: ticket.sessionId, ticketId: ticket.id };
  const paid = { id: ticket.id, status: 'paid', seats: 'Row 7, seat 12', isWatched: false };
  expect(await server.ok('POST', '/tickets', { token, body })).toMatchObject(paid);
  expect(await server.all('/me/tickets', token)).toMatchObject([paid]);
  const stranger = await server.member();
  expect((await server.ok('POST', '/tickets', { token: stranger.token, body })).status).toBe('pending');
});

test('an unpaid order can be removed by its buyer, and returns for good once it is paid', async () => {
  const { ticket, token } = await ordered();
  const remove = async (as) => (await server.call('DELETE', `/tickets/${ticket.id}`, { token: as })).status;
  expect([await remove((await server.member()).token), await remove(token)]).toEqual([404, 204]);
  await callBack('order.failed', { orderRef: ticket.orderRef });
  expect(await server.all('/me/tickets', token)).toEqual([]);
  await callBack('order.paid', { orderRef: ticket.orderRef });
  expect(await remove(token)).toBe(409);
  expect(await server.all('/me/tickets', token)).toMatchObject([{ status: 'paid' }]);
});

test('an order is awaited for ten minutes, and a later callback still settles it', async () => {
  const { ticket, read } = await ordered();
  await server.setClock(Date.now() + 11 * MINUTE);
  expect(await read()).toMatchObject({ status: 'pending', isAwaited: false });
  await callBack('order.paid', { orderRef: ticket.orderRef });
  expect((await read()).status).toBe('paid');
});

test('taps at once share one pending order, and a settled one makes way for the next', async () => {
  const { ticket, order, token } = await ordered();
  for (const { body } of await Promise.all([order(), order(), order()]))
    expect(body.orderRef).toBe(ticket.orderRef);
  await callBack('order.paid', { orderRef: ticket.orderRef });
  await order();
  expect((await server.all('/me/tickets', token)).map(({ status }) => status)).toEqual(['pending', 'paid']);
  expect(await server.all('/me/tickets?order=paid-first', token)).toMatchObject([
    { status: 'paid' },
    { status: 'pending' },
  ]);
  expect(await server.all('/me/tickets?sessionId=another', token)).toEqual([]);
});

test('a session that has started is not on sale, and its ticket outlives it', async () => {
  const { session, order, read, ticket } = await ordered();
  await server.setClock(session.startsAt);
  expect((await server.get(`/sessions/${session.id}`)).isOnSale).toBe(false);
  expect((await order()).body.code).toBe('not-on-sale');
  await server.db.deleteFrom('eventSessions').where('id', '=', session.id).execute();
  expect(await read()).toMatchObject({
    eventTitle: ticket.eventTitle,
    startsAt: session.startsAt.toISOString(),
  });
});

test('a configured city has no pretend cinema, and drops its tickets', async () => {
  const { env, remove } = await freshStorage();
  const sample = await startTestServer({ env });
  const { ticket, token } = await ordered(sample);
  await sample.stop();
  const city = await startTestServer({ env: { ...env, ...CONFIGURED_CITY } });
  const page = await visit(ticket.checkoutUrl.replace(sample.url, city.url), { outcome: 'paid' });
  const tickets = await city.all('/me/tickets', token);
  await city.stop();
  await remove();
  expect(page.status).toBe(404);
  expect(tickets).toEqual([]);
});
