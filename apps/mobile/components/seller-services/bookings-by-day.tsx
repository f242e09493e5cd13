import type { QueuedOrder } from '@city-market/core/api/order-shapes';
import { countries } from '@city-market/core/countries';
import { shiftDay, type Day } from '@city-market/core/zoned-time';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { DayStrip } from '@/components/calendar/day-strip';
import { MomentField } from '@/components/calendar/moment-field';
import { Fact } from '@/components/listings/fact';
import { OrderStatusChip } from '@/components/orders/order-status-chip';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { Price } from '@/components/ui/price';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useBookingsOn } from '@/hooks/seller-services';
import { useToday } from '@/hooks/today';
import { bookingMessages } from '@/i18n/messages/bookings';
import { sellerServiceMessages } from '@/i18n/messages/seller-services';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';

const daysInStrip = 14;

function BookingCard({ order }: { order: QueuedOrder }): ReactNode {
  const format = useFormat();
  const { timeZone } = countries[order.country];
  return (
    <Card className="flex-row gap-3" onPress={() => router.push(`/seller/orders/${order.id}`)}>
      <View className="border-e border-line pe-3">
        <Text bold tone="brand">
          {order.startsAt && format.time(order.startsAt, timeZone)}
        </Text>
        <Text variant="caption" tone="muted">
          {order.endsAt && format.time(order.endsAt, timeZone)}
        </Text>
      </View>
      <View className="flex-1 gap-1">
        <Text bold numberOfLines={2}>
          {order.items[0]?.titleSnapshot}
        </Text>
        <Fact icon="person-outline">{order.shopperName || order.reference}</Fact>
        {order.address && <Fact icon="home-outline">{order.address.line}</Fact>}
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <OrderStatusChip order={order} />
          <Price size="sm" minor={order.totalMinor} currency={order.currency} />
        </View>
      </View>
    </Card>
  );
}

export function BookingsByDay(): ReactNode {
  const t = useMessages(sellerServiceMessages);
  const booking = useMessages(bookingMessages);
  const today = useToday();
  const [{ from, date }, setShown] = useState({ from: today, date: today });
  const days = Array.from({ length: daysInStrip }, (_, offset) => ({
    date: shiftDay(from, offset),
  }));
  const jumpTo = (day: Day): void => setShown({ from: day, date: day });

  return (
    <Screen title={t('bookings')} scroll={false}>
      <View className="gap-3 px-4 pt-4">
        <DayStrip days={days} value={date} onChange={(day) => setShown({ from, date: day })} />
        <MomentField mode="date" label={booking('anotherDate')} value={date} onChange={jumpTo} />
      </View>
      <PagedList
        query={useBookingsOn(date)}
        renderItem={(order) => <BookingCard order={order} />}
        empty={
          <EmptyState icon="calendar-outline" title={t('noBookings')} hint={t('noBookingsHint')} />
        }
      />
    </Screen>
  );
}
