import fc from 'fast-check';

import { call } from './call';
import { byCursor, pageItems } from './paging';

test('an id stays one segment of the path, whatever it holds', () => {
  const ids = fc.oneof(
    fc.string({ unit: 'grapheme', minLength: 1 }),
    fc.constantFrom('a/b', 'a b', '$&', '?x#y', ':id'),
  );
  fc.assert(
    fc.property(ids, (id) => {
      const { method, url } = call('POST /ads/:id/renew', { id });
      expect(method).toBe('POST');
      expect(url.split(/[/?#]/).map(decodeURIComponent)).toEqual(['', 'ads', id, 'renew']);
    }),
    { seed: 11, numRuns: 200 },
  );
});

test('a later page adds its cursor to either kind of query', () => {
  const second = (toCall, queryArg) => byCursor(toCall, false).query({ queryArg, pageParam: 'next' });
  expect(second((query) => call('GET /ads', { query }), 'q=sofa')).toEqual({
    method: 'GET',
    url: '/ads?q=sofa',
    params: { cursor: 'next' },
  });
  expect(second((query) => call('GET /events', { query }), { category: 'cinema' })).toEqual({
    method: 'GET',
    url: '/events',
    params: { category: 'cinema', cursor: 'next' },
  });
});

test('a row that two pages hold is listed once, in its first place', () => {
  const page = (...ids) => ({ items: ids.map((id) => ({ id })) });
  expect(pageItems({ pages: [page('a', 'b'), page('c', 'a')] })).toEqual(page('a', 'b', 'c').items);
});
