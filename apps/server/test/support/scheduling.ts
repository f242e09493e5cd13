import type { NewService, Service } from '@city-market/core/api/bookings';
import type { CartItem } from '@city-market/core/api/checkout';
import type { RequestOf } from '@city-market/core/api/contract';
import type { CityEvent } from '@city-market/core/api/events';
import { weekdays, type WeeklyHours } from '@city-market/core/slots';
import type { Client } from './client';

export function everyDay(open: string, close: string): WeeklyHours {
  return Object.fromEntries(weekdays.map((day) => [day, [open, close]]));
}

export async function inHours(client: Client, hours: number) {
  return new Date((await client.now()).getTime() + hours * 3_600_000).toISOString();
}

/** A day whose slots are all still to come, in every country. */
export async function comingDay(client: Client) {
  return (await inHours(client, 72)).slice(0, 10);
}

/** One place an hour, from 10:00 to 13:00 every day. */
export function makeService(seller: Client, fields: Partial<NewService> = {}) {
  const usual = { title: 'Haircut', durationMin: 60, priceMinor: 10_000, capacity: 1 };
  const body: NewService = {
    ...usual,
    type: 'salon',
    hours: everyDay('10:00', '13:00'),
    ...fields,
  };
  return seller.call('POST /seller/services', { body });
}

export async function freeSlots(client: Client, { id, country }: Service, date: string) {
  const query = { country, date };
  return (await client.call('GET /services/:id/slots', { params: { id }, query })).items;
}

export function slotLine(service: { id: string }, slot: { id: string }): CartItem {
  return { kind: 'service', refId: service.id, slotId: slot.id, qty: 1 };
}

/** Ten seats in Amman, three days from now. */
export async function makeEvent(
  seller: Client,
  fields: Partial<RequestOf<'POST /seller/events'>['body']> = {},
) {
  const usual = { title: 'Oud night', venue: 'Odeon', lat: 31.95, lng: 35.94 };
  const ticketTypes = [{ name: 'Stalls', priceMinor: 10_000, quantity: 10 }];
  const body = { ...usual, ticketTypes, startsAt: await inHours(seller, 72), ...fields };
  return seller.call('POST /seller/events', { body });
}

/** Seats of the event's first ticket type. */
export function seatLine(event: CityEvent, qty = 1): CartItem {
  return { kind: 'ticket', refId: event.ticketTypes[0]?.id ?? '', qty };
}

export async function ticketsOf(shopper: Client, order: { id: string }) {
  return (await shopper.call('GET /tickets', { query: { orderId: order.id } })).items;
}
