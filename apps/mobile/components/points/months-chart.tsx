import type { PointsMonth } from '@city-market/core/api/points';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { CardSection } from '@/components/ui/card-section';
import { cx } from '@/components/ui/cx';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { pointsMessages } from '@/i18n/messages/points';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';

const barRoom = 84;
const stub = 4;

const series = [
  { figure: 'earned', effect: 'earn', color: 'bg-brand' },
  { figure: 'spent', effect: 'spend', color: 'bg-star' },
] as const;

function Bars({ month, highest }: { month: PointsMonth; highest: number }): ReactNode {
  return (
    <View className="flex-row items-end gap-1" style={{ height: barRoom }}>
      {series.map(({ figure, color }) => (
        <View
          key={figure}
          className={cx('w-3 rounded-b-sm rounded-t-md', month[figure] > 0 ? color : 'bg-line')}
          style={{ height: Math.max(stub, (barRoom * month[figure]) / highest) }}
        />
      ))}
    </View>
  );
}

/** Earned beside spent for each month. Choosing a month puts its figures in the legend. */
export function MonthsChart({ months }: { months: PointsMonth[] }): ReactNode {
  const t = useMessages(pointsMessages);
  const format = useFormat();
  const [chosenMonth, choose] = useState<string>();
  const active = months.filter(({ earned, spent }) => earned !== 0 || spent !== 0);
  const chosen = months.find(({ month }) => month === chosenMonth) ?? active.at(-1);
  if (!chosen) return null;

  const highest = Math.max(1, ...months.flatMap(({ earned, spent }) => [earned, spent]));
  const nameOf = ({ month }: PointsMonth): string => format.month(`${month}-15`);
  return (
    <CardSection icon="stats-chart-outline" title={t('byMonth')}>
      <View role="radiogroup" aria-label={t('byMonth')} className="-mx-2 flex-row">
        {months.map((month) => (
          <Tappable
            key={month.month}
            role="radio"
            aria-checked={month === chosen}
            label={t('monthFigures', { ...month, month: nameOf(month) })}
            onPress={() => choose(month.month)}
            className={cx(
              'flex-1 items-center gap-1 rounded-xl px-1 py-2',
              month === chosen && 'bg-raised',
            )}
          >
            <Bars month={month} highest={highest} />
            <Text
              variant="micro"
              bold={month === chosen}
              tone="muted"
              align="center"
              className="max-w-12"
            >
              {nameOf(month)}
            </Text>
          </Tappable>
        ))}
      </View>
      <View className="flex-row flex-wrap justify-center gap-x-5">
        {series.map(({ figure, effect, color }) => (
          <View key={figure} className="flex-row items-center gap-1.5">
            <View className={cx('h-2.5 w-2.5 rounded-full', color)} />
            <Text variant="caption" tone="muted">
              {t(`effect_${effect}`)}
            </Text>
            <Text variant="label" bold ltr>
              {format.number(chosen[figure])}
            </Text>
          </View>
        ))}
      </View>
    </CardSection>
  );
}
