import { useLocalSearchParams } from 'expo-router';

import { useShownData } from '@/components/Loadable';
import { adsApi } from '@/lib/ads/ads.service';

import { useSellerQuery } from '../services/seller.service';

export function useSeller() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return {
    seller: useShownData(useSellerQuery(id)),
    ads: adsApi.useAdsInfiniteQuery(`seller=${encodeURIComponent(id)}`, { refetchOnMountOrArgChange: true }),
  };
}
