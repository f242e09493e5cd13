import { countries } from '@city-market/core/countries';
import { minuteMs, wallClock, type Day } from '@city-market/core/zoned-time';
import { useCountry } from '@/stores/preferences';
import { useServerNow } from './server-now';

export function useTimeZone(): string {
  return countries[useCountry()].timeZone;
}

/** Today in the country, by the server's clock. */
export function useToday(): Day {
  return wallClock(new Date(useServerNow(minuteMs)), useTimeZone()).day;
}
