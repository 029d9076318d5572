import { DAY } from '@city-guide/contract/common/durations';
import fc from 'fast-check';
import { beforeAll, expect, it } from 'vitest';
import { boardOf, truck } from '../../../test/board';
import { serverForTests } from '../../../test/server';

// Jobs are stopped, so that the expired ads are still in the index and reads have to allow for them.
const server = serverForTests();
const board = boardOf(server);

const WORDS = ['alpha', 'bravo', 'cargo', 'delta', 'foxtrot'];
const MAKES = ['Volvo', 'Scania', 'MAN', 'Zastava'];
const maybe = (arbitrary, freq = 2) => fc.option(arbitrary, { nil: undefined, freq });
const rarely = (arbitrary) => fc.oneof({ arbitrary: fc.constant(undefined), weight: 2 }, arbitrary);
const price = fc.oneof(fc.constantFrom(0, 1, 1024, 1152, 5000), fc.nat(40), fc.nat(100_000));
const text = (maxLength) => fc.subarray(WORDS, { minLength: 1, maxLength }).map((words) => words.join(' '));
const common = { title: text(2), description: text(4), price };

const anyAd = fc.oneof(
  fc.record({
    ...common,
    category: fc.constant('transport'),
    subcategory: fc.constantFrom('cars', 'trucks'),
    vehicle: fc.record({
      make: fc.constantFrom(...MAKES),
      year: fc.integer({ min: 2015, max: 2022 }),
      mileageKm: fc.nat(5),
    }),
    attributes: fc.record({
      fuel: maybe(fc.constantFrom('diesel', 'petrol', 'gas'), 4),
      gearbox: maybe(fc.constantFrom('manual', 'automatic')),
    }),
  }),
  fc.record({
    ...common,
    category: fc.constant('real-estate'),
    subcategory: fc.constantFrom('flats', 'houses'),
    attributes: fc.record({ deal: fc.constantFrom('sale', 'rent-month'), rooms: maybe(fc.nat(3), 4) }),
  }),
  fc.record({
    ...common,
    category: fc.constantFrom('goods', 'services'),
    subcategory: fc.constant('other'),
    attributes: fc.constant({}),
  }),
);

const range = (bound) =>
  rarely(fc.tuple(maybe(bound, 4), maybe(bound, 4)).map(([a, b]) => (a > b ? [b, a] : [a, b])));
const some = (...values) => rarely(fc.subarray(values, { minLength: 1, maxLength: 2 }));
const vehicleFilters = {
  make: some(...MAKES),
  year: range(fc.integer({ min: 2014, max: 2023 })),
  mileage: range(fc.nat(5)),
};

const anyQuery = fc
  .tuple(
    fc.record({
      q: rarely(text(3)),
      price: fc.oneof(range(price), range(price).filter(Boolean)),
      sort: fc.constantFrom('newest', 'price-asc', 'price-desc', 'year-desc', 'mileage-asc', 'relevance'),
    }),
    fc.oneof(
      fc.record({ category: maybe(fc.constantFrom('goods', 'transport')) }),
      fc.record({ subcategory: fc.constantFrom('other', 'trucks') }),
      fc.record({ category: fc.constant('transport'), ...vehicleFilters }),
      fc.record({
        category: fc.constant('transport'),
        subcategory: fc.constant('cars'),
        ...vehicleFilters,
        fuel: some('diesel', 'petrol', 'gas'),
        gearbox: some('manual', 'automatic'),
      }),
      fc.record({
        category: fc.constant('real-estate'),
        subcategory: maybe(fc.constant('flats')),
        deal: some('sale', 'rent-month'),
        rooms: range(fc.nat(3)),
      }),
    ),
  )
  .map(([general, scoped]) =>
    Object.fromEntries(Object.entries({ ...general, ...scoped }).filter(([, value]) => value !== undefined)),
  );

const RANGES = ['price', 'year', 'mileage', 'rooms'];
const holdsAll = (text, q) => q.split(' ').every((word) => text.split(' ').includes(word));

