import type { Day } from '@city-market/core/zoned-time';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { cx } from '@/components/ui/cx';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useToday } from '@/hooks/today';
import { bookingMessages } from '@/i18n/messages/bookings';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';

interface StripDay {
  date: Day;
  /** Why nothing can be had that day. */
  obstacle?: string;
}

interface DayStripProps {
  days: StripDay[];
  value: Day | undefined;
  onChange: (date: Day) => void;
}

export function DayStrip({ days, value, onChange }: DayStripProps): ReactNode {
  const t = useMessages(bookingMessages);
  const format = useFormat();
  const today = useToday();

  function cell({ date, obstacle }: StripDay): ReactNode {
    const selected = date === value;
    const quiet = selected ? 'onBrand' : 'muted';
    return (
      <Tappable
        key={date}
        role="radio"
        aria-checked={selected}
        label={[format.day(date, 'UTC'), obstacle].filter(Boolean).join(', ')}
        onPress={() => onChange(date)}
        className={cx(
          'min-w-16 items-center rounded-2xl border px-2 py-2',
          selected ? 'border-brand bg-brand' : 'border-line',
          !selected && (obstacle ? 'bg-raised' : 'bg-card'),
        )}
      >
        <Text variant="micro" tone={quiet} bold={date === today}>
          {date === today ? t('today') : format.weekday(date, 'UTC')}
        </Text>
        <Text variant="heading" tone={selected || obstacle ? quiet : 'ink'}>
          {format.dayOfMonth(date, 'UTC')}
        </Text>
        <Text variant="micro" tone={quiet}>
          {obstacle ?? format.month(date, 'UTC')}
        </Text>
      </Tappable>
    );
  }

  return (
    <ScrollView
      key={days[0]?.date}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
    >
      <View role="radiogroup" aria-label={t('day')} className="flex-row gap-2 px-4">
        {days.map(cell)}
      </View>
    </ScrollView>
  );
}
