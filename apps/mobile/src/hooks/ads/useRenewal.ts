import { BOARD_LIMITS } from '@city-guide/contract/board/limits';
import { useTranslation } from 'react-i18next';

import { ownAdsApi } from '@/lib/ads/own-ads.service';
import { showToast } from '@/lib/toast';

export function useRenewal() {
  const { t } = useTranslation('myAds');
  const [moveAd, { isLoading, originalArgs }] = ownAdsApi.useMoveAdMutation();
  return {
    renewingId: isLoading ? originalArgs?.id : undefined,
    /** Rejects when the server refuses. */
    async renew(id: string) {
      await moveAd({ id, move: 'renew' }).unwrap();
      showToast(t('renewed', { days: BOARD_LIMITS.activeDays }));
    },
  };
}
