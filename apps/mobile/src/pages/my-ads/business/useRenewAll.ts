import { BOARD_LIMITS } from '@city-guide/contract/board/limits';
import { useTranslation } from 'react-i18next';

import { ownAdsApi } from '@/lib/ads/own-ads.service';
import { showFailure, showToast } from '@/lib/toast';

import type { useMyAds } from './useMyAds';

/** The button for the tab in view. A single ad has its own on its card. */
export function useRenewAll({ group, renewable, banReason }: ReturnType<typeof useMyAds>) {
  const { t } = useTranslation('myAds');
  const [renewAds, { isLoading }] = ownAdsApi.useRenewAdsMutation();
  if (group === 'drafts' || banReason || !renewable || renewable[group] < 2) return undefined;
  return {
    label: t(`actions.renewAll.${group}`, { count: renewable[group] }),
    busy: isLoading,
    onPress: () =>
      renewAds(group)
        .unwrap()
        .then(
          ({ ids }) =>
            ids.length > 0
              ? showToast(t('renewedAll', { count: ids.length, days: BOARD_LIMITS.activeDays }))
              : showToast(t('noneToRenew'), 'info'),
          showFailure,
        ),
  };
}
