import type { BasketPreview, CartItem } from '@city-market/core/api/checkout';
import type { Order, OrderItem } from '@city-market/core/api/order-shapes';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { request } from '@/services/api';
import { queryClient } from '@/services/query-client';
import { cartQuantity, putCartLine } from '@/stores/cart';
import { personalStore } from '@/stores/personal';
import { useCountry } from '@/stores/preferences';
import { useSignedIn } from '@/stores/session';

/** Today's prices, stock, seller terms and balances, read again whenever the screen is shown. */
export function usePreview(items: CartItem[]): UseQueryResult<BasketPreview> {
  const country = useCountry();
  useFocusEffect(
    useCallback(() => {
      void queryClient.invalidateQueries({ queryKey: ['preview'] }, { cancelRefetch: false });
    }, []),
  );
  return useQuery({
    queryKey: ['preview', country, useSignedIn(), items],
    queryFn: ({ signal }) => request('POST /orders/preview', { body: { items, country }, signal }),
    enabled: items.length > 0,
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: 5 * 60 * 1000,
    meta: { persist: false },
  });
}

/** Asks about one of each product, so that changing a quantity needs no request. */
export function oneOfEach(lines: readonly { productId: string | null }[]): CartItem[] {
  return lines.flatMap(({ productId: refId }) =>
    refId ? [{ kind: 'product', refId, qty: 1 }] : [],
  );
}

interface ReorderNote {
  title: string;
  change: 'gone' | 'soldOut' | 'fewer' | 'full';
}

/** What the last re-order could not bring back as it was. The cart shows it. */
export const useReorderNotes = personalStore<{ notes: ReorderNote[] }>('reorder', { notes: [] });

export function dismissReorderNotes(): void {
  useReorderNotes.setState({ notes: [] });
}

function bringBack(
  order: Order,
  item: OrderItem,
  now: BasketPreview,
): ReorderNote['change'] | null {
  const line = now.groups
    .flatMap(({ lines }) => lines)
    .find(({ refId }) => refId === item.productId);
  if (!line) return 'gone';
  const qty = Math.min(item.qty, line.stock ?? item.qty);
  if (qty === 0) return 'soldOut';
  const added = putCartLine({
    productId: line.refId,
    // Pressing Re-order twice must not double the order.
    qty: Math.max(qty, cartQuantity(line.refId)),
    title: line.title,
    photo: line.photo,
    // The cart charges today's price, and points out how it differs from this one.
    priceMinor: item.unitPriceMinor,
    sellerId: order.sellerId,
    sellerName: order.sellerName,
  });
  if (!added) return 'full';
  return qty < item.qty ? 'fewer' : null;
}

export function useReorder(): UseMutationResult<void, Error, Order> {
  return useMutation({
    mutationFn: async (order) => {
      const items = oneOfEach(order.items);
      const now = await request('POST /orders/preview', { body: { items } });
      const notes = order.items.flatMap((item) => {
        const change = bringBack(order, item, now);
        return change ? [{ title: item.titleSnapshot, change }] : [];
      });
      useReorderNotes.setState({ notes });
    },
  });
}
