import { pointsRules } from '@city-market/core/points';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { usePointsText } from '@/components/points/use-points-text';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { SectionHeading } from '@/components/ui/section-heading';
import { useOwnReviews, useReviewInvites } from '@/hooks/reviews';
import { reviewMessages } from '@/i18n/messages/reviews';
import { useMessages } from '@/i18n/use-messages';
import { InviteCard } from './invite-card';
import { OwnReviewCard } from './own-review-card';
import { ReviewSheet, type ReviewTask } from './review-sheet';

const invitesAtATime = 3;

function Waiting({ onWrite }: { onWrite: (task: ReviewTask) => void }): ReactNode {
  const t = useMessages(reviewMessages);
  const invites = useReviewInvites();
  const [shown, setShown] = useState(invitesAtATime);
  const showMore = (): void => {
    if (shown + invitesAtATime >= invites.items.length) invites.loadMore();
    setShown(shown + invitesAtATime);
  };
  return (
    <View className="gap-3">
      <SectionHeading title={t('waiting')} />
      {invites.items.slice(0, shown).map((item) => (
        <InviteCard
          key={item.orderItemId}
          invite={item}
          onPress={() => onWrite({ item, pays: true })}
        />
      ))}
      {(shown < invites.items.length || invites.hasNextPage) && (
        <Button variant="ghost" size="sm" label={t('showMore')} onPress={showMore} />
      )}
      <SectionHeading title={t('written')} className="pt-2" />
    </View>
  );
}

interface MyReviewsProps {
  /** Shows this one review, for a link from the points ledger. */
  onlyId?: string;
  /** The order item whose form to open, for a link from an invite. */
  writeFor?: string;
}

export function MyReviews({ onlyId, writeFor }: MyReviewsProps): ReactNode {
  const t = useMessages(reviewMessages);
  const points = usePointsText()(pointsRules.perReview);
  const invites = useReviewInvites().items;
  const [task, setTask] = useState<ReviewTask | undefined>(() => {
    const item = invites.find(({ orderItemId }) => orderItemId === writeFor);
    return item && { item, pays: true };
  });
  const header = onlyId ? (
    <Button
      variant="secondary"
      size="sm"
      label={t('seeAll')}
      onPress={() => router.replace('/reviews')}
    />
  ) : (
    invites.length > 0 && <Waiting onWrite={setTask} />
  );
  const empty = onlyId
    ? { title: t('gone') }
    : { title: t('emptyTitle'), hint: t('emptyHint', { points }) };
  return (
    <>
      <PagedList
        query={useOwnReviews(onlyId)}
        header={header}
        empty={<EmptyState icon="star-outline" compact={Boolean(header)} {...empty} />}
        renderItem={(review) => (
          <OwnReviewCard review={review} onEdit={() => setTask({ item: review, review })} />
        )}
      />
      {task && <ReviewSheet {...task} onClose={() => setTask(undefined)} />}
    </>
  );
}
