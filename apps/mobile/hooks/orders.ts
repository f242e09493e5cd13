import type { ReplyOf } from '@city-market/core/api/contract';
import type { Order, OrderDetail } from '@city-market/core/api/order-shapes';
import type { ShopperTab } from '@city-market/core/api/orders';
import type { OrderAction } from '@city-market/core/order-transitions';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { request } from '@/services/api';
import { placedOrdersKey } from '@/services/checkout-attempt';
import { orderKey, queryClient, refresh } from '@/services/query-client';
import { usePollInterval } from '@/stores/live';
import { usePaged, type Paged } from './paged';

export function useOrders(tab: ShopperTab): Paged<ReplyOf<'GET /orders'>> {
  return usePaged({
    queryKey: ['orders', 'list', tab],
    fetchPage: (cursor, signal) => request('GET /orders', { query: { tab, cursor }, signal }),
    refetchInterval: usePollInterval(),
  });
}

export function useOrder(id: string): UseQueryResult<OrderDetail> {
  return useQuery({
    queryKey: orderKey(id),
    queryFn: ({ signal }) => request('GET /orders/:id', { params: { id }, signal }),
    staleTime: 0,
    refetchInterval: usePollInterval(),
  });
}

/** The orders that one checkout made. */
export function usePlacedOrders(checkoutId: string): UseQueryResult<Order[]> {
  return useQuery({
    queryKey: placedOrdersKey(checkoutId),
    queryFn: async ({ signal }) => {
      const checkout = await request('GET /checkouts/:id', { params: { id: checkoutId }, signal });
      return checkout.orders;
    },
    refetchInterval: usePollInterval(),
  });
}

interface ActionRequest {
  action: OrderAction;
  reason?: string;
}

export function useOrderAction(
  id: string,
  onDone?: (order: OrderDetail, action: OrderAction) => void,
): UseMutationResult<OrderDetail, Error, ActionRequest> {
  return useMutation({
    mutationFn: ({ action, reason }) =>
      request(`POST /orders/:id/${action}`, { params: { id }, body: { reason } }),
    onSuccess: (order, { action }) => {
      queryClient.setQueryData(orderKey(id), order);
      onDone?.(order, action);
    },
    // A refusal usually means that the order has moved on, so that refreshes too.
    onSettled: () => void refresh('orders', 'seller', 'operator', 'product', 'tickets'),
  });
}
