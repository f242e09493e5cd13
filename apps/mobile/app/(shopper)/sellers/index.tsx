export { SellersScreen as default } from '@/components/sellers/sellers-screen';
