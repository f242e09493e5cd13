import type { Business } from '@city-market/core/api/sellers';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { NotificationInvite } from '@/components/notifications/notification-invite';
import { Card } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/choice-row';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { toast } from '@/components/ui/toast';
import { useUpdateBusiness } from '@/hooks/business';
import { useSellerOrderCounts } from '@/hooks/seller-orders';
import { businessMessages } from '@/i18n/messages/business';
import { useMessages } from '@/i18n/use-messages';
import { CountTile } from './count-tile';

function OrderCounts(): ReactNode {
  const t = useMessages(businessMessages);
  const counts = useSellerOrderCounts().data;
  return (
    <View className="flex-row gap-3">
      <CountTile
        label={t('newOrders')}
        count={counts?.new}
        icon="notifications"
        tint="warning"
        onPress={() => router.push('/seller/orders?tab=new')}
      />
      <CountTile
        label={t('activeOrders')}
        count={counts?.active}
        icon="bicycle"
        tint="info"
        onPress={() => router.push('/seller/orders?tab=active')}
      />
    </View>
  );
}

function PauseSwitch({ paused }: Pick<Business, 'paused'>): ReactNode {
  const t = useMessages(businessMessages);
  const update = useUpdateBusiness();
  const isPaused = update.isPending ? update.variables.paused : paused;
  return (
    <Card flush className="px-4 py-1.5">
      <SwitchRow
        icon="storefront"
        label={t('takingOrders')}
        hint={t(isPaused ? 'pausedHint' : 'openHint')}
        checked={!isPaused}
        disabled={update.isPending}
        onChange={(open) => update.mutate({ paused: !open }, { onError: toast.failure })}
      />
    </Card>
  );
}

/** The hub of a business that sells, or that is suspended and may have orders to finish. */
export function Trading({ business }: { business: Business }): ReactNode {
  const t = useMessages(businessMessages);
  return (
    <>
      <OrderCounts />
      {business.status === 'verified' && (
        <>
          <PauseSwitch paused={business.paused} />
          <NotificationInvite audience="seller" />
          <ListGroup title={t('listings')}>
            <ListRow
              icon="cube"
              title={t('products')}
              onPress={() => router.push('/seller/products')}
            />
            <ListRow
              icon="cut"
              tint="info"
              title={t('services')}
              onPress={() => router.push('/seller/services')}
            />
            <ListRow
              icon="ticket"
              tint="accent"
              title={t('events')}
              onPress={() => router.push('/seller/events')}
            />
          </ListGroup>
        </>
      )}
      <ListGroup title={t('daily')}>
        <ListRow icon="receipt" title={t('orders')} onPress={() => router.push('/seller/orders')} />
        <ListRow
          icon="calendar"
          tint="info"
          title={t('bookings')}
          onPress={() => router.push('/seller/bookings')}
        />
        <ListRow
          icon="qr-code"
          tint="accent"
          title={t('checkIn')}
          onPress={() => router.push('/seller/check-in')}
        />
        <ListRow
          icon="stats-chart"
          tint="gold"
          title={t('statement')}
          onPress={() => router.push('/seller/statement')}
        />
      </ListGroup>
    </>
  );
}
