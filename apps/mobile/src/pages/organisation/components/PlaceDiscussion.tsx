import type { Organisation } from '@city-guide/contract/guide/directory';

import { ReviewSection } from '@/components/discussion/ReviewSection';
import { AdBanner } from '@/components/guide/AdBanner';
import { useReviews } from '@/hooks/discussion/useReviews';
import { useAdSlots } from '@/hooks/guide/useAdSlots';

export function PlaceDiscussion({ place }: { place: Organisation }) {
  const reviews = useReviews({ targetType: 'organisation', targetId: place.id });
  return (
    <>
      <ReviewSection reviews={reviews} name={place.name} rating={place} />
      <AdBanner slots={useAdSlots()} placement="detail" />
    </>
  );
}
