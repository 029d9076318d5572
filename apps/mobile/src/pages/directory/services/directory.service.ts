import type { OrganisationsQuery, PinsQuery } from '@city-guide/contract/guide/directory';

import { call } from '@/lib/api/call';
import { defineEndpoints } from '@/lib/api/endpoints';
import { pagedSubjectTags } from '@/lib/api/tags';

export const { usePlacesInfiniteQuery, usePlacePinsQuery } = defineEndpoints(({ read, list }) => ({
  places: list((query: OrganisationsQuery) => call('GET /organisations', { query }), {
    providesTags: pagedSubjectTags('organisation'),
  }),
  placePins: read((query: PinsQuery) => call('GET /organisation-pins', { query }), {
    // Each drag of the map makes an entry, and they would crowd what is worth saving out of the cache.
    keepUnusedDataFor: 60,
  }),
}));
