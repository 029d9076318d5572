import type { ReviewTarget } from '@city-guide/contract/guide/kinds';
import type { MemberReview, ReviewInput } from '@city-guide/contract/guide/reviews';
import { useTranslation } from 'react-i18next';

import { useKeptForm } from '@/hooks/useKeptForm';
import { useOpening } from '@/hooks/useOpening';
import { useRouteParams } from '@/hooks/useRouteParams';
import { useSignedIn } from '@/hooks/useSignedIn';
import { useOwnReviewsInfiniteQuery } from '@/lib/discussion/discussion.service';
import { reviewSlot } from '@/lib/discussion/thread-post';
import { openForm, type OpenForm } from '@/lib/forms/open-form';
import { goBack } from '@/lib/navigation';
import { loadRules } from '@/lib/rules';
import { send } from '@/lib/store/send';
import { showToast } from '@/lib/toast';

import { findOwnReview, saveReview } from '../services/review-form.service';

/** What the address asks to review, and the member's present review of it. */
export function useReviewSubject() {
  const { targetType, targetId = '', name } = useRouteParams<Record<string, string>>();
  const target: ReviewTarget = { targetType: targetType === 'event' ? 'event' : 'organisation', targetId };
  return { target, name, query: useOwnReviewsInfiniteQuery(target, { skip: !useSignedIn() }) };
}

export type ReviewForm = OpenForm<ReviewInput, MemberReview>;

export const useReviewOpening = (target: ReviewTarget, isKnown: boolean) =>
  useOpening(async () =>
    openForm<ReviewInput, MemberReview>({
      slot: reviewSlot(target),
      slotOf: reviewSlot,
      exists: isKnown ? 'yes' : 'perhaps',
      blank: { rating: '', text: '' },
      schema: (await loadRules()).reviewInputSchema,
      toInput: ({ rating, text }) => ({ ...target, rating: Number(rating), text }),
      fieldsOf: ({ rating, text }) => ({ rating: String(rating), text }),
      find: () => send(findOwnReview, target).unwrap(),
      send: (review, _key, saved) => send(saveReview, { ...review, revision: saved?.revision ?? 0 }).unwrap(),
    }),
  );

export function useReviewForm(opened: ReviewForm) {
  const { t } = useTranslation('discussion');
  return useKeptForm(opened, ({ status }) => {
    showToast(t(status === 'pending' ? 'review.held' : 'review.saved'));
    goBack('/my-reviews');
  });
}
