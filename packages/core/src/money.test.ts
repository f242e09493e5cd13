import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { countryCodes } from './countries';
import { languages } from './language';
import { limits } from './limits';
import { amountAsTyped, formatMoney, parseAmount } from './money';
import { parseWholeNumber } from './numbers';

const plain = (text: string) => text.replace(/\u00a0/g, ' ');

describe('formatMoney', () => {
  it.each([
    [7500, 'JOD', 'en', '7.500 JOD'],
    [7500, 'EGP', 'en', '75.00 EGP'],
    [7500, 'JO', 'ar', '7.500 د.أ'],
    [5, 'JO', 'en', '0.005 JOD'],
    [123_456_750, 'DZ', 'en', '1,234,567.50 DZD'],
    [-250, 'EG', 'en', '-2.50 EGP'],
    [-250, 'EG', 'ar', '\u200e-2.50 ج.م'],
  ] as const)('writes %i %s in %s as %s', (minor, denomination, language, text) => {
    expect(plain(formatMoney(minor, denomination, language))).toBe(text);
  });
});

describe('parseAmount', () => {
  it.each([
    ['19.99', 'EG', 1999],
    ['1250,50', 'DZ', 125_050],
    ['١٢٫٥', 'JO', 12_500],
    ['۱۲.۵', 'JO', 12_500],
    ['١٢،٥', 'JO', 12_500],
    ['1.250', 'JO', 1250],
    ['١٫٢٥٠', 'JO', 1250],
    ['0,250', 'JO', 250],
    ['1250,500', 'JO', 1_250_500],
    ['١٬٢٥٠', 'EG', 125_000],
    ['1,250.50', 'EG', 125_050],
    ['12.345,50', 'DZ', 1_234_550],
    ['12 345', 'DZ', 1_234_500],
    ['1,250,000', 'DZ', 125_000_000],
    ['.5', 'EG', 50],
    ['7.', 'EG', 700],
    ['\u200f 7.5 jod ', 'JO', 7500],
  ] as const)('reads %s in %s as %i', (typed, country, value) => {
    expect(parseAmount(typed, country)).toEqual({ ok: true, value });
  });

  it.each([
    ['1,250', 'JO', 'ambiguous_amount'],
    ['1,250', 'EG', 'ambiguous_amount'],
    ['1.250', 'EG', 'ambiguous_amount'],
    ['1.000', 'DZ', 'ambiguous_amount'],
    ['1.2345', 'JO', 'too_many_decimals'],
    ['0.005', 'EG', 'too_many_decimals'],
    ['  ', 'JO', 'required'],
    ['-5', 'JO', 'too_small'],
    ['1e3', 'JO', 'not_a_number'],
    ['1,2,3', 'JO', 'not_a_number'],
    ['1 2', 'JO', 'not_a_number'],
    ['.', 'JO', 'not_a_number'],
    ['5 EGP', 'JO', 'not_a_number'],
    ['9'.repeat(20), 'JO', 'invalid'],
  ] as const)('refuses %s in %s as %s', (typed, country, problem) => {
    expect(parseAmount(typed, country)).toMatchObject({ ok: false, problem });
  });

  it('reads back whatever the app writes', () => {
    const minor = fc.integer({ min: 0, max: limits.priceMinor });
    const property = fc.property(
      minor,
      fc.constantFrom(...countryCodes),
      fc.constantFrom(...languages),
      (value, country, language) => {
        expect(parseAmount(amountAsTyped(value, country), country)).toEqual({ ok: true, value });
        expect(parseAmount(formatMoney(value, country, language), country)).toEqual({
          ok: true,
          value,
        });
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('parseWholeNumber', () => {
  it.each([
    ['٢٥', 25],
    ['1,000', 1000],
    ['١٬٠٠٠', 1000],
    ['1.000.000', 1_000_000],
    ['5.0', 5],
    ['007', 7],
  ])('reads %s as %i', (typed, value) => {
    expect(parseWholeNumber(typed)).toEqual({ ok: true, value });
  });

  it.each(['2.5', '2,5', '1.000'])('does not guess at %s', (typed) => {
    expect(parseWholeNumber(typed)).toMatchObject({ ok: false, problem: 'not_whole' });
  });
});
