export { MyPostsView } from './view/MyPostsView';
