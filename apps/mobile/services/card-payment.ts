import type { CheckoutResult } from '@city-market/core/api/checkout';
import { router, type Href } from 'expo-router';
import { create } from 'zustand';

interface CardPayment {
  checkoutId: string;
  paymentUrl?: string | null;
}

/** The provider's page that is due to be shown. It is never read from a link, which anyone can write. */
export const useHostedPage = create<{ page: CardPayment | null }>(() => ({ page: null }));

export function showHostedPage(page: CardPayment | null): void {
  useHostedPage.setState({ page });
}

export function paymentLink(checkoutId: string): Href {
  return { pathname: '/payment', params: { checkout: checkoutId } };
}

export function placedLink(checkoutId: string): Href {
  return { pathname: '/order-placed', params: { checkout: checkoutId } };
}

/** Opens the payment screen and, over it, the provider's page. */
export function openPayment(payment: CardPayment, how: 'push' | 'replace' = 'push'): void {
  showHostedPage(payment);
  router[how](paymentLink(payment.checkoutId));
}

/** Goes where a checkout leads: to its card payment, or to the news that it is placed. */
export function followCheckout(result: CheckoutResult, how: 'push' | 'replace'): void {
  if (result.orders.some(({ status }) => status === 'pending_payment')) openPayment(result, how);
  else router[how](placedLink(result.checkoutId));
}
