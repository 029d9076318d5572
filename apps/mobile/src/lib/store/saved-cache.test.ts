import { CACHE_VERSION, entriesWorthSaving, openCache } from './saved-cache';

const entry = (data, rest = {}) => ({ status: 'fulfilled', fulfilledTimeStamp: 1, data, ...rest });
const failure = (status) => ({ status: 'rejected', error: { status, fields: [] } });

test('an answer outlives a refresh that is running or got no reply, but not a refusal', () => {
  const saved = entriesWorthSaving({
    refreshing: entry('a', { status: 'pending' }),
    offline: entry('b', failure(0)),
    gone: entry('c', failure(404)),
    first: entry(undefined, { status: 'pending' }),
  });
  expect(saved).toEqual({ refreshing: entry('a'), offline: entry('b') });
});

test('the newest answers are kept, within what Android can read in one row', () => {
  const entries = Array.from({ length: 100 }, (_, age) => [
    `ad ${age}`,
    entry('語'.repeat(20_000), { fulfilledTimeStamp: 100 - age }),
  ]);
  const saved = entriesWorthSaving(Object.fromEntries(entries.reverse()));
  expect(saved).toHaveProperty(['ad 0']);
  expect(saved).not.toHaveProperty(['ad 99']);
  expect(Buffer.byteLength(JSON.stringify(JSON.stringify(saved)))).toBeLessThan(2_000_000);
});

test('a long list is kept to its first pages', () => {
  const { list } = entriesWorthSaving({
    list: entry({ pages: [1, 2, 3, 4], pageParams: [null, 'b', 'c', 'd'] }),
  });
  expect(list.data).toEqual({ pages: [1, 2, 3], pageParams: [null, 'b', 'c'] });
});

test('a cache of another version is dropped', async () => {
  const stored = (version) => ({ queries: {}, provided: { keys: {}, tags: {} }, _persist: { version } });
  expect(await openCache(stored(CACHE_VERSION))).toBeDefined();
  expect(await openCache(stored(CACHE_VERSION - 1))).toBeUndefined();
});
