import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TicketView } from '@/components/tickets/ticket-view';

export default function TicketViewScreen(): ReactNode {
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  return <TicketView key={orderId} orderId={orderId} />;
}
