import type { PublicReview } from '@city-market/core/api/reviews';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Stars } from '@/components/ui/stars';
import { Text } from '@/components/ui/text';
import { reviewMessages } from '@/i18n/messages/reviews';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';

type Content = Pick<PublicReview, 'rating' | 'text' | 'createdAt' | 'editedAt'>;

export function ReviewBody({ review }: { review: Content }): ReactNode {
  const t = useMessages(reviewMessages);
  const format = useFormat();
  const date = format.date(review.editedAt ?? review.createdAt);
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Stars rating={review.rating} size={16} />
        <Text variant="caption" tone="muted">
          {review.editedAt ? t('edited', { date }) : date}
        </Text>
      </View>
      {review.text ? <Text ownDirection>{review.text}</Text> : null}
    </View>
  );
}
