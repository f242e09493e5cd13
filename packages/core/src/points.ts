import { minorPerUnit, type CountryCode } from './countries';

/** The numbers behind every points rule. The app's explanations read them too. */
export const pointsRules = {
  /** This many points are worth one dinar or pound. */
  perUnitOfValue: 100,
  /** Points earned for each whole dinar or pound of an order's total. */
  earnedPerUnit: 1,
  /** The share of a subtotal that points may pay. */
  capPercent: 50,
  perReview: 10,
  /** Deleting a review this soon after writing it takes its points back. */
  reviewReversalDays: 30,
} as const;

/** What a ledger entry did. Both `return` and `reverse` have the reason `reversal`. */
export const pointsEffects = ['earn', 'spend', 'return', 'reverse'] as const;
export type PointsEffect = (typeof pointsEffects)[number];

/** floor(amount × part ÷ whole). The product can pass 2^53, where a float would round. */
function proportion(amount: number, part: number, whole: number): number {
  return Number((BigInt(amount) * BigInt(part)) / BigInt(whole));
}

function sum(numbers: readonly number[]): number {
  return numbers.reduce((total, value) => total + value, 0);
}

export function pointsValueMinor(points: number, country: CountryCode): number {
  return points * (minorPerUnit(country) / pointsRules.perUnitOfValue);
}

/** The most points that one order can take. */
export function pointsCap(subtotalMinor: number, country: CountryCode): number {
  return proportion(subtotalMinor, pointsRules.capPercent, 100 * pointsValueMinor(1, country));
}

export interface PointsAllowance {
  max: number;
  limitedBy: 'balance' | 'subtotal';
}

/** How many points a checkout can take, given each of its orders' subtotals. */
export function pointsAllowance(
  subtotalsMinor: readonly number[],
  balance: number,
  country: CountryCode,
): PointsAllowance {
  const cap = sum(subtotalsMinor.map((subtotal) => pointsCap(subtotal, country)));
  return balance < cap
    ? { max: balance, limitedBy: 'balance' }
    : { max: cap, limitedBy: 'subtotal' };
}

/**
 * Each order's share of the points: by subtotal, then one at a time by largest remainder, passing
 * over orders that are full. Throws when the orders cannot hold them all.
 */
export function splitPoints(
  points: number,
  subtotalsMinor: readonly number[],
  country: CountryCode,
): number[] {
  if (points === 0) return subtotalsMinor.map(() => 0);
  if (points > pointsAllowance(subtotalsMinor, points, country).max) {
    throw new RangeError(`These orders cannot take ${points} points`);
  }

  const whole = sum(subtotalsMinor);
  const orders = subtotalsMinor.map((subtotal, position) => ({
    position,
    cap: pointsCap(subtotal, country),
    share: proportion(points, subtotal, whole),
    remainder: Number((BigInt(points) * BigInt(subtotal)) % BigInt(whole)),
  }));
  const queue = [...orders].sort((a, b) => b.remainder - a.remainder || a.position - b.position);

  let left = points - sum(orders.map((order) => order.share));
  while (left > 0) {
    const takers = queue.filter((order) => order.share < order.cap).slice(0, left);
    for (const order of takers) order.share += 1;
    left -= takers.length;
  }
  return orders.map((order) => order.share);
}

/** What an order with this total earns when nothing is refunded. */
export function pointsEarnedOn(totalMinor: number, country: CountryCode): number {
  return Math.floor(totalMinor / minorPerUnit(country)) * pointsRules.earnedPerUnit;
}

export interface RefundedOrder {
  country: CountryCode;
  totalMinor: number;
  /** Everything refunded so far. */
  refundedMinor: number;
}

function refundedShare(points: number, order: RefundedOrder): number {
  if (order.refundedMinor === 0) return 0;
  return proportion(points, Math.min(order.refundedMinor, order.totalMinor), order.totalMinor);
}

/** What an order earns once its refunds are allowed for, whenever they were made. */
export function pointsKept(order: RefundedOrder): number {
  const earned = pointsEarnedOn(order.totalMinor, order.country);
  return earned - refundedShare(earned, order);
}

/** An order's running totals. `pointsEarned` is what completion credited, and 0 until then. */
export interface OrderPoints {
  pointsUsed: number;
  pointsEarned: number;
  pointsReturned: number;
  pointsReversed: number;
}

export interface PointsMoves {
  returned: number;
  reversed: number;
}

/** The points that refunding `amountMinor` more moves. Shares are cumulative, so nothing drifts. */
export function pointsMovedByRefund(
  order: RefundedOrder & OrderPoints,
  amountMinor: number,
): PointsMoves {
  const after = { ...order, refundedMinor: order.refundedMinor + amountMinor };
  return {
    returned: Math.max(0, refundedShare(order.pointsUsed, after) - order.pointsReturned),
    reversed: Math.max(0, order.pointsEarned - order.pointsReversed - pointsKept(after)),
  };
}

export interface PointsStanding {
  balance: number;
  owed: number;
}

/** A ledger's sum as the shopper sees it: a shortfall is owed, never a balance below zero. */
export function pointsStanding(ledgerSum: number): PointsStanding {
  return { balance: Math.max(0, ledgerSum), owed: Math.max(0, -ledgerSum) };
}

/** The points that deleting a review at this moment takes back. */
export function pointsLostByDeleting(
  review: { points: number; createdAt: Date | string },
  now: Date,
): number {
  const ageMs = now.getTime() - new Date(review.createdAt).getTime();
  return ageMs <= pointsRules.reviewReversalDays * 86_400_000 ? review.points : 0;
}
