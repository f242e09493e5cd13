import type { Ticket } from '@city-market/core/api/events';
import { personalStore } from './personal';

/** Apart from the saved pages, so that neither eviction nor an expired session loses a ticket. */
export const useSavedTickets = personalStore<{ tickets: Ticket[] }>('tickets', { tickets: [] });
