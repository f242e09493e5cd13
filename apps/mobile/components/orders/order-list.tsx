import type { Order } from '@city-market/core/api/order-shapes';
import type { ShopperTab } from '@city-market/core/api/orders';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { TicketLink } from '@/components/tickets/ticket-link';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { PagedList } from '@/components/ui/paged-list';
import { Tabs } from '@/components/ui/tabs';
import { useOrders } from '@/hooks/orders';
import { orderMessages } from '@/i18n/messages/orders';
import { useMessages } from '@/i18n/use-messages';
import { paymentLink } from '@/services/card-payment';
import { goToTab } from '@/services/go-to-tab';
import { OrderCard } from './order-card';
import { ReorderButton } from './reorder-button';

const tabs: readonly ShopperTab[] = ['active', 'past', 'bookings'];

const emptyIcons: Record<ShopperTab, IconName> = {
  active: 'bicycle-outline',
  past: 'receipt-outline',
  bookings: 'ticket-outline',
};

function ShopperOrder({ order }: { order: Order }): ReactElement {
  const t = useMessages(orderMessages);
  return (
    <OrderCard order={order}>
      <TicketLink order={order} />
      <View className="flex-row flex-wrap gap-2">
        {order.status === 'pending_payment' && (
          <Button
            className="grow"
            size="sm"
            label={t('payNow')}
            onPress={() => router.push(paymentLink(order.checkoutId))}
          />
        )}
        {order.status === 'out_for_delivery' && (
          <Button
            className="grow"
            size="sm"
            icon="navigate"
            label={t('track')}
            onPress={() => router.push(`/order/${order.id}`)}
          />
        )}
        <ReorderButton order={order} size="sm" />
      </View>
    </OrderCard>
  );
}

export function OrderList(): ReactElement {
  const t = useMessages(orderMessages);
  const [tab, setTab] = useState<ShopperTab>('active');
  const orders = useOrders(tab);
  return (
    <>
      <Tabs
        value={tab}
        onChange={setTab}
        options={tabs.map((value) => ({ value, label: t(`tab_${value}`) }))}
      />
      <PagedList
        key={tab}
        query={orders}
        renderItem={(order) => <ShopperOrder key={order.id} order={order} />}
        empty={
          <EmptyState
            icon={emptyIcons[tab]}
            title={t(`empty_${tab}`)}
            hint={t(`emptyHint_${tab}`)}
            action={{ label: t('browse'), onPress: () => goToTab('/') }}
          />
        }
      />
    </>
  );
}
