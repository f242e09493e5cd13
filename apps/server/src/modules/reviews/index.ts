export { reviewsOfOrder } from './lists';
export { reviews } from './tables';
export { reviewRoutes } from './routes';
export { writeReview } from './writing';
