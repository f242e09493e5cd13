import type { Ticket } from '@city-market/core/api/events';
import { eventRunsMs } from '@city-market/core/tickets';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EventHeading } from '@/components/events/event-heading';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { ticketMessages } from '@/i18n/messages/tickets';
import { useMessages } from '@/i18n/use-messages';
import { serverNow } from '@/services/server-clock';
import { SavedTickets } from './saved-tickets';

interface TicketOrder extends Pick<Ticket, 'orderId' | 'event'> {
  count: number;
}

/** The next event first, and those that are over last. */
function byOrder(tickets: Ticket[]): TicketOrder[] {
  const orders = new Map<string, TicketOrder>();
  for (const { orderId, event } of tickets) {
    orders.set(orderId, { orderId, event, count: (orders.get(orderId)?.count ?? 0) + 1 });
  }
  const start = ({ event }: TicketOrder): number => Date.parse(event.startsAt);
  const over = (order: TicketOrder): number => Number(start(order) + eventRunsMs < serverNow());
  return [...orders.values()].sort((a, b) => over(a) - over(b) || start(a) - start(b));
}

export function TicketList(): ReactNode {
  const t = useMessages(ticketMessages);
  const empty = (
    <EmptyState
      icon="ticket-outline"
      title={t('none')}
      hint={t('noneHint')}
      action={{ label: t('browseEvents'), onPress: () => router.push('/events') }}
    />
  );
  return (
    <Screen title={t('myTickets')}>
      <SavedTickets empty={empty}>
        {(tickets) =>
          byOrder(tickets).map(({ orderId, event, count }) => (
            <Card key={orderId} onPress={() => router.push(`/ticket/${orderId}`)}>
              <EventHeading event={event} />
              <View className="mt-3 flex-row items-center justify-between">
                <Badge icon="qr-code-outline" tint="brand" label={t('count', { count })} />
                <Icon name="chevron-forward" tone="muted" />
              </View>
            </Card>
          ))
        }
      </SavedTickets>
    </Screen>
  );
}
