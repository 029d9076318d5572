import { useLocalSearchParams } from 'expo-router';
import { useDeferredValue, useEffect } from 'react';

import { useShownData } from '@/components/Loadable';
import { adsApi } from '@/lib/ads/ads.service';
import { pageItems } from '@/lib/api/paging';
import { isRefusal } from '@/lib/failure';
import { useAppSelector, type AppState } from '@/lib/store';

import { useSimilarAdsQuery } from '../services/ad.service';

function findListed(state: AppState, id: string) {
  return adsApi.util
    .selectCachedArgsForQuery(state, 'ads')
    .flatMap((search) => pageItems(adsApi.endpoints.ads.select(search)(state).data ?? { pages: [] }))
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
  const isAwaited = !ad && !isRefusal(query.error);
  // On a slow or absent connection, what the list knew of the ad shows at once.
  const listed = useAppSelector((state) => (isAwaited ? findListed(state, id) : undefined));
  return { query, ad, drawn, outline: ad ?? listed };
}

export const useSimilarAds = (id: string) =>
  useSimilarAdsQuery(id, { refetchOnMountOrArgChange: true }).currentData?.items ?? [];
