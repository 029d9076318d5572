import type { CityEvent } from '@city-guide/contract/guide/events';

import { CommentSection } from '@/components/discussion/CommentSection';
import { ReviewSection } from '@/components/discussion/ReviewSection';
import { AdBanner } from '@/components/guide/AdBanner';
import { useComments } from '@/hooks/discussion/useComments';
import { useReviews } from '@/hooks/discussion/useReviews';
import { useAdSlots } from '@/hooks/guide/useAdSlots';

export function EventDiscussion({ event }: { event: CityEvent }) {
  const target = { targetType: 'event', targetId: event.id } as const;
  return (
    <>
      <ReviewSection reviews={useReviews(target)} name={event.title} rating={event} />
      <CommentSection comments={useComments(target)} count={event.commentCount} />
      <AdBanner slots={useAdSlots()} placement="detail" />
    </>
  );
}
