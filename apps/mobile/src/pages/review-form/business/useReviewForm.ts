import type { ReviewTarget } from '@city-guide/contract/guide/kinds';
import type { OwnReview, ReviewInput } from '@city-guide/contract/guide/reviews';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRouteParams } from '@/hooks/useRouteParams';
import { useSignedIn } from '@/hooks/useSignedIn';
import { useOwnReviewsInfiniteQuery } from '@/lib/discussion/discussion.service';
import { readFormDraft, useFormDraft } from '@/lib/forms/form-drafts';
import { showServerErrors } from '@/lib/forms/form-errors';
import { goBack } from '@/lib/navigation';
import { useRules } from '@/lib/rules';
import { showToast } from '@/lib/toast';

import { useSaveReviewMutation } from '../services/review-form.service';

/** What the address asks to review, and the member's present review of it. */
export function useReviewSubject() {
  const { targetType, targetId = '', name } = useRouteParams<Record<string, string>>();
  const target: ReviewTarget = { targetType: targetType === 'event' ? 'event' : 'organisation', targetId };
  return { target, name, query: useOwnReviewsInfiniteQuery(target, { skip: !useSignedIn() }) };
}

export function useReviewForm(target: ReviewTarget, present: OwnReview | undefined) {
  const { t } = useTranslation('discussion');
  const { reviewInputSchema, zodResolver } = useRules();
  const key = `review ${target.targetType} ${target.targetId}`;
  const [saveReview, { isLoading }] = useSaveReviewMutation();
  const { rating = 0, text = '' } = readFormDraft<ReviewInput>(key) ?? present ?? {};
  const form = useForm({
    resolver: zodResolver(reviewInputSchema),
    defaultValues: { ...target, rating, text },
  });
  const dropDraft = useFormDraft(key, form.subscribe);

  const submit = form.handleSubmit(async (review) => {
    const { data, error } = await saveReview(review);
    if (error) return showServerErrors(form, error);
    dropDraft();
    showToast(t(data.status === 'pending' ? 'review.held' : 'review.saved'));
    goBack('/my-reviews');
  });
  return { control: form.control, submit, isSaving: isLoading };
}
