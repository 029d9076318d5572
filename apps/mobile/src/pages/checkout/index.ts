export { CheckoutView } from './view/CheckoutView';
