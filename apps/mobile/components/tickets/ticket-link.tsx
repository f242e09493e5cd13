import type { Order } from '@city-market/core/api/order-shapes';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { ticketMessages } from '@/i18n/messages/tickets';
import { useMessages } from '@/i18n/use-messages';
import { useSavedTickets } from '@/stores/tickets';
import { TicketKeeper } from './ticket-keeper';

interface TicketLinkProps {
  order: Pick<Order, 'id' | 'kind' | 'status'>;
  size?: 'md' | 'sm';
}

/** Opens a shopper's tickets, for an order that has some. */
export function TicketLink({ order, size }: TicketLinkProps): ReactNode {
  const t = useMessages(ticketMessages);
  const saved = useSavedTickets(({ tickets }) =>
    tickets.some(({ orderId }) => orderId === order.id),
  );
  const issued = order.kind === 'tickets' && ['accepted', 'delivered'].includes(order.status);
  if (!issued) return null;
  return (
    <>
      {/* Polling can find an order paid when no live message has said so. */}
      {!saved && <TicketKeeper />}
      <Button
        label={t('showTickets')}
        icon="qr-code-outline"
        size={size}
        onPress={() => router.push(`/ticket/${order.id}`)}
      />
    </>
  );
}
