import type { PublicReview } from '@city-market/core/api/reviews';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { SectionHeading } from '@/components/ui/section-heading';
import { SkeletonRows } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { usePublicReviews, type ReviewSubject } from '@/hooks/reviews';
import { commonMessages } from '@/i18n/messages/common';
import { reviewMessages } from '@/i18n/messages/reviews';
import { useMessages } from '@/i18n/use-messages';
import { RatingSummary, starsHighestFirst } from './rating-summary';
import { ReviewBody } from './review-body';

function ReviewRow({ review, named }: { review: PublicReview; named: boolean }): ReactNode {
  const t = useMessages(reviewMessages);
  const author = review.authorName || t('anonymous');
  return (
    <View className="gap-2 border-t border-line pt-3">
      <View className="flex-row items-center gap-2.5">
        <Avatar name={author} size={36} />
        <View className="flex-1">
          <Text variant="label" bold numberOfLines={1}>
            {author}
          </Text>
          <Text variant="caption" tone={named ? 'muted' : 'brand'} numberOfLines={1}>
            {named ? review.itemTitle : t('verified')}
          </Text>
        </View>
      </View>
      <ReviewBody review={review} />
    </View>
  );
}

function ReviewRows({ subject, rating }: { subject: ReviewSubject; rating?: number }): ReactNode {
  const t = useMessages(reviewMessages);
  const common = useMessages(commonMessages);
  const reviews = usePublicReviews(subject, rating);
  return (
    <QueryState compact query={reviews} skeleton={<SkeletonRows count={2} />}>
      {() => (
        <>
          {reviews.items.map((review) => (
            <ReviewRow key={review.id} review={review} named={subject.kind === 'sellers'} />
          ))}
          {reviews.hasNextPage && (
            <Button
              variant="secondary"
              size="sm"
              label={reviews.isFetchNextPageError ? common('retry') : t('showMore')}
              loading={reviews.isFetchingNextPage}
              onPress={reviews.loadMore}
            />
          )}
        </>
      )}
    </QueryState>
  );
}

interface RatedProps {
  subject: ReviewSubject;
  distribution: number[];
}

function Rated({ subject, distribution }: RatedProps): ReactNode {
  const common = useMessages(commonMessages);
  const [rating, setRating] = useState<number>();
  const given = starsHighestFirst.filter((stars) => distribution[stars - 1]);
  return (
    <Card className="gap-3">
      <RatingSummary distribution={distribution} />
      {given.length > 1 && (
        <ChipRow wrap>
          {[undefined, ...given].map((stars) => (
            <Chip
              key={stars ?? 'all'}
              icon={stars ? 'star' : undefined}
              label={stars ? String(stars) : common('all')}
              accessibilityLabel={stars ? common('stars', { count: stars }) : undefined}
              selected={stars === rating}
              onPress={() => setRating(stars)}
            />
          ))}
        </ChipRow>
      )}
      <ReviewRows subject={subject} rating={given.length > 1 ? rating : undefined} />
    </Card>
  );
}

function PublicReviews({ subject }: { subject: ReviewSubject }): ReactNode {
  const t = useMessages(reviewMessages);
  const reviews = usePublicReviews(subject);
  const distribution = reviews.firstPage?.distribution ?? [];
  return (
    <View className="gap-3">
      <SectionHeading title={t('publicTitle')} />
      <QueryState compact query={reviews} skeleton={<SkeletonRows count={2} />}>
        {() =>
          reviews.items.length > 0 ? (
            <Rated subject={subject} distribution={distribution} />
          ) : (
            <EmptyState compact icon="star-outline" title={t('noneTitle')} hint={t('noneHint')} />
          )
        }
      </QueryState>
    </View>
  );
}

export function ProductReviews({ productId }: { productId: string }): ReactNode {
  return <PublicReviews subject={{ kind: 'product', id: productId }} />;
}

export function SellerReviews({ sellerId }: { sellerId: string }): ReactNode {
  return <PublicReviews subject={{ kind: 'sellers', id: sellerId }} />;
}
