import type { AdCard, SavedSearch } from '@city-guide/contract/board/views';
import type { Page } from '@city-guide/contract/common/paging';

import { ownListPaging } from '../api/backend';
import { boardBackend } from './ads.service';

const searchesChanged = (_: unknown, error: unknown) => (error ? [] : (['SavedSearches'] as const));

export const savedApi = boardBackend.injectEndpoints({
  endpoints: (build) => ({
    savedAds: build.infiniteQuery<Page<AdCard>, void, string | null>({
      infiniteQueryOptions: ownListPaging,
      query: ({ pageParam }) => ({ url: '/me/saved-ads', params: { cursor: pageParam } }),
      providesTags: ['Blocks'],
    }),
    savedAdIds: build.query<{ ids: string[] }, void>({
      query: () => '/me/saved-ads/ids',
      providesTags: ['SavedAds'],
    }),
    setAdSaved: build.mutation<void, { id: string; saved: boolean }>({
      query: ({ id, saved }) => ({ url: `/me/saved-ads/${id}`, method: saved ? 'PUT' : 'DELETE' }),
      invalidatesTags: (_, error) => (error ? [] : ['SavedAds']),
      onQueryStarted({ id, saved }, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          savedApi.util.updateQueryData('savedAdIds', undefined, ({ ids }) => ({
            ids: saved ? [...ids, id] : ids.filter((each) => each !== id),
          })),
        );
        queryFulfilled.catch(patch.undo);
      },
    }),
    savedSearches: build.query<Page<SavedSearch>, void>({
      query: () => '/me/saved-searches',
      providesTags: ['SavedSearches'],
    }),
    saveSearch: build.mutation<SavedSearch, string>({
      query: (query) => ({ url: '/me/saved-searches', method: 'POST', data: { query } }),
      invalidatesTags: searchesChanged,
    }),
    markSearchSeen: build.mutation<unknown, string>({
      query: (id) => ({ url: `/me/saved-searches/${id}/seen`, method: 'POST' }),
      invalidatesTags: searchesChanged,
    }),
    deleteSearch: build.mutation<unknown, string>({
      query: (id) => ({ url: `/me/saved-searches/${id}`, method: 'DELETE' }),
      invalidatesTags: searchesChanged,
    }),
  }),
});
