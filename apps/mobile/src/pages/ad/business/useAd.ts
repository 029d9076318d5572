import type { AdCard } from '@city-guide/contract/board/views';
import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useEffect } from 'react';

import { useShownData } from '@/components/Loadable';
import { adsApi } from '@/lib/ads/ads.service';
import { pageItems } from '@/lib/api/backend';
import { isOutage } from '@/lib/failure';
import { useAppSelector, type AppState } from '@/lib/store';

function findListed(state: AppState, id: string) {
  // The store's type lacks the tags that pages add to the one API.
  const cache = state as unknown as Parameters<typeof adsApi.util.selectCachedArgsForQuery>[0];
  return adsApi.util
    .selectCachedArgsForQuery(cache, 'ads')
    .flatMap((search) => pageItems(adsApi.endpoints.ads.select(search)(cache).data ?? { pages: [] }))
    .findLast((card) => card.id === id);
}

export function useAd() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = adsApi.useAdQuery(id);
  // The saved ad shows first. Asking for it again, and what lies below the fold, wait for the next frame.
  const drawn = useDeferredValue(true, false);
  const { refetch } = query;
  useEffect(() => {
    if (drawn) void refetch();
  }, [drawn, refetch, id]);

  const ad = useShownData(query);
  const isAwaited = !ad && (!query.error || isOutage(query.error));
  // On a slow or absent connection, what the list knew of the ad shows at once.
  const listed = useAppSelector((state) => (isAwaited ? findListed(state, id) : undefined));
  return { query, ad, drawn, outline: ad ?? listed };
}

export const useSimilarAds = (id: string) =>
  adsApi.useSimilarAdsQuery(id, { refetchOnMountOrArgChange: true }).currentData?.items ?? [];

export type ShownAd = NonNullable<ReturnType<typeof useAd>['ad']>;
export type AdOutline = ShownAd | AdCard;
