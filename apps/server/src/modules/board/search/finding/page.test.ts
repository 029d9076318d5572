import fc from 'fast-check';
import { expect, it } from 'vitest';
import { boardInMemory, titlesOf } from '../../../../test/board-in-memory';
import { pageOf } from './page';

const numbers = fc.tuple(fc.oneof(fc.nat(3), fc.nat(5000)), fc.option(fc.integer({ min: 1990, max: 2026 })));
const ads = fc.sample(numbers, { seed: 3, numRuns: 2000 }).map(([price, year], position) => ({
  title: `${position}`,
  description: position % 7 === 0 ? 'rare' : '',
  price,
  photoIds: [],
  ...(year
    ? { category: 'transport', subcategory: 'cars', vehicle: { year } }
    : { category: 'goods', subcategory: 'home' }),
}));
const board = boardInMemory('en-IE', ads);

function allPages(q, filters, cursor?) {
  const { items, nextCursor } = pageOf(board.search(q, { ...filters, cursor }));
  const titles = titlesOf(items);
  return nextCursor ? titles.concat(allPages(q, filters, nextCursor)) : titles;
}

it.each([
  ['price-asc', (a, b) => a.price - b.price],
  ['price-desc', (a, b) => b.price - a.price],
  ['year-desc', (a, b) => (b.vehicle?.year ?? 0) - (a.vehicle?.year ?? 0)],
])('pages many matches and few by %s as a plain sort does', (sort, order) => {
  const sorted = ads.toReversed().sort(order);
  const titlesOf = (isWanted) => sorted.filter(isWanted).map(({ title }) => title);
  expect(allPages(undefined, { sort })).toEqual(titlesOf(() => true));
  expect(allPages('rare', { sort })).toEqual(titlesOf((ad) => ad.description));
  expect(allPages(undefined, { sort, ranges: { price: { min: 2, max: 4000 } } })).toEqual(
    titlesOf(({ price }) => price >= 2 && price <= 4000),
  );
});
