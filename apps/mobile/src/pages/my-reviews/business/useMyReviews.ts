import { useSignedIn } from '@/hooks/useMember';
import { useOwnReviewsInfiniteQuery } from '@/pages/discussion';

export const useMyReviews = () =>
  useOwnReviewsInfiniteQuery({}, { skip: !useSignedIn(), refetchOnMountOrArgChange: true });
