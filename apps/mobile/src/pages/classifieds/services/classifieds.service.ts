import { call } from '@/lib/api/call';
import { defineEndpoints } from '@/lib/api/endpoints';

export const { useAdFacetsQuery, useAdSuggestionsQuery } = defineEndpoints(({ read }) => ({
  adFacets: read((query: string) => call('GET /ads/facets', { query }), {
    providesTags: ['Ads', 'Blocks'],
  }),
  adSuggestions: read((q: string) => call('GET /ads/suggestions', { query: { q } }), {
    keepUnusedDataFor: 0,
  }),
}));
