export { SellerHub as default } from '@/components/business/seller-hub';
