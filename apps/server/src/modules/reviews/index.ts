export { reviewsOfOrder } from './lists';
export { reviewRoutes } from './routes';
export { writeReview } from './writing';
