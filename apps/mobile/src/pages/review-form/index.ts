export { ReviewFormView } from './view/ReviewFormView';
