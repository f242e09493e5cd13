import {
  activeStatuses,
  awaitsTransfer,
  orderKinds,
  type OrderFacts,
  type OrderKind,
  type OrderStatus,
} from './orders';

export const orderRoles = ['shopper', 'seller', 'operator'] as const;
export type OrderRole = (typeof orderRoles)[number];

/** What people can do to an order. Each is a route: `POST /orders/:id/ACTION`. */
export const orderActions = [
  'accept',
  'mark-paid',
  'ready',
  'dispatch',
  'deliver',
  'transfer-sent',
  'reject',
  'fail',
  'cancel',
] as const;
export type OrderAction = (typeof orderActions)[number];

/** The server acts too, when a payment arrives or a deadline passes. */
export type Actor = OrderRole | 'system';
export type Step = OrderAction | 'place' | 'complete';

type Guard = (order: OrderFacts, now: Date) => boolean;

interface Transition {
  step: Step;
  by: Actor;
  kinds: readonly OrderKind[];
  from: readonly OrderStatus[];
  /** Left out by steps that record something and keep the status. */
  to?: OrderStatus;
  only?: readonly Guard[];
}

const started: Guard = ({ startsAt }, now) => startsAt !== null && new Date(startsAt) <= now;
const notStarted: Guard = (order, now) => !started(order, now);
const paid: Guard = (order) => order.paidMinor > 0;
const noTransferDue: Guard = (order) => !awaitsTransfer(order);
const notYetSent: Guard = (order) => order.transferSentAt === null;

const all = orderKinds;
const goods = ['goods'] as const;
const booking = ['booking'] as const;
const tickets = ['tickets'] as const;
const atTheShop = ['placed', 'accepted', 'ready'] as const;
const underWay = [...atTheShop, 'out_for_delivery'] as const;

// prettier-ignore
const transitions: readonly Transition[] = [
  { step: 'place', by: 'system', kinds: all, from: ['pending_payment'], to: 'placed' },
  { step: 'accept', by: 'seller', kinds: ['goods', 'booking'], from: ['placed'], to: 'accepted' },
  { step: 'accept', by: 'system', kinds: tickets, from: ['placed'], to: 'accepted', only: [paid] },
  { step: 'transfer-sent', by: 'shopper', kinds: all, from: atTheShop, only: [awaitsTransfer, notYetSent] },
  { step: 'mark-paid', by: 'seller', kinds: all, from: atTheShop, only: [awaitsTransfer] },
  { step: 'ready', by: 'seller', kinds: goods, from: ['accepted'], to: 'ready' },
  { step: 'dispatch', by: 'seller', kinds: goods, from: ['ready'], to: 'out_for_delivery', only: [noTransferDue] },
  { step: 'deliver', by: 'seller', kinds: goods, from: ['out_for_delivery'], to: 'delivered' },
  { step: 'deliver', by: 'seller', kinds: booking, from: ['accepted'], to: 'delivered', only: [started, noTransferDue] },
  { step: 'deliver', by: 'system', kinds: ['booking', 'tickets'], from: ['accepted'], to: 'delivered', only: [started, paid] },
  { step: 'complete', by: 'system', kinds: all, from: ['delivered'], to: 'completed' },
  { step: 'reject', by: 'seller', kinds: goods, from: atTheShop, to: 'rejected' },
  { step: 'reject', by: 'seller', kinds: ['booking', 'tickets'], from: ['placed', 'accepted'], to: 'rejected', only: [notStarted] },
  { step: 'fail', by: 'seller', kinds: goods, from: ['out_for_delivery'], to: 'cancelled' },
  { step: 'fail', by: 'seller', kinds: booking, from: ['accepted'], to: 'cancelled', only: [started] },
  { step: 'cancel', by: 'shopper', kinds: all, from: ['placed'], to: 'cancelled' },
  { step: 'cancel', by: 'operator', kinds: all, from: underWay, to: 'cancelled' },
  { step: 'cancel', by: 'system', kinds: all, from: activeStatuses, to: 'cancelled' },
  // A full refund asked for before the start can be granted after it.
  { step: 'cancel', by: 'system', kinds: ['booking', 'tickets'], from: ['delivered'], to: 'cancelled' },
];

/** The status that a step leads to, or null when this actor may not take it now. */
export function statusAfter(
  order: OrderFacts,
  step: Step,
  by: Actor,
  now: Date,
): OrderStatus | null {
  const transition = transitions.find(
    (row) =>
      row.step === step &&
      row.by === by &&
      row.kinds.includes(order.kind) &&
      row.from.includes(order.status) &&
      (row.only ?? []).every((guard) => guard(order, now)),
  );
  return transition ? (transition.to ?? order.status) : null;
}

/** Whether a role has this action at all, in any state. */
export function roleHasAction(role: OrderRole, action: OrderAction): boolean {
  return transitions.some((row) => row.by === role && row.step === action);
}

/** The buttons to show, the most likely first. */
export function actionsFor(order: OrderFacts, role: OrderRole, now: Date): OrderAction[] {
  return orderActions.filter((action) => statusAfter(order, action, role, now) !== null);
}
