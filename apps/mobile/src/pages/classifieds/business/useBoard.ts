import { MINUTE } from '@city-guide/contract/common/durations';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { shownData } from '@/components/Loadable';
import { useFormat } from '@/hooks/useCity';
import { adsApi } from '@/lib/ads/ads.service';
import {
  scopeOf,
  SEARCH_PARAMETERS,
  searchFromRoute,
  toQuery,
  withWords,
  type Search,
} from '@/lib/ads/search';
import { filterChips, limitChips } from '@/lib/ads/search-chips';

const FRESH_FOR_MS = MINUTE;

/** The route holds the search, so that Back, a reload and a shared link all keep it. */
export function useBoard() {
  const search = searchFromRoute(useLocalSearchParams());
  const query = toQuery(search);
  const ads = adsApi.useAdsInfiniteQuery(query, { refetchOnMountOrArgChange: true });
  const firstPage = shownData(ads)?.pages[0];
  const format = useFormat();
  const [sheet, setSheet] = useState<'filters' | 'sort'>();

  function setSearch(next: Search) {
    const params = SEARCH_PARAMETERS.filter((name) => name in search || next[name]?.length);
    router.setParams(
      Object.fromEntries(params.map((name) => [name, next[name]?.length ? next[name] : undefined])),
    );
    setSheet(undefined);
  }

  return {
    search,
    setSearch,
    query,
    scope: scopeOf(search),
    chips: [...limitChips(search, firstPage?.limits, format), ...filterChips(search, format)],
    clearChips: () =>
      setSearch(withWords(withoutFilters(search), firstPage?.queryWithoutLimits ?? search.q?.[0] ?? '')),
    ads,
    /** It also holds the counts and how the words were read, so those always agree with the list. */
    firstPage,
    // A refresh asks for every page, so a list that was scrolled further keeps the usual, longer age.
    maxAgeMs: ads.currentData?.pages.length === 1 ? FRESH_FOR_MS : undefined,
    sheet,
    setSheet,
  };
}

export type Board = ReturnType<typeof useBoard>;

/** What is left when all filters go: the words, the category and the order. */
export const withoutFilters = ({ q, category, subcategory, sort }: Search): Search => ({
  q,
  category,
  subcategory,
  sort,
});
