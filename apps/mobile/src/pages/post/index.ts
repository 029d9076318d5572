export { PostView } from './view/PostView';
