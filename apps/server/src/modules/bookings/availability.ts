import type { HeldService } from '@city-market/core/api/bookings';
import { countries } from '@city-market/core/countries';
import {
  placesLeft,
  slotsOn,
  type BookedPeriod,
  type Period,
  type Timetable,
} from '@city-market/core/slots';
import { dayMinutes, minuteMs, type Day } from '@city-market/core/zoned-time';
import { and, eq, gt, lt } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { slotId } from './slot-id';
import { slots, type ServiceRow } from './tables';

export interface Slot extends Period {
  id: string;
}

interface CalendarDay {
  date: Day;
  open: boolean;
  slots: Slot[];
}

export function timetableOf(service: ServiceRow | HeldService): Timetable {
  const { hours, closedDates, durationMin } = service;
  return { hours, closedDates, durationMin, timeZone: countries[service.country].timeZone };
}

export function bookingsDuring(
  db: Database,
  serviceId: string,
  { start, end }: Period,
): Promise<BookedPeriod[]> {
  // No slot is longer than a day, which bounds the index scan on both sides.
  const earliestStart = new Date(start.getTime() - dayMinutes * minuteMs);
  return db
    .select({ start: slots.start, end: slots.end, booked: slots.booked })
    .from(slots)
    .where(
      and(
        eq(slots.serviceId, serviceId),
        gt(slots.start, earliestStart),
        lt(slots.start, end),
        gt(slots.end, start),
        gt(slots.booked, 0),
      ),
    );
}

/** The slots that can still be booked on each of some consecutive days. */
export async function freeSlots(
  db: Database,
  now: Date,
  service: HeldService,
  dates: Day[],
): Promise<CalendarDay[]> {
  const timetable = timetableOf(service);
  const days = dates.map((date) => ({
    date,
    offered: service.active ? slotsOn(timetable, date) : [],
  }));
  const offered = days.flatMap((day) => day.offered);
  const [first, last] = [offered[0], offered.at(-1)];
  const bookings =
    first && last
      ? await bookingsDuring(db, service.id, { start: first.start, end: last.end })
      : [];
  return days.map((day) => ({
    date: day.date,
    open: day.offered.length > 0,
    slots: day.offered
      .filter((slot) => slot.start > now && placesLeft(service.capacity, slot, bookings) > 0)
      .map((slot) => ({ id: slotId(service.id, slot), ...slot })),
  }));
}
