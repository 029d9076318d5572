import type { MemberComment } from '@city-guide/contract/guide/comments';
import type { ReviewTarget } from '@city-guide/contract/guide/kinds';
import type { MemberReview } from '@city-guide/contract/guide/reviews';

export type ThreadPost = MemberComment | MemberReview;

export const kindOfPost = (post: ThreadPost) => ('rating' in post ? 'review' : 'comment');

/** The name under which the unsent changes to a review are kept. */
export const reviewSlot = ({ targetType, targetId }: ReviewTarget) => `review ${targetType} ${targetId}`;
