export { JobsView } from './view/JobsView';
