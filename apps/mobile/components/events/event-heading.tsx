import type { Ticket } from '@city-market/core/api/events';
import { countries } from '@city-market/core/countries';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Fact } from '@/components/listings/fact';
import { Text } from '@/components/ui/text';
import { useFormat } from '@/i18n/use-format';

/** What, when and where, beside a calendar leaf. Times are the venue's. */
export function EventHeading({ event }: { event: Ticket['event'] }): ReactNode {
  const format = useFormat();
  const { timeZone } = countries[event.country];
  return (
    <View className="flex-row items-center gap-3">
      <View className="min-h-16 min-w-16 items-center justify-center rounded-2xl bg-brand-tint px-2">
        <Text variant="title" tone="brand">
          {format.dayOfMonth(event.startsAt, timeZone)}
        </Text>
        <Text variant="micro" tone="brand" bold>
          {format.month(event.startsAt, timeZone)}
        </Text>
      </View>
      <View className="flex-1 gap-0.5">
        <Text variant="heading">{event.title}</Text>
        <Fact icon="time-outline" wraps>
          {`${format.weekday(event.startsAt, timeZone)} ${format.dateTime(event.startsAt, timeZone)}`}
        </Fact>
        <Fact icon="location-outline" wraps>
          {event.venue}
        </Fact>
      </View>
    </View>
  );
}
