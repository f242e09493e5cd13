export { foldListingChanges } from './counts/fold';
export { createProduct } from './editing';
export { forgetFavourites } from './favourites';
export { rateProduct } from './ratings';
export { catalogueRoutes } from './routes';
export { readProductLines, releaseStock, reserveStock } from './stock';
