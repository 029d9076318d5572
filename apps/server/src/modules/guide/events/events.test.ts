import { beforeAll, expect, test } from 'vitest';
import { CONFIGURED_CITY, placeRecord, pushFeed } from '../../../test/feed';
import { serverForTests } from '../../../test/server';

const server = serverForTests({ env: CONFIGURED_CITY });
const listed = async (query) =>
  (await server.all(`/events?${query}`)).map(({ id, sessions }) => `${id}:${sessions.length}`);

beforeAll(async () => {
  const event = (id, category, venueId) => ({ id, title: id, category, venueId });
  const session = (eventId, startsAt, endsAt?) => ({ id: eventId + startsAt, eventId, startsAt, endsAt });
  await pushFeed(server, {
    organisations: [placeRecord('a'), placeRecord('b')],
    events: [event('film', 'cinema', 'b'), event('gig', 'concert', 'a'), event('prints', 'exhibition', 'a')],
    sessions: [
      session('film', '2027-03-05T00:00:00'),
      session('film', '2027-03-05T23:59:00'),
      session('film', '2027-03-12T20:00:00'),
      session('gig', '2027-03-05T21:00:00', '2027-03-06T00:00:00'),
      session('prints', '2027-03-10T10:00:00', '2027-03-20T18:00:00'),
    ],
  });
});

test.each([
  ['date=2027-03-04', []],
  ['date=2027-03-05', ['gig:1', 'film:2']],
  ['date=2027-03-06', []],
  ['date=2027-03-12', ['prints:1', 'film:1']],
  ['date=2027-03-12&category=cinema', ['film:1']],
  ['date=2027-03-20', ['prints:1']],
  ['date=2027-03-21', []],
])('%s lists, venue by venue, %j', async (query, expected) => {
  expect(await listed(query)).toEqual(expected);
});

test("today is the city's, and an event drops the sessions of earlier days", async () => {
  await server.setClock('2027-03-06T03:00:00Z');
  expect(await listed('')).toEqual(['gig:1', 'film:2']);
  await server.setClock('2027-03-06T06:00:00Z');
  expect((await server.get('/events/film')).sessions).toHaveLength(1);
});

test.each(['date=2027-02-30', 'date=0000-01-01', 'category=opera', 'day=1', 'cursor=x'])(
  'refuses %s',
  async (query) => {
    expect((await server.call('GET', `/events?${query}`)).status).toBe(400);
  },
);

test('a film that ends after midnight is listed on the day that it starts, and only then', async () => {
  const sessions = [
    { id: 'late', eventId: 'film', startsAt: '2027-04-01T22:00:00', endsAt: '2027-04-02T00:15:00' },
  ];
  await pushFeed(server, { sessions }, { allowRemoval: true });
  expect([await listed('date=2027-04-01'), await listed('date=2027-04-02')]).toEqual([['film:1'], []]);
});

test('Home lists what is still to come, soonest first, before what is under way or over', async () => {
  const times = {
    ...Object.fromEntries(Array.from({ length: 22 }, (_, n) => [`morning-${n}`, ['10:00']])),
    concert: ['20:00'],
    film: ['09:00', '21:00'],
    play: ['19:30'],
  };
  const sessions = Object.entries(times).flatMap(([eventId, starts]) =>
    starts.map((time) => ({ id: eventId + time, eventId, startsAt: `2027-05-01T${time}` })),
  );
  const run = { id: 'run', eventId: 'prints', startsAt: '2027-04-01T10:00', endsAt: '2027-06-01T10:00' };
  const events = [...Object.keys(times), 'prints'].map((id) => ({
    id,
    title: id,
    category: 'concert',
    venueId: 'a',
  }));
  await server.setClock('2027-05-01T19:00:00-04:00');
  await pushFeed(server, { events, sessions: [...sessions, run] });
  const home = await server.call('GET', '/home');
  expect(home.body.events.slice(0, 5).map(({ id }) => id)).toEqual([
    'play',
    'concert',
    'film',
    'prints',
    'morning-0',
  ]);
  expect(home.headers.get('city-time-zone')).toBe('America/New_York');
});
