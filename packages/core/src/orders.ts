export const orderKinds = ['goods', 'booking', 'tickets'] as const;
export type OrderKind = (typeof orderKinds)[number];

export const orderStatuses = [
  'pending_payment',
  'placed',
  'accepted',
  'ready',
  'out_for_delivery',
  'delivered',
  'completed',
  'cancelled',
  'rejected',
] as const;
export type OrderStatus = (typeof orderStatuses)[number];

/** Orders that have neither arrived nor been called off. */
export const activeStatuses: readonly OrderStatus[] = [
  'pending_payment',
  'placed',
  'accepted',
  'ready',
  'out_for_delivery',
];

export function isCalledOff(status: OrderStatus): boolean {
  return status === 'cancelled' || status === 'rejected';
}

/** The statuses an order passes through when all goes well. */
export const orderPaths: Readonly<Record<OrderKind, readonly OrderStatus[]>> = {
  goods: ['placed', 'accepted', 'ready', 'out_for_delivery', 'delivered', 'completed'],
  booking: ['placed', 'accepted', 'delivered', 'completed'],
  tickets: ['placed', 'accepted', 'delivered', 'completed'],
};

export const paymentMethods = ['cash', 'card', 'instant_transfer', 'wallet'] as const;
export type PaymentMethod = (typeof paymentMethods)[number];

export const paymentStatuses = [
  'unpaid',
  'authorised',
  'paid',
  'failed',
  'refunded',
  'partially_refunded',
] as const;

export const cancelCauses = [
  'shopper',
  'rejected',
  'operator',
  'payment_expired',
  'unanswered',
  'transfer_missing',
  'delivery_failed',
  'no_show',
  'refunded',
  'event_cancelled',
] as const;
export type CancelCause = (typeof cancelCauses)[number];

/** The numbers behind an order's life. The app's explanations read them too. */
export const orderRules = {
  cardPaymentMinutes: 15,
  sellerAlertMinutes: 5,
  answerHours: 24,
  completionHours: 48,
  stuckDays: 7,
  /** Orders that one shopper may hold unpaid and unanswered at once. */
  unpaidHolds: 100,
  /** The largest wallet top-up, in dinars or pounds. */
  topUpUnits: 100_000,
} as const;

/** A time as the server holds it, or as JSON carries it to the app. */
export type Moment = Date | string;

/** What the rules of an order's life read from it. */
export interface OrderFacts {
  kind: OrderKind;
  status: OrderStatus;
  paymentMethod: PaymentMethod;
  paidMinor: number;
  createdAt: Moment;
  placedAt: Moment | null;
  deliveredAt: Moment | null;
  /** When the slot or the event starts. */
  startsAt: Moment | null;
  /** When the slot ends. */
  endsAt: Moment | null;
  transferSentAt: Moment | null;
}

export function awaitsTransfer(order: Pick<OrderFacts, 'paymentMethod' | 'paidMinor'>): boolean {
  return order.paymentMethod === 'instant_transfer' && order.paidMinor === 0;
}
