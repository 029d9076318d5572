export { MyReviewsView } from './view/MyReviewsView';
