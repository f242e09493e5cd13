import { countries } from './countries';
import { paymentMethods, type PaymentMethod } from './orders';
import { priceBasket, sumOf, type Basket, type BasketGroup } from './pricing';

/** Why a method cannot pay for a checkout. */
export const methodObstacles = [
  'pay_ahead',
  'cash_limit',
  'wallet_balance',
  'no_alias',
  'no_card',
  'card_minimum',
] as const;
export type MethodObstacle = (typeof methodObstacles)[number];

export interface MethodOption {
  method: PaymentMethod;
  obstacle: MethodObstacle | null;
}

type PaymentTerms = Omit<Basket, 'groups' | 'pointsBalance'> & {
  groups: readonly Pick<BasketGroup, 'acceptsTransfer'>[];
};

/** `orders` carry their totals as this method would charge them. */
export function obstacleTo(
  method: PaymentMethod,
  terms: PaymentTerms,
  orders: readonly { totalMinor: number }[],
): MethodObstacle | null {
  const { cashLimitMinor, card } = countries[terms.country];
  const totalMinor = sumOf(orders, (order) => order.totalMinor);
  switch (method) {
    case 'cash':
      if (terms.kind === 'tickets') return 'pay_ahead';
      return orders.some((order) => order.totalMinor > cashLimitMinor) ? 'cash_limit' : null;
    case 'wallet':
      return totalMinor > terms.walletBalanceMinor ? 'wallet_balance' : null;
    case 'instant_transfer':
      return terms.groups.every((group) => group.acceptsTransfer) ? null : 'no_alias';
    case 'card': {
      if (!terms.cardOffered) return 'no_card';
      const tooSmall = orders.some((order) => order.totalMinor < card.stepMinor);
      return tooSmall || totalMinor < card.minimumMinor ? 'card_minimum' : null;
    }
  }
}

/** Every method, with what stands in its way once these points are spent. */
export function methodOptions(basket: Basket, points: number): MethodOption[] {
  return paymentMethods.map((method) => {
    const { orders } = priceBasket(basket, { paymentMethod: method, points });
    return { method, obstacle: obstacleTo(method, basket, orders) };
  });
}
