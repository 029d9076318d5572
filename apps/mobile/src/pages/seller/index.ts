export { SellerView } from './view/SellerView';
