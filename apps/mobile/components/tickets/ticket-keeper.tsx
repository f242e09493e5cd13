import { useEffect } from 'react';
import { useTicketSync } from '@/hooks/tickets';
import { keepShellOffline } from '@/services/offline-shell';

/** Saves tickets, and the app that shows them, without anyone having to open one. */
export function TicketKeeper(): null {
  useTicketSync();
  useEffect(keepShellOffline, []);
  return null;
}
