export { FrontPageView } from './view/FrontPageView';
