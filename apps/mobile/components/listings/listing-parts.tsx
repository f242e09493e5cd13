import type { Service } from '@city-market/core/api/bookings';
import { cityName } from '@city-market/core/cities';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { GoldBadge } from '@/components/products/badges';
import { SellerLogo } from '@/components/sellers/seller-logo';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Photo } from '@/components/ui/photo';
import { Price } from '@/components/ui/price';
import { Stars } from '@/components/ui/stars';
import { Text } from '@/components/ui/text';
import { listingMessages } from '@/i18n/messages/listings';
import { useMessages } from '@/i18n/use-messages';
import { useLanguage } from '@/stores/preferences';
import { useColumnWidth } from '@/theme/layout';

/** With several photos the next one peeks in, which shows that the row scrolls. */
export function ListingPhotos({ photos, title }: Pick<Service, 'photos' | 'title'>): ReactNode {
  const t = useMessages(listingMessages);
  const width = useColumnWidth() - (photos.length > 1 ? 64 : 32);
  if (photos.length === 0) return null;
  return (
    <ScrollView
      horizontal
      focusable={photos.length > 1}
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
      contentContainerClassName="gap-3 px-4"
    >
      {photos.map((path, index) => (
        <Photo
          key={path}
          path={path}
          label={t('photoOf', { number: index + 1, title })}
          className="h-56 rounded-3xl"
          style={{ width }}
        />
      ))}
    </ScrollView>
  );
}

export function ListingSeller({ seller }: Pick<Service, 'seller'>): ReactNode {
  const language = useLanguage();
  return (
    <Card onPress={() => router.push(`/sellers/${seller.id}`)}>
      <View className="flex-row items-center gap-3">
        <SellerLogo seller={seller} size={48} />
        <View className="flex-1 gap-1">
          <Text bold numberOfLines={2}>
            {seller.name}
          </Text>
          <View className="flex-row flex-wrap items-center gap-2">
            <Text variant="caption" tone="muted">
              {cityName(seller.city, language)}
            </Text>
            {seller.tier === 'gold' && <GoldBadge />}
            {seller.ratingCount > 0 && (
              <Stars compact rating={seller.rating} count={seller.ratingCount} />
            )}
          </View>
        </View>
        <Icon name="chevron-forward" tone="muted" />
      </View>
    </Card>
  );
}

interface PurchaseBarProps {
  summary: string;
  totalMinor: number;
  action: string;
  disabled: boolean;
  onPress: () => void;
}

export function PurchaseBar({
  summary,
  totalMinor,
  action,
  ...button
}: PurchaseBarProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="caption" tone="muted">
          {summary}
        </Text>
        <Price minor={totalMinor} />
      </View>
      <Button label={action} className="min-w-32" {...button} />
    </View>
  );
}
