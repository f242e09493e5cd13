import type { Denomination } from '@city-market/core/money';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonMessages } from '@/i18n/messages/common';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { cx } from './cx';
import { Text, type Tone } from './text';

const variants = { sm: 'label', md: 'subheading', lg: 'title' } as const;

interface PriceProps {
  minor: number;
  currency?: Denomination;
  /** The price before a sale, shown struck out when it is higher. */
  wasMinor?: number | null;
  size?: keyof typeof variants;
  tone?: Tone;
  className?: string;
}

export function Price({
  minor,
  currency,
  wasMinor,
  size = 'md',
  tone = 'brand',
  className,
}: PriceProps): ReactNode {
  const t = useMessages(commonMessages);
  const format = useFormat();
  const was = wasMinor && wasMinor > minor ? format.money(wasMinor, currency) : null;
  return (
    <View className={cx('shrink flex-row flex-wrap items-baseline gap-x-2', className)}>
      <Text variant={variants[size]} bold tone={tone}>
        {format.money(minor, currency)}
      </Text>
      {was && (
        <Text
          strike
          variant={size === 'lg' ? 'body' : 'caption'}
          tone={tone === 'white' ? 'white' : 'muted'}
          aria-label={t('wasPrice', { price: was })}
        >
          {was}
        </Text>
      )}
    </View>
  );
}
