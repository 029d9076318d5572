import type { ReviewTarget } from '@city-guide/contract/guide/kinds';
import { router } from 'expo-router';

import { useOwnReviewsInfiniteQuery, useReviewThreadInfiniteQuery } from '@/lib/discussion/reviews.service';
import { asMember } from '@/lib/member/as-member';

import { useSignedIn } from '../useMember';

export const openReviewForm = ({ targetType, targetId }: ReviewTarget, name: string) =>
  asMember(() => router.push({ pathname: '/review', params: { targetType, targetId, name } }));

export function useReviews(target: ReviewTarget) {
  const own = useOwnReviewsInfiniteQuery(target, { skip: !useSignedIn() });
  return {
    query: useReviewThreadInfiniteQuery(target),
    hasOwn: own.currentData?.pages[0]?.items.length === 1,
  };
}
