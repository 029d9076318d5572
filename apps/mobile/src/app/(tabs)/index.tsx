export { FrontPageView as default } from '@/pages/front-page';
