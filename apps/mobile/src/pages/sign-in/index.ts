export { SignInView } from './view/SignInView';
