export { PostView as default } from '@/pages/post';
