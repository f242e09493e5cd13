export { adjustSellerRating, applyToSell, closeBusiness } from './business';
export { findSeller, requireVerifiedSeller } from './directory';
export { presentSeller } from './present';
export { sellerRoutes } from './routes';
export { sellers, type SellerRow } from './tables';
export { decideSeller } from './verification';
