export { MoreView as default } from '@/pages/more';
