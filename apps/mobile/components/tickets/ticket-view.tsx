import type { Ticket } from '@city-market/core/api/events';
import { countries } from '@city-market/core/countries';
import { groupTicketCode } from '@city-market/core/tickets';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { EventHeading } from '@/components/events/event-heading';
import { Badge } from '@/components/ui/badge';
import { useBottomRoom } from '@/components/ui/bottom-room';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { ticketMessages } from '@/i18n/messages/tickets';
import { useFormat } from '@/i18n/use-format';
import { useMessages } from '@/i18n/use-messages';
import { SavedTickets } from './saved-tickets';

interface SeatProps {
  ticket: Ticket;
  number: number;
  total: number;
}

function Seat({ ticket, number, total }: SeatProps): ReactNode {
  const t = useMessages(ticketMessages);
  const format = useFormat();
  const { timeZone } = countries[ticket.event.country];
  return (
    <Card flush>
      <View className="p-4">
        <EventHeading event={ticket.event} />
      </View>
      <View className="-mx-3 flex-row items-center gap-2">
        <View className="h-6 w-6 rounded-full bg-page" />
        <View className="flex-1">
          <Divider />
        </View>
        <View className="h-6 w-6 rounded-full bg-page" />
      </View>
      <View className="items-center gap-1 p-4 pt-1">
        <Text variant="subheading" align="center">
          {ticket.typeName}
        </Text>
        <Text variant="caption" tone="muted">
          {t('seat', { number, total })}
        </Text>
        {/* Black on white with a margin in both themes, which is what scanners read best. */}
        <View
          accessible
          role="img"
          aria-label={t('qrCode', { number })}
          className="my-1 rounded-2xl bg-white p-7"
        >
          <QRCode value={ticket.code} size={189} ecl="Q" />
        </View>
        <Text variant="heading" ltr selectable>
          {groupTicketCode(ticket.code)}
        </Text>
        {ticket.usedAt && (
          <View>
            <Badge
              icon="checkmark-done"
              tint="warning"
              label={t('used', { time: format.dateTime(ticket.usedAt, timeZone) })}
            />
          </View>
        )}
      </View>
    </Card>
  );
}

function Seats({ tickets }: { tickets: Ticket[] }): ReactNode {
  const t = useMessages(ticketMessages);
  return (
    <FlatList
      focusable
      data={[...tickets].reverse()}
      keyExtractor={(ticket) => ticket.id}
      initialNumToRender={3}
      contentContainerStyle={{ padding: 16, gap: 16, paddingBottom: useBottomRoom() }}
      renderItem={({ item, index }) => (
        <Seat ticket={item} number={index + 1} total={tickets.length} />
      )}
      ListFooterComponent={
        <Text variant="caption" tone="muted" align="center">
          {t('savedHere')}
        </Text>
      }
    />
  );
}

export function TicketView({ orderId }: { orderId: string }): ReactNode {
  const t = useMessages(ticketMessages);
  const empty = (
    <EmptyState
      icon="ticket-outline"
      title={t('noneForOrder')}
      hint={t('noneForOrderHint')}
      action={{ label: t('openOrder'), onPress: () => router.replace(`/order/${orderId}`) }}
    />
  );
  return (
    <Screen title={t('myTickets')} scroll={false}>
      <SavedTickets orderId={orderId} empty={empty}>
        {(tickets) => <Seats tickets={tickets} />}
      </SavedTickets>
    </Screen>
  );
}
