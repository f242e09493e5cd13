import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { countryCodes } from './countries';
import {
  pointsAllowance,
  pointsCap,
  pointsEarnedOn,
  pointsKept,
  pointsMovedByRefund,
  pointsStanding,
  pointsValueMinor,
  splitPoints,
} from './points';

const seeded = { seed: 4, numRuns: 500 };
const anyCountry = fc.constantFrom(...countryCodes);
const anyAmount = fc.oneof(fc.integer({ min: 1, max: 5_000 }), fc.integer({ min: 1, max: 1e14 }));
const sum = (numbers: number[]) => numbers.reduce((a, b) => a + b, 0);

const untouched = { refundedMinor: 0, pointsReturned: 0, pointsReversed: 0 };

describe('value, cap and earning', () => {
  it('values a point at a hundredth of a unit', () => {
    expect(pointsValueMinor(1_000, 'JO')).toBe(10_000);
    expect(pointsValueMinor(1, 'EG')).toBe(1);
    expect(pointsValueMinor(1, 'DZ')).toBe(1);
  });

  it('caps points at half the subtotal, rounded down', () => {
    expect(pointsCap(19_999, 'JO')).toBe(999);
    expect(pointsCap(20_000, 'JO')).toBe(1_000);
    expect(pointsCap(19, 'JO')).toBe(0);
    expect(pointsCap(1_999, 'EG')).toBe(999);
  });

  it('earns a point for each whole unit', () => {
    expect(pointsEarnedOn(12_009, 'JO')).toBe(12);
    expect(pointsEarnedOn(999, 'JO')).toBe(0);
    expect(pointsEarnedOn(999, 'EG')).toBe(9);
  });

  it('says whether the balance or the subtotal is the limit', () => {
    expect(pointsAllowance([20_000], 5_000, 'JO')).toEqual({ max: 1_000, limitedBy: 'subtotal' });
    expect(pointsAllowance([20_000], 300, 'JO')).toEqual({ max: 300, limitedBy: 'balance' });
    expect(pointsAllowance([1_019, 1_019, 20_000], 5_000, 'JO').max).toBe(1_100);
  });

  it('shows a shortfall as owed', () => {
    expect(pointsStanding(-100)).toEqual({ balance: 0, owed: 100 });
    expect(pointsStanding(30)).toEqual({ balance: 30, owed: 0 });
    expect(pointsStanding(0)).toEqual({ balance: 0, owed: 0 });
  });
});

describe('splitting between orders', () => {
  it.each([
    [1_000, [10_000, 10_000, 10_000], [334, 333, 333]],
    [1_100, [1_019, 1_019, 20_000], [50, 50, 1_000]],
    [400, [30_000, 10_000], [300, 100]],
    [1, [10_000, 20_000], [0, 1]],
    [0, [5, 5], [0, 0]],
  ])('%i points over %j gives %j', (points, subtotals, shares) => {
    expect(splitPoints(points, subtotals, 'JO')).toEqual(shares);
  });

  it('refuses more than the orders can hold', () => {
    expect(() => splitPoints(1_101, [1_019, 1_019, 20_000], 'JO')).toThrow(RangeError);
  });

  it('hands out every point and fills no order past its cap', () => {
    const subtotals = fc.array(anyAmount, { minLength: 1, maxLength: 8 });
    fc.assert(
      fc.property(subtotals, anyAmount, anyCountry, (groups, balance, country) => {
        const { max } = pointsAllowance(groups, balance, country);
        const shares = splitPoints(max, groups, country);
        expect(sum(shares)).toBe(max);
        groups.forEach((subtotal, index) => {
          expect(2 * pointsValueMinor(shares[index] ?? NaN, country)).toBeLessThanOrEqual(subtotal);
        });
      }),
      seeded,
    );
  });
});

describe('refunds', () => {
  const paid12 = { ...untouched, country: 'JO', totalMinor: 12_000, pointsUsed: 1_000 } as const;

  it('returns spent points and reverses earned ones in proportion', () => {
    const moves = pointsMovedByRefund({ ...paid12, pointsEarned: 12 }, 6_000);
    expect(moves).toEqual({ returned: 500, reversed: 6 });
  });

  it('reverses nothing before completion, and earns less instead', () => {
    const moves = pointsMovedByRefund({ ...paid12, pointsEarned: 0 }, 6_000);
    expect(moves).toEqual({ returned: 500, reversed: 0 });
    expect(pointsKept({ country: 'JO', totalMinor: 30_000, refundedMinor: 10_000 })).toBe(20);
  });

  it('stays exact where a float would round', () => {
    const totalMinor = 99_899_999_999_999;
    const order = { ...untouched, totalMinor, pointsUsed: totalMinor - 1, pointsEarned: 0 };
    const moves = pointsMovedByRefund({ ...order, country: 'DZ' }, totalMinor - 1);
    expect(moves.returned).toBe(totalMinor - 2);
  });

  it('ends at the same figures however a refund is cut up, and whenever the order completes', () => {
    const parts = fc.array(anyAmount, { minLength: 1, maxLength: 6 });
    const kept = fc.oneof(fc.constant(0), anyAmount);
    fc.assert(
      fc.property(parts, kept, anyAmount, fc.nat(5), anyCountry, (...values) => {
        const [amounts, keptMinor, pointsUsed, completesAt, country] = values;
        const fresh = { ...untouched, country, pointsUsed, totalMinor: sum(amounts) + keptMinor };
        const order = { ...fresh, pointsEarned: 0 };
        amounts.forEach((amountMinor, step) => {
          if (step === completesAt % amounts.length) order.pointsEarned = pointsKept(order);
          const { returned, reversed } = pointsMovedByRefund(order, amountMinor);
          order.refundedMinor += amountMinor;
          order.pointsReturned += returned;
          order.pointsReversed += reversed;
        });

        const pointsEarned = pointsEarnedOn(fresh.totalMinor, country);
        const atOnce = pointsMovedByRefund({ ...fresh, pointsEarned }, sum(amounts));
        expect(order.pointsReturned).toBe(atOnce.returned);
        expect(order.pointsEarned - order.pointsReversed).toBe(pointsEarned - atOnce.reversed);
        if (keptMinor === 0)
          expect(atOnce).toEqual({ returned: pointsUsed, reversed: pointsEarned });
      }),
      seeded,
    );
  });
});
