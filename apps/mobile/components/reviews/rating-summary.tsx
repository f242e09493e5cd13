import { sumOf } from '@city-market/core/pricing';
import { averageRating } from '@city-market/core/reviews';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Stars } from '@/components/ui/stars';
import { Text } from '@/components/ui/text';
import { commonMessages } from '@/i18n/messages/common';
import { reviewMessages } from '@/i18n/messages/reviews';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';

export const starsHighestFirst = [5, 4, 3, 2, 1];

export function RatingSummary({ distribution }: { distribution: number[] }): ReactNode {
  const t = useMessages(reviewMessages);
  const common = useMessages(commonMessages);
  const format = useFormat();
  const total = sumOf(distribution, (count) => count);
  const average = averageRating(distribution);
  return (
    <View className="flex-row items-center gap-5">
      <View className="items-center gap-0.5">
        <Text variant="display">{format.decimal(average)}</Text>
        <Stars rating={average} />
        <Text variant="caption" tone="muted">
          {t('count', { count: total })}
        </Text>
      </View>
      <View className="flex-1">
        {starsHighestFirst.map((stars) => {
          const count = distribution[stars - 1] ?? 0;
          return (
            <View
              key={stars}
              accessible
              role="img"
              aria-label={`${common('stars', { count: stars })}: ${t('count', { count })}`}
              className="flex-row items-center gap-2"
            >
              <Text variant="caption" tone="muted" className="min-w-2.5">
                {String(stars)}
              </Text>
              <View className="h-2 flex-1 flex-row overflow-hidden rounded-full bg-raised">
                <View
                  className="rounded-full bg-star"
                  style={{ width: `${(100 * count) / total}%` }}
                />
              </View>
              <Text variant="micro" tone="muted" align="end" className="min-w-6">
                {format.number(count)}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}
