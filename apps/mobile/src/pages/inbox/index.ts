export { InboxView } from './view/InboxView';
