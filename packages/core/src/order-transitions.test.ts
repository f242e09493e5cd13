import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { nextTimer } from './order-timers';
import { actionsFor, orderRoles, statusAfter } from './order-transitions';
import { orderKinds, orderStatuses, paymentMethods, type OrderFacts } from './orders';
import { arrivalTime, isStale } from './tracking';

const hour = (hours: number) => new Date(Date.UTC(2027, 0, 1) + hours * 3_600_000);

function order(facts: Partial<OrderFacts>): OrderFacts {
  return {
    kind: 'goods',
    status: 'placed',
    paymentMethod: 'cash',
    paidMinor: 0,
    createdAt: hour(0),
    placedAt: hour(0),
    deliveredAt: null,
    startsAt: null,
    endsAt: null,
    transferSentAt: null,
    ...facts,
  };
}

const booking = { kind: 'booking', startsAt: hour(5), endsAt: hour(6) } as const;
const tickets = { kind: 'tickets', startsAt: hour(50) } as const;
const transfer = { paymentMethod: 'instant_transfer' } as const;
const prepaid = { paymentMethod: 'card', paidMinor: 1_000 } as const;

describe('actions', () => {
  it.each([
    [{ status: 'pending_payment' }, [], []],
    [{ status: 'placed' }, ['cancel'], ['accept', 'reject']],
    [{ status: 'accepted' }, [], ['ready', 'reject']],
    [{ status: 'ready' }, [], ['dispatch', 'reject']],
    [{ status: 'out_for_delivery' }, [], ['deliver', 'fail']],
    [{ status: 'delivered' }, [], []],
    [{ ...transfer }, ['transfer-sent', 'cancel'], ['accept', 'mark-paid', 'reject']],
    [{ ...transfer, status: 'ready', transferSentAt: hour(0) }, [], ['mark-paid', 'reject']],
    [{ ...transfer, status: 'ready', paidMinor: 1 }, [], ['dispatch', 'reject']],
    [{ ...booking, status: 'accepted' }, [], ['reject']],
    [{ ...booking, status: 'accepted', startsAt: hour(1) }, [], ['deliver', 'fail']],
    [{ ...tickets, ...transfer }, ['transfer-sent', 'cancel'], ['mark-paid', 'reject']],
    [{ ...tickets, ...prepaid, status: 'accepted' }, [], ['reject']],
  ] as const)('of %j', (facts, shopper, seller) => {
    expect(actionsFor(order(facts), 'shopper', hour(1))).toEqual(shopper);
    expect(actionsFor(order(facts), 'seller', hour(1))).toEqual(seller);
  });

  it('reads times as JSON carries them', () => {
    const sent = JSON.parse(JSON.stringify(order({ ...booking, status: 'accepted' })));
    expect(actionsFor(sent, 'seller', hour(5))).toEqual(['deliver', 'fail']);
  });
});

describe('timers', () => {
  it.each([
    [{ status: 'pending_payment' }, { step: 'cancel', at: hour(0.25), cause: 'payment_expired' }],
    [{ placedAt: hour(1) }, { step: 'cancel', at: hour(25), cause: 'unanswered' }],
    [{ ...booking }, { step: 'cancel', at: hour(5), cause: 'unanswered' }],
    [
      { ...transfer, status: 'ready' },
      { step: 'cancel', at: hour(24), cause: 'transfer_missing' },
    ],
    [
      { ...tickets, ...transfer },
      { step: 'cancel', at: hour(24), cause: 'transfer_missing' },
    ],
    [{ ...prepaid, status: 'accepted' }, null],
    [{ ...booking, status: 'accepted' }, null],
    [
      { ...booking, ...prepaid, status: 'accepted' },
      { step: 'deliver', at: hour(6) },
    ],
    [
      { ...tickets, ...prepaid, status: 'accepted' },
      { step: 'deliver', at: hour(50) },
    ],
    [
      { status: 'delivered', deliveredAt: hour(2) },
      { step: 'complete', at: hour(50) },
    ],
  ] as const)('of %j', (facts, timer) => {
    expect(nextTimer(order(facts))).toEqual(timer);
  });
});

describe('any order', () => {
  const anyOrder = fc
    .record({
      kind: fc.constantFrom(...orderKinds),
      status: fc.constantFrom(...orderStatuses),
      paymentMethod: fc.constantFrom(...paymentMethods),
      paidMinor: fc.constantFrom(0, 1_000),
    })
    .map((facts) => order({ ...{ goods: {}, booking, tickets }[facts.kind], ...facts }));
  const holds = (check: (facts: OrderFacts) => void) =>
    fc.assert(fc.property(anyOrder, check), { seed: 20270106, numRuns: 1_000 });

  it('stays as it is once it has ended', () => {
    holds((facts) => {
      fc.pre(['completed', 'cancelled', 'rejected'].includes(facts.status));
      expect(orderRoles.flatMap((role) => actionsFor(facts, role, hour(1)))).toEqual([]);
      expect(statusAfter(facts, 'cancel', 'system', hour(1))).toBeNull();
      expect(nextTimer(facts)).toBeNull();
    });
  });

  it('is never cancelled or completed by a timer that the table would refuse', () => {
    holds((facts) => {
      const timer = nextTimer(facts);
      fc.pre(timer !== null && timer.step !== 'deliver');
      if (timer) expect(statusAfter(facts, timer.step, 'system', timer.at)).not.toBeNull();
    });
  });
});

describe('tracking', () => {
  it('rides at 25 km/h from where the courier was last seen', () => {
    const fiveKmNorth = { lat: 31.95 + 4.99 / 111.195, lng: 35.9 };
    expect(arrivalTime({ lat: 31.95, lng: 35.9, at: hour(1) }, fiveKmNorth)).toEqual(hour(1.2));
  });

  it('calls a position stale after two minutes', () => {
    expect(isStale(hour(0), new Date(hour(0).getTime() + 119_000))).toBe(false);
    expect(isStale(hour(0), new Date(hour(0).getTime() + 120_000))).toBe(true);
  });
});
