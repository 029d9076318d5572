import { useEffect, useState } from 'react';

/** Works out once what a form opens with. The result reads like a query's, for `NotLoaded`, but never refreshes. */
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

  const outcome = last?.attempt === attempt ? last : undefined;
  return {
    currentData: outcome?.start,
    error: outcome?.error,
    isFetching: !outcome,
    isUninitialized: false,
    refetch: () => setAttempt({ ...attempt }),
    openInstead: (other: () => Promise<Start>) => setAttempt({ open: other }),
  };
}
