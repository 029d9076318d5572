import { useLocalSearchParams } from 'expo-router';

import { useShownData } from '@/components/Loadable';
import { adsApi } from '@/lib/ads/ads.service';
import { toFailure } from '@/lib/failure';
import { useLiftBlockMutation } from '@/lib/member/reports.service';
import { showFailure } from '@/lib/toast';

import { useSellerQuery } from '../services/seller.service';

export function useSeller() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSellerQuery(id);
  const [liftBlock] = useLiftBlockMutation();
  return {
    seller: useShownData(query),
    ads: adsApi.useAdsInfiniteQuery(`seller=${encodeURIComponent(id)}&intent=offer&intent=wanted`, {
      refetchOnMountOrArgChange: true,
    }),
    // The refusal names the block that causes it.
    isBlocked: query.error !== undefined && toFailure(query.error).instance !== undefined,
    unblock: () => liftBlock(id).unwrap().catch(showFailure),
  };
}
