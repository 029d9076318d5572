import { call } from '@/lib/api/call';
import { defineEndpoints } from '@/lib/api/endpoints';
import { onSuccess } from '@/lib/api/tags';

export const { useSavedAdsInfiniteQuery, useDeleteSearchMutation } = defineEndpoints(({ list, write }) => ({
  savedAds: list(() => call('GET /me/saved-ads'), { providesTags: ['Blocks'] }),
  deleteSearch: write((id: string) => call('DELETE /me/saved-searches/:id', { id }), {
    invalidatesTags: onSuccess(['SavedSearches']),
  }),
}));
