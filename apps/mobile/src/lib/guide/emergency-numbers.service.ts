import type { Page } from '@city-guide/contract/common/paging';
import type { EmergencyNumber } from '@city-guide/contract/guide/emergency';

import { defineKept } from '../store/kept-value';
import { guideBackend } from './guide-backend';
import type { NumberSet } from './number-set';

/** Kept apart from the cache, which is capped and which signing out empties. */
export const fetchedNumbers = defineKept<NumberSet>('device', 'emergency-numbers', {
  numbers: [],
  takenAt: 0,
});

export const { useEmergencyNumbersQuery } = guideBackend.injectEndpoints({
  endpoints: (build) => ({
    emergencyNumbers: build.query<EmergencyNumber[], void>({
      query: () => '/emergency-numbers',
      transformResponse({ items }: Page<EmergencyNumber>) {
        fetchedNumbers.set({ numbers: items, takenAt: Date.now() });
        return items;
      },
    }),
  }),
});
