import type { Page } from '@city-guide/contract/common/paging';
import type { LeisureCollection } from '@city-guide/contract/guide/directory';

import { cursorPaging } from '@/lib/api/backend';
import { guideBackend, pagedRequest } from '@/lib/guide/guide-backend';

export const { useLeisureCollectionsInfiniteQuery } = guideBackend.injectEndpoints({
  endpoints: (build) => ({
    leisureCollections: build.infiniteQuery<Page<LeisureCollection>, void, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: pagedRequest('/leisure-collections'),
    }),
  }),
});
