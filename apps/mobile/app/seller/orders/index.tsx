export { SellerOrdersScreen as default } from '@/components/seller-orders/seller-orders-screen';
