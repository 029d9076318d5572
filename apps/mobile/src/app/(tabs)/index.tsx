export { FrontPageView as default } from '@/pages/home';
