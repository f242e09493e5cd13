import type { Service } from '@city-market/core/api/bookings';
import { photoOf } from '@city-market/core/photos';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Fact } from '@/components/listings/fact';
import { Card } from '@/components/ui/card';
import { Photo } from '@/components/ui/photo';
import { Price } from '@/components/ui/price';
import { Text } from '@/components/ui/text';
import { rememberService } from '@/hooks/services';
import { listingMessages } from '@/i18n/messages/listings';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { serviceIcons } from './service-type-chips';

interface ServiceCardProps {
  service: Service;
  className?: string;
  /** Replaces opening the shopper's page. */
  onPress?: () => void;
}

export function ServiceCard({ service, className, onPress }: ServiceCardProps): ReactNode {
  const t = useMessages(listingMessages);
  const duration = useFormat().duration(service.durationMin);
  const photo = service.photos[0] ? photoOf(service.photos[0]) : undefined;

  function open(): void {
    rememberService(service);
    router.push(`/service/${service.id}`);
  }

  return (
    <Card flush onPress={onPress ?? open} className={className}>
      <View className="flex-row items-center gap-3 p-3">
        <Photo
          path={photo?.cardPath}
          placeholder={photo?.thumbhash}
          icon={serviceIcons[service.type]}
          className="h-24 w-24 rounded-2xl"
        />
        <View className="flex-1 gap-0.5">
          <Text bold numberOfLines={2}>
            {service.title}
          </Text>
          <Fact icon="storefront-outline">{service.seller.name}</Fact>
          <Fact icon="time-outline">
            {service.atHome ? `${duration} · ${t('atHome')}` : duration}
          </Fact>
          <Price minor={service.priceMinor} currency={service.currency} />
        </View>
      </View>
    </Card>
  );
}
