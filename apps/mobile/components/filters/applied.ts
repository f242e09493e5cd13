import type { WayOut } from '@city-market/core/api/catalogue';
import { cityName } from '@city-market/core/cities';
import type { Language } from '@city-market/core/language';
import { chosenShelves, conditions, isCategory, shelfName } from '@city-market/core/taxonomy';
import type { CountryCode } from '@city-market/core/countries';
import { amountAsTyped, currencySymbol } from '@city-market/core/money';
import { formatNumber } from '@city-market/core/numbers';
import { filterMessages } from '@/i18n/messages/filters';
import { translator } from '@/i18n/translator';
import { hasPrice, toggleCategory, toggled, type FilterChange, type Filters } from './filters';

export interface AppliedFilter {
  /** The filter it is a value of. */
  filter: WayOut['drop'];
  label: string;
  removal: FilterChange;
}

/** `1,250` or `12.5`: a bound is a round figure, and reads better without its zeros. */
function shortAmount(minor: number, country: CountryCode): string {
  const [whole, ...fraction] = amountAsTyped(minor, country).split('.');
  return [formatNumber(Number(whole)), ...fraction].join('.');
}

export function priceRangeLabel(
  { min, max }: Pick<Filters, 'min' | 'max'>,
  country: CountryCode,
  language: Language,
): string {
  const t = translator(filterMessages, language);
  const currency = currencySymbol(country, language);
  const from = shortAmount(min ?? 0, country);
  if (max === undefined) return t('priceFrom', { from, currency });
  const to = shortAmount(max, country);
  return min ? t('priceBetween', { from, to, currency }) : t('priceUpTo', { to, currency });
}

/** Each choice the shopper has made, worded, with the change that undoes it. */
export function appliedFilters(
  filters: Filters,
  country: CountryCode,
  language: Language,
): AppliedFilter[] {
  const t = translator(filterMessages, language);
  const applied: AppliedFilter[] = [];
  const add = (filter: AppliedFilter['filter'], label: string, removal: FilterChange): void => {
    applied.push({ filter, label, removal });
  };
  for (const shelf of chosenShelves(filters.category, filters.subcategory)) {
    const removal = isCategory(shelf)
      ? toggleCategory(filters, shelf)
      : { subcategory: toggled(filters.subcategory, shelf) };
    add(isCategory(shelf) ? 'category' : 'subcategory', shelfName(shelf)[language], removal);
  }
  for (const id of filters.condition) {
    add('condition', conditions[id].name[language], { condition: toggled(filters.condition, id) });
  }
  if (hasPrice(filters)) {
    add('price', priceRangeLabel(filters, country, language), { min: undefined, max: undefined });
  }
  if (filters.onSale) add('onSale', t('onSale'), { onSale: false });
  if (filters.city) add('city', cityName(filters.city, language), { city: undefined });
  if (filters.includeSoldOut) add('soldOut', t('soldOutToo'), { includeSoldOut: false });
  return applied;
}
