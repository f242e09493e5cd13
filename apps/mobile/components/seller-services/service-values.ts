import type { NewService, Service } from '@city-market/core/api/bookings';
import type { CountryCode } from '@city-market/core/countries';
import { limits } from '@city-market/core/limits';
import { parseWholeNumber } from '@city-market/core/numbers';
import type { ServiceType } from '@city-market/core/service-types';
import { fitsOneSlot, serviceLimits, weekdays, type WeeklyHours } from '@city-market/core/slots';
import type { Day } from '@city-market/core/zoned-time';
import { mixed, object, type AnyObjectSchema } from 'yup';
import type { Rules } from '@/components/ui/form/rules';
import { amountOf, amountText, wholeOf } from '@/components/ui/form/values';

export interface ServiceValues {
  title: string;
  description: string;
  photos: string[];
  type: ServiceType | '';
  atHome: boolean;
  priceMinor: string;
  durationMin: string;
  capacity: string;
  hours: WeeklyHours;
  closedDates: Day[];
}

export const usualHours: [string, string] = ['09:00', '18:00'];

export const blankService: ServiceValues = {
  title: '',
  description: '',
  photos: [],
  type: '',
  atHome: false,
  priceMinor: '',
  durationMin: '60',
  capacity: '1',
  hours: Object.fromEntries(
    weekdays.filter((day) => day !== 'fri').map((day) => [day, usualHours]),
  ),
  closedDates: [],
};

export function serviceValues(service: Service): ServiceValues {
  const { title, description, photos, type, atHome, hours, closedDates } = service;
  return {
    ...{ title, description, photos, type, atHome, hours, closedDates },
    priceMinor: amountText(service.priceMinor, service.country),
    durationMin: String(service.durationMin),
    capacity: String(service.capacity),
  };
}

export function serviceBody(values: ServiceValues, country: CountryCode): NewService {
  return {
    ...values,
    type: values.type || 'other',
    priceMinor: amountOf(values.priceMinor, country),
    durationMin: wholeOf(values.durationMin),
    capacity: wholeOf(values.capacity),
  };
}

export function serviceSchema(
  rules: Rules,
  country: CountryCode,
  noSlotFits: string,
): AnyObjectSchema {
  const { minDurationMin, maxDurationMin } = serviceLimits;
  return object({
    title: rules.text({ max: limits.titleLength }),
    description: rules.text({ max: limits.descriptionLength, optional: true }),
    type: rules.choice(),
    priceMinor: rules.amount({ country }),
    durationMin: rules.whole({ min: minDurationMin, max: maxDurationMin }),
    capacity: rules.whole({ min: 1, max: serviceLimits.capacity }),
    hours: mixed<WeeklyHours>().test('fits', noSlotFits, (hours = {}, { parent }) => {
      const duration = parseWholeNumber((parent as Partial<ServiceValues>).durationMin ?? '');
      return fitsOneSlot(hours, duration.ok ? duration.value : minDurationMin);
    }),
  });
}
