export { MyAdsView as default } from '@/pages/my-ads';
