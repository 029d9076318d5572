import { BOARD_LIMITS } from '@city-guide/contract/board/limits';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { moveOwnAd } from '@/lib/ads/move-ad';
import { showToast } from '@/lib/toast';

export function useRenewal() {
  const { t } = useTranslation('myAds');
  const [renewingId, setRenewingId] = useState<string>();
  return {
    renewingId,
    /** Rejects when the server refuses. */
    async renew(id: string) {
      setRenewingId(id);
      await moveOwnAd(id, 'renew').finally(() =>
        setRenewingId((latest) => (latest === id ? undefined : latest)),
      );
      showToast(t('renewed', { days: BOARD_LIMITS.activeDays }));
    },
  };
}
