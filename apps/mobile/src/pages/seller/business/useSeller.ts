import { useLocalSearchParams } from 'expo-router';

import { useShownData } from '@/components/Loadable';
import { adsApi } from '@/pages/ads';

export function useSeller() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return {
    seller: useShownData(adsApi.useSellerQuery(id)),
    ads: adsApi.useAdsInfiniteQuery(`seller=${encodeURIComponent(id)}`, { refetchOnMountOrArgChange: true }),
  };
}
