import type { PaymentMethod } from '@city-market/core/orders';
import { cardWatchKind, isUndecided } from '../../modules/payments';
import { payFromWallet } from '../../modules/wallet';
import type { Context } from '../../platform/context';
import { transact, type Work } from '../../platform/database/transaction';
import { schedule } from '../../platform/deadlines/schedule';
import { ApiError } from '../../platform/http/api-error';
import { refuseObstacle } from '../checkout/quote';
import { holderOf } from '../orders/holder';
import { paidInFull, placePending } from '../orders/receive-payment';
import {
  lockBill,
  otherMethodsFor,
  pendingOrders,
  readBill,
  statusOf,
  unrounded,
  type Bill,
} from './bill';
import { settleBill } from './settle';

async function placeWith(work: Work, bill: Bill, paymentMethod: PaymentMethod): Promise<void> {
  const fromWallet = paymentMethod === 'wallet';
  for (const order of pendingOrders(bill)) {
    const figures = unrounded(order);
    if (fromWallet) {
      const payment = { orderId: order.id, amountMinor: figures.totalMinor };
      await payFromWallet(work, holderOf(order), [payment]);
    }
    const paid = fromWallet ? paidInFull(figures) : ({ paymentStatus: 'unpaid' } as const);
    await placePending(work, order, { ...figures, ...paid, paymentMethod });
  }
}

async function switchMethod(work: Work, checkoutId: string, method: PaymentMethod): Promise<void> {
  const bill = await lockBill(work, checkoutId);
  const status = statusOf(bill, work.now);
  if (status === 'settled') return;
  if (status === 'processing') throw new ApiError('payment_in_progress');

  const options = await otherMethodsFor(work.db, bill);
  const option = options.find((other) => other.method === method);
  if (status === 'expired' || !option) throw new ApiError('payment_closed');
  refuseObstacle(option.obstacle);
  await placeWith(work, bill, method);

  const abandoned = bill.payments.filter(isUndecided);
  await schedule(
    work,
    ...abandoned.map(({ id }) => ({ kind: cardWatchKind, subjectId: id, dueAt: work.now })),
  );
}

/** Asks the provider first, so that a card that did go through is not paid for again. */
export async function payAnotherWay(
  context: Context,
  bill: Bill,
  method: PaymentMethod,
): Promise<Bill> {
  await settleBill(context, bill);
  await transact(context, (work) => switchMethod(work, bill.checkout.id, method));
  return readBill(context.db, bill.checkout.id);
}
