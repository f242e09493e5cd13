import type { CountryCode } from '@city-market/core/countries';
import { describeProblem } from '@city-market/core/field-problems';
import type { Language } from '@city-market/core/language';
import { limits } from '@city-market/core/limits';
import { amountAsTyped, parseAmount } from '@city-market/core/money';
import { useState } from 'react';
import { useCountry, useLanguage } from '@/stores/preferences';
import { isPriceReversed, type FilterChange, type Filters } from './filters';
import type { Handle } from './price-scale';

type ByHandle = Partial<Record<Handle, string>>;

/** The filters while a sheet is open. Nothing reaches the list until they are applied. */
export interface Draft {
  filters: Filters;
  change: (change: FilterChange) => void;
  /** A price bound, exactly as it was typed. */
  boundText: (handle: Handle) => string;
  typeBound: (handle: Handle, text: string) => void;
  boundErrors: ByHandle;
  valid: boolean;
}

function readBound(
  text: string,
  country: CountryCode,
  language: Language,
): { value?: number; error?: string } {
  const parsed = parseAmount(text, country);
  if (parsed.ok) return { value: Math.min(parsed.value, limits.priceMinor) };
  if (parsed.problem === 'required') return {};
  return { error: describeProblem(parsed.problem, language, parsed.limit) };
}

export function useDraft(initial: Filters): Draft {
  const country = useCountry();
  const language = useLanguage();
  const [filters, setFilters] = useState(initial);
  const [typed, setTyped] = useState<ByHandle>({});

  const boundText = (handle: Handle): string => {
    const price = filters[handle];
    return typed[handle] ?? (price === undefined ? '' : amountAsTyped(price, country));
  };
  const boundErrors = {
    min: readBound(boundText('min'), country, language).error,
    max: readBound(boundText('max'), country, language).error,
  };
  return {
    filters,
    change: (change) => {
      setFilters((current) => ({ ...current, ...change }));
      if ('min' in change) setTyped({});
    },
    boundText,
    typeBound: (handle, text) => {
      setTyped((current) => ({ ...current, [handle]: text }));
      setFilters((current) => ({ ...current, [handle]: readBound(text, country, language).value }));
    },
    boundErrors,
    valid: !boundErrors.min && !boundErrors.max && !isPriceReversed(filters),
  };
}
