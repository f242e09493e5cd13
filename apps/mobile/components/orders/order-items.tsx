import type { Order, OrderItem } from '@city-market/core/api/order-shapes';
import { router, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { CardSection } from '@/components/ui/card-section';
import { Tappable } from '@/components/ui/tappable';
import { orderMessages } from '@/i18n/messages/orders';
import { useMessages } from '@/i18n/use-messages';
import { ItemLine } from './item-line';

interface OrderItemsProps {
  order: Order;
  renderUnder?: (item: OrderItem) => ReactNode;
}

/** The page of the service or the event that an order is for. */
export function reservedListing({ serviceId, eventId }: Order): Href | null {
  if (serviceId) return `/service/${serviceId}`;
  return eventId ? `/event/${eventId}` : null;
}

/** What was bought. Each item opens its listing. */
export function OrderItems({ order, renderUnder }: OrderItemsProps): ReactElement {
  const t = useMessages(orderMessages);
  return (
    <CardSection icon="bag-handle" title={t('items')}>
      {order.items.map((item) => (
        <View key={item.id} className="gap-2">
          <Tappable
            role="link"
            onPress={() => router.push(reservedListing(order) ?? `/product/${item.productId}`)}
          >
            <ItemLine {...item} title={item.titleSnapshot} currency={order.currency} />
          </Tappable>
          {renderUnder?.(item)}
        </View>
      ))}
    </CardSection>
  );
}
