import type { Business } from '@city-market/core/api/sellers';
import { cityName } from '@city-market/core/cities';
import type { SellerStatus } from '@city-market/core/sellers';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GoldBadge } from '@/components/products/badges';
import { SellerLogo } from '@/components/sellers/seller-logo';
import { Badge } from '@/components/ui/badge';
import type { IconName } from '@/components/ui/icon';
import { Stars } from '@/components/ui/stars';
import { Text } from '@/components/ui/text';
import type { Tint } from '@/components/ui/tones';
import { businessMessages } from '@/i18n/messages/business';
import { useMessages } from '@/i18n/use-messages';
import { useLanguage } from '@/stores/preferences';

export const statusLooks: Record<SellerStatus, { tint: Tint; icon: IconName }> = {
  pending: { tint: 'warning', icon: 'hourglass' },
  verified: { tint: 'brand', icon: 'shield-checkmark' },
  rejected: { tint: 'danger', icon: 'close-circle' },
  suspended: { tint: 'danger', icon: 'ban' },
};

export function BusinessHeading({ business }: { business: Business }): ReactNode {
  const t = useMessages(businessMessages);
  const { name, kind, city, status, tier, rating, ratingCount } = business;
  return (
    <View className="flex-row items-center gap-3">
      <SellerLogo seller={business} size={60} />
      <View className="flex-1 gap-0.5">
        <Text variant="subheading" heading numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" tone="muted">
          {`${t(`kind_${kind}`)} · ${cityName(city, useLanguage())}`}
        </Text>
        <View className="flex-row flex-wrap items-center gap-1.5">
          <Badge {...statusLooks[status]} label={t(`status_${status}`)} />
          {tier === 'gold' && <GoldBadge />}
          {ratingCount > 0 && <Stars compact rating={rating} count={ratingCount} />}
        </View>
      </View>
    </View>
  );
}
