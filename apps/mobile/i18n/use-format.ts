import { useMemo } from 'react';
import { useCountry, useLanguage } from '@/stores/preferences';
import { formatter, type Formatter } from './formatter';

export function useFormat(): Formatter {
  const language = useLanguage();
  const country = useCountry();
  return useMemo(() => formatter(language, country), [language, country]);
}
