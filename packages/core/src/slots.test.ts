import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { countries } from './countries';
import {
  firstBookableDay,
  fitsOneSlot,
  openMinutes,
  placesLeft,
  slotStartingAt,
  slotsOn,
  weekdayOf,
  weekdays,
  type OpeningHours,
  type Timetable,
} from './slots';
import { instantAt, minutesOf, shiftDay, timeOf, wallClock } from './zoned-time';

const cairo = 'Africa/Cairo';
const seeded = { seed: 20270430, numRuns: 300 };

function daily(hours: OpeningHours, durationMin: number, timeZone = cairo): Timetable {
  const week = Object.fromEntries(weekdays.map((day) => [day, hours]));
  return { hours: week, closedDates: [], durationMin, timeZone };
}

const startsOf = (timetable: Timetable, day: string) =>
  slotsOn(timetable, day).map((slot) => slot.start.toISOString().slice(5, 16));

const shownStartsOf = (timetable: Timetable, day: string) =>
  slotsOn(timetable, day).map((slot) => timeOf(wallClock(slot.start, timetable.timeZone).minutes));

describe('slots of a day', () => {
  it('step by the duration and end by closing time', () => {
    const timetable = daily(['10:00', '12:30'], 45, 'Asia/Amman');
    expect(startsOf(timetable, '2027-03-01')).toEqual([
      '03-01T07:00',
      '03-01T07:45',
      '03-01T08:30',
    ]);
  });

  it('follow the weekday and the closed dates', () => {
    const timetable = { ...daily(['10:00', '11:00'], 60), closedDates: ['2027-03-14'] };
    timetable.hours = { sun: ['10:00', '11:00'] };
    expect(weekdayOf('2027-03-07')).toBe('sun');
    expect(slotsOn(timetable, '2027-03-07')).toHaveLength(1);
    expect(slotsOn(timetable, '2027-03-08')).toEqual([]);
    expect(slotsOn(timetable, '2027-03-14')).toEqual([]);
  });

  it('run past midnight, and belong to the day that opened', () => {
    const timetable = daily(['22:00', '02:00'], 60, 'Africa/Algiers');
    expect(shownStartsOf(timetable, '2027-03-01')).toEqual(['22:00', '23:00', '00:00', '01:00']);
    expect(firstBookableDay(timetable, new Date('2027-03-01T23:30:00Z'))).toBe('2027-03-01');
    expect(firstBookableDay(timetable, new Date('2027-03-02T00:00:00Z'))).toBe('2027-03-02');
  });

  it('fill the whole day when it closes at its opening time or at 24:00', () => {
    expect(slotsOn(daily(['08:00', '08:00'], 60), '2027-03-01')).toHaveLength(24);
    expect(slotsOn(daily(['00:00', '24:00'], 60), '2027-03-01')).toHaveLength(24);
  });

  it('need one day long enough for the service', () => {
    expect(fitsOneSlot({ sun: ['10:00', '11:00'], mon: ['23:00', '00:30'] }, 90)).toBe(true);
    expect(fitsOneSlot({ sun: ['10:00', '11:00'] }, 61)).toBe(false);
    expect(fitsOneSlot({}, 5)).toBe(false);
  });
});

describe('clock changes in Cairo', () => {
  it('keep a 10:00 opening at 10:00', () => {
    const salon = daily(['10:00', '18:00'], 30);
    expect(startsOf(salon, '2027-04-29')[0]).toBe('04-29T08:00');
    expect(startsOf(salon, '2027-04-30')[0]).toBe('04-30T07:00');
  });

  it('offer nothing in the skipped hour', () => {
    expect(shownStartsOf(daily(['00:00', '02:00'], 30), '2027-04-30')).toEqual(['01:00', '01:30']);
    expect(shownStartsOf(daily(['23:00', '00:30'], 30), '2027-04-29')).toEqual(['23:00', '23:30']);
  });

  it('offer the repeated hour twice', () => {
    const late = daily(['22:00', '00:00'], 60);
    expect(shownStartsOf(late, '2027-10-28')).toEqual(['22:00', '23:00', '23:00']);
  });
});

describe('any timetable', () => {
  const zone = fc.constantFrom(...Object.values(countries).map((country) => country.timeZone));
  const time = fc.integer({ min: 0, max: 1439 }).map(timeOf);
  const day = fc
    .tuple(fc.constantFrom('2027-04-28', '2027-10-26', '2028-02-27'), fc.nat(4))
    .map(([from, days]) => shiftDay(from, days));

  it('gives back-to-back slots within its hours, each found again by its start', () => {
    const duration = fc.integer({ min: 20, max: 300 });
    fc.assert(
      fc.property(zone, day, time, time, duration, (timeZone, date, open, close, durationMin) => {
        const timetable = daily([open, close], durationMin, timeZone);
        const closes = instantAt(date, minutesOf(open) + openMinutes([open, close]), timeZone);
        let next = instantAt(date, minutesOf(open), timeZone).getTime();
        for (const slot of slotsOn(timetable, date)) {
          expect(slot.start.getTime()).toBe(next);
          next += durationMin * 60_000;
          expect(slot.end.getTime()).toBe(next);
          expect(slotStartingAt(timetable, slot.start)).toEqual(slot);
        }
        expect(next).toBeLessThanOrEqual(closes.getTime());
        expect(next + durationMin * 60_000).toBeGreaterThan(closes.getTime());
      }),
      seeded,
    );
  });

  it('turns a wall-clock time into the first instant that reaches it', () => {
    fc.assert(
      fc.property(zone, day, time, (timeZone, date, wanted) => {
        const instant = instantAt(date, minutesOf(wanted), timeZone);
        const shown = (at: number) => new Date(at).toLocaleString('sv', { timeZone }).slice(0, 16);
        expect(shown(instant.getTime()) >= `${date} ${wanted}`).toBe(true);
        expect(shown(instant.getTime() - 60_000) < `${date} ${wanted}`).toBe(true);
        expect(shown(instant.getTime() - 3_600_000) < `${date} ${wanted}`).toBe(true);
      }),
      seeded,
    );
  });
});

describe('places left', () => {
  const period = (from: number, length: number) => ({
    start: new Date(from * 60_000),
    end: new Date((from + length) * 60_000),
  });

  it('counts bookings side by side once, and stacked ones each', () => {
    const first = { ...period(0, 30), booked: 1 };
    expect(placesLeft(2, period(0, 60), [first, { ...period(30, 30), booked: 1 }])).toBe(1);
    expect(placesLeft(2, period(0, 60), [first, { ...period(15, 30), booked: 1 }])).toBe(0);
    expect(placesLeft(1, period(30, 30), [first])).toBe(1);
  });

  it('agrees with counting minute by minute', () => {
    const anyPeriod = fc.tuple(fc.nat(60), fc.integer({ min: 1, max: 40 }));
    const bookings = fc.array(fc.tuple(anyPeriod, fc.integer({ min: 1, max: 3 })));
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 9 }), anyPeriod, bookings, (capacity, slot, held) => {
        const load = Array.from({ length: slot[1] }, (_, offset) => slot[0] + offset).map((at) =>
          held.reduce(
            (sum, [[from, long], n]) => sum + (at >= from && at < from + long ? n : 0),
            0,
          ),
        );
        const rows = held.map(([span, booked]) => ({ ...period(...span), booked }));
        expect(placesLeft(capacity, period(...slot), rows)).toBe(
          Math.max(0, capacity - Math.max(...load)),
        );
      }),
      seeded,
    );
  });
});
