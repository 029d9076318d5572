export { DeletePostButton } from './components/DeletePostButton';
export { openReviewForm } from './business/useReviews';
export { useOwnReviewsInfiniteQuery, useSaveReviewMutation } from './services/reviews';
export { CommentSection } from './view/CommentSection';
export { ReviewSection } from './view/ReviewSection';
