import { keptValue } from '../store/kept-value';

/** Kept apart from the cache, which signing out empties. */
export const keptCity = keptValue('device', 'city');
