import { call } from '@/lib/api/call';
import { defineEndpoints } from '@/lib/api/endpoints';
import { onSuccess } from '@/lib/api/tags';

export const { useAdFacetsQuery, useAdSuggestionsQuery, useSaveSearchMutation } = defineEndpoints(
  ({ read, write }) => ({
    adFacets: read((query: string) => call('GET /ads/facets', { query }), {
      providesTags: ['Ads', 'Blocks'],
    }),
    adSuggestions: read((q: string) => call('GET /ads/suggestions', { query: { q } }), {
      keepUnusedDataFor: 0,
    }),
    saveSearch: write((query: string) => call('POST /me/saved-searches', { body: { query } }), {
      invalidatesTags: onSuccess(['SavedSearches']),
    }),
  }),
);
