import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { createBackoff, USUAL_MAX_AGE_MS } from '@/lib/api/freshness';
import { isOutage, isWorthRetrying } from '@/lib/failure';
import { useAppDispatch, useAppSelector } from '@/lib/store';
import { outageBegan, outageEnded } from '@/lib/store/outages';

/** What the shared components need of a query hook's result. */
export type QueryResult<Data> = {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  isUninitialized: boolean;
  startedTimeStamp?: number;
  fulfilledTimeStamp?: number;
  refetch: (options?: { refetchCachedPages?: boolean }) => unknown;
  endpointName?: string;
  originalArgs?: unknown;
  hasNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => unknown;
};

/** Asks again for what failed: a further page alone, or else the whole. */
export const retryFailed = (query: QueryResult<unknown>) =>
  query.isFetchNextPageError ? query.fetchNextPage?.() : query.refetch();

type Options = {
  visible: boolean;
  maxAgeMs?: number;
  /** It is also retried while any other read gets no answer, to learn when the server is back. */
  isProbe?: boolean;
};

/**
 * While a query is visible: refreshes it if it is old, on arrival and on return to the app; raises the offline
 * banner during an outage; retries what failed with growing pauses; and refreshes it whole, at once, when the
 * connection is back.
 */
export function useFreshness(
  query: QueryResult<unknown>,
  { visible, maxAgeMs = USUAL_MAX_AGE_MS, isProbe = false }: Options,
) {
  const dispatch = useAppDispatch();
  const active = visible && !query.isUninitialized;
  const signedInAt = useAppSelector((state) => state.session.startedAt);
  const isDown = useAppSelector((state) => active && state.outages.isDown);
  const recoveries = useAppSelector((state) => (active ? state.outages.recoveries : 0));
  const [backoff] = useState(createBackoff);
  const needsRetry = (active && isWorthRetrying(query.error)) || (isDown && isProbe);
  const showsSavedData = (isDown || (active && isOutage(query.error))) && query.currentData !== undefined;
  const { isFetching, startedTimeStamp, fulfilledTimeStamp: fetchedAt = 0 } = query;

  const refreshIfStale = useEffectEvent(() => {
    const stale = fetchedAt < Math.max(signedInAt, Date.now() - maxAgeMs);
    if (!isFetching && (stale || needsRetry)) query.refetch();
  });
  const retry = useEffectEvent(() => retryFailed(query));

  // Other arguments may bring an old entry on screen, and `fetchedAt` is the only sign of that.
  useEffect(() => {
    if (!active) return;
    // A parent's hook starts its query only after this effect, and `refetch` throws until then.
    const arrival = setTimeout(refreshIfStale);
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && refreshIfStale(),
    );
    return () => {
      clearTimeout(arrival);
      subscription.remove();
    };
  }, [active, signedInAt, fetchedAt, recoveries]);

  // A try may fail before it is ever drawn as running, and then only its start time tells of it.
  useEffect(() => {
    if (needsRetry && !isFetching) return backoff.schedule(retry);
  }, [needsRetry, isFetching, startedTimeStamp, backoff]);

  useEffect(() => {
    if (!showsSavedData) return;
    dispatch(outageBegan());
    return () => void dispatch(outageEnded());
  }, [showsSavedData, dispatch]);
}
