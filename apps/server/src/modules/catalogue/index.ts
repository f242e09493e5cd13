export { foldListingChanges } from './counts/fold';
export { createProduct } from './editing';
export { addFavourite, forgetFavourites } from './favourites';
export { rateProduct } from './ratings';
export { catalogueRoutes } from './routes';
export { searchColumns } from './search/product-words';
export { readProductLines, releaseStock, reserveStock } from './stock';
export { products } from './tables';
