import type { OrderAddress, OrderDetail } from '@city-market/core/api/order-shapes';
import { distanceKm, etaMinutes } from '@city-market/core/distance';
import { isStale } from '@city-market/core/tracking';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { MapMarker } from '@/components/map/map-types';
import { MapView } from '@/components/map/map-view';
import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { useServerNow } from '@/hooks/server-now';
import { orderMessages } from '@/i18n/messages/orders';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';

interface CourierTrackerProps {
  order: OrderDetail;
  door: OrderAddress;
}

function Eta({ order: { courier }, door }: CourierTrackerProps): ReactElement {
  const t = useMessages(orderMessages);
  const format = useFormat();
  const now = useServerNow();
  const updating = courier === null || isStale(courier.at, new Date(now));
  return (
    <View aria-live="polite" className="items-start gap-1">
      {courier && (
        <View className="w-full flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="heading" tone={updating ? 'muted' : 'brand'}>
            {t('arrivesIn', { duration: format.duration(Math.max(1, etaMinutes(courier, door))) })}
          </Text>
          <Text variant="caption" tone="muted">
            {t('kmAway', { km: format.decimal(distanceKm(courier, door)) })}
          </Text>
        </View>
      )}
      {updating && <Badge tint="warning" icon="sync" label={t('locationUpdating')} />}
    </View>
  );
}

/** The courier between the shop and the door, with the time left in words. */
export function CourierTracker({ order, door }: CourierTrackerProps): ReactElement {
  const t = useMessages(orderMessages);
  const { seller, courier } = order;
  const markers: MapMarker[] = [
    { id: 'shop', kind: 'shop', label: seller.name, lat: seller.lat, lng: seller.lng },
    { id: 'door', kind: 'home', label: door.label, lat: door.lat, lng: door.lng },
    ...(courier
      ? [{ id: 'courier', kind: 'courier' as const, label: t('courier'), ...courier }]
      : []),
  ];
  return (
    <View className="gap-3">
      <MapView markers={markers} route={[courier ?? seller, door]} height={240} />
      <Eta order={order} door={door} />
      {!door.pinned && (
        <Text variant="caption" tone="muted">
          {t('roughEta')}
        </Text>
      )}
    </View>
  );
}
