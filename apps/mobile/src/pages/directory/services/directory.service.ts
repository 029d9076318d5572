import type { Page } from '@city-guide/contract/common/paging';
import type {
  OrganisationsQuery,
  OrganisationSummary,
  PinsQuery,
  PlacePin,
} from '@city-guide/contract/guide/directory';

import { cursorPaging } from '@/lib/api/backend';
import { guideBackend, pagedRequest, pagedSubjectTags } from '@/lib/guide/guide-backend';

export const { usePlacesInfiniteQuery, usePlacePinsQuery } = guideBackend.injectEndpoints({
  endpoints: (build) => ({
    places: build.infiniteQuery<Page<OrganisationSummary>, OrganisationsQuery, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: pagedRequest('/organisations'),
      providesTags: pagedSubjectTags('organisation'),
    }),
    placePins: build.query<Page<PlacePin>, PinsQuery>({
      query: (params) => ({ url: '/organisation-pins', params }),
      // Each drag of the map makes an entry, and they would crowd what is worth saving out of the cache.
      keepUnusedDataFor: 60,
    }),
  }),
});
