import { call } from '../api/call';
import { defineEndpoints } from '../api/endpoints';
import { onReply } from '../api/lifecycle';
import { keptValue } from '../store/kept-value';

/** Kept apart from the cache, which is capped and which signing out empties. */
export const fetchedNumbers = keptValue('device', 'emergency-numbers');

export const { useEmergencyNumbersQuery } = defineEndpoints(({ read }) => ({
  emergencyNumbers: read(() => call('GET /emergency-numbers'), {
    onQueryStarted: onReply(({ items }) => fetchedNumbers.set({ numbers: items, takenAt: Date.now() })),
  }),
}));
