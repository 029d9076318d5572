export { AdView as default } from '@/pages/ad';
