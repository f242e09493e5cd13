import type { ReactNode } from 'react';
import { pointsHintMessages } from '@/i18n/messages/points-hints';
import { useMessages } from '@/i18n/use-messages';
import { PointsNote } from './points-note';
import { useUnitText } from './use-unit-text';

interface EarnHintProps {
  points: number;
  /** Before checkout, where delivery and spent points may still change the total. */
  estimate?: boolean;
}

export function EarnHint({ points, estimate }: EarnHintProps): ReactNode {
  const t = useMessages(pointsHintMessages);
  const unit = useUnitText();
  if (points === 0) return <PointsNote title={t('earnsNothing', { unit })} />;
  return <PointsNote title={t(estimate ? 'earnsAbout' : 'earns', { count: points })} />;
}
