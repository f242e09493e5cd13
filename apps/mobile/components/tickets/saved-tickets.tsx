import type { Ticket } from '@city-market/core/api/events';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SignInPrompt } from '@/components/auth/sign-in-prompt';
import { ErrorState } from '@/components/ui/error-state';
import { SkeletonRows } from '@/components/ui/skeleton';
import { useTicketSync } from '@/hooks/tickets';
import { ticketMessages } from '@/i18n/messages/tickets';
import { useMessages } from '@/i18n/use-messages';
import { useHydrated } from '@/stores/personal';
import { useSignedIn } from '@/stores/session';
import { useSavedTickets } from '@/stores/tickets';

interface SavedTicketsProps {
  orderId?: string;
  empty: ReactNode;
  children: (tickets: Ticket[]) => ReactNode;
}

/** Shows what the device holds, whatever has become of the network or the session. */
export function SavedTickets({ orderId, empty, children }: SavedTicketsProps): ReactNode {
  const t = useMessages(ticketMessages);
  const sync = useTicketSync();
  const signedIn = useSignedIn();
  const hydrated = useHydrated(useSavedTickets);
  const saved = useSavedTickets((state) => state.tickets);
  const tickets = saved.filter((ticket) => !orderId || ticket.orderId === orderId);

  if (tickets.length > 0) return children(tickets);
  if (!hydrated || sync.isFetching) {
    return (
      <View className="p-4">
        <SkeletonRows count={2} />
      </View>
    );
  }
  if (!signedIn) {
    return <SignInPrompt icon="ticket-outline" title={t('signInTitle')} hint={t('noneHint')} />;
  }
  return sync.error ? <ErrorState error={sync.error} onRetry={() => void sync.refetch()} /> : empty;
}
