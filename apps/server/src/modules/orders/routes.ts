import { found } from '../../platform/http/api-error';
import { route, type Route } from '../../platform/http/route';
import { findSeller } from '../sellers';
import { spanOfDays } from './days';
import {
  countSellerOrders,
  listBookings,
  listForOperator,
  listSellerOrders,
  listShopperOrders,
} from './lists';

export const orderRoutes: Route[] = [
  route('GET /orders', ({ context, viewer, query }) =>
    listShopperOrders(context.db, viewer.id, query),
  ),
  route('GET /seller/orders', ({ context, viewer, query }) =>
    listSellerOrders(context.db, viewer.sellerId, query),
  ),
  route('GET /seller/order-counts', ({ context, viewer }) =>
    countSellerOrders(context.db, viewer.sellerId),
  ),
  route('GET /seller/bookings', async ({ context, viewer, query }) => {
    const { id, country } = found(await findSeller(context.db, viewer.sellerId));
    return listBookings(context.db, id, spanOfDays(query.date, query.date, country), query);
  }),
  route('GET /operator/orders', ({ context, query }) =>
    listForOperator(context.db, context.clock.now(), query),
  ),
];
