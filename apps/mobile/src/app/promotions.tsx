export { PromotionsView as default } from '@/pages/promotions';
