import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { countries, countryCodes } from './countries';
import { paymentMethods, type PaymentMethod } from './orders';
import { methodOptions } from './payment-methods';
import { allowanceOf, priceBasket, sumOf, type Basket, type BasketGroup } from './pricing';

function group(subtotalMinor: number, terms: Partial<BasketGroup> = {}): BasketGroup {
  return {
    subtotalMinor,
    deliveryFeeMinor: 0,
    freeDeliveryFromMinor: null,
    acceptsTransfer: true,
    ...terms,
  };
}

function basket(groups: BasketGroup[], rest: Partial<Basket> = {}): Basket {
  return {
    country: 'JO',
    kind: 'goods',
    groups,
    pointsBalance: 5_000,
    walletBalanceMinor: 0,
    cardOffered: true,
    ...rest,
  };
}

const inCash = (of: Basket, points = 0) => priceBasket(of, { paymentMethod: 'cash', points });
const obstacle = (of: Basket, method: PaymentMethod, points = 0) =>
  methodOptions(of, points).find((option) => option.method === method)?.obstacle;

describe('pricing', () => {
  it('takes 10 JOD off a subtotal of 20 at the most points', () => {
    const cart = basket([group(20_000)]);
    expect(allowanceOf(cart)).toEqual({ max: 1_000, limitedBy: 'subtotal' });
    expect(inCash(cart, 1_000)).toMatchObject({ pointsValueMinor: 10_000, totalMinor: 10_000 });
  });

  it('never lets points pay for delivery, and earns on the total after points', () => {
    const cart = basket([group(19_999, { deliveryFeeMinor: 2_000 })]);
    expect(allowanceOf(cart).max).toBe(999);
    expect(inCash(cart, 999)).toMatchObject({ totalMinor: 12_009, pointsToEarn: 12 });
    expect(inCash(basket([group(999)])).pointsToEarn).toBe(0);
  });

  it.each([
    [[30_000, 10_000], 400, [300, 100]],
    [[10_000, 10_000, 10_000], 1_000, [334, 333, 333]],
    [[1_019, 1_019, 20_000], 1_100, [50, 50, 1_000]],
  ])('shares points over %j', (subtotals, points, shares) => {
    const { orders } = inCash(basket(subtotals.map((subtotal) => group(subtotal))), points);
    expect(orders.map((order) => order.pointsUsed)).toEqual(shares);
  });

  it('waives the fee from the threshold on, as a discount, whatever points are spent', () => {
    const terms = { deliveryFeeMinor: 2_000, freeDeliveryFromMinor: 25_000 };
    expect(inCash(basket([group(24_999, terms)]))).toMatchObject({ totalMinor: 26_999 });
    expect(inCash(basket([group(25_000, terms)]), 1_000)).toMatchObject({
      deliveryFeeMinor: 2_000,
      discountMinor: 2_000,
      totalMinor: 15_000,
    });
  });

  it('rounds each Algerian card order down to the dinar, and never to zero', () => {
    const cart = basket([group(125_050), group(99)], { country: 'DZ' });
    expect(priceBasket(cart, { paymentMethod: 'card', points: 0 }).orders).toMatchObject([
      { totalMinor: 125_000, discountMinor: 50 },
      { totalMinor: 99, discountMinor: 0 },
    ]);
    expect(obstacle(cart, 'card')).toBe('card_minimum');
    expect(inCash(cart).totalMinor).toBe(125_149);
  });

  it('keeps every order positive and equal to its parts', () => {
    const groups = fc.record({
      subtotalMinor: fc.oneof(fc.integer({ min: 1, max: 300 }), fc.integer({ min: 1, max: 1e9 })),
      deliveryFeeMinor: fc.nat(50_000),
      freeDeliveryFromMinor: fc.option(fc.nat(1e6)),
      acceptsTransfer: fc.boolean(),
    });
    const property = fc.property(
      fc.array(groups, { minLength: 1, maxLength: 6 }),
      fc.constantFrom(...countryCodes),
      fc.constantFrom(...paymentMethods),
      fc.nat(1e9),
      (some, country, paymentMethod, pointsBalance) => {
        const cart = basket(some, { country, pointsBalance });
        const points = allowanceOf(cart).max;
        const { orders, totalMinor } = priceBasket(cart, { paymentMethod, points });
        expect(sumOf(orders, (order) => order.pointsUsed)).toBe(points);
        expect(sumOf(orders, (order) => order.totalMinor)).toBe(totalMinor);
        for (const order of orders) {
          const { subtotalMinor, deliveryFeeMinor, discountMinor, pointsValueMinor } = order;
          expect(order.totalMinor).toBeGreaterThan(0);
          expect(order.totalMinor).toBe(
            subtotalMinor + deliveryFeeMinor - discountMinor - pointsValueMinor,
          );
          expect(pointsValueMinor * 2).toBeLessThanOrEqual(subtotalMinor);
          if (paymentMethod === 'card' && !obstacle(cart, 'card', points)) {
            expect(order.totalMinor % countries[country].card.stepMinor).toBe(0);
          }
        }
      },
    );
    fc.assert(property, { seed: 20270106, numRuns: 500 });
  });
});

describe('payment methods', () => {
  it.each([
    ['JO', 200_000],
    ['EG', 1_000_000],
    ['DZ', 3_000_000],
  ] as const)('allows cash in %s up to and including %i', (country, limit) => {
    expect(obstacle(basket([group(limit)], { country }), 'cash')).toBeNull();
    expect(obstacle(basket([group(limit + 1)], { country }), 'cash')).toBe('cash_limit');
  });

  it('applies the cash limit to each order, after points', () => {
    expect(obstacle(basket([group(150_000), group(150_000)]), 'cash')).toBeNull();
    expect(obstacle(basket([group(210_000)]), 'cash', 1_000)).toBeNull();
  });

  it('takes cash for a booking but not for tickets', () => {
    expect(obstacle(basket([group(5_000)], { kind: 'booking' }), 'cash')).toBeNull();
    expect(obstacle(basket([group(5_000)], { kind: 'tickets' }), 'cash')).toBe('pay_ahead');
  });

  it('needs a wallet that covers the whole checkout', () => {
    const two = [group(6_000), group(7_000)];
    expect(obstacle(basket(two, { walletBalanceMinor: 13_000 }), 'wallet')).toBeNull();
    expect(obstacle(basket(two, { walletBalanceMinor: 12_999 }), 'wallet')).toBe('wallet_balance');
  });

  it('needs an alias from every seller, and a provider for cards', () => {
    const cart = basket([group(1_000), group(1_000, { acceptsTransfer: false })], {
      cardOffered: false,
    });
    expect(obstacle(cart, 'instant_transfer')).toBe('no_alias');
    expect(obstacle(cart, 'card')).toBe('no_card');
  });

  it('takes an Algerian card from 75 dinars a checkout, after rounding', () => {
    const inAlgeria = (...subtotals: number[]) =>
      obstacle(
        basket(
          subtotals.map((subtotal) => group(subtotal)),
          { country: 'DZ' },
        ),
        'card',
      );
    expect(inAlgeria(4_000, 3_500)).toBeNull();
    expect(inAlgeria(3_750, 3_750)).toBe('card_minimum');
  });
});
