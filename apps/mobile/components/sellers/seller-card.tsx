import type { Seller } from '@city-market/core/api/sellers';
import { cityName } from '@city-market/core/cities';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Rail } from '@/components/carousel/rail';
import { GoldBadge } from '@/components/products/badges';
import { Badge } from '@/components/ui/badge';
import { cx } from '@/components/ui/cx';
import { Icon } from '@/components/ui/icon';
import { Stars } from '@/components/ui/stars';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { previewSeller } from '@/hooks/sellers';
import { sellerListMessages } from '@/i18n/messages/sellers';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { useLanguage } from '@/stores/preferences';
import { SellerLogo } from './seller-logo';

export function openSeller(seller: Seller): void {
  previewSeller(seller);
  router.push(`/sellers/${seller.id}`);
}

export function Standing({ seller }: { seller: Seller }): ReactNode {
  const t = useMessages(sellerListMessages);
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      {seller.tier === 'gold' ? (
        <GoldBadge />
      ) : (
        <Badge tint="brand" icon="shield-checkmark" label={t('verified')} />
      )}
      {seller.ratingCount > 0 && (
        <Stars compact rating={seller.rating} count={seller.ratingCount} />
      )}
      {seller.paused && <Badge tint="warning" label={t('pausedBadge')} />}
    </View>
  );
}

export function SellerCard({
  seller,
  className,
}: {
  seller: Seller;
  className?: string;
}): ReactNode {
  const t = useMessages(sellerListMessages);
  const format = useFormat();
  const offer =
    seller.kind === 'store' ? format.duration(seller.deliveryMinutes) : t(`kind_${seller.kind}`);
  return (
    <Tappable
      role="link"
      onPress={() => openSeller(seller)}
      className={cx(
        'flex-row items-center gap-3 rounded-[20px] border border-line bg-card p-3',
        className,
      )}
    >
      <SellerLogo seller={seller} size={60} />
      <View className="flex-1 gap-0.5">
        <Text bold numberOfLines={1}>
          {seller.name}
        </Text>
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {`${cityName(seller.city, useLanguage())} · ${offer}`}
        </Text>
        <Standing seller={seller} />
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Tappable>
  );
}

interface SellerRailProps {
  title: string;
  sellers: readonly Seller[] | undefined;
  onSeeAll?: () => void;
}

export function SellerRail({ sellers = [], ...heading }: SellerRailProps): ReactNode {
  if (sellers.length === 0) return null;
  return (
    <Rail {...heading}>
      {sellers.map((seller) => (
        <SellerCard key={seller.id} seller={seller} className="w-[284px]" />
      ))}
    </Rail>
  );
}
