import type { checkoutState } from '@city-market/core/api/payments';
import type { Held } from '@city-market/core/api/route';
import { countries } from '@city-market/core/countries';
import { cardPaymentDeadline } from '@city-market/core/order-timers';
import { paymentMethods } from '@city-market/core/orders';
import { obstacleTo } from '@city-market/core/payment-methods';
import { sumOf } from '@city-market/core/pricing';
import {
  findCheckout,
  lockCheckout,
  ordersOfCheckout,
  presentOrders,
  type CheckoutRow,
  type OrderRow,
} from '../../modules/orders';
import { cardPaymentsOf, type CardPaymentRow } from '../../modules/payments';
import { walletBalance } from '../../modules/wallet';
import type { Context } from '../../platform/context';
import type { Database } from '../../platform/database/connection';
import type { Work } from '../../platform/database/transaction';
import { found } from '../../platform/http/api-error';
import { holderOf } from '../orders/holder';

type State = Held<typeof checkoutState>;

/** A checkout or a top-up, with everything that says how far its payment has got. */
export interface Bill {
  checkout: CheckoutRow;
  orders: OrderRow[];
  payments: CardPaymentRow[];
}

export async function readBill(db: Database, checkoutId: string): Promise<Bill> {
  const [checkout, orders, payments] = await Promise.all([
    findCheckout(db, checkoutId),
    ordersOfCheckout(db, checkoutId),
    cardPaymentsOf(db, checkoutId),
  ]);
  return { checkout: found(checkout), orders, payments };
}

export async function lockBill(work: Work, checkoutId: string): Promise<Bill> {
  const locked = await lockCheckout(work, checkoutId);
  return { ...locked, payments: await cardPaymentsOf(work.db, checkoutId) };
}

export function pendingOrders({ orders }: Bill): OrderRow[] {
  return orders.filter((order) => order.status === 'pending_payment');
}

export function amountOf({ checkout, orders }: Bill): number {
  return checkout.topUpMinor ?? sumOf(orders, (order) => order.totalMinor);
}

export function statusOf(bill: Bill, now: Date): State['status'] {
  const { checkout, orders, payments } = bill;
  const anyPayment = (status: CardPaymentRow['status']): boolean =>
    payments.some((payment) => payment.status === status);

  const isTopUp = checkout.topUpMinor !== null;
  if (isTopUp ? anyPayment('paid') : orders.some((order) => order.placedAt)) return 'settled';
  if (!isTopUp && pendingOrders(bill).length === 0) return 'expired';
  if (anyPayment('processing')) return 'processing';
  if (now >= cardPaymentDeadline(checkout.createdAt)) return 'expired';
  return anyPayment('open') ? 'open' : 'failed';
}

export function payableUrl(bill: Bill, now: Date): string | null {
  if (statusOf(bill, now) !== 'open') return null;
  return bill.payments.find((payment) => payment.status === 'open')?.url ?? null;
}

/** An order's figures without the rounding that only a card payment gets. */
export function unrounded(
  order: OrderRow,
): Pick<OrderRow, 'totalMinor' | 'discountMinor' | 'roundingMinor'> {
  return {
    totalMinor: order.totalMinor + order.roundingMinor,
    discountMinor: order.discountMinor - order.roundingMinor,
    roundingMinor: 0,
  };
}

export async function otherMethodsFor(db: Database, bill: Bill): Promise<State['otherMethods']> {
  const pending = pendingOrders(bill);
  const [first] = pending;
  if (!first) return [];
  const terms = {
    country: first.country,
    kind: first.kind,
    groups: pending.map((order) => ({ acceptsTransfer: order.transferAlias !== null })),
    walletBalanceMinor: await walletBalance(db, holderOf(first)),
    cardOffered: false,
  };
  const totals = pending.map(unrounded);
  const totalMinor = sumOf(totals, (order) => order.totalMinor);
  return paymentMethods
    .filter((method) => method !== 'card')
    .map((method) => ({ method, obstacle: obstacleTo(method, terms, totals), totalMinor }));
}

export async function presentBill({ db, clock }: Context, bill: Bill): Promise<State> {
  const { id, country, topUpMinor, createdAt } = bill.checkout;
  const now = clock.now();
  return {
    checkoutId: id,
    purpose: topUpMinor === null ? 'orders' : 'top_up',
    status: statusOf(bill, now),
    amountMinor: amountOf(bill),
    country,
    currency: countries[country].currency,
    expiresAt: cardPaymentDeadline(createdAt),
    paymentUrl: payableUrl(bill, now),
    otherMethods: await otherMethodsFor(db, bill),
    orders: await presentOrders(db, bill.orders),
  };
}
