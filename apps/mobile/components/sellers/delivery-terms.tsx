import type { Seller } from '@city-market/core/api/sellers';
import { cityName } from '@city-market/core/cities';
import { deliversTo } from '@city-market/core/distance';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/components/ui/icon';
import { IconDisc } from '@/components/ui/icon-disc';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useDestination } from '@/hooks/addresses';
import { productDetailMessages } from '@/i18n/messages/product-detail';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { useLanguage } from '@/stores/preferences';

function Term({
  icon,
  title,
  detail,
}: {
  icon: IconName;
  title: string;
  detail?: string;
}): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <IconDisc name={icon} tint="brand" size={36} />
      <View className="flex-1">
        <Text variant="label" bold>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

/** How soon and for how much a store delivers, and an early word if it would not. */
export function DeliveryTerms({ seller }: { seller: Seller }): ReactNode {
  const t = useMessages(productDetailMessages);
  const format = useFormat();
  const city = cityName(seller.city, useLanguage());
  const destination = useDestination();
  const place = destination && !deliversTo(seller, destination) ? destination.label : undefined;
  const {
    deliveryFeeMinor: fee,
    freeDeliveryFromMinor: freeFrom,
    deliveryRadiusKm: radius,
  } = seller;
  const km = String(radius);
  return (
    <View className="gap-3">
      <Term
        icon="time-outline"
        title={t('arrivesIn', { time: format.duration(seller.deliveryMinutes) })}
        detail={radius === null ? t('shipsFrom', { city }) : t('deliversWithin', { km })}
      />
      <Term
        icon="bicycle-outline"
        title={fee === 0 ? t('freeDelivery') : t('deliveryFee', { fee: format.money(fee) })}
        detail={fee > 0 && freeFrom ? t('freeFrom', { amount: format.money(freeFrom) }) : undefined}
      />
      {place ? <Notice>{t('outOfReach', { km, place })}</Notice> : null}
      {seller.paused && <Notice>{t('paused')}</Notice>}
    </View>
  );
}
