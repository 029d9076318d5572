import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { isOutage } from '@/lib/failure';

import { useFreshness } from './useFreshness';

/**
 * Works out what a form opens with, and tries again by itself while the server does not answer. The result reads
 * like a query's, for `NotLoaded`, but never refreshes once the form is open.
 */
export function useOpening<Start>(open: () => Promise<Start>) {
  const [attempt, setAttempt] = useState({ open });
  const [last, setLast] = useState<{ attempt: object; start?: Start; error?: unknown }>();

  useEffect(() => {
    let isWanted = true;
    attempt.open().then(
      (start) => isWanted && setLast({ attempt, start }),
      (error: unknown) => isWanted && setLast({ attempt, error }),
    );
    return () => {
      isWanted = false;
    };
  }, [attempt]);

  const isFetching = last?.attempt !== attempt;
  const opening = {
    currentData: isFetching ? undefined : last.start,
    error: last?.error,
    isFetching,
    isUninitialized: false,
    isWaitingToOpen: isOutage(last?.error),
    refetch: () => setAttempt({ ...attempt }),
    openInstead: (other: () => Promise<Start>) => setAttempt({ open: other }),
  };
  useFreshness(opening, { visible: useIsFocused() && opening.isWaitingToOpen });
  return opening;
}
