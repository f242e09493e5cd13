import { countries } from '@city-market/core/countries';
import { announceOrder, saveOrder, type OrderRow } from '../../modules/orders';
import {
  isCharged,
  isUndecided,
  recordCardOutcome,
  type CardPaymentRow,
} from '../../modules/payments';
import { topUpWallet } from '../../modules/wallet';
import type { PaymentReport } from '../../platform/card-provider';
import type { Context } from '../../platform/context';
import { transact, type Work } from '../../platform/database/transaction';
import { found } from '../../platform/http/api-error';
import { holderOf } from '../orders/holder';
import { payBackTheRest, returnSurplus } from '../orders/pay-back';
import { followPayment, paidInFull, placePending } from '../orders/receive-payment';
import { askProvider } from './ask-provider';
import { lockBill, pendingOrders, readBill, type Bill } from './bill';

async function applyShare(work: Work, order: OrderRow, payment: CardPaymentRow): Promise<void> {
  const paid = { ...paidInFull(order), cardPaymentId: payment.id };
  if (order.status === 'pending_payment') {
    await placePending(work, order, paid);
  } else if (order.paymentMethod === 'card' && order.paidMinor === 0) {
    // It was cancelled before the money came.
    await payBackTheRest(work, await followPayment(work, await saveOrder(work, order, paid)));
  } else {
    const amountMinor = found(payment.shares[order.id]);
    await returnSurplus(work, order, { paymentId: payment.id, amountMinor });
  }
}

async function applyMoney(work: Work, bill: Bill, payment: CardPaymentRow): Promise<void> {
  await recordCardOutcome(work, payment.id, { status: 'paid' });
  if (bill.checkout.topUpMinor !== null) {
    const topUp = { topUpId: payment.id, amountMinor: payment.amountMinor };
    await topUpWallet(work, holderOf(bill.checkout), topUp);
  }
  for (const order of bill.orders) await applyShare(work, order, payment);
}

async function markFailed(work: Work, bill: Bill): Promise<void> {
  for (const order of pendingOrders(bill)) {
    const failed = await saveOrder(work, order, { paymentStatus: 'failed' });
    announceOrder(work, failed, 'card-failed', 'shopper');
  }
}

/** Reports may repeat and cross. Money taken always counts, once, and nothing else undoes it. */
async function applyReport(work: Work, seen: CardPaymentRow, report: PaymentReport): Promise<void> {
  const bill = await lockBill(work, seen.checkoutId);
  const payment = found(bill.payments.find(({ id }) => id === seen.id));
  if (isCharged(payment)) return;

  if (report.status !== 'paid') {
    if (!isUndecided(payment)) return;
    await recordCardOutcome(work, payment.id, { status: report.status });
    if (report.status === 'failed') await markFailed(work, bill);
    return;
  }

  const { amountMinor, currency } = report;
  if (amountMinor === payment.amountMinor && currency === countries[payment.country].currency) {
    return applyMoney(work, bill, payment);
  }
  const detail = `${amountMinor ?? '?'} minor units of ${currency}`;
  await recordCardOutcome(work, payment.id, { status: 'wrong_amount', detail });
  await markFailed(work, bill);
}

/**
 * The only source of truth about a card payment: the provider's answer to our own question.
 * Returns, callbacks and deadlines merely prompt it.
 */
export async function settlePayment(context: Context, payment: CardPaymentRow): Promise<void> {
  if (isCharged(payment)) return;
  const report = await askProvider(context, payment.country, (provider) =>
    provider.lookUp(payment.reference),
  );
  if (report.status === payment.status) return;
  await transact(context, (work) => applyReport(work, payment, report));
}

/** Asks about a bill's newest page. Each earlier one has failed, and has its own last check. */
export async function settleBill(context: Context, bill: Bill): Promise<Bill> {
  const newest = bill.payments.at(-1);
  if (!newest) return bill;
  await settlePayment(context, newest);
  return readBill(context.db, bill.checkout.id);
}
