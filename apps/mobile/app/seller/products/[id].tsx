export { ProductEditor as default } from '@/components/seller-products/product-editor';
