import { minutesAfter } from '@city-market/core/order-timers';
import { orderRules } from '@city-market/core/orders';
import { dayMinutes, minuteMs } from '@city-market/core/zoned-time';
import { cardWatchKind, findCardPayment, isUndecided } from '../../modules/payments';
import type { Context } from '../../platform/context';
import { transact } from '../../platform/database/transaction';
import { schedule } from '../../platform/deadlines/schedule';
import { found } from '../../platform/http/api-error';
import { cancelOrders } from '../orders/cancel';
import { askProvider, unlessProviderDown } from './ask-provider';
import { lockBill, pendingOrders, readBill } from './bill';
import { settlePayment } from './settle';

/** Ends a checkout whose time to pay is over, unless the provider says that it was paid. */
export async function expireCheckout(context: Context, checkoutId: string): Promise<void> {
  const { payments } = await readBill(context.db, checkoutId);
  for (const payment of payments) await settlePayment(context, payment).catch(unlessProviderDown);
  await transact(context, async (work) => {
    const unpaid = pendingOrders(await lockBill(work, checkoutId));
    await cancelOrders(work, unpaid, { cause: 'payment_expired' });
  });
}

/** A day, counted from a page's last chance to be paid in time. */
const watchMinutes = dayMinutes + orderRules.cardPaymentMinutes;

/**
 * Follows a page that is no longer wanted, since it may outlive its orders: closes it where that
 * is possible, and asks less and less often until its outcome is known or a day has passed.
 */
export async function watchPayment(context: Context, paymentId: string): Promise<void> {
  const before = found(await findCardPayment(context.db, paymentId));
  await settlePayment(context, before).catch(unlessProviderDown);
  const payment = found(await findCardPayment(context.db, paymentId));
  if (!isUndecided(payment)) return;

  if (payment.status === 'open') {
    await askProvider(context, payment.country, async (provider) =>
      provider.closePage?.(payment.reference),
    ).catch(unlessProviderDown);
  }

  const now = context.clock.now();
  const ageMinutes = (now.getTime() - payment.createdAt.getTime()) / minuteMs;
  if (ageMinutes >= watchMinutes) return;
  const dueAt = minutesAfter(now, Math.max(1, ageMinutes / 4));
  await transact(context, (work) =>
    schedule(work, { kind: cardWatchKind, subjectId: paymentId, dueAt }),
  );
}
