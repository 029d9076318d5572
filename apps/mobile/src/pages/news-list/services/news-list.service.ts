import type { Page } from '@city-guide/contract/common/paging';
import type { StorySummary } from '@city-guide/contract/guide/news';

import { cursorPaging } from '@/lib/api/backend';
import { guideBackend, pagedRequest, pagedSubjectTags } from '@/lib/guide/guide-backend';

export const { useStoriesInfiniteQuery } = guideBackend.injectEndpoints({
  endpoints: (build) => ({
    stories: build.infiniteQuery<Page<StorySummary>, void, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: pagedRequest('/news'),
      providesTags: pagedSubjectTags('news'),
    }),
  }),
});
