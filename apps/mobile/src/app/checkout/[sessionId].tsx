export { CheckoutView as default } from '@/pages/checkout';
