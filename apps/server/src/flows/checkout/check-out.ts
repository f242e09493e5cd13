import { createHash } from 'node:crypto';
import type { CheckoutRequest } from '@city-market/core/api/checkout';
import { orderRules } from '@city-market/core/orders';
import {
  addOrders,
  announceOrder,
  checkoutWithKey,
  claimCheckout,
  countUnpaidHolds,
  ordersOfCheckout,
  presentOrder,
  presentOrders,
  sellerAlertOf,
  timerOf,
  type CheckoutRow,
  type OrderReply,
  type OrderRow,
} from '../../modules/orders';
import { spendPoints } from '../../modules/points';
import { payFromWallet } from '../../modules/wallet';
import type { Context } from '../../platform/context';
import { newId } from '../../platform/database/columns';
import { transact, type Work } from '../../platform/database/transaction';
import { schedule } from '../../platform/deadlines/schedule';
import { ApiError, invalidFields } from '../../platform/http/api-error';
import type { Viewer } from '../../platform/http/route';
import { holderOf } from '../orders/holder';
import { followPayment } from '../orders/receive-payment';
import { draftOrders } from './draft';
import { makeOffer } from './quote';

interface CheckedOut {
  checkoutId: string;
  orders: OrderReply[];
}

async function replay(work: Work, attempt: CheckoutRow, key: string): Promise<CheckedOut> {
  const first = await checkoutWithKey(work.db, attempt.shopperId, key);
  if (first.requestHash !== attempt.requestHash) throw new ApiError('idempotency_key_reused');
  const orders = await ordersOfCheckout(work.db, first.id);
  return { checkoutId: first.id, orders: await presentOrders(work.db, orders) };
}

async function limitUnpaidHolds(work: Work, shopperId: string, orders: OrderRow[]): Promise<void> {
  const sellerIds = orders.filter((order) => order.paidMinor === 0).map((order) => order.sellerId);
  if (sellerIds.length === 0) return;
  const held = await countUnpaidHolds(work.db, shopperId, sellerIds);
  if (held + sellerIds.length > orderRules.unpaidHolds) throw new ApiError('too_many_unpaid');
}

async function charge(work: Work, checkout: CheckoutRow, orders: OrderRow[]): Promise<void> {
  const holder = holderOf(checkout);
  const points = orders.map((order) => ({ orderId: order.id, points: order.pointsUsed }));
  const money = orders.map((order) => ({ orderId: order.id, amountMinor: order.paidMinor }));
  await spendPoints(work, holder, points);
  await payFromWallet(work, holder, money);
}

async function setInMotion(work: Work, orders: OrderRow[]): Promise<OrderRow[]> {
  await schedule(work, ...orders.flatMap(timerOf), ...orders.flatMap(sellerAlertOf));
  const moving: OrderRow[] = [];
  for (const order of orders) {
    announceOrder(work, order, 'check-out', 'shopper');
    moving.push(order.paidMinor > 0 ? await followPayment(work, order) : order);
  }
  return moving;
}

/**
 * Makes one order per seller, all or nothing. Locks are taken in the order that every flow keeps:
 * the checkout, its orders, points, wallet, and last the stock, slot or seats that others wait for.
 */
export function checkOut(
  context: Context,
  viewer: Viewer,
  request: CheckoutRequest,
  key: string,
): Promise<CheckedOut> {
  return transact(context, async (work) => {
    const checkout: CheckoutRow = {
      id: newId(),
      shopperId: viewer.id,
      country: viewer.country,
      idempotencyKey: key,
      requestHash: createHash('sha256').update(JSON.stringify(request)).digest('base64url'),
      topUpMinor: null,
      createdAt: work.now,
    };
    if (!(await claimCheckout(work, checkout))) return replay(work, checkout, key);

    const offer = await makeOffer({ ...context, db: work.db }, viewer, request);
    const { selection } = offer.basket;
    if (selection.needsAddress && !offer.address) throw invalidFields({ addressId: 'required' });

    const draft = draftOrders(checkout, offer, request);
    await limitUnpaidHolds(work, viewer.id, draft.orders);
    await addOrders(work, draft);
    await charge(work, checkout, draft.orders);
    await selection.reserve(work);
    const orders = await setInMotion(work, draft.orders);
    return {
      checkoutId: checkout.id,
      orders: orders.map((order) => presentOrder(order, draft.items)),
    };
  });
}
