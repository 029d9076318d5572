export { PostJobView as default } from '@/pages/post-job';
