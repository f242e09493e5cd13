import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, type ReactNode } from 'react';
import { TicketKeeper } from '@/components/tickets/ticket-keeper';
import { useCheckoutRecovery } from '@/hooks/checkout-recovery';
import { useMe } from '@/hooks/me';
import { watchNetwork } from '@/services/network';
import { watchNotifications } from '@/services/notifications';
import { followChannel } from '@/services/push/live-updates';
import { socketChannel } from '@/services/push/socket-channel';
import { queryClient } from '@/services/query-client';
import { savedPagesOptions } from '@/services/saved-pages';
import { useSession } from '@/stores/session';

function Watchers({ token }: { token: string | null }): null {
  useMe();
  useCheckoutRecovery();
  useEffect(() => watchNetwork(), []);
  useEffect(() => watchNotifications(), []);
  useEffect(() => (token === null ? undefined : followChannel(socketChannel(token))), [token]);
  return null;
}

/** Gives the screens their session, their cache and news from the server. */
export function AppServices({ children }: { children: ReactNode }): ReactNode {
  const { restored, token } = useSession();
  useEffect(() => {
    // Pages emptied by a change of session fill again, now that the screens have caught up with it.
    void queryClient.refetchQueries({
      type: 'active',
      fetchStatus: 'idle',
      predicate: ({ state }) => state.data === undefined,
    });
  }, [token]);
  if (!restored) return null;
  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={savedPagesOptions}>
      <Watchers token={token} />
      <TicketKeeper />
      {children}
    </PersistQueryClientProvider>
  );
}
