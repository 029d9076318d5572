import type { AdInput } from '@city-guide/contract/board/ad-input';
import type { OwnAdGroup } from '@city-guide/contract/board/states';

import { call } from '../api/call';
import { defineEndpoints } from '../api/endpoints';
import type { Tag } from '../api/tags';
import { isOutage } from '../failure';

/** A refusal may mean that the ad has moved on, so it refreshes too. An outage must not cost the saved lists. */
export const tagsChangedByAd = (error: unknown, id?: string): Tag[] =>
  isOutage(error) ? [] : ['OwnAds', 'Ads', ...(id ? [{ type: 'Ad', id } as const] : [])];

export const ownAdsApi = defineEndpoints(({ read, list, write }) => ({
  ownAds: list((group: OwnAdGroup) => call('GET /me/ads', { query: { group } }), {
    providesTags: ['OwnAds'],
  }),
  ownAdsSummary: read(() => call('GET /me/ads/summary'), { providesTags: ['OwnAds'] }),
  createAd: write(
    ({ key, data }: { key: string; data: AdInput }) =>
      call('POST /ads', { body: data, headers: { 'idempotency-key': key } }),
    { invalidatesTags: (_, error) => tagsChangedByAd(error) },
  ),
  replaceAd: write(
    ({ id, data }: { id: string; data: AdInput }) => call('PUT /ads/:id', { id, body: data }),
    {
      invalidatesTags: (_, error, { id }) => tagsChangedByAd(error, id),
    },
  ),
}));
