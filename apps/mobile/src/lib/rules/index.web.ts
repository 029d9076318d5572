import { use } from 'react';

type Rules = typeof import('./all');

let loaded: Rules | undefined;
let loading: Promise<Rules> | undefined;

export const loadRules = () => (loading ??= import('./all').then((rules) => (loaded = rules)));

/** Suspends the screen until the rules have arrived, which is usually long before a form opens. */
export const useRules = () => loaded ?? use(loadRules());
