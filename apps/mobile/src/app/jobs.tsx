export { JobsView as default } from '@/pages/jobs';
