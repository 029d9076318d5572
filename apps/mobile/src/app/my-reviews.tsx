export { MyReviewsView as default } from '@/pages/my-reviews';
