export { AuthCallbackView } from './view/AuthCallbackView';
export { SignInView } from './view/SignInView';
