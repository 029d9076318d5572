export { AuthCallbackView as default } from '@/pages/sign-in';
