import type { AdCard, AdFacets, AdPage, OwnAd, PublicAd, Seller } from '@city-guide/contract/board/views';
import type { Page } from '@city-guide/contract/common/paging';

import { backend, cursorPaging } from '../api/backend';

export const boardBackend = backend.enhanceEndpoints({
  addTagTypes: ['Ads', 'Ad', 'OwnAds', 'SavedAds', 'SavedSearches'],
});

/** Lists and counts take a query string, so each search has its own entry and a late reply replaces no other. */
export const adsApi = boardBackend.injectEndpoints({
  endpoints: (build) => ({
    ads: build.infiniteQuery<AdPage, string, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({ url: `/ads?${queryArg}`, params: { cursor: pageParam } }),
      providesTags: ['Ads', 'Blocks'],
    }),
    adFacets: build.query<AdFacets, string>({
      query: (search) => `/ads/facets?${search}`,
      providesTags: ['Ads', 'Blocks'],
    }),
    ad: build.query<PublicAd | OwnAd, string>({
      query: (id) => `/ads/${encodeURIComponent(id)}`,
      providesTags: (_, __, id) => [{ type: 'Ad', id }, 'Blocks'],
    }),
    similarAds: build.query<Page<AdCard>, string>({
      query: (id) => `/ads/${encodeURIComponent(id)}/similar`,
      providesTags: ['Blocks'],
    }),
    seller: build.query<Seller, string>({ query: (id) => `/sellers/${encodeURIComponent(id)}` }),
  }),
});
