import type { ReviewTarget } from '@city-guide/contract/guide/kinds';
import { router } from 'expo-router';

import { asMember, useSignedIn } from '@/hooks/useMember';

import { useOwnReviewsInfiniteQuery, useReviewThreadInfiniteQuery } from '../services/reviews';

export const openReviewForm = ({ targetType, targetId }: ReviewTarget, name: string) =>
  asMember(() => router.push({ pathname: '/review', params: { targetType, targetId, name } }));

export function useReviews(target: ReviewTarget) {
  const own = useOwnReviewsInfiniteQuery(target, { skip: !useSignedIn() });
  return {
    query: useReviewThreadInfiniteQuery(target),
    hasOwn: own.currentData?.pages[0]?.items.length === 1,
  };
}
