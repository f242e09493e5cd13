import type { Href } from 'expo-router';

/** What a checkout buys when it is not the cart. */
export type Reservation =
  | { kind: 'booking'; serviceId: string; slotId: string; start: string }
  | { kind: 'tickets'; eventId: string; quantities: Record<string, number> };

export function checkoutLink(reservation: Reservation): Href {
  if (reservation.kind === 'booking') {
    const { serviceId, slotId, start } = reservation;
    return { pathname: '/checkout', params: { serviceId, slotId, start } };
  }
  const seats = Object.entries(reservation.quantities)
    .filter(([, qty]) => qty > 0)
    .map(([ticketTypeId, qty]) => `${ticketTypeId}_${qty}`)
    .join('.');
  return { pathname: '/checkout', params: { eventId: reservation.eventId, seats } };
}
