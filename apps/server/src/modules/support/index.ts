export { supportRoutes } from './routes';
export { eraseThreads } from './threads';
