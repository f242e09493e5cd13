import type { OrderRow } from '../../modules/orders';
import type { Holder } from '../../modules/points';

/** Whose points and wallet an order moves: its own country's, wherever the shopper is now. */
export function holderOf({ shopperId, country }: Pick<OrderRow, 'shopperId' | 'country'>): Holder {
  return { userId: shopperId, country };
}
