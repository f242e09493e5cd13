import {
  weekdays,
  type OpeningHours,
  type Weekday,
  type WeeklyHours,
} from '@city-market/core/slots';
import type { Day } from '@city-market/core/zoned-time';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { MomentField } from '@/components/calendar/moment-field';
import { Button } from '@/components/ui/button';
import { Chip, ChipRow } from '@/components/ui/chip';
import { SwitchRow } from '@/components/ui/choice-row';
import { useFormField } from '@/components/ui/form/use-form-field';
import { Notice } from '@/components/ui/notice';
import { useToday } from '@/hooks/today';
import { commonMessages } from '@/i18n/messages/common';
import { sellerServiceMessages } from '@/i18n/messages/seller-services';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { usualHours } from './service-values';

interface DayHoursProps {
  weekday: Weekday;
  hours: OpeningHours | undefined;
  onChange: (hours: OpeningHours | undefined) => void;
}

function DayHours({ weekday, hours, onChange }: DayHoursProps): ReactNode {
  const t = useMessages(sellerServiceMessages);
  // The week starts on Saturday, and the names on Sunday.
  const day = useFormat().weekdayName((weekdays.indexOf(weekday) + 6) % 7);
  const [open, close] = hours ?? usualHours;

  function hint(): string | undefined {
    if (!hours) return t('closed');
    if (close === open) return t('allDay');
    return close < open ? t('nextDay') : undefined;
  }

  return (
    <View>
      <SwitchRow
        label={day}
        hint={hint()}
        checked={hours !== undefined}
        onChange={(isOpen) => onChange(isOpen ? usualHours : undefined)}
      />
      {hours && (
        <View className="flex-row gap-2">
          <MomentField
            mode="time"
            className="flex-1"
            label={t('opens')}
            accessibilityLabel={t('opensOn', { day })}
            value={open}
            onChange={(time) => onChange([time, close])}
          />
          <MomentField
            mode="time"
            className="flex-1"
            label={t('closes')}
            accessibilityLabel={t('closesOn', { day })}
            value={close.replace('24:', '00:')}
            onChange={(time) => onChange([open, time])}
          />
        </View>
      )}
    </View>
  );
}

function weekOf(hoursOn: (weekday: Weekday) => OpeningHours | undefined): WeeklyHours {
  const days = weekdays.map((weekday) => [weekday, hoursOn(weekday)] as const);
  return Object.fromEntries(days.filter(([, hours]) => hours !== undefined));
}

export function WeeklyHoursField({ name }: { name: string }): ReactNode {
  const t = useMessages(sellerServiceMessages);
  const { value: week, error, setValue } = useFormField<WeeklyHours>(name);
  const [edited, setEdited] = useState<Weekday>();
  const differs = (weekday: Weekday): boolean =>
    Object.values(week).some((hours) => String(hours) !== String(week[weekday] ?? hours));

  function change(weekday: Weekday, hours: OpeningHours | undefined): void {
    setEdited(weekday);
    setValue(weekOf((day) => (day === weekday ? hours : week[day])));
  }

  return (
    <>
      {error && <Notice tint="danger">{error}</Notice>}
      {weekdays.map((weekday) => (
        <View key={weekday} className="gap-2">
          <DayHours
            weekday={weekday}
            hours={week[weekday]}
            onChange={(hours) => change(weekday, hours)}
          />
          {weekday === edited && differs(weekday) && (
            <Button
              label={t('copyHours')}
              icon="copy-outline"
              variant="secondary"
              size="sm"
              onPress={() => setValue(weekOf((day) => week[day] && week[weekday]))}
            />
          )}
        </View>
      ))}
    </>
  );
}

export function ClosedDatesField({ name }: { name: string }): ReactNode {
  const t = useMessages(sellerServiceMessages);
  const common = useMessages(commonMessages);
  const format = useFormat();
  const today = useToday();
  const { value, error, setValue } = useFormField<Day[]>(name);
  const coming = value.filter((date) => date >= today);

  return (
    <>
      <MomentField
        mode="date"
        label={t('dayOff')}
        earliest={today}
        value=""
        error={error}
        onChange={(date) => setValue([...new Set([...coming, date])].sort())}
      />
      {coming.length > 0 && (
        <ChipRow wrap>
          {coming.map((date) => (
            <Chip
              key={date}
              removable
              label={format.date(date, 'UTC')}
              accessibilityLabel={common('removeOf', { label: format.date(date, 'UTC') })}
              onPress={() => setValue(value.filter((other) => other !== date))}
            />
          ))}
        </ChipRow>
      )}
    </>
  );
}
