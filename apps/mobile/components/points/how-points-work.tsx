import { orderRules } from '@city-market/core/orders';
import { pointsRules } from '@city-market/core/points';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/components/ui/icon';
import { IconDisc } from '@/components/ui/icon-disc';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { pointsMessages } from '@/i18n/messages/points';
import { useMessages } from '@/i18n/use-messages';
import { usePointsText } from './use-points-text';
import { useUnitText } from './use-unit-text';

function Rule({ icon, title, text }: { icon: IconName; title: string; text: string }): ReactNode {
  return (
    <View className="flex-row gap-3">
      <IconDisc name={icon} tint="gold" />
      <View className="flex-1">
        <Text bold>{title}</Text>
        <Text variant="label" tone="muted">
          {text}
        </Text>
      </View>
    </View>
  );
}

/** A row that opens the rules, worded from the constants that enforce them. */
export function HowPointsWork(): ReactNode {
  const t = useMessages(pointsMessages);
  const pointsText = usePointsText();
  const unit = useUnitText();
  const [open, setOpen] = useState(false);
  const worth = { points: pointsText(pointsRules.perUnitOfValue), unit };
  return (
    <>
      <ListRow
        icon="bulb-outline"
        tint="gold"
        title={t('how')}
        subtitle={t('howHint', worth)}
        onPress={() => setOpen(true)}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={t('how')}>
        <Rule
          icon="bag-check-outline"
          title={t('howEarnTitle')}
          text={t('howEarn', {
            points: pointsText(pointsRules.earnedPerUnit),
            unit,
            hours: orderRules.completionHours,
          })}
        />
        <Rule
          icon="star-outline"
          title={t('howReviewTitle')}
          text={t('howReview', {
            points: pointsText(pointsRules.perReview),
            days: pointsRules.reviewReversalDays,
          })}
        />
        <Rule
          icon="pricetag-outline"
          title={t('howSpendTitle')}
          text={t('howSpend', { ...worth, percent: pointsRules.capPercent })}
        />
        <Rule icon="arrow-undo-outline" title={t('howRefundTitle')} text={t('howRefund')} />
        <Rule icon="infinite-outline" title={t('howKeepTitle')} text={t('howKeep')} />
      </Sheet>
    </>
  );
}
