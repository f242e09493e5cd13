import { nextTimer } from '@city-market/core/order-timers';
import type { Actor } from '@city-market/core/order-transitions';
import { pointsKept } from '@city-market/core/points';
import { takeStep, type OrderRow } from '../../modules/orders';
import { earnPoints } from '../../modules/points';
import { hasOpenRefund } from '../../modules/refunds';
import { forgetCourier } from '../../modules/tracking';
import type { Work } from '../../platform/database/transaction';
import { holderOf } from './holder';
import { followPayment, paidInFull } from './receive-payment';

/** Marks a locked order delivered, which is when cash changes hands. */
export async function deliverOrder(
  work: Work,
  order: OrderRow,
  { by, at }: { by: Actor; at: Date },
): Promise<OrderRow> {
  const inCash = order.paymentMethod === 'cash';
  const changes = { deliveredAt: at, ...(inCash ? paidInFull(order) : {}) };
  const delivered = await takeStep(work, order, { step: 'deliver', by, at, changes });
  if (order.status === 'out_for_delivery') await forgetCourier(work, order.id);
  return inCash ? followPayment(work, delivered) : delivered;
}

/** Completes a locked order and credits its points, once its time has come and no refund is open. */
export async function completeIfDue(work: Work, order: OrderRow): Promise<OrderRow> {
  const timer = nextTimer(order);
  const due = timer?.step === 'complete' && timer.at <= work.now;
  if (!due || (await hasOpenRefund(work.db, order.id))) return order;

  const points = pointsKept(order);
  const changes = { completedAt: work.now, pointsEarned: points };
  const completed = await takeStep(work, order, { step: 'complete', by: 'system', changes });
  await earnPoints(work, holderOf(order), { orderId: order.id, points });
  return completed;
}
