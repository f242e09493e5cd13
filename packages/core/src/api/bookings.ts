import { z } from 'zod';
import { limits } from '../limits';
import { serviceTypes } from '../service-types';
import { serviceLimits, weekdays } from '../slots';
import {
  countryQuery,
  id,
  idParams,
  instant,
  optionalText,
  pageOf,
  pageQuery,
  priceMinor,
  problem,
} from './fields';
import { listing, listingFields } from './listings';
import type { Contract, Held, Wire } from './route';

const day = z.iso
  .date()
  .refine(
    (date) => date >= serviceLimits.firstDay && date <= serviceLimits.lastDay,
    problem('invalid'),
  );
const openingTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, problem('bad_time'));
const closingTime = z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/, problem('bad_time'));
const hours = z.partialRecord(z.enum(weekdays), z.tuple([openingTime, closingTime]));

const service = listing.extend({
  type: z.enum(serviceTypes),
  durationMin: z.int(),
  priceMinor: z.int(),
  /** How many customers can be served at once. */
  capacity: z.int(),
  hours,
  closedDates: z.array(day),
  /** Done at the shopper's address, which checkout then asks for. */
  atHome: z.boolean(),
});
export type Service = Wire<typeof service>;
export type HeldService = Held<typeof service>;

const serviceChanges = z
  .object({
    ...listingFields,
    type: z.enum(serviceTypes),
    durationMin: z.int().min(serviceLimits.minDurationMin).max(serviceLimits.maxDurationMin),
    priceMinor,
    capacity: z.int().min(1).max(serviceLimits.capacity),
    hours,
    closedDates: z.array(day).max(serviceLimits.closedDates),
    atHome: z.boolean(),
  })
  .partial();
export type ServiceChanges = Held<typeof serviceChanges>;

const newService = serviceChanges.required({
  title: true,
  type: true,
  durationMin: true,
  priceMinor: true,
  capacity: true,
  hours: true,
});
export type NewService = Held<typeof newService>;

const slot = z.object({ id, start: instant, end: instant });
export type Slot = Wire<typeof slot>;

const calendarDay = z.object({ date: z.iso.date(), open: z.boolean(), slots: z.array(slot) });
export type CalendarDay = Wire<typeof calendarDay>;

const serviceQuery = z.object({
  ...countryQuery.shape,
  ...pageQuery.shape,
  type: z.enum(serviceTypes).optional(),
  sellerId: id.optional(),
  city: optionalText(limits.nameLength).optional(),
  q: optionalText(limits.searchLength).optional(),
});
export type ServiceQuery = Held<typeof serviceQuery>;

export const bookingsContract = {
  'GET /services': {
    access: 'public',
    summary: "A country's services, newest first",
    query: serviceQuery,
    reply: pageOf(service),
  },
  'GET /services/:id': {
    access: 'public',
    summary: 'A service. A deleted one still answers, with `active` false',
    params: idParams,
    query: countryQuery,
    reply: service,
  },
  'GET /services/:id/slots': {
    access: 'public',
    summary: "The free slots of the opening that begins on `date`, the seller's day",
    params: idParams,
    query: countryQuery.extend({ date: day }),
    reply: z.object({ items: z.array(slot) }),
  },
  'GET /services/:id/calendar': {
    access: 'public',
    summary: 'Free slots day by day, starting at `from` or at the first day that can be booked',
    params: idParams,
    query: countryQuery.extend({
      from: day.optional(),
      days: z.coerce.number<number>().int().min(1).max(serviceLimits.calendarDays).default(14),
    }),
    reply: z.object({ items: z.array(calendarDay) }),
  },
  'GET /seller/services': {
    access: 'seller',
    summary: "The caller's own services, newest first",
    query: pageQuery,
    reply: pageOf(service),
  },
  'GET /seller/services/:id': {
    access: 'seller',
    summary: "One of the caller's own services",
    params: idParams,
    reply: service,
  },
  'POST /seller/services': {
    access: 'seller',
    summary: 'Lists a service. A closing time that is not after the opening falls on the next day',
    body: newService,
    reply: service,
  },
  'PATCH /seller/services/:id': {
    access: 'seller',
    summary: 'Changes the fields that are sent. Existing bookings stay as they are',
    params: idParams,
    body: serviceChanges,
    reply: service,
  },
  'DELETE /seller/services/:id': {
    access: 'seller',
    summary: 'Takes a service off sale. Existing bookings stay as they are',
    params: idParams,
    reply: service,
  },
} satisfies Contract;
