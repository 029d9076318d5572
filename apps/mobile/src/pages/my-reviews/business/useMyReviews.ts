import { useSignedIn } from '@/hooks/useMember';
import { useOwnReviewsInfiniteQuery } from '@/lib/discussion/reviews.service';

export const useMyReviews = () =>
  useOwnReviewsInfiniteQuery({}, { skip: !useSignedIn(), refetchOnMountOrArgChange: true });
