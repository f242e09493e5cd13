import type { OrderAddress } from '@city-market/core/api/order-shapes';
import { distanceKm, type Point } from '@city-market/core/distance';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { AddressText } from '@/components/addresses/address-text';
import { MapView } from '@/components/map/map-view';
import { IconLine } from '@/components/orders/icon-line';
import { Button } from '@/components/ui/button';
import { CardSection } from '@/components/ui/card-section';
import { Notice } from '@/components/ui/notice';
import { toast } from '@/components/ui/toast';
import { orderMessages } from '@/i18n/messages/orders';
import { sellerOrderMessages } from '@/i18n/messages/seller-orders';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';

/** A link to the phone's own maps app. */
function mapsLink({ lat, lng }: Point): string {
  return Platform.OS === 'ios'
    ? `maps://?daddr=${lat},${lng}`
    : `geo:${lat},${lng}?q=${lat},${lng}`;
}

export function Destination({ shop, address }: { shop: Point; address: OrderAddress }): ReactNode {
  const t = useMessages(sellerOrderMessages);
  const orderText = useMessages(orderMessages);
  const km = useFormat().decimal(distanceKm(shop, address));
  const openMaps = (): void =>
    void Linking.openURL(mapsLink(address)).catch(() => toast.info(t('noMaps')));
  return (
    <CardSection icon="location" title={orderText('deliverTo')}>
      <AddressText address={address} />
      {address.pinned ? (
        <>
          <MapView
            markers={[
              { id: 'shop', kind: 'shop', label: t('shop'), lat: shop.lat, lng: shop.lng },
              {
                id: 'door',
                kind: 'home',
                label: address.label,
                lat: address.lat,
                lng: address.lng,
              },
            ]}
          />
          <IconLine icon="navigate-outline" text={orderText('kmAway', { km })} />
          {Platform.OS !== 'web' && (
            <Button
              variant="secondary"
              icon="map-outline"
              label={t('directions')}
              onPress={openMaps}
            />
          )}
        </>
      ) : (
        <Notice tint="info">{t('noPin')}</Notice>
      )}
    </CardSection>
  );
}
