import type { Ticket } from '@city-market/core/api/events';
import { limits } from '@city-market/core/limits';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { request } from '@/services/api';
import { serverNow } from '@/services/server-clock';
import { useSession, useSignedIn } from '@/stores/session';
import { useSavedTickets } from '@/stores/tickets';

/** Long enough for a festival that runs for weeks after its start. */
const keptAfterStartMs = 30 * 24 * 60 * 60 * 1000;

async function fetchTickets(signal: AbortSignal, cursor?: string): Promise<Ticket[]> {
  const eventsAfter = new Date(serverNow() - keptAfterStartMs).toISOString();
  const query = { eventsAfter, cursor, limit: limits.pageSize };
  const { items, nextCursor } = await request('GET /tickets', { query, signal });
  return nextCursor ? [...items, ...(await fetchTickets(signal, nextCursor))] : items;
}

async function saveTickets({ signal }: { signal: AbortSignal }): Promise<number> {
  const { token } = useSession.getState();
  const tickets = await fetchTickets(signal);
  // An answer that arrives after signing out must not bring the tickets back.
  if (token !== null && token === useSession.getState().token) {
    await useSavedTickets.setState({ tickets });
  }
  return tickets.length;
}

/** Copies the shopper's tickets to the device, whenever the `tickets` root is refreshed. */
export function useTicketSync(): UseQueryResult<number> {
  return useQuery({
    queryKey: ['tickets'],
    queryFn: saveTickets,
    enabled: useSignedIn(),
    refetchOnMount: 'always',
    meta: { persist: false },
  });
}
