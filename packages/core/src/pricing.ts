import { countries, type CountryCode } from './countries';
import type { OrderKind, PaymentMethod } from './orders';
import {
  pointsAllowance,
  pointsEarnedOn,
  pointsValueMinor,
  splitPoints,
  type PointsAllowance,
} from './points';

/** One seller's part of a basket. It becomes one order. */
export interface BasketGroup {
  subtotalMinor: number;
  /** 0 for bookings and tickets. */
  deliveryFeeMinor: number;
  freeDeliveryFromMinor: number | null;
  acceptsTransfer: boolean;
}

/** Everything that pricing needs, so the app can price again with no request. */
export interface Basket {
  country: CountryCode;
  kind: OrderKind;
  groups: readonly BasketGroup[];
  pointsBalance: number;
  walletBalanceMinor: number;
  cardOffered: boolean;
}

interface PaymentChoice {
  /** Null before one is chosen. */
  paymentMethod: PaymentMethod | null;
  points: number;
}

export interface Price {
  subtotalMinor: number;
  deliveryFeeMinor: number;
  /** A waived delivery fee, plus the rounding. */
  discountMinor: number;
  /** What was taken off to reach an amount that the card provider accepts. */
  roundingMinor: number;
  pointsUsed: number;
  pointsValueMinor: number;
  totalMinor: number;
  pointsToEarn: number;
}

/** The sums over a checkout, with each order's price in the order of the basket's groups. */
export interface Pricing extends Price {
  orders: Price[];
}

export function sumOf<Item>(items: readonly Item[], value: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + value(item), 0);
}

export function allowanceOf(basket: Basket): PointsAllowance {
  const subtotals = basket.groups.map((group) => group.subtotalMinor);
  return pointsAllowance(subtotals, basket.pointsBalance, basket.country);
}

function cardRounding(dueMinor: number, country: CountryCode): number {
  const { stepMinor } = countries[country].card;
  return dueMinor < stepMinor ? 0 : dueMinor % stepMinor;
}

function priceOrder(group: BasketGroup, choice: PaymentChoice, country: CountryCode): Price {
  const { subtotalMinor, deliveryFeeMinor, freeDeliveryFromMinor } = group;
  const deliveredFree = freeDeliveryFromMinor !== null && subtotalMinor >= freeDeliveryFromMinor;
  const waivedMinor = deliveredFree ? deliveryFeeMinor : 0;
  const valueMinor = pointsValueMinor(choice.points, country);
  const dueMinor = subtotalMinor + deliveryFeeMinor - waivedMinor - valueMinor;
  const roundingMinor = choice.paymentMethod === 'card' ? cardRounding(dueMinor, country) : 0;
  const totalMinor = dueMinor - roundingMinor;
  return {
    subtotalMinor,
    deliveryFeeMinor,
    discountMinor: waivedMinor + roundingMinor,
    roundingMinor,
    pointsUsed: choice.points,
    pointsValueMinor: valueMinor,
    totalMinor,
    pointsToEarn: pointsEarnedOn(totalMinor, country),
  };
}

/** Prices a checkout, on the server and in the app. `points` must be within `allowanceOf`. */
export function priceBasket(basket: Basket, choice: PaymentChoice): Pricing {
  const subtotals = basket.groups.map((group) => group.subtotalMinor);
  const shares = splitPoints(choice.points, subtotals, basket.country);
  const orders = basket.groups.map((group, position) =>
    priceOrder(group, { ...choice, points: shares[position] ?? 0 }, basket.country),
  );
  const total = (part: keyof Price): number => sumOf(orders, (order) => order[part]);
  return {
    orders,
    subtotalMinor: total('subtotalMinor'),
    deliveryFeeMinor: total('deliveryFeeMinor'),
    discountMinor: total('discountMinor'),
    roundingMinor: total('roundingMinor'),
    pointsUsed: total('pointsUsed'),
    pointsValueMinor: total('pointsValueMinor'),
    totalMinor: total('totalMinor'),
    pointsToEarn: total('pointsToEarn'),
  };
}
