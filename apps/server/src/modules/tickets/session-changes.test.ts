import { expect, test } from 'vitest';
import { CONFIGURED_CITY, exampleFeed, pushFeed } from '../../test/feed';
import { serverForTests } from '../../test/server';

const server = serverForTests({ env: CONFIGURED_CITY });
const [FIRST, LATER] = ['2027-03-06T18:00:00.000Z', '2027-03-06T21:00:00.000Z'];
const session = (id, startsAt) => ({
  id,
  eventId: 'metropolis',
  startsAt,
  ticketUrl: 'https://cinema.example/',
});
const publish = (startsAt?) =>
  pushFeed(server, {
    ...exampleFeed(),
    sessions: [session('other', '2028-01-01T10:00'), ...(startsAt ? [session('mine', startsAt)] : [])],
  });

async function paidTicket() {
  await server.setClock('2027-03-05T10:00:00Z');
  await publish(FIRST);
  const { token } = await server.member();
  const { id } = await server.ok('POST', '/tickets', { token, body: { sessionId: 'mine' } });
  await server.db.updateTable('tickets').set({ status: 'paid' }).where('id', '=', id).execute();
  return async () => {
    const [ticket, notices] = await Promise.all([
      server.get(`/tickets/${id}`, token),
      server.all('/me/notices', token),
    ]);
    return { ...ticket, notices: notices.map(({ kind }) => kind).reverse() };
  };
}

test('a paid ticket follows its session through a move, a cancellation and a return, with one notice each', async () => {
  const read = await paidTicket();
  await publish(LATER);
  expect(await read()).toMatchObject({ startsAt: LATER, movedFrom: FIRST, notices: ['session-moved'] });
  await publish();
  expect(await read()).toMatchObject({ status: 'paid', isCancelled: true });
  await publish(LATER);
  expect(await read()).toMatchObject({
    isCancelled: false,
    notices: ['session-moved', 'session-cancelled', 'session-restored'],
  });
});

test('a cancellation is recorded even if the buyer looks only afterwards', async () => {
  const read = await paidTicket();
  await publish();
  await server.scheduler.runDue();
  await server.setClock('2027-03-08T10:00:00Z');
  expect(await read()).toMatchObject({ isCancelled: true, notices: ['session-cancelled'] });
});

test('once its session has started, dropping or reusing the id leaves a ticket alone', async () => {
  const read = await paidTicket();
  await server.setClock(LATER);
  for (const startsAt of [undefined, '2027-03-07T18:00:00Z']) {
    await publish(startsAt);
    expect(await read()).toMatchObject({ startsAt: FIRST, isCancelled: false, notices: [] });
  }
});
