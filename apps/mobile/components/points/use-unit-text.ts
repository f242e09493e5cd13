import { currencySymbol } from '@city-market/core/money';
import { useCountry, useLanguage } from '@/stores/preferences';

/** One dinar or pound. In a sentence about points, `1.000 JOD` would read as a thousand. */
export function useUnitText(): string {
  return `1\u00a0${currencySymbol(useCountry(), useLanguage())}`;
}
