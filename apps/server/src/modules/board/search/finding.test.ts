import { sql } from 'kysely';
import { beforeAll, describe, expect, it } from 'vitest';
import { boardOf, sofa, truck } from '../../../test/board';
import { serverForTests } from '../../../test/server';
import { currentIndex } from './live/follower';

const server = serverForTests();
const board = boardOf(server);

const vehicle = (title, make, year, mileageKm, fields = {}) =>
  truck({ title, description: '', vehicle: { make, year, mileageKm }, ...fields });
const flat = (title, rooms, fields) =>
  sofa({
    category: 'real-estate',
    subcategory: 'flats',
    title,
    attributes: { deal: 'rent-month', rooms },
    ...fields,
  });
const titles = async (query) => (await server.all(`/ads?${query}`)).map((ad) => ad.title);

beforeAll(() =>
  board.load([
    vehicle('Tipper with crane', 'MAN', 2021, 0, { price: 25_000_000 }),
    vehicle('Żuk fire engine', 'Żuk', 1978, 50_001, { description: 'Tows a tipper trailer.' }),
    vehicle('Another old one', 'ŻUK', 1980, 70_000, { price: 0 }),
    vehicle('Octavia estate', 'skoda', 2020, 50_000, { subcategory: 'cars' }),
    vehicle('Golf, low miles', 'vw', 2019, 90_000, { subcategory: 'cars' }),
    vehicle('Land Cruiser 200', 'Toyota', 2012, 190_000, { subcategory: 'cars' }),
    vehicle('Honda CRV diesel', 'Honda', 2012, 190_000, { subcategory: 'cars' }),
    vehicle('School bus', 'Setra', 2010, 400_000, { subcategory: 'buses' }),
    truck(),
    sofa({ title: 'Free sofa', price: 0 }),
    sofa({ title: 'ДИВАН Новый', description: 'Ask for a 50% discount' }),
    sofa({ title: 'Volkswagen floor mats', subcategory: 'vehicle-parts' }),
    flat('Two rooms, ask the price', 2, { price: 0 }),
    flat('Studio by the river', 0, { price: 900 }),
  ]),
);

describe('filters', () => {
  it.each([
    ['yearMin=2020', ['Octavia estate', 'Tipper with crane']],
    ['category=transport&mileageMin=0&mileageMax=50,000', ['Octavia estate', 'Tipper with crane']],
    ['priceMin=0&priceMax=0', ['Free sofa']],
    ['priceMin=1000000&priceMax=25,000,000', ['Tipper with crane']],
    ['category=real-estate&subcategory=flats&roomsMin=2&roomsMax=2', ['Two rooms, ask the price']],
    ['roomsMax=0', ['Studio by the river']],
    ['make=VOLKSWAGEN&make=zuk', ['Golf, low miles', 'Another old one', 'Żuk fire engine']],
    ['subcategory=trucks&model=fh500', ['Volvo FH 500 tractor unit']],
  ])('%s', async (query, expected) => expect(await titles(query)).toEqual(expected));

  it('counts the spellings of an unlisted make as one', async () => {
    const { facets } = await server.get('/ads/facets?category=transport&subcategory=trucks');
    expect(facets.make[0]).toEqual({ value: expect.stringMatching(/^żuk$/i), count: 2 });
  });

  it.each([
    'colur=red',
    'priceMin=9&priceMax=1',
    'priceMax=15k',
    'cursor=nonsense',
    `q=${'a'.repeat(201)}`,
    'q=a&q=b',
  ])('refuses %s', async (query) => {
    const reply = await server.call('GET', `/ads?${query}`);
    expect(reply).toMatchObject({
      status: 400,
      body: { code: 'validation', errors: [{ path: expect.any(String) }] },
    });
    expect(reply.headers.get('content-type')).toMatch('application/problem+json');
  });

  it('leaves the phone and the description out of lists', async () => {
    expect(JSON.stringify(await server.get('/ads'))).not.toMatch(/phone|2025550142|One owner/);
  });
});

describe('search', () => {
  const tippers = ['Żuk fire engine', 'Tipper with crane'];
  it.each([
    ['tippers', tippers],
    ['tipp', tippers],
    ['tipp crane', []],
    ['skoda', ['Octavia estate']],
    ['zuk engine', ['Żuk fire engine']],
    ['диван новый', ['ДИВАН Новый']],
    ['FH500', ['Volvo FH 500 tractor unit']],
    ['landcruiser', ['Land Cruiser 200']],
    ['cr-v', ['Honda CRV diesel']],
    ['buses', ['School bus']],
    ['vw', ['Volkswagen floor mats', 'Golf, low miles']],
    ["50% & !discount:* '", ['ДИВАН Новый']],
    ['%', []],
  ])('%s', async (q, expected) => {
    const page = await server.get(`/ads?q=${encodeURIComponent(q)}`);
    expect(page.items.map((ad) => ad.title)).toEqual(expected);
    expect(page.correctedQuery).toBeUndefined();
  });

  it.each(['tiper', 'itpper', 'tippper', 'tupper', 'tipepr', 'tipers', 'ipper'])(
    'corrects %s, in the list and the counts',
    async (q) => {
      expect(await server.get(`/ads?q=${q}`)).toMatchObject({
        correctedQuery: 'tipper',
        items: tippers.map((title) => ({ title })),
      });
      expect(await server.get(`/ads/facets?q=${q}`)).toMatchObject({ correctedQuery: 'tipper', total: 2 });
    },
  );

  it('ranks a match in the title above a newer one in the description', async () => {
    expect(await titles('q=tipper&sort=relevance')).toEqual(tippers.toReversed());
  });
});

