import { call } from '../api/call';
import { defineEndpoints } from '../api/endpoints';
import { optimistically } from '../api/lifecycle';
import { onSuccess } from '../api/tags';
import type { HeartTap } from '../member/hearts';

export const savedApi = defineEndpoints(({ read, write }) => ({
  savedAdIds: read(() => call('GET /me/saved-ads/ids'), { providesTags: ['SavedAds', 'Blocks'] }),
  savedSearches: read(() => call('GET /me/saved-searches'), { providesTags: ['SavedSearches'] }),
  saveSearch: write((query: string) => call('POST /me/saved-searches', { body: { query } }), {
    invalidatesTags: onSuccess(['SavedSearches']),
  }),
  markSearchSeen: write((id: string) => call('POST /me/saved-searches/:id/seen', { id }), {
    // The board may be on this very search, with a list from before its new matches.
    invalidatesTags: ['SavedSearches', 'Ads'],
  }),
}));

export const { setAdSaved } = defineEndpoints(({ write }) => ({
  setAdSaved: write(
    ({ item: { id }, isOn }: HeartTap) =>
      call(isOn ? 'PUT /me/saved-ads/:id' : 'DELETE /me/saved-ads/:id', { id }),
    {
      invalidatesTags: onSuccess(['SavedAds']),
      onQueryStarted: optimistically(({ item, isOn }) =>
        savedApi.util.updateQueryData('savedAdIds', undefined, ({ ids }) => ({
          ids: isOn ? [...ids, item.id] : ids.filter((id) => id !== item.id),
        })),
      ),
    },
  ),
})).endpoints;
