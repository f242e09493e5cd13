export { adjustSellerRating, applyToSell, closeBusiness, updateSellerSettings } from './business';
export { findSeller, listSellers, requireVerifiedSeller } from './directory';
export { presentSeller } from './present';
export { sellerRoutes } from './routes';
export { sellers, type SellerRow } from './tables';
export { decideSeller } from './verification';
