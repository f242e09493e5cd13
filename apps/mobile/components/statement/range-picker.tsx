import { shiftDay } from '@city-market/core/zoned-time';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MomentField } from '@/components/calendar/moment-field';
import { Card } from '@/components/ui/card';
import { Chip, ChipRow } from '@/components/ui/chip';
import type { DayRange } from '@/hooks/statements';
import { useToday } from '@/hooks/today';
import { statementMessages } from '@/i18n/messages/statement';
import { useMessages } from '@/i18n/use-messages';

export function monthUpTo(day: string): DayRange {
  return { from: `${day.slice(0, 8)}01`, to: day };
}

interface RangePickerProps {
  range: DayRange;
  onChange: (range: DayRange) => void;
}

export function RangePicker({ range, onChange }: RangePickerProps): ReactElement {
  const t = useMessages(statementMessages);
  const today = useToday();
  const presets = [
    { label: t('thisMonth'), days: monthUpTo(today) },
    { label: t('lastMonth'), days: monthUpTo(shiftDay(monthUpTo(today).from, -1)) },
    { label: t('lastWeek'), days: { from: shiftDay(today, -6), to: today } },
  ];
  // Moving one end past the other takes the other along.
  const setFrom = (from: string): void => onChange({ from, to: from > range.to ? from : range.to });
  const setTo = (to: string): void => onChange({ from: to < range.from ? to : range.from, to });

  return (
    <Card className="gap-3">
      <ChipRow wrap>
        {presets.map(({ label, days }) => (
          <Chip
            key={label}
            label={label}
            selected={days.from === range.from && days.to === range.to}
            onPress={() => onChange(days)}
          />
        ))}
      </ChipRow>
      <View className="flex-row flex-wrap gap-3">
        <View className="min-w-44 flex-1">
          <MomentField
            mode="date"
            label={t('from')}
            value={range.from}
            onChange={(day) => day && setFrom(day)}
          />
        </View>
        <View className="min-w-44 flex-1">
          <MomentField
            mode="date"
            label={t('to')}
            value={range.to}
            onChange={(day) => day && setTo(day)}
          />
        </View>
      </View>
    </Card>
  );
}
