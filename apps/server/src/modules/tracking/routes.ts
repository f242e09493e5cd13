import { transact } from '../../platform/database/transaction';
import { route, type Route } from '../../platform/http/route';
import { recordPing } from './pings';

export const trackingRoutes: Route[] = [
  route('POST /courier-pings', async ({ context, viewer, body }) => ({
    eta: await transact(context, (work) => recordPing(work, viewer.sellerId, body)),
  })),
];
