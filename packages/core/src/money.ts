import { countries, type Country, type CountryCode, type CurrencyCode } from './countries';
import type { Language } from './language';
import { formatNumber, parseDecimal } from './numbers';
import { cleanTyped, type Parsed } from './parsed';

/** Money belongs to a country, which its currency names just as well. */
export type Denomination = CountryCode | CurrencyCode;

const byDenomination = Object.fromEntries(
  Object.entries(countries).flatMap(([code, country]) => [
    [code, country],
    [country.currency, country],
  ]),
) as Record<Denomination, Country>;

const noBreakSpace = '\u00a0';
const leftToRightMark = '\u200e';

function splitUnits(minor: number, denomination: Denomination): [string, string] {
  const { minorDigits } = byDenomination[denomination];
  const digits = String(Math.abs(minor)).padStart(minorDigits + 1, '0');
  return [digits.slice(0, -minorDigits), digits.slice(-minorDigits)];
}

export function currencySymbol(denomination: Denomination, language: Language): string {
  return byDenomination[denomination].currencySymbol[language];
}

/** `1,250.500`: the figure alone. */
export function formatAmount(minor: number, denomination: Denomination): string {
  const [whole, fraction] = splitUnits(minor, denomination);
  return `${minor < 0 ? '-' : ''}${formatNumber(Number(whole))}.${fraction}`;
}

/** `7.500 JOD` or `7.500 د.أ`. The mark keeps a minus sign beside its digits in Arabic text. */
export function formatMoney(minor: number, denomination: Denomination, language: Language): string {
  const mark = minor < 0 && language === 'ar' ? leftToRightMark : '';
  const symbol = currencySymbol(denomination, language);
  return `${mark}${formatAmount(minor, denomination)}${noBreakSpace}${symbol}`;
}

/** `12.5` or `1250`: what a field starts with, which `parseAmount` reads back unchanged. */
export function amountAsTyped(minor: number, denomination: Denomination): string {
  const [whole, fraction] = splitUnits(minor, denomination);
  const decimals = fraction.replace(/0+$/, '');
  return decimals ? `${whole}.${decimals}` : whole;
}

/** Reads a typed or pasted amount as minor units. */
export function parseAmount(typed: string, denomination: Denomination): Parsed<number> {
  const { currencySymbol: symbol, minorDigits } = byDenomination[denomination];
  const figure = cleanTyped(typed).toUpperCase().replace(symbol.en, '').replace(symbol.ar, '');
  return parseDecimal(figure, minorDigits);
}
