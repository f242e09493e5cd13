export { reviewsOfOrder } from './lists';
export { reviews } from './tables';
