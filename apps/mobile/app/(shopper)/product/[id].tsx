export { ProductScreen as default } from '@/components/product-detail/product-screen';
