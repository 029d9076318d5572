import { useIsFocused } from 'expo-router';

import { usePlaceCategoriesQuery } from '@/lib/guide/guide.service';

import { useFreshness } from '../useFreshness';

export function usePlaceCategories() {
  const query = usePlaceCategoriesQuery();
  useFreshness(query, { visible: useIsFocused() });
  return query.currentData?.items ?? [];
}
