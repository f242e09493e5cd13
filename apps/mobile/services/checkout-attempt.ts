import type { CheckoutBody, CheckoutResult } from '@city-market/core/api/checkout';
import { getRandomBytes } from 'expo-crypto';
import { takeFromCart } from '@/stores/cart';
import { personalStore } from '@/stores/personal';
import { request } from './api';
import { isRefusal } from './api-failure';
import { queryClient, refresh } from './query-client';

interface Attempt {
  key: string;
  body: CheckoutBody;
}

/** A checkout whose outcome this device has not learnt. There is never more than one. */
export const useCheckoutAttempt = personalStore<{ attempt: Attempt | null }>('checkout', {
  attempt: null,
});

let inFlight: Promise<CheckoutResult> | undefined;

export function placedOrdersKey(checkoutId: string): string[] {
  return ['orders', 'placed', checkoutId];
}

/** A 401, the rate limit or a server's fault says nothing about what an earlier sending did. */
export function madeNothing(error: unknown): boolean {
  if (!isRefusal(error) || error.code === 'too_fast') return false;
  return error.status !== undefined && error.status !== 401 && error.status < 500;
}

async function send(attempt: Attempt): Promise<CheckoutResult> {
  const { key, body } = attempt;
  try {
    await useCheckoutAttempt.setState({ attempt });
    const result = await request('POST /orders', { body, headers: { 'idempotency-key': key } });
    takeFromCart(body.items);
    await useCheckoutAttempt.setState({ attempt: null });
    void refresh('orders', 'me', 'points', 'wallet', 'tickets', 'product', 'services', 'events');
    queryClient.setQueryData(placedOrdersKey(result.checkoutId), result.orders);
    return result;
  } catch (error) {
    if (madeNothing(error)) await useCheckoutAttempt.setState({ attempt: null });
    throw error;
  } finally {
    inFlight = undefined;
  }
}

/** Checks out. While an earlier checkout is unresolved, that one is sent again instead. */
export function submitCheckout(body: CheckoutBody): Promise<CheckoutResult> {
  inFlight ??= send(useCheckoutAttempt.getState().attempt ?? { key: newKey(), body });
  return inFlight;
}

function newKey(): string {
  // Browsers keep `randomUUID` for secure pages, and a sandbox on a local network is not one.
  return Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
