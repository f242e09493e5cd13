import { orderActions } from '@city-market/core/order-transitions';
import { findOrder } from '../../modules/orders';
import { found } from '../../platform/http/api-error';
import { route, type Route } from '../../platform/http/route';
import { actOnOrder } from './act';
import { viewOrder } from './view';

export const orderFlowRoutes: Route[] = [
  route('GET /orders/:id', async ({ context, viewer, params }) =>
    viewOrder(context, viewer, found(await findOrder(context.db, params.id))),
  ),
  ...orderActions.map((action) =>
    route(`POST /orders/:id/${action}`, async ({ context, viewer, params, body }) => {
      const order = await actOnOrder(context, viewer, params.id, action, body.reason);
      return viewOrder(context, viewer, order);
    }),
  ),
];
