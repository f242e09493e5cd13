import { countries, countryCodes, type CountryCode } from '@city-market/core/countries';
import { languages, type Language } from '@city-market/core/language';
import type { Option } from '@/components/ui/option';
import { languageNames } from '@/i18n/messages/locale';

export const languageOptions: Option<Language>[] = languages.map((value) => ({
  value,
  label: languageNames[value],
}));

export function countryOptions(language: Language): Option<CountryCode>[] {
  return countryCodes.map((value) => ({ value, label: countries[value].name[language] }));
}
