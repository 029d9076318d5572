// What the ads on the board can tell a seller. Offline there is none of it, and the form works as well.
import type { AdContent } from '@city-guide/contract/board/ad-input';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/hooks/useCity';
import { useDebounced } from '@/hooks/useDebounced';
import { toQuery, type Search } from '@/lib/ads/search';
import { kindOf } from '@/lib/drafts/draft-input';

import { usePriceGuideQuery, useValuesInUseQuery } from '../services/post.service';

/** The values of one facet among these ads, the commonest first. */
export function useValuesInUse(name: string, search?: Search) {
  const query = useDebounced(search && toQuery(search));
  return useValuesInUseQuery(query ?? skipToken).currentData?.facets[name]?.map(({ value }) => value) ?? [];
}

const numberOf = (value: unknown) => (typeof value === 'number' ? value : undefined);

/** A sentence on what similar offers ask, where there are enough. */
export function useSimilarPrices(ad: AdContent | undefined, except?: string) {
  const { t } = useTranslation('post');
  const { money } = useFormat();
  const kind = ad && kindOf(ad);
  const { prices } =
    usePriceGuideQuery(
      kind
        ? {
            ...kind,
            except,
            title: ad.title,
            make: ad.vehicle?.make?.toString(),
            model: ad.vehicle?.model?.toString(),
            deal: ad.attributes.deal?.toString(),
            year: numberOf(ad.vehicle?.year),
            area: numberOf(ad.attributes.area),
            rooms: numberOf(ad.attributes.rooms),
          }
        : skipToken,
    ).currentData ?? {};
  if (!prices) return undefined;
  const { count, low, high } = prices;
  return t(low === high ? 'similarPrice' : 'similarPrices', { count, low: money(low), high: money(high) });
}