it('pages 45 ads of one price as 20, 20 and 5, while new ones arrive', async () => {
  const same = () => sofa({ subcategory: 'kids', price: 7 });
  const ids = await board.load(Array.from({ length: 45 }, same));
  const pages = [await server.get('/ads?subcategory=kids&sort=price-asc')];
  while (pages.at(-1).nextCursor) {
    await board.load([same()]);
    pages.push(await server.get(`/ads?subcategory=kids&sort=price-asc&cursor=${pages.at(-1).nextCursor}`));
  }
  expect(pages.map((page) => page.items.length)).toEqual([20, 20, 5]);
  expect(pages.flatMap((page) => page.items.map((ad) => ad.id))).toEqual(ids.toReversed());
});

it("offers similar ads and the seller's other ads", async () => {
  const [golf] = await server.all('/ads?q=golf');
  const similar = (await server.get(`/ads/${golf.id}/similar`)).items;
  expect(similar.map((ad) => ad.subcategory)).toEqual(['cars', 'cars', 'cars']);
  expect((await server.get(`/sellers/${golf.userId}`)).displayName).toMatch(/^Sample seller \d+$/);
  expect(new Set((await server.all(`/ads?seller=${golf.userId}`)).map((ad) => ad.userId))).toEqual(
    new Set([golf.userId]),
  );
});

it('finds what lies beyond the first few thousand ads of a sort', async () => {
  const lamp = (fields) => sofa({ subcategory: 'electronics', title: 'Desk lamp', price: 20, ...fields });
  const oldest = await board.load(
    Array.from({ length: 25 }, () => lamp({ price: 30, attributes: { condition: 'new' } })),
  );
  let newest;
  for (let batch = 0; batch < 3; batch++)
    newest = await board.load(Array.from({ length: 700 }, () => lamp()));
  const ids = (items) => items.map((ad) => ad.id).toReversed();
  expect(ids((await server.get('/ads?q=lamps')).items)).toEqual(newest.slice(-20));
  for (const query of [
    'condition=new',
    'q=lamp&priceMin=25',
    'q=lamp&condition=new&sort=price-asc',
    'q=lamp&priceMin=25&sort=relevance',
  ]) {
    expect(ids(await server.all(`/ads?${query}`)), query).toEqual(oldest);
  }
});

it('answers a page with its counts, how it read the words, and suggestions', async () => {
  const query = 'q=vw+under+40000';
  const { items, nextCursor, ...counts } = await server.get(`/ads?${query}&withCounts=true`);
  expect(counts).toEqual(await server.get(`/ads/facets?${query}`));
  expect(counts).toMatchObject({
    total: items.length,
    limits: [{ filter: 'price', max: 40000, rest: 'vw' }],
  });
  const suggestions = (await server.get('/ads/suggestions?q=vol')).items;
  expect(suggestions.map(({ label }) => label)).toContain('Volvo FH 500');
  for (const { query, count } of suggestions) expect(await titles(query)).toHaveLength(count);
});

it('gives the cause when it refuses a query', async () => {
  expect((await server.call('GET', `/ads?q=${'ab+'.repeat(25)}`)).body.detail).toBe(
    'Search for up to 24 words',
  );
});

describe('the index', () => {
  const lampsAt = async (price) =>
    (await server.get(`/ads/facets?q=lamp&priceMin=${price}&priceMax=${price}`)).total;
  const repriceLamps = (price) =>
    server.db
      .updateTable('ads')
      .set({ price })
      .where(sql`content->>'title'`, '=', 'Desk lamp')
      .execute();

  it('loads afresh when the log no longer reaches back to it', async () => {
    await repriceLamps(41);
    await sql`delete from ad_changes where number < (select max(number) from ad_changes)`.execute(server.db);
    expect(await lampsAt(41)).toBe(2125);
    // A board this large is read in several batches, with its texts in another thread.
    expect(await titles('q=zuk+tows+trail')).toEqual(['Żuk fire engine']);
    expect(await titles('q=landcruiser')).toEqual(['Land Cruiser 200']);
  });

  it('sheds the slots that changes have spent', async () => {
    for (let price = 42; price < 49; price++) {
      await repriceLamps(price);
      expect(await lampsAt(price)).toBe(2125);
    }
    await expect
      .poll(async () => (await currentIndex(server.context)).slots.spent, { timeout: 60_000 })
      .toBeLessThan(5000);
    expect(await lampsAt(48)).toBe(2125);
  });
});
