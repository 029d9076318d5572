export { PostJobView } from './view/PostJobView';
