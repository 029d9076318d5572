import type { Page } from '@city-guide/contract/common/paging';
import type { Promotion } from '@city-guide/contract/guide/directory';

import { cursorPaging } from '@/lib/api/backend';
import { guideBackend, pagedRequest } from '@/lib/guide/guide-backend';

export const { usePromotionsInfiniteQuery } = guideBackend.injectEndpoints({
  endpoints: (build) => ({
    promotions: build.infiniteQuery<Page<Promotion>, { category?: string }, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: pagedRequest('/promotions'),
    }),
  }),
});
