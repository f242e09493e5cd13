import type { orderDetail } from '@city-market/core/api/order-shapes';
import type { Held } from '@city-market/core/api/route';
import { actionsFor } from '@city-market/core/order-transitions';
import { canRequestRefund, refundDeadline } from '@city-market/core/refunds';
import { findUser } from '../../modules/accounts';
import { itemsOf, presentOrder, roleIn, type OrderRow } from '../../modules/orders';
import { refundsOfOrder } from '../../modules/refunds';
import { reviewsOfOrder } from '../../modules/reviews';
import { findSeller } from '../../modules/sellers';
import { courierOf } from '../../modules/tracking';
import type { Context } from '../../platform/context';
import { found } from '../../platform/http/api-error';
import type { Viewer } from '../../platform/http/route';

/** Everything an order's screen shows, as this viewer may see it. */
export async function viewOrder(
  { db, clock }: Context,
  viewer: Viewer,
  order: OrderRow,
): Promise<Held<typeof orderDetail>> {
  const role = roleIn(order, viewer);
  const own = role === 'shopper';
  const [items, sellerRow, shopperRow, refunds, reviews, courier] = await Promise.all([
    itemsOf(db, [order]),
    findSeller(db, order.sellerId),
    findUser(db, order.shopperId),
    refundsOfOrder(db, order.id),
    own && order.deliveredAt ? reviewsOfOrder(db, order.id) : [],
    own && order.status === 'out_for_delivery' ? courierOf(db, order.id) : null,
  ]);
  const { id, name, phone, lat, lng } = found(sellerRow);
  const shopper = found(shopperRow);

  const now = clock.now();
  const waiting = refunds.some((refund) => refund.status === 'requested');
  const mayAskRefund = own && !waiting && canRequestRefund(order, now);
  return {
    ...presentOrder(order, items),
    role,
    actions: actionsFor(order, role, now),
    history: order.history.map(({ status, at }) => ({ status, at: new Date(at) })),
    seller: { id, name, phone, lat, lng },
    shopper: { id: shopper.id, name: shopper.name, phone: order.address?.phone ?? shopper.phone },
    courier,
    refunds,
    refundableUntil: mayAskRefund ? refundDeadline(order) : null,
    reviews,
  };
}
