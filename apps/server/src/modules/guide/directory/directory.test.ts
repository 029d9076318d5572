import { metresBetween } from '@city-guide/contract/guide/distance';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { CONFIGURED_CITY, exampleFeed, placeRecord, pushFeed } from '../../../test/feed';
import { serverForTests } from '../../../test/server';

const server = serverForTests({ env: CONFIGURED_CITY });
const within = (min, max) =>
  fc.integer({ min: Math.round(min * 1e4), max: Math.round(max * 1e4) }).map((n) => n / 1e4);
// Close enough for some pages to lie within the first kilometre, and others beyond it.
const point = fc.record({ lat: within(53.34, 53.36), lon: within(-6.28, -6.25) });
const scattered = fc.sample(point, { seed: 1, numRuns: 70 }).map((at, n) => placeRecord(`p${n}`, at));
const ids = async (path) => (await server.all(path)).map(({ id }) => id);

beforeAll(() =>
  pushFeed(server, { ...exampleFeed(), organisations: [...exampleFeed().organisations, ...scattered] }),
);

test('from any point, pages run from the nearest of all places to the farthest', async () => {
  await fc.assert(
    fc.asyncProperty(point, async (origin) => {
      const places = await server.all(`/organisations?lat=${origin.lat}&lon=${origin.lon}`);
      const metres = places.map((place) => Math.round(metresBetween(origin, place)));
      expect(new Set(places.map(({ id }) => id)).size).toBe(72);
      expect(metres).toEqual(metres.toSorted((a, b) => a - b));
    }),
    { seed: 1, numRuns: 20 },
  );
});

test.each([
  ['q=CAFE', ['corner-cafe']],
  ['q=quay+str', ['corner-cafe']],
  ['q=cinemas', ['regal']],
  ['q=culture+market', ['regal']],
  ["q=regal'):*%26!", ['regal']],
  ['q=regal+quay', []],
  ['category=culture', ['regal']],
  ['category=cafes&q=regal', []],
])('%s finds %j', async (query, expected) => {
  expect(await ids(`/organisations?${query}`)).toEqual(expected);
});

test.each(['lat=53', 'lat=91&lon=0', 'lat=x&lon=0', 'category=nothing', 'near=me'])(
  'refuses %s',
  async (query) => {
    expect((await server.call('GET', `/organisations?${query}`)).status).toBe(400);
  },
);

test('pins count every place in view once, and name those that stand alone', async () => {
  const view = 'south=53.33&north=53.37&west=-6.29&east=-6.24';
  const pins = await server.all(`/organisation-pins?${view}`);
  expect(pins.reduce((sum, pin) => sum + pin.count, 0)).toBe(72);
  expect(pins.length).toBeLessThanOrEqual(48);
  expect(await server.all(`/organisation-pins?${view}&q=regal`)).toEqual([
    { id: 'regal', name: 'Regal Cinema', count: 1, lat: 53.3501, lon: -6.2611 },
  ]);
});

test("a promotion runs through its last day by the city's clocks, and filters by category", async () => {
  await server.setClock('2027-04-01T03:30:00Z');
  expect(await ids('/promotions?category=cafes')).toEqual(['second-coffee']);
  expect(await ids('/promotions?category=culture')).toEqual([]);
  expect((await server.get('/organisations/corner-cafe')).promotions).toHaveLength(1);
  await server.setClock('2027-04-01T04:30:00Z');
  expect(await ids('/promotions')).toEqual([]);
});

test('a forecast whose days have passed is unavailable', async () => {
  await server.setClock('2027-03-06T12:00:00Z');
  expect((await server.call('GET', '/forecast')).body.code).toBe('forecast-unavailable');
  expect((await server.get('/home')).forecast).toBeNull();
});

test('favourites belong to one member and can be set twice', async () => {
  const [{ token }, other] = [await server.member(), await server.member()];
  for (const id of ['regal', 'p1', 'regal']) await server.ok('PUT', `/me/favourites/${id}`, { token });
  await server.ok('DELETE', '/me/favourites/p1', { token });
  expect(await server.all('/me/favourites', token)).toMatchObject([{ name: 'Regal Cinema' }]);
  expect(await server.all('/me/favourites', other.token)).toEqual([]);
  expect((await server.call('PUT', '/me/favourites/nothing', { token })).status).toBe(404);
});
