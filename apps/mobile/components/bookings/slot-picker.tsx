import type { CalendarDay, Slot } from '@city-market/core/api/bookings';
import { shiftDay, wallClock, type Day } from '@city-market/core/zoned-time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DayStrip } from '@/components/calendar/day-strip';
import { MomentField } from '@/components/calendar/moment-field';
import { cx } from '@/components/ui/cx';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryState } from '@/components/ui/query-state';
import { Skeleton } from '@/components/ui/skeleton';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import type { SlotChoice } from '@/hooks/slot-choice';
import { useTimeZone, useToday } from '@/hooks/today';
import { bookingMessages } from '@/i18n/messages/bookings';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';

const partsOfDay = ['morning', 'afternoon', 'evening', 'afterMidnight'] as const;

function partOfDay(slot: Slot, date: Day, timeZone: string): (typeof partsOfDay)[number] {
  const { day, minutes } = wallClock(new Date(slot.start), timeZone);
  if (day !== date) return 'afterMidnight';
  if (minutes < 12 * 60) return 'morning';
  return minutes < 17 * 60 ? 'afternoon' : 'evening';
}

function FreeSlots({ day, choice }: { day: CalendarDay; choice: SlotChoice }): ReactNode {
  const t = useMessages(bookingMessages);
  const format = useFormat();
  const timeZone = useTimeZone();

  function cell(slot: Slot): ReactNode {
    const selected = slot.id === choice.slot?.id;
    return (
      <View key={slot.id} className="w-1/3 p-1">
        <Tappable
          role="radio"
          aria-checked={selected}
          onPress={() => choice.pick(slot)}
          className={cx(
            'min-h-11 items-center justify-center rounded-xl border',
            selected ? 'border-brand bg-brand' : 'border-outline bg-card',
          )}
        >
          <Text variant="label" bold tone={selected ? 'onBrand' : 'ink'}>
            {format.time(slot.start)}
          </Text>
        </Tappable>
      </View>
    );
  }

  return partsOfDay.map((part) => {
    const slots = day.slots.filter((slot) => partOfDay(slot, day.date, timeZone) === part);
    if (slots.length === 0) return null;
    return (
      <View key={part} className="gap-1">
        <Text variant="caption" tone="muted" bold>
          {t(part)}
        </Text>
        <View role="radiogroup" aria-label={t(part)} className="-mx-1 flex-row flex-wrap">
          {slots.map(cell)}
        </View>
      </View>
    );
  });
}

function NoSlots({ day, choice }: { day: CalendarDay; choice: SlotChoice }): ReactNode {
  const t = useMessages(bookingMessages);
  const format = useFormat();
  const days = choice.calendar.data ?? [];
  const next = days.find(({ date, slots }) => date > day.date && slots.length > 0)?.date;
  const afterLast = shiftDay((days.at(-1) ?? day).date, 1);
  return (
    <EmptyState
      compact
      icon="calendar-clear-outline"
      title={t(day.open ? 'fullDay' : 'closedDay')}
      action={{
        label: next ? t('nextFree', { day: format.day(next, 'UTC') }) : t('laterDates'),
        onPress: () => choice.showDay(next ?? afterLast),
      }}
    />
  );
}

/** The date strip and the chosen day's free slots. It sits inside 16 points of padding. */
export function SlotPicker({ choice }: { choice: SlotChoice }): ReactNode {
  const t = useMessages(bookingMessages);
  const today = useToday();
  const { calendar, day } = choice;

  function obstacleOf({ open, slots }: CalendarDay): string | undefined {
    return slots.length > 0 ? undefined : t(open ? 'full' : 'closed');
  }

  return (
    <View className="gap-3">
      <QueryState query={calendar} skeleton={<Skeleton className="h-48 rounded-2xl" />}>
        {(days) => (
          <DayStrip
            days={days.map((shown) => ({ date: shown.date, obstacle: obstacleOf(shown) }))}
            value={day?.date}
            onChange={choice.showDay}
          />
        )}
      </QueryState>
      {day && day.slots.length > 0 && <FreeSlots day={day} choice={choice} />}
      {day && day.slots.length === 0 && <NoSlots day={day} choice={choice} />}
      <MomentField
        mode="date"
        label={t('anotherDate')}
        value={day?.date ?? ''}
        earliest={today}
        onChange={choice.showDay}
      />
    </View>
  );
}
