import type { Language } from '@city-market/core/language';
import { cardPaymentDeadline } from '@city-market/core/order-timers';
import { minuteMs } from '@city-market/core/zoned-time';
import type { FastifyRequest } from 'fastify';
import { saveOrder } from '../../modules/orders';
import { addCardPayment, cardWatchKind, type CardPaymentRow } from '../../modules/payments';
import type { Context } from '../../platform/context';
import { newId } from '../../platform/database/columns';
import { transact, type Work } from '../../platform/database/transaction';
import { schedule } from '../../platform/deadlines/schedule';
import { originOf, type Viewer } from '../../platform/http/route';
import { askProvider, unlessProviderDown } from './ask-provider';
import {
  amountOf,
  lockBill,
  payableUrl,
  pendingOrders,
  readBill,
  statusOf,
  type Bill,
} from './bill';

/** What a hosted page needs to know of the person who will open it. */
export interface Visit {
  origin: string;
  language: Language;
}

export function visitOf(call: {
  context: Context;
  request: FastifyRequest;
  viewer: Viewer;
}): Visit {
  return { origin: originOf(call.context, call.request), language: call.viewer.lang };
}

function describe({ orders }: Bill): string {
  return orders[0] ? `City Market order ${orders[0].reference}` : 'City Market wallet top-up';
}

async function createPage(context: Context, bill: Bill, visit: Visit): Promise<CardPaymentRow> {
  const { id: checkoutId, country, createdAt } = bill.checkout;
  const id = newId();
  const now = context.clock.now();
  const amountMinor = amountOf(bill);
  const base = `${visit.origin}/api/card-payments/${id}`;
  const page = await askProvider(context, country, async (provider) => ({
    provider: provider.name,
    ...(await provider.createPage({
      paymentId: id,
      checkoutId,
      amountMinor,
      country,
      language: visit.language,
      description: describe(bill),
      minutes: Math.ceil((cardPaymentDeadline(createdAt).getTime() - now.getTime()) / minuteMs),
      returnUrl: `${base}/return`,
      callbackUrl: `${base}/callback`,
    })),
  }));
  const shares = Object.fromEntries(bill.orders.map((order) => [order.id, order.totalMinor]));
  const facts = { id, checkoutId, country, amountMinor, shares, createdAt: now };
  return { ...page, ...facts, status: 'open', detail: null };
}

async function keepPage(work: Work, payment: CardPaymentRow): Promise<void> {
  const bill = await lockBill(work, payment.checkoutId);
  if (statusOf(bill, work.now) !== 'failed') return;
  await addCardPayment(work, payment);
  const dueAt = cardPaymentDeadline(bill.checkout.createdAt);
  await schedule(work, { kind: cardWatchKind, subjectId: payment.id, dueAt });
  for (const order of pendingOrders(bill)) {
    if (order.paymentStatus === 'failed') await saveOrder(work, order, { paymentStatus: 'unpaid' });
  }
}

/**
 * Gives an unpaid bill a page to pay on, unless it has one. A page is stored before its address
 * is handed out, so one that is lost to a crash or to a racing request can never be paid.
 */
export async function ensurePage(context: Context, bill: Bill, visit: Visit): Promise<Bill> {
  if (statusOf(bill, context.clock.now()) !== 'failed') return bill;
  const payment = await createPage(context, bill, visit);
  await transact(context, (work) => keepPage(work, payment));
  return readBill(context.db, bill.checkout.id);
}

/** The orders stand even when the provider is down: the shopper can retry or pay another way. */
export async function pageAfterCheckout(
  context: Context,
  checkoutId: string,
  visit: Visit,
): Promise<string | undefined> {
  const unpaid = await readBill(context.db, checkoutId);
  const bill = await ensurePage(context, unpaid, visit).catch(unlessProviderDown);
  return (bill && payableUrl(bill, context.clock.now())) ?? undefined;
}
