import type { ReviewInvite } from '@city-market/core/api/reviews';
import { pointsRules } from '@city-market/core/points';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Coin } from '@/components/points/coin';
import { usePointsText } from '@/components/points/use-points-text';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { reviewInviteMessages } from '@/i18n/messages/review-invites';
import { useMessages } from '@/i18n/use-messages';
import { BoughtItem } from './bought-item';

interface InviteCardProps {
  invite: ReviewInvite;
  onPress: () => void;
  className?: string;
}

export function InviteCard({ invite, onPress, className }: InviteCardProps): ReactNode {
  const t = useMessages(reviewInviteMessages);
  const points = usePointsText()(pointsRules.perReview);
  return (
    <Card flush onPress={onPress} className={className}>
      <View className="grow justify-center p-3">
        <BoughtItem item={invite}>
          <View className="flex-row items-center gap-1.5">
            <Coin size={18} />
            <Text variant="caption" bold tone="gold" className="flex-1">
              {t('reward', { points })}
            </Text>
          </View>
        </BoughtItem>
      </View>
    </Card>
  );
}
