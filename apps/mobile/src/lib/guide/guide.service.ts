import type { Page } from '@city-guide/contract/common/paging';
import type { AdSlot } from '@city-guide/contract/guide/banners';
import type { DirectoryCategory } from '@city-guide/contract/guide/directory';

import { guideBackend } from './guide-backend';

export const { useAdSlotsQuery, usePlaceCategoriesQuery } = guideBackend.injectEndpoints({
  endpoints: (build) => ({
    adSlots: build.query<Page<AdSlot>, void>({ query: () => '/ad-slots' }),
    placeCategories: build.query<Page<DirectoryCategory>, void>({ query: () => '/organisation-categories' }),
  }),
});
