import type { Page } from '@city-guide/contract/common/paging';
import type { EventListing, EventsQuery } from '@city-guide/contract/guide/events';

import { cursorPaging } from '@/lib/api/backend';
import { guideBackend, pagedRequest, pagedSubjectTags } from '@/lib/guide/guide-backend';

export const { useProgrammeInfiniteQuery } = guideBackend.injectEndpoints({
  endpoints: (build) => ({
    programme: build.infiniteQuery<Page<EventListing>, EventsQuery, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: pagedRequest('/events'),
      providesTags: pagedSubjectTags('event'),
    }),
  }),
});
