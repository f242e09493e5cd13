import { pointsHintMessages } from '@/i18n/messages/points-hints';
import { useMessages } from '@/i18n/use-messages';

/** Words a number of points, such as `10 points`, with the plural that it needs. */
export function usePointsText(): (count: number) => string {
  const t = useMessages(pointsHintMessages);
  return (count) => t('points', { count });
}
