import { amountAsTyped, parseAmount, type Denomination } from '@city-market/core/money';
import { parseWholeNumber } from '@city-market/core/numbers';
import { cleanTyped, type Parsed } from '@city-market/core/parsed';

export function isBlank(text: string): boolean {
  return cleanTyped(text) === '';
}

function valueOf(parsed: Parsed<number>): number {
  if (!parsed.ok) throw new Error(`A field was read before its rule passed: ${parsed.problem}`);
  return parsed.value;
}

export function amountOf(text: string, country: Denomination): number {
  return valueOf(parseAmount(text, country));
}

export function wholeOf(text: string): number {
  return valueOf(parseWholeNumber(text));
}

export function optionalAmountOf(text: string, country: Denomination): number | null {
  return isBlank(text) ? null : amountOf(text, country);
}

export function amountText(minor: number | null | undefined, country: Denomination): string {
  return minor === null || minor === undefined ? '' : amountAsTyped(minor, country);
}
