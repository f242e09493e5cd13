import type { QueuedOrder } from '@city-market/core/api/order-shapes';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconLine } from '@/components/orders/icon-line';
import { OrderActions } from '@/components/orders/order-actions';
import { OrderStatusChip } from '@/components/orders/order-status-chip';
import { Card } from '@/components/ui/card';
import { Price } from '@/components/ui/price';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { orderMessages } from '@/i18n/messages/orders';
import { sellerOrderMessages } from '@/i18n/messages/seller-orders';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { PaymentDue } from './payment-due';
import { followOrderWithRide } from './ride-sharing';

const shownItems = 3;

function PackingList({ items }: Pick<QueuedOrder, 'items'>): ReactNode {
  const t = useMessages(sellerOrderMessages);
  return (
    <View className="gap-1">
      {items.slice(0, shownItems).map((item) => (
        <View key={item.id} className="flex-row gap-2">
          <Text variant="label" bold tone="brand" ltr>
            {t('quantity', { qty: item.qty })}
          </Text>
          <Text variant="label" numberOfLines={1} className="flex-1">
            {item.titleSnapshot}
          </Text>
        </View>
      ))}
      {items.length > shownItems && (
        <Text variant="caption" tone="muted">
          {t('moreItems', { count: items.length - shownItems })}
        </Text>
      )}
    </View>
  );
}

export function SellerOrderCard({ order }: { order: QueuedOrder }): ReactNode {
  const orderText = useMessages(orderMessages);
  const format = useFormat();
  const open = (): void => router.push(`/seller/orders/${order.id}`);
  return (
    <Card className="gap-3">
      <Tappable role="link" className="gap-3" onPress={open}>
        <View className="flex-row items-start justify-between gap-3">
          <View className="shrink items-start">
            <Text variant="subheading" numberOfLines={1}>
              {order.shopperName || orderText('shopper')}
            </Text>
            <Text variant="caption" tone="muted" ltr>
              {order.reference}
            </Text>
            <Text variant="caption" tone="muted">
              {format.dateTime(order.createdAt)}
            </Text>
          </View>
          <View className="items-end gap-1">
            <OrderStatusChip order={order} />
            <Price minor={order.totalMinor} currency={order.currency} size="sm" tone="ink" />
          </View>
        </View>
        <PackingList items={order.items} />
        {order.startsAt && (
          <IconLine icon="calendar-outline" text={format.dateTime(order.startsAt)} />
        )}
        {order.address && <IconLine icon="location-outline" text={order.address.line} />}
        {order.note ? <IconLine icon="chatbox-ellipses-outline" text={order.note} /> : null}
        <PaymentDue order={order} />
      </Tappable>
      <OrderActions
        key={order.id}
        order={order}
        role="seller"
        size="sm"
        onDone={(changed, action) => {
          followOrderWithRide(changed, action);
          // The address, the map and location sharing are what the ride needs next.
          if (action === 'dispatch') open();
        }}
      />
    </Card>
  );
}
