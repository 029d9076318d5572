export { SellerView as default } from '@/pages/seller';
