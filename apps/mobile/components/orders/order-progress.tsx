import type { Order } from '@city-market/core/api/order-shapes';
import { activeStatuses, orderPaths } from '@city-market/core/orders';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cx } from '@/components/ui/cx';

/** How far along an order is, at a glance. The status beside it says the same in words. */
export function OrderProgress({ order }: { order: Order }): ReactElement | null {
  if (!order.placedAt || !activeStatuses.includes(order.status)) return null;
  const path = orderPaths[order.kind].filter((status) => status !== 'completed');
  const reached = path.findIndex((status) => status === order.status);
  return (
    <View aria-hidden className="flex-row gap-1">
      {path.map((status, index) => (
        <View
          key={status}
          className={cx('h-1.5 flex-1 rounded-full', index <= reached ? 'bg-brand' : 'bg-line')}
        />
      ))}
    </View>
  );
}
