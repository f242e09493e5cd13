import type { CityEvent } from '@city-market/core/api/events';
import { isInCountry } from '@city-market/core/borders';
import { countries, type CountryCode } from '@city-market/core/countries';
import type { Point } from '@city-market/core/distance';
import { limits } from '@city-market/core/limits';
import { eventLimits } from '@city-market/core/tickets';
import { instantAt, minutesOf, timeOf, wallClock, type Day } from '@city-market/core/zoned-time';
import { array, lazy, mixed, object, type AnyObjectSchema } from 'yup';
import type { Rules } from '@/components/ui/form/rules';
import { amountOf, amountText, wholeOf } from '@/components/ui/form/values';
import type { EventBody } from '@/hooks/seller-events';
import { serverNow } from '@/services/server-clock';

export interface TicketTypeValues {
  id?: string;
  sold: number;
  name: string;
  priceMinor: string;
  quantity: string;
}

export interface EventValues {
  title: string;
  description: string;
  photos: string[];
  date: Day;
  time: string;
  venue: string;
  pin: Point | null;
  ticketTypes: TicketTypeValues[];
}

export const blankTicketType: TicketTypeValues = {
  sold: 0,
  name: '',
  priceMinor: '',
  quantity: '',
};

export const blankEvent: EventValues = {
  title: '',
  description: '',
  photos: [],
  date: '',
  time: '19:00',
  venue: '',
  pin: null,
  ticketTypes: [blankTicketType],
};

export function eventValues(event: CityEvent): EventValues {
  const { title, description, photos, venue, lat, lng, country } = event;
  const { day, minutes } = wallClock(new Date(event.startsAt), countries[country].timeZone);
  return {
    title,
    description,
    photos,
    venue,
    date: day,
    time: timeOf(minutes),
    pin: { lat, lng },
    ticketTypes: event.ticketTypes.map(({ id, sold, name, priceMinor, quantity }) => ({
      id,
      sold,
      name,
      priceMinor: amountText(priceMinor, country),
      quantity: String(quantity),
    })),
  };
}

function startOf(date: Day, time: string, country: CountryCode): Date {
  return instantAt(date, minutesOf(time), countries[country].timeZone);
}

export function eventBody(values: EventValues, country: CountryCode): Required<EventBody> {
  const { date, time, pin, ticketTypes, ...fields } = values;
  if (!pin) throw new Error('The pin was read before its rule passed');
  return {
    ...fields,
    lat: pin.lat,
    lng: pin.lng,
    startsAt: startOf(date, time, country).toISOString(),
    ticketTypes: ticketTypes.map(({ id, name, priceMinor, quantity }) => ({
      id,
      name,
      priceMinor: amountOf(priceMinor, country),
      quantity: wholeOf(quantity),
    })),
  };
}

export function eventSchema(rules: Rules, country: CountryCode): AnyObjectSchema {
  const ticketType = lazy(({ sold }: TicketTypeValues) =>
    object({
      name: rules.text({ max: limits.nameLength }),
      priceMinor: rules.amount({ country }),
      quantity: rules.whole({ min: Math.max(1, sold), max: eventLimits.seats }),
    }),
  );
  return object({
    title: rules.text({ max: limits.titleLength }),
    description: rules.text({ max: limits.descriptionLength, optional: true }),
    date: rules.choice(),
    time: rules.choice().test('coming', rules.problem('in_the_past'), (time, { parent }) => {
      const { date } = parent as Partial<EventValues>;
      return !date || !time || startOf(date, time, country).getTime() > serverNow();
    }),
    venue: rules.text({ max: limits.titleLength }),
    pin: mixed<Point>()
      .required(rules.problem('required'))
      .test('inside', rules.problem('outside_country'), (pin) => !pin || isInCountry(pin, country)),
    ticketTypes: array(ticketType),
  });
}
