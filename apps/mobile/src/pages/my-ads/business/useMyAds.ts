import type { OwnAd } from '@city-guide/contract/board/views';
import { SECOND } from '@city-guide/contract/common/durations';
import type { Page } from '@city-guide/contract/common/paging';
import { router, useLocalSearchParams } from 'expo-router';

import { useShownData } from '@/components/Loadable';
import { useRouteTab } from '@/hooks/useRouteTab';
import { ownAdsApi } from '@/lib/ads/own-ads.service';
import { pageItems } from '@/lib/api/paging';
import { keptDrafts } from '@/lib/drafts/drafts';
import { isUnsent } from '@/lib/drafts/send-draft';
import { isOutage } from '@/lib/failure';
import { useKept } from '@/lib/store/kept-value';

import type { OwnRow } from '../types/my-ads.types';

export const GROUPS = ['current', 'drafts', 'ended'] as const;

// A moderator may decide at any moment, so coming back to this screen asks again.
export const FRESH_FOR_MS = 5 * SECOND;

export function useMyAds() {
  const [group, setGroup] = useRouteTab(GROUPS);
  const { sent } = useLocalSearchParams<{ sent?: string }>();
  const ads = ownAdsApi.useOwnAdsInfiniteQuery(group, { refetchOnMountOrArgChange: true });
  const summaryQuery = ownAdsApi.useOwnAdsSummaryQuery(undefined, { refetchOnMountOrArgChange: true });
  const summary = useShownData(summaryQuery, FRESH_FOR_MS);
  const kept = useKept(keptDrafts);
  const onDevice = kept.filter(isUnsent);
  const showsDeviceOnly =
    group === 'drafts' && onDevice.length > 0 && !ads.currentData && isOutage(ads.error);

  /** The device's copy of a draft is the later one, and stands in for the server's. */
  function rows(data: { pages: Page<OwnAd>[] }): OwnRow[] {
    const drafts = group === 'drafts' ? onDevice : [];
    const others = pageItems(data).filter(({ id }) => !drafts.some(({ ad }) => ad?.id === id));
    return [...drafts.map((draft) => ({ id: draft.key, draft })), ...others.map((ad) => ({ id: ad.id, ad }))];
  }

  return {
    group,
    setGroup,
    ads: showsDeviceOnly ? { ...ads, currentData: { pages: [], pageParams: [] } } : ads,
    rows,
    banReason: summary?.banReason,
    places: summary?.places,
    counts: summary && {
      ...summary.counts,
      drafts: summary.counts.drafts + kept.filter(({ ad }) => !ad).length,
    },
    refreshSummary: () => void summaryQuery.refetch(),
    sentId: group === 'current' ? sent : undefined,
    dismissSent: () => router.setParams({ sent: undefined }),
  };
}
