export { supportRoutes } from './routes';
export { addMessage, eraseThreads, startThread } from './threads';
