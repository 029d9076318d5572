import type { OwnAd } from '@city-guide/contract/board/views';
import { SECOND } from '@city-guide/contract/common/durations';
import type { Page } from '@city-guide/contract/common/paging';
import { router, useLocalSearchParams } from 'expo-router';

import { useShownData } from '@/components/Loadable';
import { useCheckedDrafts } from '@/hooks/ads/useCheckedDrafts';
import { useRouteTab } from '@/hooks/useRouteTab';
import { ownAdsApi } from '@/lib/ads/own-ads.service';
import { pageItems } from '@/lib/api/paging';
import { hasChanges, isUnsent } from '@/lib/drafts/draft';
import { isOutage } from '@/lib/failure';

import type { OwnRow } from '../types/my-ads.types';

export const GROUPS = ['current', 'drafts', 'ended'] as const;

// A moderator may decide at any moment, so coming back to this screen asks again.
export const FRESH_FOR_MS = 5 * SECOND;

const NO_PAGES: { pages: Page<OwnAd>[]; pageParams: [] } = { pages: [], pageParams: [] };

export function useMyAds() {
  const [group, setGroup] = useRouteTab(GROUPS);
  const { sent } = useLocalSearchParams<{ sent?: string }>();
  const ads = ownAdsApi.useOwnAdsInfiniteQuery(group, { refetchOnMountOrArgChange: true });
  const summaryQuery = ownAdsApi.useOwnAdsSummaryQuery(undefined, { refetchOnMountOrArgChange: true });
  const summary = useShownData(summaryQuery, FRESH_FOR_MS);
  const checked = useCheckedDrafts(ads.fulfilledTimeStamp);
  const kept = checked ?? [];
  const isWaiting = pageItems(ads.currentData ?? NO_PAGES).some(
    ({ id, status }) => id === sent && status === 'pending',
  );

  /** Drafts wait for their check. With no list from the server, those on the device still show. */
  function draftPages() {
    if (!checked) return { currentData: undefined, error: undefined };
    return !ads.currentData && isOutage(ads.error) && kept.some(isUnsent) && { currentData: NO_PAGES };
  }

  /** A draft with unsent work on this device stands in for the server's copy. */
  function rows(data: { pages: Page<OwnAd>[] }): OwnRow[] {
    const listed = pageItems(data);
    const changed = kept.filter((draft) => hasChanges(draft) || draft.mayBePosted);
    const drafts = (group === 'drafts' ? kept.filter(isUnsent) : []).filter(
      (draft) =>
        changed.includes(draft) ||
        !listed.some(({ id, revision }) => id === draft.ad?.id && revision >= (draft.ad.revision ?? 0)),
    );
    return [
      ...drafts.map((draft) => ({ id: draft.key, draft })),
      ...listed
        .filter(({ id }) => !drafts.some(({ ad }) => ad?.id === id))
        .map((ad) => ({ id: ad.id, ad, hasUnsent: changed.some((draft) => draft.ad?.id === ad.id) })),
    ];
  }

  return {
    group,
    setGroup,
    ads: { ...ads, ...(group === 'drafts' && draftPages()) },
    rows,
    banReason: summary?.banReason,
    places: summary?.places,
    renewable: summary?.renewable,
    counts: summary && {
      ...summary.counts,
      drafts: summary.counts.drafts + kept.filter(({ ad }) => !ad).length,
    },
    refreshSummary: () => void summaryQuery.refetch(),
    sentId: isWaiting ? sent : undefined,
    dismissSent: () => router.setParams({ sent: undefined }),
  };
}
