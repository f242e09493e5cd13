import { accountsContract } from './accounts';
import { auditContract } from './audit';
import { bookingsContract } from './bookings';
import { catalogueContract } from './catalogue';
import { eventsContract } from './events';
import { ordersContract } from './orders';
import { paymentsContract } from './payments';
import { pointsContract } from './points';
import { refundsContract } from './refunds';
import { reviewsContract } from './reviews';
import { sandboxContract } from './sandbox';
import { sellersContract } from './sellers';
import { supportContract } from './support';
import { systemContract } from './system';
import { trackingContract } from './tracking';
import { uploadsContract } from './uploads';
import { walletContract } from './wallet';
import type { Wire } from './route';

/** The whole HTTP API. The server validates and documents from it; the app takes only its types. */
export const contract = {
  ...systemContract,
  ...accountsContract,
  ...uploadsContract,
  ...sellersContract,
  ...supportContract,
  ...auditContract,
  ...catalogueContract,
  ...ordersContract,
  ...paymentsContract,
  ...trackingContract,
  ...pointsContract,
  ...walletContract,
  ...refundsContract,
  ...reviewsContract,
  ...bookingsContract,
  ...eventsContract,
  ...sandboxContract,
};

export type Routes = typeof contract;
export type RouteKey = keyof Routes;

export type RoutePart = 'params' | 'query' | 'headers' | 'body';

/** What a client sends to a route. */
export type RequestOf<Key extends RouteKey> = {
  [Part in keyof Routes[Key] & RoutePart]: Wire<Routes[Key][Part]>;
};

/** What a client gets back from a route. */
export type ReplyOf<Key extends RouteKey> = Routes[Key] extends { reply: infer Reply }
  ? Wire<Reply>
  : unknown;
