import type { SavedSearch } from '@city-guide/contract/board/views';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { savedApi } from '@/lib/ads/saved.service';
import { showFailure, showToast } from '@/lib/toast';

import { useDeleteSearchMutation, useSavedAdsInfiniteQuery } from '../services/saved.service';

/** An ad whose heart is tapped off stays until the next visit, so that a slip can be undone. */
export const useSavedAds = () => useSavedAdsInfiniteQuery(undefined, { refetchOnMountOrArgChange: true });

export function useSavedSearches() {
  const { t } = useTranslation('saved');
  const [markSeen] = savedApi.useMarkSearchSeenMutation();
  const [deleteSearch] = useDeleteSearchMutation();
  return {
    searches: savedApi.useSavedSearchesQuery(undefined, { refetchOnMountOrArgChange: true }),
    open({ id, query }: SavedSearch) {
      void markSeen(id);
      router.dismissTo(`/classifieds?${query}`);
    },
    remove: ({ id }: SavedSearch) =>
      deleteSearch(id)
        .unwrap()
        .then(() => showToast(t('deleted')), showFailure),
  };
}
