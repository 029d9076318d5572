import { DAY } from '@city-guide/contract/common/durations';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { boardOf, truck } from '../../../test/board';
import { freshStorage, startTestServer } from '../../../test/server';

let storage, server, board;
let now = Date.now();

// Timed tasks are stopped, so that the expired ads are still in the index and reads have to allow for them.
async function start() {
  server = await startTestServer({ env: storage.env });
  board = boardOf(server);
  await server.scheduler.stop();
  server.context.clock.moveTo(new Date(now));
}

const WORDS = ['alpha', 'bravo', 'cargo', 'delta', 'foxtrot'];
const MAKES = ['Volvo', 'Scania', 'MAN', 'Zastava'];
const FEATURES = ['balcony', 'garden', 'lift'];
const DISTRICTS = ['Mitte', 'Wedding'];
const maybe = (arbitrary, freq = 2) => fc.option(arbitrary, { nil: undefined, freq });
const rarely = (arbitrary) => fc.oneof({ arbitrary: fc.constant(undefined), weight: 2 }, arbitrary);
const price = fc.oneof(fc.constantFrom(0, 1, 1024, 1152, 5000), fc.nat(40), fc.nat(100_000));
const text = (maxLength) => fc.subarray(WORDS, { minLength: 1, maxLength }).map((words) => words.join(' '));
const halves = fc.nat(6).map((count) => count / 2);
const common = {
  intent: fc.constantFrom('offer', 'offer', 'offer', 'wanted'),
  title: text(2),
  description: text(4),
  price,
};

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
    attributes: fc.record({
      deal: fc.constantFrom('sale', 'rent-month'),
      rooms: maybe(halves, 4),
      features: fc.subarray(FEATURES),
      district: maybe(fc.constantFrom(...DISTRICTS)),
      sellerType: maybe(fc.constantFrom('private', 'business')),
    }),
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
      intent: some('offer', 'wanted'),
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
        rooms: range(halves),
        features: some(...FEATURES),
        district: some(...DISTRICTS),
      }),
    ),
  )
  .map(([general, scoped]) =>
    Object.fromEntries(Object.entries({ ...general, ...scoped }).filter(([, value]) => value !== undefined)),
  );

const RANGES = ['price', 'year', 'mileage', 'rooms'];
const holdsAll = (text, q) => q.split(' ').every((word) => text.split(' ').includes(word));

