import { z } from 'zod';
import { limits } from '../limits';
import { eventLimits } from '../tickets';
import {
  country,
  countryQuery,
  id,
  idParams,
  instant,
  latitude,
  longitude,
  optionalText,
  pageOf,
  pageQuery,
  priceMinor,
  text,
} from './fields';
import { listing, listingFields } from './listings';
import type { Contract, Held, Wire } from './route';

const ticketType = z.object({
  id,
  eventId: id,
  name: z.string(),
  priceMinor: z.int(),
  quantity: z.int(),
  /** Includes seats held for a payment that is under way. */
  sold: z.int(),
  remaining: z.int(),
});
export type TicketType = Wire<typeof ticketType>;

const event = listing.extend({
  venue: z.string(),
  lat: latitude,
  lng: longitude,
  startsAt: instant,
  status: z.enum(['upcoming', 'started', 'cancelled']),
  ticketTypes: z.array(ticketType),
});
export type CityEvent = Wire<typeof event>;
export type HeldEvent = Held<typeof event>;

const nearbyEvent = event.extend({ distanceKm: z.number().nullable() });
export type NearbyEvent = Wire<typeof nearbyEvent>;

const newTicketType = z.object({
  name: text(limits.nameLength),
  priceMinor,
  quantity: z.int().min(1).max(eventLimits.seats),
});

const eventFields = {
  ...listingFields,
  venue: text(limits.titleLength),
  lat: latitude,
  lng: longitude,
  startsAt: instant,
};

const newEvent = z
  .object({
    ...eventFields,
    ticketTypes: z.array(newTicketType).min(1).max(eventLimits.ticketTypes),
  })
  .partial({ description: true, photos: true });
export type NewEvent = Held<typeof newEvent>;

const eventChanges = z
  .object({
    ...eventFields,
    /** The whole list: a type with an `id` is kept, one without is added, one left out is removed. */
    ticketTypes: z
      .array(newTicketType.extend({ id: id.optional() }))
      .min(1)
      .max(eventLimits.ticketTypes),
  })
  .partial();
export type EventChanges = Held<typeof eventChanges>;

/** Holds everything the ticket view shows, so that a saved copy works offline. */
const ticket = z.object({
  id,
  orderId: id,
  ticketTypeId: id,
  typeName: z.string(),
  code: z.string(),
  issuedAt: instant,
  usedAt: instant.nullable(),
  eventId: id,
  event: z.object({ title: z.string(), venue: z.string(), startsAt: instant, country }),
});
export type Ticket = Wire<typeof ticket>;
export type HeldTicket = Held<typeof ticket>;

const eventQuery = z.object({
  ...countryQuery.shape,
  ...pageQuery.shape,
  lat: z.coerce.number<number>().pipe(latitude).optional(),
  lng: z.coerce.number<number>().pipe(longitude).optional(),
  sellerId: id.optional(),
  q: optionalText(limits.searchLength).optional(),
});
export type EventQuery = Held<typeof eventQuery>;

const ticketQuery = pageQuery.extend({ orderId: id.optional(), eventsAfter: instant.optional() });
export type TicketQuery = Held<typeof ticketQuery>;

export const eventsContract = {
  'GET /events': {
    access: 'public',
    summary: "A country's upcoming events: nearest to `lat` and `lng` first, or else soonest first",
    query: eventQuery,
    reply: pageOf(nearbyEvent),
  },
  'GET /events/:id': {
    access: 'public',
    summary: 'An event. A past, cancelled or deleted one still answers',
    params: idParams,
    query: countryQuery,
    reply: event,
  },
  'GET /tickets': {
    access: 'user',
    summary: "The caller's tickets, newest first, without those that were refunded",
    query: ticketQuery,
    reply: pageOf(ticket),
  },
  'GET /seller/events': {
    access: 'seller',
    summary: "The caller's own events. One is past a day after its start, or once cancelled",
    query: pageQuery.extend({ when: z.enum(['current', 'past']).default('current') }),
    reply: pageOf(event),
  },
  'GET /seller/events/:id': {
    access: 'seller',
    summary: "One of the caller's own events, with its count at the door",
    params: idParams,
    reply: event.extend({ issued: z.int(), checkedIn: z.int() }),
  },
  'POST /seller/events': {
    access: 'seller',
    summary: 'Lists an event with its ticket types',
    body: newEvent,
    reply: event,
  },
  'PATCH /seller/events/:id': {
    access: 'seller',
    summary: 'Changes the fields that are sent. Orders follow a new start',
    params: idParams,
    body: eventChanges,
    reply: event,
  },
  'POST /seller/events/:id/cancel': {
    access: 'seller',
    summary: 'Cancels an event and refunds every order, points included',
    params: idParams,
    reply: event,
  },
  'DELETE /seller/events/:id': {
    access: 'seller',
    summary: 'Deletes an event. A current one with sales has to be cancelled first',
    params: idParams,
    reply: event,
  },
  'POST /seller/check-ins': {
    access: 'seller',
    summary: 'Admits a ticket once, or answers 409 with the reason',
    body: z.object({ eventId: id, code: text(eventLimits.typedCodeLength) }),
    reply: ticket.extend({ holderName: z.string() }),
  },
} satisfies Contract;
