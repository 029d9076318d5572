import { useSignedIn } from '@/hooks/useSignedIn';
import { useOwnReviewsInfiniteQuery } from '@/lib/discussion/discussion.service';

export const useMyReviews = () =>
  useOwnReviewsInfiniteQuery({}, { skip: !useSignedIn(), refetchOnMountOrArgChange: true });
