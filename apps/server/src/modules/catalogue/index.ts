export { rateProduct } from './ratings';
export { readProductLines, releaseStock, reserveStock } from './stock';
export { products } from './tables';
