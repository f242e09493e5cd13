import type { CheckoutState } from '@city-market/core/api/payments';
import type { PaymentMethod } from '@city-market/core/orders';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { request } from '@/services/api';
import { showHostedPage } from '@/services/card-payment';
import { placedOrdersKey } from '@/services/checkout-attempt';
import { queryClient, refresh } from '@/services/query-client';

const pollMs = 5_000;

const paymentKey = (id: string): string[] => ['payment', id];

export function isPayable({ status }: CheckoutState): boolean {
  return status === 'open' || status === 'failed';
}

function hasEnded({ status }: CheckoutState): boolean {
  return status === 'settled' || status === 'expired';
}

function noted(state: CheckoutState): CheckoutState {
  if (hasEnded(state)) {
    void refresh('orders', 'wallet', 'tickets', 'events', 'points', 'me');
    queryClient.setQueryData(placedOrdersKey(state.checkoutId), state.orders);
  }
  return state;
}

/** A card payment as our server knows it. What the provider's page claims is never believed. */
export function usePayment(id: string): UseQueryResult<CheckoutState> {
  return useQuery({
    queryKey: paymentKey(id),
    queryFn: ({ signal }) => request('GET /checkouts/:id', { params: { id }, signal }).then(noted),
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data && !hasEnded(state.data) ? pollMs : false),
    meta: { persist: false },
  });
}

type OtherMethod = Exclude<PaymentMethod, 'card'>;

/** `confirm` asks the provider, `retry` opens a page to pay on, and a method pays that way instead. */
type PaymentStep = 'confirm' | 'retry' | OtherMethod;

function takeStep(id: string, step: PaymentStep): Promise<CheckoutState> {
  const params = { id };
  return step === 'confirm' || step === 'retry'
    ? request(`POST /checkouts/:id/${step}`, { params })
    : request('POST /checkouts/:id/method', { params, body: { paymentMethod: step } });
}

export function usePaymentStep(id: string): UseMutationResult<CheckoutState, Error, PaymentStep> {
  return useMutation({
    mutationFn: (step) => takeStep(id, step).then(noted),
    onSuccess: async (state, step) => {
      await queryClient.cancelQueries({ queryKey: paymentKey(id) });
      queryClient.setQueryData(paymentKey(id), state);
      if (step === 'retry' && isPayable(state)) showHostedPage(state);
    },
    onError: () => void refresh('payment'),
  });
}
