export { NotFoundView as default } from '@/pages/shell';
