import type { ListedReview } from '@city-market/core/api/reviews';
import { pointsLostByDeleting, pointsRules } from '@city-market/core/points';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePointsText } from '@/components/points/use-points-text';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { confirm } from '@/components/ui/confirm';
import { IconButton } from '@/components/ui/icon-button';
import { Tappable } from '@/components/ui/tappable';
import { toast } from '@/components/ui/toast';
import { useDeleteReview } from '@/hooks/reviews';
import { commonMessages } from '@/i18n/messages/common';
import { reviewMessages } from '@/i18n/messages/reviews';
import { useMessages } from '@/i18n/use-messages';
import { serverNow } from '@/services/server-clock';
import { BoughtItem } from './bought-item';
import { ReviewBody } from './review-body';

interface OwnReviewCardProps {
  review: ListedReview;
  onEdit: () => void;
}

export function OwnReviewCard({ review, onEdit }: OwnReviewCardProps): ReactNode {
  const t = useMessages(reviewMessages);
  const common = useMessages(commonMessages);
  const pointsText = usePointsText();
  const removal = useDeleteReview();
  const { title, productId, orderId } = review;

  async function remove(): Promise<void> {
    const lost = pointsLostByDeleting(review, new Date(serverNow()));
    const cost = { points: pointsText(lost), days: pointsRules.reviewReversalDays };
    const agreed = await confirm({
      title: t('deleteTitle'),
      message: lost > 0 ? t('deleteCostsPoints', cost) : t('deleteKeepsPoints'),
      action: common('delete'),
      destructive: true,
    });
    if (!agreed) return;
    await removal.mutateAsync(review.id).then(() => toast.success(t('deleted')), toast.failure);
  }

  return (
    <Card className="gap-3">
      <Tappable
        onPress={() => router.push(productId ? `/product/${productId}` : `/order/${orderId}`)}
      >
        <BoughtItem item={review} />
      </Tappable>
      <ReviewBody review={review} />
      <View className="-my-2 -me-2 flex-row items-center">
        <View className="flex-1">
          {review.points > 0 && (
            <Badge tint="gold" icon="sparkles" label={pointsText(review.points)} />
          )}
        </View>
        <IconButton icon="create-outline" label={t('editOf', { title })} onPress={onEdit} />
        <IconButton
          icon="trash-outline"
          tone="danger"
          label={t('deleteOf', { title })}
          disabled={removal.isPending}
          onPress={() => void remove()}
        />
      </View>
    </Card>
  );
}
