import { use } from 'react';

let loading: Promise<typeof import('./all')> | undefined;
let hasFailed = false;

/** Fetches the rules, unless they have arrived or are on their way. */
export function loadRules() {
  if (!loading || hasFailed) {
    const promise = (loading = import('./all'));
    hasFailed = false;
    // React reads a promise that is marked so without suspending.
    void promise.then(
      (value) => Object.assign(promise, { status: 'fulfilled', value }),
      () => (hasFailed = true),
    );
  }
  return loading;
}

/** Suspends the screen until the rules have arrived, which is usually long before a form opens. */
export const useRules = () => use(loading ?? loadRules());
