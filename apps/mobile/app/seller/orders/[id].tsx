export { SellerOrderScreen as default } from '@/components/seller-orders/seller-order-screen';
