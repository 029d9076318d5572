import { takesPlace } from '@city-guide/contract/board/states';
import type { City } from '@city-guide/contract/common/city';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpening } from '@/hooks/useOpening';
import { ownAdsApi } from '@/lib/ads/own-ads.service';
import { hasContent, type Draft } from '@/lib/drafts/draft';
import { dropDraft, keepDraft } from '@/lib/drafts/drafts';
import { offerUndo } from '@/lib/member/undo';
import { useRules } from '@/lib/rules';

import type { PostTarget, Start } from '../types/post.types';
import { startingDraft } from './starting-draft';

/** What the form opens with, and the limit that the member should hear of first. */
export function useStartingDraft(city: City) {
  const { t } = useTranslation();
  const { displayPhone } = useRules();
  const params = useLocalSearchParams<PostTarget>();
  const opening = useOpening(() => startingDraft(params, city));
  const summary = ownAdsApi.useOwnAdsSummaryQuery(undefined, { refetchOnMountOrArgChange: true });
  const [standing, setStanding] = useState<{ phone: string; sellerType: string; limit?: number }>();

  // For one render a saved answer looks final, before its refresh has begun.
  const [openedAt] = useState(Date.now);
  const isSettled = !summary.isFetching && (summary.isError || (summary.fulfilledTimeStamp ?? 0) >= openedAt);
  const places = summary.error ? undefined : summary.currentData?.places;
  // With a place free at the last count, a slow connection need not hold the form back.
  if (!standing && (isSettled || (places && places.used < places.max - 1))) {
    setStanding({
      phone: displayPhone(summary.currentData?.lastPhone ?? '', city.phoneRegion),
      sellerType: summary.currentData?.lastSellerType ?? 'private',
      limit: places && places.used >= places.max ? places.max : undefined,
    });
  }

  function asLastTime(start: Start, { phone, sellerType }: NonNullable<typeof standing>): Start {
    const { draft } = start;
    return draft.ad || hasContent(draft)
      ? start
      : { draft: { ...draft, values: { ...draft.values, phone, attributes: { sellerType } } } };
  }

  const open = (target: PostTarget) => opening.openInstead(() => startingDraft(target, city));
  const start = standing && opening.currentData && asLastTime(opening.currentData, standing);

  return {
    opening,
    start,
    limit: takesPlace(start?.draft.ad?.status ?? 'draft') ? undefined : standing?.limit,
    ignoreLimit: () => setStanding(standing && { ...standing, limit: undefined }),
    resume: ({ key }: Draft) => open({ draft: key }),
    discard(draft: Draft) {
      dropDraft(draft.key);
      open({ edit: draft.ad?.id });
      offerUndo(t('unsent.discarded'), () => {
        keepDraft(draft);
        open({ draft: draft.key });
      });
    },
  };
}
