export { OwnProductList as default } from '@/components/seller-products/own-product-list';
