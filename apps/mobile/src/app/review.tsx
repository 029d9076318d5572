export { ReviewFormView as default } from '@/pages/review-form';
