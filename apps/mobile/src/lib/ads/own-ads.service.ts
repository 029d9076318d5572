import type { AdInput } from '@city-guide/contract/board/ad-input';
import type { OwnAdGroup } from '@city-guide/contract/board/states';
import type { OwnAd } from '@city-guide/contract/board/views';

import { call } from '../api/call';
import { defineEndpoints } from '../api/endpoints';
import type { Tag } from '../api/tags';
import { isOutage } from '../failure';

/** A refusal may mean that the ad has moved on, so it refreshes too. An outage must not cost the saved lists. */
const tagsChangedByAd = (error: unknown, id?: string): Tag[] =>
  isOutage(error) ? [] : ['OwnAds', 'Ads', ...(id ? [{ type: 'Ad', id } as const] : [])];

export type SeenAd = Pick<OwnAd, 'id' | 'status'> & { revision?: number };

/** An ad may be approved or expire while it is being changed, but what was seen as a draft must still be one. */
const asSeen = ({ id, status, revision = 0 }: SeenAd) => ({
  id,
  query: { revision, ...(status === 'draft' && { status }) },
});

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
    ({ ad, data }: { ad: SeenAd; data: AdInput }) => call('PUT /ads/:id', { ...asSeen(ad), body: data }),
    {
      invalidatesTags: (_, error, { ad }) => tagsChangedByAd(error, ad.id),
    },
  ),
  moveAd: write(
    ({ id, move }: { id: string; move: 'renew' | 'sold' }) => call(`POST /ads/:id/${move}`, { id }),
    { invalidatesTags: (_, error, { id }) => tagsChangedByAd(error, id) },
  ),
  renewAds: write((group: 'current' | 'ended') => call('POST /me/ads/renew', { query: { group } }), {
    invalidatesTags: (_, error) => (isOutage(error) ? [] : ['OwnAds', 'Ads', 'Ad']),
  }),
  discardAdEdit: write((ad: SeenAd) => call('DELETE /ads/:id/edit', asSeen(ad)), {
    invalidatesTags: (_, error, { id }) => tagsChangedByAd(error, id),
  }),
  deleteAd: write((ad: SeenAd) => call('DELETE /ads/:id', asSeen(ad)), {
    invalidatesTags: (_, error, { id }) => tagsChangedByAd(error, id),
  }),
  /** A `write`, so that no saved answer can stand in for it. */
  findOwnAd: write((query: { id: string } | { key: string }) => call('GET /me/ads', { query })),
}));
