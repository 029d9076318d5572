import { call } from '../api/call';
import { defineEndpoints } from '../api/endpoints';

export const { useAdSlotsQuery, usePlaceCategoriesQuery } = defineEndpoints(({ read }) => ({
  adSlots: read(() => call('GET /ad-slots')),
  placeCategories: read(() => call('GET /organisation-categories')),
}));
