import { countries, type CountryCode } from './countries';
import type { OrderKind, OrderStatus, PaymentMethod } from './orders';

export const refundStatuses = ['requested', 'approved', 'rejected', 'paid'] as const;
export type RefundStatus = (typeof refundStatuses)[number];

export const refundDestinations = ['wallet', 'original'] as const;
export type RefundDestination = (typeof refundDestinations)[number];

/** The way the money really travels. */
export const refundChannels = ['wallet', 'card', 'transfer'] as const;
export type RefundChannel = (typeof refundChannels)[number];

/**
 * Why a refund exists. The two transfer causes are cancelled orders whose transfer the seller had
 * confirmed, or that the shopper says was sent.
 */
export const refundCauses = [
  'request',
  'cancellation',
  'late_payment',
  'cancelled_transfer',
  'claimed_transfer',
] as const;

/** Goods can be refunded for this long after delivery. */
export const refundWindowDays = 14;

export interface RefundableOrder {
  kind: OrderKind;
  status: OrderStatus;
  paidMinor: number;
  refundedMinor: number;
  deliveredAt: Date | null;
  /** When the slot or the event starts. */
  startsAt: Date | null;
}

/** The last moment to ask for a refund, or null while the order is in no state for one. */
export function refundDeadline(order: RefundableOrder): Date | null {
  if (order.kind !== 'goods') {
    const upcoming = order.status === 'placed' || order.status === 'accepted';
    return upcoming && order.startsAt ? new Date(order.startsAt.getTime() - 1) : null;
  }
  const arrived = order.status === 'delivered' || order.status === 'completed';
  if (!arrived || !order.deliveredAt) return null;
  return new Date(order.deliveredAt.getTime() + refundWindowDays * 86_400_000);
}

/** Whether the shopper may ask now, provided that no other request is open. */
export function canRequestRefund(order: RefundableOrder, now: Date): boolean {
  const deadline = refundDeadline(order);
  return deadline !== null && now <= deadline && order.refundedMinor < order.paidMinor;
}

/** Cash, wallet money and cards whose provider cannot refund all come back to the wallet. */
export function refundChannel(
  order: { paymentMethod: PaymentMethod; country: CountryCode },
  to: RefundDestination,
): RefundChannel {
  if (to === 'wallet') return 'wallet';
  if (order.paymentMethod === 'instant_transfer') return 'transfer';
  const toCard = order.paymentMethod === 'card' && countries[order.country].card.refundsToCard;
  return toCard ? 'card' : 'wallet';
}
