import { useLocalSearchParams } from 'expo-router';

import { useShownData } from '@/components/Loadable';
import { adsApi } from '@/pages/ads';

export function useAd() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = adsApi.useAdQuery(id, { refetchOnMountOrArgChange: true });
  return { query, ad: useShownData(query) };
}

export const useSimilarAds = (id: string) =>
  adsApi.useSimilarAdsQuery(id, { refetchOnMountOrArgChange: true }).currentData?.items ?? [];

export type ShownAd = NonNullable<ReturnType<typeof useAd>['ad']>;
