export { BlockedView as default } from '@/pages/blocked';
