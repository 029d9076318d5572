import { useLocalSearchParams } from 'expo-router';

import { useShownData } from '@/components/Loadable';
import { adsApi } from '@/lib/ads/ads.service';

export function useSeller() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return {
    seller: useShownData(adsApi.useSellerQuery(id)),
    ads: adsApi.useAdsInfiniteQuery(`seller=${encodeURIComponent(id)}`, { refetchOnMountOrArgChange: true }),
  };
}
