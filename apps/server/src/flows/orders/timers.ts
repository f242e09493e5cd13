import { nextTimer } from '@city-market/core/order-timers';
import { lockOrder, timerOf, type OrderRow } from '../../modules/orders';
import type { Context } from '../../platform/context';
import { transact, type Work } from '../../platform/database/transaction';
import { schedule } from '../../platform/deadlines/schedule';
import { expireCheckout } from '../payments/expire';
import { cancelOrder } from './cancel';
import { completeIfDue, deliverOrder } from './complete';

/** Brings a locked order up to the present. Expiring a card payment needs the provider, so not that. */
export async function applyDueTimers(work: Work, order: OrderRow): Promise<OrderRow> {
  const timer = nextTimer(order);
  if (!timer || timer.at > work.now || order.status === 'pending_payment') return order;
  switch (timer.step) {
    case 'cancel':
      return cancelOrder(work, order, { cause: timer.cause });
    case 'deliver':
      return completeIfDue(work, await deliverOrder(work, order, { by: 'system', at: timer.at }));
    case 'complete':
      return completeIfDue(work, order);
  }
}

export async function runOrderTimer(context: Context, orderId: string): Promise<void> {
  const { order, overdue } = await transact(context, async (work) => {
    const current = await applyDueTimers(work, await lockOrder(work, orderId));
    // Another server's clock may be ahead of ours, and the deadline must outlive that.
    const ahead = timerOf(current).filter((timer) => timer.dueAt > work.now);
    await schedule(work, ...ahead);
    return { order: current, overdue: ahead.length === 0 };
  });
  if (overdue && order.status === 'pending_payment') {
    await expireCheckout(context, order.checkoutId);
  }
}
