import { pointsRules } from '@city-market/core/points';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/badge';
import { ListGroup, ListRow } from '@/components/ui/list-row';
import { useReviewInvites } from '@/hooks/reviews';
import { pointsMessages } from '@/i18n/messages/points';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { HowPointsWork } from './how-points-work';
import { usePointsText } from './use-points-text';

/** What a shopper can do next with their points. */
export function NextSteps({ balance }: { balance: number }): ReactNode {
  const t = useMessages(pointsMessages);
  const format = useFormat();
  const pointsText = usePointsText();
  const invites = useReviewInvites().items.length;
  return (
    <ListGroup>
      {invites > 0 && (
        <ListRow
          icon="star-outline"
          tint="gold"
          title={t('reviewToEarn')}
          subtitle={t('reviewToEarnHint', { points: pointsText(pointsRules.perReview) })}
          end={<Badge tint="gold" label={format.signed(invites * pointsRules.perReview)} />}
          onPress={() => router.push('/reviews')}
        />
      )}
      <ListRow
        icon="pricetag-outline"
        tint="gold"
        title={t(balance > 0 ? 'spend' : 'startEarning')}
        onPress={() => router.push('/deals')}
      />
      <HowPointsWork />
    </ListGroup>
  );
}
