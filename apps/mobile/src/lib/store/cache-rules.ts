// Where the app's cache differs from RTK Query's own: what is stale stays readable, what is refused does not,
// what one screen learns reaches the lists, and memory is bounded.
import { DAY } from '@city-guide/contract/common/durations';
import {
  createAction,
  createNextState,
  isFulfilled,
  isRejectedWithValue,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { backend } from '../api/backend';
import { TRANSIENT_READS } from '../api/endpoints';
import { toFailure } from '../failure';
import { tellLists } from './listed-rows';
import { firstPages } from './saved-cache';

type Cache = ReturnType<typeof backend.reducer>;
type Entry = NonNullable<Cache['queries'][string]>;

const MOST_ENTRIES = 300;

/** Whatever was fetched before this time is asked for again when it is next on screen. */
export const outdatedBefore = createAction<number>('cache/outdatedBefore');

/** Drops the saved replies of these reads, where keeping them would be wrong even offline. */
export const readsForgotten = createAction<{ providing: string }>('cache/readsForgotten');

const { removeQueryResult } = backend.internalActions;
type CacheKey = Parameters<typeof removeQueryResult>[0]['queryCacheKey'];

const remove = (cache: Cache, key: string) =>
  backend.reducer(cache, removeQueryResult({ queryCacheKey: key as CacheKey }));

const isInUse = (cache: Cache, key: string) =>
  cache.queries[key]?.status === 'pending' || Object.keys(cache.subscriptions[key] ?? {}).length > 0;

function outdate(entry: Entry | undefined, before = Infinity) {
  if (entry?.fulfilledTimeStamp && entry.fulfilledTimeStamp < before)
    entry.fulfilledTimeStamp = (entry.startedTimeStamp ?? DAY + 1) - DAY;
}

/** Lists that no screen holds keep their first pages, and of too many unused replies the oldest go. */
function bounded(cache: Cache): Cache {
  const unused = Object.keys(cache.queries).filter((key) => !isInUse(cache, key));
  const askedAt = (key: string) => cache.queries[key]?.startedTimeStamp ?? 0;
  const trimmed = createNextState(cache, ({ queries }) => {
    for (const key of unused) {
      const data = firstPages(cache.queries[key]?.data);
      if (data !== cache.queries[key]?.data) Object.assign(queries[key] ?? {}, { data });
    }
  });
  return unused
    .sort((a, b) => askedAt(b) - askedAt(a))
    .slice(MOST_ENTRIES)
    .reduce(remove, trimmed);
}

function afterReply(before: Cache, cache: Cache, action: UnknownAction): Cache {
  if (!isFulfilled(action) && !isRejectedWithValue(action)) return cache;
  const { queryCacheKey = '', direction }: { queryCacheKey?: string; direction?: string } = Object(
    action.meta.arg,
  );
  return createNextState(cache, ({ queries }) => {
    const entry = queries[queryCacheKey];
    if (!entry) return;
    const isRefused = !isFulfilled(action) && [403, 404].includes(toFailure(action.payload).status);
    if (isRefused) delete entry.data;
    // One more page makes the earlier ones no fresher.
    if (direction)
      entry.fulfilledTimeStamp =
        before.queries[queryCacheKey]?.fulfilledTimeStamp ?? entry.fulfilledTimeStamp;
    if (isRefused || isFulfilled(action)) tellLists(queries, entry);
  });
}

export function cacheReducer(cache: Cache | undefined, action: UnknownAction): Cache {
  if (!cache) return backend.reducer(cache, action);
  if (outdatedBefore.match(action))
    return createNextState(cache, ({ queries }) =>
      Object.values(queries).forEach((entry) => outdate(entry, action.payload)),
    );
  if (readsForgotten.match(action))
    return Object.values(Object(cache.provided.tags)[action.payload.providing] ?? {})
      .flat()
      .map(String)
      .filter((key) => !isInUse(cache, key))
      .reduce(remove, cache);

  // An invalidated reply that no screen holds would be removed, and with it what was readable offline.
  const key = removeQueryResult.match(action) && action.payload.queryCacheKey;
  if (key && !TRANSIENT_READS.has(cache.queries[key]?.endpointName ?? ''))
    return createNextState(cache, ({ queries }) => outdate(queries[key]));

  const next = afterReply(cache, backend.reducer(cache, action), action);
  return next.subscriptions === cache.subscriptions ? next : bounded(next);
}
