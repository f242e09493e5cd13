import type { CartItem } from '@city-market/core/api/checkout';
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

export type CheckoutParams = Partial<
  Record<'serviceId' | 'slotId' | 'start' | 'eventId' | 'seats', string>
>;

/** Reads what `checkoutLink` wrote. Null means the cart. The server checks the rest. */
export function reservationIn(params: CheckoutParams): Reservation | null {
  const { serviceId, slotId = '', start = '', eventId, seats = '' } = params;
  if (serviceId) return { kind: 'booking', serviceId, slotId, start };
  if (!eventId) return null;
  const pairs = seats.split('.').map((pair) => pair.split('_'));
  const quantities = Object.fromEntries(pairs.map(([id = '', qty]) => [id, Number(qty)]));
  return { kind: 'tickets', eventId, quantities };
}

export function reservedItems(reservation: Reservation): CartItem[] {
  if (reservation.kind === 'booking') {
    return [{ kind: 'service', refId: reservation.serviceId, slotId: reservation.slotId, qty: 1 }];
  }
  return Object.entries(reservation.quantities).map(([refId, qty]) => ({
    kind: 'ticket',
    refId,
    qty,
  }));
}
