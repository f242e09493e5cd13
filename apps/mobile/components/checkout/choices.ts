import type { PaymentMethod } from '@city-market/core/orders';
import { methodOptions } from '@city-market/core/payment-methods';
import { allowanceOf, priceBasket, type Basket, type Pricing } from '@city-market/core/pricing';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

interface Choices {
  /** Null until the shopper picks one, when the first that applies stands in. */
  method: PaymentMethod | null;
  points: number;
  note: string;
}

/** Kept outside React's tree, so that the points slider redraws only what shows a total. */
export type ChoiceStore = StoreApi<Choices>;

export interface CheckoutProps {
  basket: Basket;
  choices: ChoiceStore;
}

export function createChoices(): ChoiceStore {
  return createStore<Choices>(() => ({ method: null, points: 0, note: '' }));
}

/** The balance may have fallen since the points were chosen. */
export function pointsWithin(basket: Basket, { points }: Choices): number {
  return Math.min(points, allowanceOf(basket).max);
}

interface Payment {
  method: PaymentMethod | null;
  /** The method applies to this basket and these points. */
  usable: boolean;
}

export function usePaymentChoice({ basket, choices }: CheckoutProps): Payment {
  return useStore(
    choices,
    useShallow((chosen) => {
      const usable = methodOptions(basket, pointsWithin(basket, chosen))
        .filter(({ obstacle }) => obstacle === null)
        .map(({ method }) => method);
      const method = chosen.method ?? usable[0] ?? null;
      return { method, usable: method !== null && usable.includes(method) };
    }),
  );
}

/** The same function that prices the order on the server. */
export function usePricing({ basket, choices }: CheckoutProps): Pricing {
  const points = useStore(choices, (chosen) => pointsWithin(basket, chosen));
  const { method } = usePaymentChoice({ basket, choices });
  return priceBasket(basket, { paymentMethod: method, points });
}
