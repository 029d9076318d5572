import { SECOND } from '@city-guide/contract/common/durations';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { USUAL_MAX_AGE_MS } from '@/lib/api/freshness';
import { isOutage } from '@/lib/failure';
import { useAppDispatch, useAppSelector } from '@/lib/store';
import { outageBegan, outageEnded } from '@/lib/store/outages';

const RETRY_EVERY_MS = 10 * SECOND;

/** What the shared components need of a query hook's result. */
export type QueryResult<Data> = {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  isUninitialized: boolean;
  fulfilledTimeStamp?: number;
  refetch: (options?: { refetchCachedPages?: boolean }) => unknown;
};

/**
 * While a query is visible: refreshes it if it is old, on arrival and on return to the app; raises the offline
 * banner during an outage; and retries until the outage has passed.
 */
export function useFreshness(
  query: QueryResult<unknown>,
  { visible, maxAgeMs = USUAL_MAX_AGE_MS }: { visible: boolean; maxAgeMs?: number },
) {
  const dispatch = useAppDispatch();
  const signedInAt = useAppSelector((state) => state.session.startedAt);
  const active = visible && !query.isUninitialized;
  const unanswered = active && isOutage(query.error);
  const showsSavedData = unanswered && query.currentData !== undefined;
  const fetchedAt = query.fulfilledTimeStamp ?? 0;

  const refreshIfStale = useEffectEvent(() => {
    const stale = fetchedAt < Math.max(signedInAt, Date.now() - maxAgeMs);
    // All the pages of a list, because its reader may be far down it.
    if (!query.isFetching && (stale || unanswered)) query.refetch({ refetchCachedPages: true });
  });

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
  }, [active, signedInAt, fetchedAt]);

  useEffect(() => {
    if (!unanswered) return;
    const timer = setInterval(refreshIfStale, RETRY_EVERY_MS);
    return () => clearInterval(timer);
  }, [unanswered]);

  useEffect(() => {
    if (!showsSavedData) return;
    dispatch(outageBegan());
    return () => void dispatch(outageEnded());
  }, [showsSavedData, dispatch]);
}
