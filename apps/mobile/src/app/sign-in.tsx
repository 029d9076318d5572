export { SignInView as default } from '@/pages/sign-in';
