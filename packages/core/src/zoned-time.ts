/** A calendar day, `YYYY-MM-DD`. */
export type Day = string;

export const minuteMs = 60_000;
export const dayMinutes = 24 * 60;
const dayMs = dayMinutes * minuteMs;

const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

/**
 * What the zone's clocks read at an instant, as if that reading were UTC. It is taken from
 * formatted text because Hermes has no `formatToParts` on iOS.
 */
function clockReading(instantMs: number, timeZone: string): number {
  const numbers = formatterFor(timeZone).format(instantMs).match(/\d+/g) ?? [];
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = numbers.map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

function toDay(utcMs: number): Day {
  return new Date(utcMs).toISOString().slice(0, 10);
}

export function shiftDay(day: Day, days: number): Day {
  return toDay(Date.parse(day) + days * dayMs);
}

/** The day, and the minutes since its midnight, that a zone's clocks show at an instant. */
export function wallClock(instant: Date, timeZone: string): { day: Day; minutes: number } {
  const shown = clockReading(instant.getTime(), timeZone);
  return { day: toDay(shown), minutes: (shown % dayMs) / minuteMs };
}

/**
 * The first instant at which a zone's clocks show this time or a later one. So a repeated time
 * means its first pass, and a skipped time means the moment of the jump. `minutes` may pass 24 hours.
 */
export function instantAt(day: Day, minutes: number, timeZone: string): Date {
  const wanted = Date.parse(day) + minutes * minuteMs;
  const offsetsAround = [wanted - dayMs, wanted + dayMs].map(
    (at) => clockReading(at, timeZone) - at,
  );
  let instant = wanted - Math.max(...offsetsAround);
  while (clockReading(instant, timeZone) < wanted) instant += minuteMs;
  return new Date(instant);
}

/** Minutes since midnight of `HH:MM`. */
export function minutesOf(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** `HH:MM` of minutes since midnight. */
export function timeOf(minutes: number): string {
  const twoDigits = (value: number): string => String(value).padStart(2, '0');
  return `${twoDigits(Math.floor(minutes / 60))}:${twoDigits(minutes % 60)}`;
}
