import type { AdInput } from '@city-guide/contract/board/ad-input';
import type { OwnAdGroup } from '@city-guide/contract/board/states';
import type { OwnAd, OwnAdsSummary } from '@city-guide/contract/board/views';
import type { Page } from '@city-guide/contract/common/paging';

import { ownListPaging } from '../api/backend';
import { isOutage } from '../failure';
import { boardBackend } from './ads.service';

// A refusal may mean that the ad has moved on, so it refreshes too. An outage must not cost the saved lists.
const touched = (error: unknown, id?: string) =>
  isOutage(error) ? [] : (['OwnAds', 'Ads', ...(id ? [{ type: 'Ad', id } as const] : [])] as const);

export const ownAdsApi = boardBackend.injectEndpoints({
  endpoints: (build) => ({
    ownAds: build.infiniteQuery<Page<OwnAd>, OwnAdGroup, string | null>({
      infiniteQueryOptions: ownListPaging,
      query: ({ queryArg, pageParam }) => ({
        url: '/me/ads',
        params: { group: queryArg, cursor: pageParam },
      }),
      providesTags: ['OwnAds'],
    }),
    ownAdsSummary: build.query<OwnAdsSummary, void>({
      query: () => '/me/ads/summary',
      providesTags: ['OwnAds'],
    }),
    createAd: build.mutation<OwnAd, { key: string; data: AdInput }>({
      query: ({ key, data }) => ({ url: '/ads', method: 'POST', data, headers: { 'Idempotency-Key': key } }),
      invalidatesTags: (_, error) => touched(error),
    }),
    replaceAd: build.mutation<OwnAd, { id: string; data: AdInput }>({
      query: ({ id, data }) => ({ url: `/ads/${id}`, method: 'PUT', data }),
      invalidatesTags: (_, error, { id }) => touched(error, id),
    }),
    moveAd: build.mutation<OwnAd, { id: string; move: 'renew' | 'sold' }>({
      query: ({ id, move }) => ({ url: `/ads/${id}/${move}`, method: 'POST' }),
      invalidatesTags: (_, error, { id }) => touched(error, id),
    }),
    deleteAd: build.mutation<unknown, string>({
      query: (id) => ({ url: `/ads/${id}`, method: 'DELETE' }),
      invalidatesTags: (_, error, id) => touched(error, id),
    }),
  }),
});
