export { courierOf, forgetCourier } from './pings';
export { trackingRoutes } from './routes';
