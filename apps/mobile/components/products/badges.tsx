import type { Product } from '@city-market/core/api/catalogue';
import { percentOff, stockLevel } from '@city-market/core/products';
import { conditions, type ConditionId } from '@city-market/core/taxonomy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { cx } from '@/components/ui/cx';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Tint } from '@/components/ui/tones';
import { productMessages } from '@/i18n/messages/products';
import { useMessages } from '@/i18n/use-messages';
import { useLanguage } from '@/stores/preferences';

interface BadgeProps {
  product: Product;
  className?: string;
}

export function SaleBadge({ product, className }: BadgeProps): ReactNode {
  const t = useMessages(productMessages);
  const percent = percentOff(product);
  if (percent === 0) return null;
  return (
    <View className={cx('min-h-[22px] justify-center rounded-full bg-sale px-2', className)}>
      <Text variant="micro" bold tone="white">
        {t('percentOff', { percent })}
      </Text>
    </View>
  );
}

const conditionTints: Record<ConditionId, Tint> = {
  new: 'neutral',
  used: 'accent',
  refurbished: 'info',
};

export function ConditionBadge({ product: { condition } }: BadgeProps): ReactNode {
  return (
    <Badge label={conditions[condition].name[useLanguage()]} tint={conditionTints[condition]} />
  );
}

/** Says nothing while there is plenty. */
export function StockBadge({ product, className }: BadgeProps): ReactNode {
  const t = useMessages(productMessages);
  const level = stockLevel(product.stock);
  if (!product.active) return <Badge solid label={t('noLongerSold')} className={className} />;
  if (level === 'sold_out') return <Badge solid label={t('soldOut')} className={className} />;
  if (level === 'plenty') return null;
  return (
    <Badge tint="warning" label={t('onlyLeft', { count: product.stock })} className={className} />
  );
}

export function GoldBadge(): ReactNode {
  const t = useMessages(productMessages);
  return <Badge tint="gold" icon="ribbon" label={t('gold')} />;
}

/** The Gold badge where there is room for its emblem alone. */
export function GoldMark(): ReactNode {
  const t = useMessages(productMessages);
  return (
    <View
      accessible
      role="img"
      aria-label={t('goldSeller')}
      className="h-[18px] w-[18px] items-center justify-center rounded-full bg-gold-tint"
    >
      <Icon name="ribbon" size={12} tone="gold" />
    </View>
  );
}
