import type { Order } from '@city-market/core/api/order-shapes';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { toast } from '@/components/ui/toast';
import { useReorder } from '@/hooks/cart';
import { orderMessages } from '@/i18n/messages/orders';
import { useMessages } from '@/i18n/use-messages';
import { goToTab } from '@/services/go-to-tab';
import { reservedListing } from './order-items';

interface ReorderButtonProps {
  order: Order;
  size?: 'md' | 'sm';
}

/** Refills the cart from an order of goods, and reopens the listing of a booking or tickets. */
export function ReorderButton({ order, size }: ReorderButtonProps): ReactElement {
  const t = useMessages(orderMessages);
  const reorder = useReorder();

  function start(): void {
    const listing = reservedListing(order);
    if (listing) router.push(listing);
    else reorder.mutate(order, { onSuccess: () => goToTab('/cart'), onError: toast.failure });
  }

  return (
    <Button
      className="grow"
      size={size}
      variant="secondary"
      icon="repeat"
      label={t('reorder')}
      loading={reorder.isPending}
      onPress={start}
    />
  );
}
