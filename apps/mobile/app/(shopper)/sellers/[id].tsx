export { SellerScreen as default } from '@/components/sellers/seller-screen';
