export { DealsScreen as default } from '@/components/products/deals-screen';
