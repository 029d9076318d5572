import type { MemberComment } from '@city-guide/contract/guide/comments';
import type { MemberReview } from '@city-guide/contract/guide/reviews';

export type ThreadPost = MemberComment | MemberReview;

export const kindOfPost = (post: ThreadPost) => ('rating' in post ? 'review' : 'comment');