function matches(ad, query, ignored = []) {
  return Object.entries({ intent: 'offer', ...query }).every(([name, wanted]) => {
    if (name === 'sort' || ignored.includes(name)) return true;
    if (name === 'q') return holdsAll(`${ad.title} ${ad.description}`, wanted);
    if (name === 'features') return wanted.every((feature) => ad.features?.includes(feature));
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

/** The test's own account of the board, oldest first. */
let posted = [];
let sellers, viewer;
const [banned, blocked] = [new Set(), new Set()];

const asInput = (ad) => truck({ vehicle: undefined, ...ad });
const factsOf = (ad) => ({
  ...ad,
  ...ad.vehicle,
  ...ad.attributes,
  mileage: ad.vehicle?.mileageKm,
  price: ad.price === 0 && (ad.category !== 'goods' || ad.intent === 'wanted') ? undefined : ad.price,
});
const note = (ad, id, seller) => posted.push({ ...factsOf(ad), id, seller, endsAt: now + 30 * DAY });
const forget = (isGone) => (posted = posted.filter((ad) => !isGone(ad)));
const toggled = (set, value) => !set.delete(value) && set.add(value);

async function load(ads) {
  const ids = await board.load(ads.map(asInput));
  const rows = await server.db.selectFrom('ads').select(['id', 'memberId']).execute();
  ads.forEach((ad, index) => note(ad, ids[index], { id: rows.find(({ id }) => id === ids[index]).memberId }));
}

/** Never a whole number of days, so that the seconds which the test itself takes decide no expiry. */
function wait(days) {
  now += (days + 0.001) * DAY;
  server.context.clock.moveTo(new Date(now));
}

/** `any` is a listed ad, and `own` one whose seller has a token. */
const EVENTS = {
  async post({ ad, seller }) {
    if (!banned.has(seller.id)) note(ad, (await board.publish(seller.token, asInput(ad))).id, seller);
  },
  async edit({ ad, own }) {
    const { id, seller, endsAt } = own;
    await board.decide(await board.edit(seller.token, own, asInput(ad)), 'approve');
    posted[posted.indexOf(own)] = { ...factsOf(ad), id, seller, endsAt };
  },
  async sell({ own }) {
    await board.act(own.seller.token, own, 'sold');
    forget((ad) => ad === own);
  },
  async remove({ own }) {
    await server.ok('DELETE', `/ads/${own.id}`, own.seller);
    forget((ad) => ad === own);
  },
  async takeDown({ any }) {
    await board.decide(any, 'take-down', { reason: 'Prohibited' });
    forget((ad) => ad === any);
  },
  async ban({ seller: { id } }) {
    await server.db
      .updateTable('members')
      .set({ bannedAt: toggled(banned, id) ? new Date() : null })
      .where('id', '=', id)
      .execute();
  },
  block: ({ seller: { id } }) =>
    server.ok(toggled(blocked, id) ? 'PUT' : 'DELETE', `/me/blocks/${id}`, viewer),
  async leave({ seller }) {
    await server.ok('DELETE', '/me', seller);
    forget((ad) => ad.seller === seller);
    sellers[sellers.indexOf(seller)] = await server.member();
  },
  wait: () => wait(2),
  restart: () => server.stop().then(start),
};

beforeAll(async () => {
  storage = await freshStorage();
  await start();
  const ads = fc.sample(anyAd, { seed: 3, numRuns: 700 });
  for (const [from, to, days] of [
    [0, 60, 11],
    [60, 120, 3],
    [120, 180, 15],
    [180, 700, 2],
  ]) {
    await load(ads.slice(from, to));
    wait(days);
  }
  [viewer, ...sellers] = await Promise.all(Array.from({ length: 5 }, server.member));
});

afterAll(async () => {
  await server.stop();
  await storage.remove();
});

async function holdAgainstPlainFilter(seed, numRuns) {
  await fc.assert(
    fc.asyncProperty(anyQuery, fc.boolean(), async (query, isMember) => {
      const token = isMember ? viewer.token : undefined;
      const isShown = ({ seller, endsAt }) =>
        endsAt > now && !banned.has(seller.id) && !(isMember && blocked.has(seller.id));
      const ads = posted.filter(isShown).toReversed();
      const expected = ads.filter((ad) => matches(ad, query)).sort((a, b) => rank(a, query) - rank(b, query));
      const found = await server.all(`/ads?${toQueryString(query)}`, token);
      expect(found.map((ad) => ad.id)).toEqual(expected.map((ad) => ad.id));

      const { total, facets } = await server.get(
        `/ads${isMember ? '?withCounts=true&' : '/facets?'}${toQueryString(query)}`,
        token,
      );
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
          matches(
            each,
            query,
            name === 'category' ? [name, 'subcategory'] : name === 'features' ? [] : [name],
          ),
        )) {
          for (const value of [ad[name] ?? []].flat()) counts[value] = (counts[value] ?? 0) + 1;
        }
        expect(Object.fromEntries(values.map(({ value, count }) => [value, count])), name).toEqual(counts);
      }
    }),
    // The example lists the whole board, so no change can go unseen.
    { seed, numRuns, examples: [[{ intent: ['offer', 'wanted'] }, seed % 2 === 0]] },
  );
}

it('gives the results, order and counts of a plain computation', () => holdAgainstPlainFilter(4, 250));

it('goes on doing so through random changes and restarts', async () => {
  const anyStep = fc.record({
    event: fc.constantFrom(
      ...Object.keys(EVENTS).filter((name) => name !== 'restart'),
      'post',
      'post',
      'post',
      'post',
      'edit',
      'edit',
    ),
    ad: anyAd,
    pick: fc.nat(1000),
  });
  const happened = new Set();
  for (const [count, step] of fc.sample(fc.noBias(anyStep), { seed: 5, numRuns: 120 }).entries()) {
    const event = count % 50 === 30 ? 'restart' : step.event;
    const picked = (list) => list[step.pick % list.length];
    const listed = posted.filter((ad) => ad.endsAt > now && !banned.has(ad.seller.id));
    const own = picked(listed.filter((ad) => ad.seller.token));
    if (!own && ['edit', 'sell', 'remove'].includes(event)) continue;
    await EVENTS[event]({ ad: step.ad, seller: picked(sellers), any: picked(listed), own });
    happened.add(event);
    if (count % 3 === 0) await holdAgainstPlainFilter(count, 3);
  }
  expect([...happened].sort()).toEqual(Object.keys(EVENTS).sort());
});
