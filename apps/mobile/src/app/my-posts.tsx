export { MyPostsView as default } from '@/pages/my-posts';
