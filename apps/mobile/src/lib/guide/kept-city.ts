import { keptValue } from '../store/kept-value';

/** Kept apart from the cache, which signing out empties. */
export const keptCity = keptValue('device', 'city');

/** Comes with every reply, so it is known before any time is shown, even while the city cannot be fetched. */
export const heardZone = keptValue('device', 'time-zone');
