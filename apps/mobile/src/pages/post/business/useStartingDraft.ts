import type { OwnAd } from '@city-guide/contract/board/views';
import type { City } from '@city-guide/contract/common/city';
import { nanoid } from '@reduxjs/toolkit';
import { skipToken } from '@reduxjs/toolkit/query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { adsApi } from '@/lib/ads/ads.service';
import { ownAdsApi } from '@/lib/ads/own-ads.service';
import { dropDraft, keptDrafts, type Draft } from '@/lib/drafts/drafts';
import { isOutage } from '@/lib/failure';
import { useRules } from '@/lib/rules';

import { blankValues, valuesOf } from './draft-values';

const newDraft = (values: Draft['values'], step: number): Draft => ({
  key: nanoid(),
  step,
  values,
  photos: [],
  updatedAt: 0,
});

function draftOf(ad: OwnAd, values: Draft['values']): Draft {
  const { id, status } = ad;
  const kept = keptDrafts.get().find((draft) => draft.ad?.id === id);
  const photos = (ad.edit ?? ad).photos.map((uploaded) => ({ key: uploaded.id, uploaded }));
  return {
    ...(kept ?? { ...newDraft(values, ad.subcategory ? 1 : 0), photos }),
    ad: { id, status },
  };
}

/** Decides once what the form opens with: a kept draft, an ad to edit or copy, or nothing. */
export function useStartingDraft(city: City) {
  const { displayPhone } = useRules();
  const showPhone = (stored: string) => displayPhone(stored, city.phoneRegion);
  const params = useLocalSearchParams<{ draft?: string; edit?: string; copy?: string }>();
  const sourceId = params.edit ?? params.copy;
  const source = adsApi.useAdQuery(sourceId ?? skipToken, { refetchOnMountOrArgChange: true });
  const summary = ownAdsApi.useOwnAdsSummaryQuery(undefined, { refetchOnMountOrArgChange: true });
  const [start, setStart] = useState<{ draft: Draft; limit?: number }>();

  // For one render a saved answer looks final, before its refresh has begun.
  const [openedAt] = useState(Date.now);
  const isSettled = (query: typeof source | typeof summary) =>
    !query.isFetching && (query.isError || (query.fulfilledTimeStamp ?? 0) >= openedAt);
  const usable =
    isSettled(source) && (!source.error || isOutage(source.error)) ? source.currentData : undefined;
  const ad = usable && 'revision' in usable ? usable : undefined;

  function decide() {
    const kept = keptDrafts.get().find(({ key }) => key === params.draft);
    if (params.edit) return ad && draftOf(ad, valuesOf(ad, showPhone));
    if (kept) return kept;
    if (params.copy) return ad && newDraft(valuesOf(ad, showPhone), 1);
    return newDraft(blankValues(showPhone(summary.currentData?.lastPhone ?? '')), 0);
  }

  const places = summary.error ? undefined : summary.currentData?.places;
  // With a place free at the last count, a slow connection need not hold the form back.
  const mayOpen = isSettled(summary) || (places && places.used < places.max - 1);
  const draft = !start && mayOpen ? decide() : undefined;
  if (draft) {
    const holdsPlace = draft.ad?.status === 'active' || draft.ad?.status === 'pending';
    setStart({ draft, limit: places && places.used >= places.max && !holdsPlace ? places.max : undefined });
  }

  return {
    start,
    source,
    isForeign: usable !== undefined && !ad,
    open: (chosen: Draft) => setStart({ draft: chosen }),
    discardChanges() {
      if (start) dropDraft(start.draft.key);
      setStart(undefined);
    },
  };
}
