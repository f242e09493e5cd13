import type { CityEvent } from '@city-market/core/api/events';
import { photoOf } from '@city-market/core/photos';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Fact } from '@/components/listings/fact';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Photo } from '@/components/ui/photo';
import { Price } from '@/components/ui/price';
import { Text } from '@/components/ui/text';
import { rememberEvent } from '@/hooks/events';
import { listingMessages } from '@/i18n/messages/listings';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';

function LowestPrice({ event }: { event: CityEvent }): ReactNode {
  const t = useMessages(listingMessages);
  const prices = event.ticketTypes
    .filter((type) => type.remaining > 0)
    .map((type) => type.priceMinor);
  if (prices.length === 0) return <Badge label={t('soldOut')} tint="danger" />;
  return (
    <View className="flex-row flex-wrap items-center gap-x-1.5">
      {prices.length > 1 && (
        <Text variant="caption" tone="muted">
          {t('from')}
        </Text>
      )}
      <Price minor={Math.min(...prices)} currency={event.currency} />
    </View>
  );
}

interface EventCardProps {
  event: CityEvent & { distanceKm?: number | null };
  className?: string;
}

export function EventCard({ event, className }: EventCardProps): ReactNode {
  const t = useMessages(listingMessages);
  const format = useFormat();
  const photo = event.photos[0] ? photoOf(event.photos[0]) : undefined;

  function open(): void {
    rememberEvent(event);
    router.push(`/event/${event.id}`);
  }

  return (
    <Card flush onPress={open} className={className}>
      <View>
        <Photo
          path={photo?.cardPath}
          placeholder={photo?.thumbhash}
          icon="ticket-outline"
          className="aspect-[4/3] w-full"
        />
        {typeof event.distanceKm === 'number' && (
          <View className="absolute end-2 top-2">
            <Badge
              icon="navigate"
              tint="brand"
              label={t('kmAway', { km: Math.max(1, Math.round(event.distanceKm)) })}
            />
          </View>
        )}
      </View>
      <View className="gap-1 p-3">
        <View className="flex-row flex-wrap gap-x-2">
          <Text variant="caption" tone="brand" bold>
            {format.day(event.startsAt)}
          </Text>
          <Text variant="caption" tone="brand">
            {format.time(event.startsAt)}
          </Text>
        </View>
        <Text bold numberOfLines={2}>
          {event.title}
        </Text>
        <Fact icon="location-outline">{event.venue}</Fact>
        <LowestPrice event={event} />
      </View>
    </Card>
  );
}
