import { adFiltersSchema } from '@city-guide/contract/board/filters';
import { isRange, KINDS, offeredFilters, parameterOf } from '@city-guide/contract/board/scope';
import fc from 'fast-check';

import { createFormat } from '../city-format';
import { parseSearch, searchFromRoute, toQuery, withScope } from './search';
import { filterChips } from './search-chips';

const city = { currency: 'EUR', locale: 'en-IE', timeZone: 'Europe/Dublin' };
const format = createFormat(city);

const scopes = fc.constantFrom({}, ...KINDS, ...KINDS.map(({ category }) => ({ category })));

const searches = scopes.chain((scope) => {
  const filters = offeredFilters(scope).map((attribute) => {
    const name = parameterOf(attribute);
    if (isRange(attribute))
      return [`${name}Min`, fc.constant([attribute.type === 'month' ? '2028-03' : '2000'])];
    return [name, fc.subarray([...(attribute.options ?? ['A & B', 'Škoda', 'x=1,2'])], { minLength: 1 })];
  });
  return fc
    .record({ priceMax: fc.constant(['0']), ...Object.fromEntries(filters) }, { requiredKeys: [] })
    .map((values) => searchFromRoute({ ...scope, ...values }));
});

const check = (...property) => fc.assert(fc.property(...property), { seed: 7, numRuns: 200 });

test('a search reads back from its query string', () => {
  check(searches, (search) => toQuery(parseSearch(toQuery(search))) === toQuery(search));
});

test('a search moved to any category is one that the server accepts, and keeps its price', () => {
  const schema = adFiltersSchema(city);
  check(searches, scopes, (search, scope) => {
    const moved = withScope(search, scope);
    const query = Object.entries(moved).map(([name, values]) => [
      name,
      values.length > 1 ? values : values[0],
    ]);
    expect(schema.safeParse(Object.fromEntries(query)).error).toBeUndefined();
    expect(moved.priceMax).toEqual(search.priceMax);
  });
});

test('each chip removes its own filter and no other', () => {
  check(searches, (search) => {
    const chips = filterChips(search, format);
    for (const chip of chips) {
      const left = filterChips(chip.without, format).map(({ key }) => key);
      expect(left).toEqual(chips.map(({ key }) => key).filter((key) => key !== chip.key));
    }
  });
});

test.each([
  ['priceMin=0&priceMax=0', '€0'],
  ['priceMax=25000000', 'Up to €25,000,000'],
  ['yearMin=2020', 'From 2020'],
  ['mileageMin=0&mileageMax=50000', '0 km–50,000 km'],
  ['roomsMin=2&roomsMax=2', '2 rooms'],
  ['roomsMin=2.5', 'From 2.5 rooms'],
  ['payloadMin=18000', 'Payload: From 18 t'],
])('%s reads as "%s"', (query, label) => {
  expect(filterChips(parseSearch(query), format).map((chip) => chip.label)).toEqual([label]);
});

test('parameters that are not filters stay out of the query', () => {
  expect(toQuery(searchFromRoute({ q: 'sofa', utm_source: 'mail', make: '' }))).toBe('q=sofa');
});
