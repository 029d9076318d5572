export { BlockedView } from './view/BlockedView';
