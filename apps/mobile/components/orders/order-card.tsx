import type { Order } from '@city-market/core/api/order-shapes';
import { countries } from '@city-market/core/countries';
import { sumOf } from '@city-market/core/pricing';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Photo } from '@/components/ui/photo';
import { Price } from '@/components/ui/price';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { orderMessages } from '@/i18n/messages/orders';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { OrderProgress } from './order-progress';
import { OrderStatusChip } from './order-status-chip';
import { OrderTiming } from './order-timing';

const shownPhotos = 3;

function Contents({ order }: { order: Order }): ReactElement {
  const t = useMessages(orderMessages);
  const [first, second] = order.items;
  const count = sumOf(order.items, (item) => item.qty);
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-row gap-1">
        {order.items.slice(0, shownPhotos).map((item) => (
          <Photo key={item.id} path={item.photo} className="h-12 w-12 rounded-xl" />
        ))}
      </View>
      <View className="flex-1">
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {second && order.kind === 'goods' ? t('itemCount', { count }) : first?.titleSnapshot}
        </Text>
        <Price minor={order.totalMinor} currency={order.currency} size="sm" tone="ink" />
      </View>
    </View>
  );
}

/** An order in a list. Its buttons go in `children`, outside the part that opens it. */
export function OrderCard({
  order,
  children,
}: {
  order: Order;
  children: ReactNode;
}): ReactElement {
  const format = useFormat();
  return (
    <Card className="gap-3">
      <Tappable role="link" className="gap-3" onPress={() => router.push(`/order/${order.id}`)}>
        <View className="flex-row items-start gap-3">
          <View className="flex-1">
            <Text variant="subheading" numberOfLines={1}>
              {order.sellerName}
            </Text>
            <View className="flex-row flex-wrap gap-x-2">
              <Text variant="caption" tone="muted" ltr>
                {order.reference}
              </Text>
              <Text variant="caption" tone="muted">
                {format.date(order.createdAt, countries[order.country].timeZone)}
              </Text>
            </View>
          </View>
          <OrderStatusChip order={order} />
        </View>
        <Contents order={order} />
        <OrderProgress order={order} />
        <OrderTiming order={order} />
      </Tappable>
      {children}
    </Card>
  );
}
