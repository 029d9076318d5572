import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { toFailure } from '@/lib/failure';
import { usePlaceCategoriesQuery } from '@/lib/guide/guide.service';
import { showToast } from '@/lib/toast';

import { useFreshness } from '../useFreshness';

/** When a list's `error` says that a feed has removed its category, the choice is cleared and the tree read again. */
export function usePlaceCategories(error: unknown, choose: (category: undefined) => void) {
  const { t } = useTranslation('directory');
  const query = usePlaceCategoriesQuery();
  useFreshness(query, { visible: useIsFocused() });

  const isGone = error !== undefined && toFailure(error).fields.some(({ path }) => path === 'category');
  const onGone = useEffectEvent(() => {
    choose(undefined);
    showToast(t('categoryGone'));
    void query.refetch();
  });
  useEffect(() => {
    if (isGone) onGone();
  }, [isGone]);

  return query.currentData?.items ?? [];
}
