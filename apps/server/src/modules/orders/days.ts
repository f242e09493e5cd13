import { countries, type CountryCode } from '@city-market/core/countries';
import { dayMinutes, instantAt, type Day } from '@city-market/core/zoned-time';

/** From the first day's midnight up to the midnight after the last, by the country's clocks. */
export function spanOfDays(
  first: Day,
  last: Day,
  country: CountryCode,
): { start: Date; end: Date } {
  const { timeZone } = countries[country];
  return { start: instantAt(first, 0, timeZone), end: instantAt(last, dayMinutes, timeZone) };
}
