import type { CountryCode } from '@city-market/core/countries';
import { parseEmail } from '@city-market/core/email';
import { describeProblem, type FieldProblem } from '@city-market/core/field-problems';
import { limits } from '@city-market/core/limits';
import { formatMoney, parseAmount } from '@city-market/core/money';
import { formatNumber, parseWholeNumber } from '@city-market/core/numbers';
import { cleanTyped, type Parsed } from '@city-market/core/parsed';
import { string, type StringSchema } from 'yup';
import { useCountry, useLanguage } from '@/stores/preferences';
import { isBlank } from './values';

interface Optional {
  optional?: boolean;
}

interface Bounds extends Optional {
  min?: number;
  max?: number;
}

export interface Rules {
  problem: (problem: FieldProblem, limit?: number | string) => string;
  text: (options: Bounds & { max: number }) => StringSchema;
  amount: (
    options?: Optional & { country?: CountryCode; allowZero?: boolean; max?: number },
  ) => StringSchema;
  whole: (options?: Bounds) => StringSchema;
  /** Checks the shape only. The server knows each country's numbers and answers beside the field. */
  phone: (options?: Optional & { country?: CountryCode }) => StringSchema;
  email: () => StringSchema;
  choice: () => StringSchema;
}

/** Rules for what people type, on the parsers and wording that the server uses. */
export function useRules(): Rules {
  const language = useLanguage();
  const ownCountry = useCountry();
  const problem: Rules['problem'] = (name, limit) =>
    describeProblem(name, language, typeof limit === 'number' ? formatNumber(limit) : limit);

  function rule({ optional }: Optional, check: (text: string) => string | undefined): StringSchema {
    return string().test((text = '', context) => {
      if (isBlank(text) && optional) return true;
      const message = isBlank(text) ? problem('required') : check(text);
      return message === undefined || context.createError({ message });
    });
  }

  function refusal(parsed: Parsed<unknown>): string | undefined {
    return parsed.ok ? undefined : problem(parsed.problem, parsed.limit);
  }

  return {
    problem,
    text: ({ min = 0, max, ...options }) =>
      rule(options, (text) => {
        const { length } = text.trim();
        if (length < min) return problem('too_short', min);
        return length > max ? problem('too_long', max) : undefined;
      }),
    amount: ({ country = ownCountry, max = limits.priceMinor, allowZero, ...options } = {}) =>
      rule(options, (text) => {
        const parsed = parseAmount(text, country);
        if (!parsed.ok) return refusal(parsed);
        if (parsed.value === 0 && !allowZero) return problem('not_positive');
        return parsed.value > max
          ? problem('too_big', formatMoney(max, country, language))
          : undefined;
      }),
    whole: ({ min = 0, max = Infinity, ...options } = {}) =>
      rule(options, (text) => {
        const parsed = parseWholeNumber(text);
        if (!parsed.ok) return refusal(parsed);
        if (parsed.value < min) return problem('too_small', min);
        return parsed.value > max ? problem('too_big', max) : undefined;
      }),
    phone: (options = {}) =>
      rule(options, (text) =>
        /(\d\D*){7}/.test(cleanTyped(text)) ? undefined : problem('bad_phone'),
      ),
    email: () => rule({}, (text) => refusal(parseEmail(text))),
    choice: () => rule({}, () => undefined),
  };
}
