import type { ReactNode } from 'react';
import { PointsStatement } from '@/components/points/points-statement';
import { Screen } from '@/components/ui/screen';
import { pointsMessages } from '@/i18n/messages/points';
import { useMessages } from '@/i18n/use-messages';

export default function PointsScreen(): ReactNode {
  const t = useMessages(pointsMessages);
  return (
    <Screen title={t('title')} scroll={false}>
      <PointsStatement />
    </Screen>
  );
}
