import {
  dayMinutes,
  instantAt,
  minuteMs,
  minutesOf,
  shiftDay,
  wallClock,
  type Day,
} from './zoned-time';

/** In the order of the week in all three countries. */
export const weekdays = ['sat', 'sun', 'mon', 'tue', 'wed', 'thu', 'fri'] as const;
export type Weekday = (typeof weekdays)[number];

/** Opening and closing time, `HH:MM`. A closing time that is not later falls on the next day. */
export type OpeningHours = [open: string, close: string];
export type WeeklyHours = Partial<Record<Weekday, OpeningHours>>;

export const serviceLimits = {
  minDurationMin: 5,
  maxDurationMin: dayMinutes,
  capacity: 1_000,
  closedDates: 366,
  calendarDays: 31,
  firstDay: '2000-01-01',
  lastDay: '2198-12-31',
} as const;

export interface Timetable {
  hours: WeeklyHours;
  closedDates: Day[];
  durationMin: number;
  timeZone: string;
}

export interface Period {
  start: Date;
  end: Date;
}

export interface BookedPeriod extends Period {
  booked: number;
}

export function weekdayOf(day: Day): Weekday {
  return weekdays[(new Date(day).getUTCDay() + 1) % weekdays.length] as Weekday;
}

/** How long the doors stay open by the wall clock. Equal times mean around the clock. */
export function openMinutes([open, close]: OpeningHours): number {
  const difference = minutesOf(close) - minutesOf(open);
  return difference > 0 ? difference : difference + dayMinutes;
}

/** Whether at least one weekday is open long enough for one appointment. */
export function fitsOneSlot(hours: WeeklyHours, durationMin: number): boolean {
  return Object.values(hours).some((day) => openMinutes(day) >= durationMin);
}

/**
 * Every slot of the opening that begins on a day, those past midnight included. They step in
 * elapsed time, so each lasts its full duration across a clock change.
 */
export function slotsOn(timetable: Timetable, day: Day): Period[] {
  const hours = timetable.hours[weekdayOf(day)];
  if (!hours || timetable.closedDates.includes(day)) return [];
  const opening = minutesOf(hours[0]);
  const opens = instantAt(day, opening, timetable.timeZone).getTime();
  const closes = instantAt(day, opening + openMinutes(hours), timetable.timeZone).getTime();
  const step = timetable.durationMin * minuteMs;
  return Array.from({ length: Math.floor((closes - opens) / step) }, (_, index) => ({
    start: new Date(opens + index * step),
    end: new Date(opens + (index + 1) * step),
  }));
}

/** The slot that starts at an instant, if the timetable has one. */
export function slotStartingAt(timetable: Timetable, start: Date): Period | undefined {
  const { day } = wallClock(start, timetable.timeZone);
  return [day, shiftDay(day, -1)]
    .flatMap((opening) => slotsOn(timetable, opening))
    .find((slot) => slot.start.getTime() === start.getTime());
}

/** Today, or yesterday while its opening still has slots to come after midnight. */
export function firstBookableDay(timetable: Timetable, now: Date): Day {
  const today = wallClock(now, timetable.timeZone).day;
  const yesterday = shiftDay(today, -1);
  return slotsOn(timetable, yesterday).some((slot) => slot.start > now) ? yesterday : today;
}

/**
 * The places free throughout a slot. Bookings made under earlier hours or another duration may
 * cover only part of it, so what counts is its busiest moment.
 */
export function placesLeft(capacity: number, slot: Period, bookings: BookedPeriod[]): number {
  const overlapping = bookings.filter(({ start, end }) => start < slot.end && end > slot.start);
  const bookedAt = (moment: Date): number =>
    overlapping
      .filter(({ start, end }) => start <= moment && end > moment)
      .reduce((sum, { booked }) => sum + booked, 0);
  const busiest = Math.max(0, ...overlapping.map(({ start }) => bookedAt(start)));
  return Math.max(0, capacity - busiest);
}