function matches(ad, query, ignored = []) {
  return Object.entries(query).every(([name, wanted]) => {
    if (name === 'sort' || ignored.includes(name)) return true;
    if (name === 'q') return holdsAll(`${ad.title} ${ad.description}`, wanted);
    if (!RANGES.includes(name)) return [wanted].flat().includes(ad[name]);
    const [min, max] = wanted;
    return (
      (min === undefined && max === undefined) || (ad[name] >= (min ?? 0) && ad[name] <= (max ?? Infinity))
    );
  });
}

function rank(ad, { sort, q }) {
  const ranks = {
    'price-asc': ad.price,
    'price-desc': -ad.price,
    'year-desc': -ad.year,
    'mileage-asc': ad.mileage,
    relevance: q && holdsAll(ad.title, q) ? 0 : 1,
  };
  return Number.isFinite(ranks[sort]) ? ranks[sort] : 1e15;
}

const toQueryString = (query) =>
  Object.entries(query)
    .flatMap(([name, value]) =>
      RANGES.includes(name)
        ? [`${name}Min=${value[0] ?? ''}`, `${name}Max=${value[1] ?? ''}`]
        : [value].flat().map((each) => `${name}=${each}`),
    )
    .join('&');

let live, viewer;

beforeAll(async () => {
  await server.scheduler.stop();
  const ads = fc.sample(anyAd, { seed: 3, numRuns: 700 }).map((ad) => truck({ vehicle: undefined, ...ad }));
  const start = Date.now();
  await board.load(ads.slice(0, 100));
  server.context.clock.moveTo(new Date(start + 20 * DAY));
  const ids = await board.load(ads.slice(100));
  server.context.clock.moveTo(new Date(start + 31 * DAY));
  const sellers = new Map((await server.all('/ads')).map((ad) => [ad.id, ad.userId]));
  live = ads.slice(100).map((ad, index) => ({
    ...ad,
    ...ad.vehicle,
    ...ad.attributes,
    id: ids[index],
    seller: sellers.get(ids[index]),
    mileage: ad.vehicle?.mileageKm,
    price: ad.price === 0 && ad.category !== 'goods' ? undefined : ad.price,
  }));
  for (const ad of live.splice(0, 40)) await board.decide(ad, 'take-down', { reason: 'Prohibited' });
  viewer = { ...(await server.member()), blocked: live.slice(0, 8).map((ad) => ad.seller) };
  await server.db
    .insertInto('blocks')
    .values(viewer.blocked.map((blockedId) => ({ memberId: viewer.id, blockedId, createdAt: new Date() })))
    .execute();
});

it('gives the results, order and counts of a plain computation', async () => {
  await fc.assert(
    fc.asyncProperty(anyQuery, fc.boolean(), async (query, isMember) => {
      const token = isMember ? viewer.token : undefined;
      const ads = live.filter((ad) => !isMember || !viewer.blocked.includes(ad.seller)).toReversed();
      const expected = ads.filter((ad) => matches(ad, query)).sort((a, b) => rank(a, query) - rank(b, query));
      const found = await server.all(`/ads?${toQueryString(query)}`, token);
      expect(found.map((ad) => ad.id)).toEqual(expected.map((ad) => ad.id));

      const { total, facets } = await server.get(`/ads/facets?${toQueryString(query)}`, token);
      expect(total).toBe(expected.length);
      expect(Object.keys(facets)).toEqual(
        expect.arrayContaining([
          'subcategory',
          'make',
          ...(query.subcategory === 'cars' ? ['fuel', 'gearbox'] : []),
        ]),
      );
      for (const [name, values] of Object.entries(facets)) {
        const counts = {};
        for (const ad of ads.filter((each) =>
          matches(each, query, name === 'category' ? [name, 'subcategory'] : [name]),
        )) {
          if (ad[name] !== undefined) counts[ad[name]] = (counts[ad[name]] ?? 0) + 1;
        }
        expect(Object.fromEntries(values.map(({ value, count }) => [value, count])), name).toEqual(counts);
      }
    }),
    { seed: 4, numRuns: 250 },
  );
});
