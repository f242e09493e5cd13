import type { OrderDetail, OrderItem } from '@city-market/core/api/order-shapes';
import { pointsRules } from '@city-market/core/points';
import { reviewableStatuses } from '@city-market/core/reviews';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePointsText } from '@/components/points/use-points-text';
import { Button } from '@/components/ui/button';
import { Stars } from '@/components/ui/stars';
import { useReviewInvites } from '@/hooks/reviews';
import { reviewInviteMessages } from '@/i18n/messages/review-invites';
import { reviewMessages } from '@/i18n/messages/reviews';
import { useMessages } from '@/i18n/use-messages';
import { ReviewSheet, type ReviewTask } from './review-sheet';

interface ItemReviewProps {
  order: OrderDetail;
  item: OrderItem;
}

function Controls({ order, item }: ItemReviewProps): ReactNode {
  const t = useMessages(reviewMessages);
  const invite = useMessages(reviewInviteMessages);
  const points = usePointsText()(pointsRules.perReview);
  const [task, setTask] = useState<ReviewTask>();
  const review = order.reviews.find(({ orderItemId }) => orderItemId === item.id);
  const invited = useReviewInvites(order.id).items.some((row) => row.orderItemId === item.id);
  const pays = invited && !review;
  const { id: orderItemId, titleSnapshot: title, photo } = item;
  const open = (): void =>
    setTask({ item: { orderItemId, title, photo, sellerName: order.sellerName }, review, pays });
  return (
    <>
      {review ? (
        <View className="flex-row items-center justify-between gap-2">
          <Stars rating={review.rating} size={18} />
          <Button variant="ghost" size="sm" label={t('edit')} onPress={open} />
        </View>
      ) : (
        <Button
          variant="secondary"
          size="sm"
          icon="star-outline"
          label={pays ? invite('reward', { points }) : t('write')}
          onPress={open}
        />
      )}
      {task && <ReviewSheet {...task} onClose={() => setTask(undefined)} />}
    </>
  );
}

/** Under an order's item: the way to review it, or the stars it was given. */
export function ItemReview(props: ItemReviewProps): ReactNode {
  const { role, status } = props.order;
  return role === 'shopper' && reviewableStatuses.includes(status) ? <Controls {...props} /> : null;
}
