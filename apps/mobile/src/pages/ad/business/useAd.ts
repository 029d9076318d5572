import { useLocalSearchParams } from 'expo-router';

import { useShownData } from '@/components/Loadable';
import { adsApi } from '@/pages/ads';

export function useAd() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = adsApi.useAdQuery(id, { refetchOnMountOrArgChange: true });
  const similar = adsApi.useSimilarAdsQuery(id, { refetchOnMountOrArgChange: true });
  return { query, ad: useShownData(query), similar: similar.currentData?.items ?? [] };
}

export type ShownAd = NonNullable<ReturnType<typeof useAd>['ad']>;
