import { expect, test } from 'vitest';
import { effectivePrice, isValidSale, percentOff, stockLevel } from './products';

test('the effective price is the sale price when there is one', () => {
  expect(effectivePrice({ priceMinor: 35_000, salePriceMinor: 28_000 })).toBe(28_000);
  expect(effectivePrice({ priceMinor: 35_000, salePriceMinor: null })).toBe(35_000);
});

test.each([
  [null, true],
  [1, true],
  [999, true],
  [0, false],
  [1_000, false],
  [1_001, false],
])('a sale price of %s against 1000 is valid: %s', (salePriceMinor, valid) => {
  expect(isValidSale({ priceMinor: 1_000, salePriceMinor })).toBe(valid);
});

test('the percentage off never overstates the saving', () => {
  expect(percentOff({ priceMinor: 35_000, salePriceMinor: 28_000 })).toBe(20);
  expect(percentOff({ priceMinor: 1_000, salePriceMinor: 1 })).toBe(99);
  expect(percentOff({ priceMinor: 1_000, salePriceMinor: 999 })).toBe(0);
  expect(percentOff({ priceMinor: 1_000 })).toBe(0);
});

test('stock is low from five down', () => {
  expect([0, 1, 5, 6].map(stockLevel)).toEqual(['sold_out', 'low', 'low', 'plenty']);
});
