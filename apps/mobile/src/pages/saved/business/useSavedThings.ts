import type { SavedSearch } from '@city-guide/contract/board/views';
import { DAY } from '@city-guide/contract/common/durations';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { savedApi } from '@/lib/ads/saved.service';
import { noticesApi } from '@/lib/notices/notices.service';
import { offerUndo } from '@/lib/member/undo';
import { showFailure } from '@/lib/toast';

import { useDeleteSearchMutation, useSavedAdsInfiniteQuery } from '../services/saved.service';

/** An ad whose heart is tapped off stays until the next visit, so that a slip can be undone. */
export const useSavedAds = () => useSavedAdsInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });

const TOLD_FOR_MS = 3 * DAY;

/** The titles of the saved ads that have left the board lately. */
export function useGoneAds() {
  const { currentData, fulfilledTimeStamp = 0 } = noticesApi.useLatestNoticesQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  return (currentData?.items ?? [])
    .filter(
      ({ kind, isRead, createdAt }) =>
        kind === 'saved-ad-gone' && (!isRead || fulfilledTimeStamp - Date.parse(createdAt) < TOLD_FOR_MS),
    )
    .map(({ subject }) => subject);
}

export function useSavedSearches() {
  const { t } = useTranslation('saved');
  const [markSeen] = savedApi.useMarkSearchSeenMutation();
  const [saveSearch] = savedApi.useSaveSearchMutation();
  const [deleteSearch] = useDeleteSearchMutation();
  return {
    searches: savedApi.useSavedSearchesQuery(undefined, { refetchOnMountOrArgChange: true }),
    open({ id, query }: SavedSearch) {
      void markSeen(id);
      router.dismissTo(`/classifieds?${query}`);
    },
    remove: ({ id, query }: SavedSearch) =>
      deleteSearch(id)
        .unwrap()
        .then(() => offerUndo(t('deleted'), () => saveSearch(query).unwrap()), showFailure),
  };
}
