export { PromotionsView } from './view/PromotionsView';
