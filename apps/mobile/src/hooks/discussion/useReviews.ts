import type { ReviewTarget } from '@city-guide/contract/guide/kinds';

import {
  useOwnReviewsInfiniteQuery,
  useReviewThreadInfiniteQuery,
} from '@/lib/discussion/discussion.service';

import { useSignedIn } from '../useSignedIn';
import type { Reviews } from './discussion.types';
import { usePostActions } from './usePostActions';

export function useReviews(target: ReviewTarget): Reviews {
  const own = useOwnReviewsInfiniteQuery(target, { skip: !useSignedIn() });
  return {
    target,
    query: useReviewThreadInfiniteQuery(target),
    actions: usePostActions(),
    hasOwn: own.currentData?.pages[0]?.items.length === 1,
  };
}
