import { use } from 'react';

let loading: Promise<typeof import('./all')> | undefined;

export function loadRules() {
  if (!loading) {
    const promise = (loading = import('./all'));
    // React reads a promise that is marked so without suspending.
    void promise.then(
      (value) => Object.assign(promise, { status: 'fulfilled', value }),
      () => {},
    );
  }
  return loading;
}

/** Suspends the screen until the rules have arrived, which is usually long before a form opens. */
export const useRules = () => use(loadRules());
