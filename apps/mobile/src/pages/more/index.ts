export { MoreView } from './view/MoreView';
