import type { Order } from '@city-market/core/api/order-shapes';
import { describe, expect, it } from 'vitest';
import { days, hours, refusalOf, type Shopper } from '../support/loyalty';
import { useMarket } from './market';

const { market } = useMarket();

const reread = (shopper: Shopper, { id }: Order) =>
  shopper.call('GET /orders/:id', { params: { id } });
const repay = (id: string) =>
  market.operator.call('POST /operator/refunds/:id/repayment', { params: { id }, body: {} });

async function queued(order: Order) {
  const { items } = await market.operator.call('GET /operator/refunds', { query: { limit: 100 } });
  return items.filter(({ orderId }) => orderId === order.id);
}

async function delivered(...how: Parameters<Shopper['buy']>) {
  const shopper = await market.shopper();
  const order = await shopper.buy(...how);
  await market.deliver(order);
  return { shopper, order };
}

describe('asking and deciding', () => {
  it('acceptance check 9: 10 of a paid 30 goes to the wallet and shows as paid', async () => {
    const { shopper, order } = await delivered(30_000, { method: 'card' });
    const asked = await shopper.askRefund(order, 30_000, 'original');
    expect(await queued(order)).toMatchObject([
      { id: asked.id, status: 'requested', order: { paidMinor: 30_000 } },
    ]);
    await market.decide(asked.id, { status: 'approved', amountMinor: 10_000, to: 'wallet' });

    expect((await shopper.wallet()).balanceMinor).toBe(10_000);
    expect((await shopper.call('GET /refunds')).items).toMatchObject([
      { id: asked.id, status: 'paid', amountMinor: 10_000, requestedMinor: 30_000, to: 'wallet' },
    ]);
    expect((await reread(shopper, order)).paymentStatus).toBe('partially_refunded');
    expect(await queued(order)).toEqual([]);
    expect(await refusalOf(market.decide(asked.id, { status: 'approved' }))).toBe(
      '409 refund_already_decided',
    );
  });

  it('never refunds more than was paid, whether asked for or approved', async () => {
    const { shopper, order } = await delivered(30_000);
    expect(await refusalOf(shopper.askRefund(order, 30_001))).toBe('409 refund_exceeds_paid');
    await market.refund(shopper, order, 20_000);
    expect(await refusalOf(shopper.askRefund(order, 10_001))).toBe('409 refund_exceeds_paid');
    const { id } = await shopper.askRefund(order, 5_000);
    const tooMuch = market.decide(id, { status: 'approved', amountMinor: 10_001 });
    expect(await refusalOf(tooMuch)).toBe('409 refund_exceeds_paid');
    await market.decide(id, { status: 'approved', amountMinor: 10_000 });
    expect(await refusalOf(shopper.askRefund(order, 1))).toBe('409 refund_exceeds_paid');
    expect((await shopper.wallet()).balanceMinor).toBe(30_000);
  });

  it('takes one open request, from the order’s shopper, within 14 days of delivery', async () => {
    const shopper = await market.shopper();
    const order = await shopper.buy(30_000, { method: 'card' });
    expect(await refusalOf(shopper.askRefund(order, 1_000))).toBe('409 refund_not_available');
    await market.deliver(order);
    expect(await refusalOf((await market.shopper()).askRefund(order, 1_000))).toBe('404 not_found');
    await market.wait(days(14) - 600);
    const { id } = await shopper.askRefund(order, 1_000);
    expect(await refusalOf(shopper.askRefund(order, 1_000))).toBe('409 refund_already_open');
    await market.wait(1_200);
    expect((await market.decide(id, { status: 'approved' })).status).toBe('paid');
    expect(await refusalOf(shopper.askRefund(order, 1_000))).toBe('409 refund_not_available');
  });

  it('holds back completion until a rejection, and keeps its reason', async () => {
    const { shopper, order } = await delivered(30_000);
    const { id } = await shopper.askRefund(order, 1_000);
    await market.wait(days(3));
    expect((await reread(shopper, order)).status).toBe('delivered');
    const rejected = await market.decide(id, { status: 'rejected', note: 'It was used' });
    expect(rejected).toMatchObject({ status: 'rejected', note: 'It was used' });
    expect((await reread(shopper, order)).status).toBe('completed');
    expect((await shopper.points()).balance).toBe(30);
    expect((await shopper.wallet()).balanceMinor).toBe(0);
  });

  it('can be rejected without a note', async () => {
    const { shopper, order } = await delivered(30_000);
    const { id } = await shopper.askRefund(order, 1_000);
    const rejected = await market.decide(id, { status: 'rejected' });
    expect(rejected).toMatchObject({ status: 'rejected', note: null });
  });

  it('records who decided what', async () => {
    const { shopper, order } = await delivered(30_000);
    await market.refund(shopper, order, 4_000);
    const { items } = await market.operator.call('GET /operator/decisions');
    expect(items[0]).toMatchObject({
      action: 'refund_approved',
      subjectLabel: order.reference,
      amountMinor: 4_000,
    });
  });
});

describe('where the money goes', () => {
  it.each([
    ['JO', 'cash', 'wallet'],
    ['JO', 'card', 'card'],
    ['DZ', 'card', 'wallet'],
  ] as const)('in %s, %s comes back to the %s', async (country, method, channel) => {
    const shopper = await market.shopper({ country });
    const order = await shopper.buy(30_000, { method });
    await market.deliver(order);
    const { id } = await market.refund(shopper, order, 10_000, 'original');
    expect(await refusalOf(repay(id))).toBe('409 refund_not_awaiting_transfer');
    await market.wait(60);
    expect((await shopper.call('GET /refunds')).items).toMatchObject([{ status: 'paid', channel }]);
    expect((await shopper.wallet()).balanceMinor).toBe(channel === 'wallet' ? 10_000 : 0);
  });

  it('keeps a transfer refund approved until the operator records the repayment', async () => {
    const { shopper, order } = await delivered(30_000, { method: 'instant_transfer' });
    const { id } = await market.refund(shopper, order, 10_000, 'original');
    await market.wait(days(1));
    expect(await queued(order)).toMatchObject([{ status: 'approved', channel: 'transfer' }]);
    expect((await repay(id)).status).toBe('paid');
    expect(await refusalOf(repay(id))).toBe('409 refund_not_awaiting_transfer');
    expect((await shopper.wallet()).balanceMinor).toBe(0);
  });
});

describe('cancelled transfers', () => {
  it('stays queued until it is repaid in full, and cannot be rejected', async () => {
    const shopper = await market.shopper({ points: 200 });
    const order = await shopper.buy(32_000, { method: 'instant_transfer', points: 200 });
    await market.act(market.sellerOf(order), order, 'reject');
    expect((await shopper.wallet()).balanceMinor).toBe(0);
    const [first] = await queued(order);
    expect(first).toMatchObject({ cause: 'cancelled_transfer', amountMinor: 30_000 });
    const id = String(first?.id);
    expect(await refusalOf(market.decide(id, { status: 'rejected', note: 'No' }))).toBe(
      '409 refund_owed',
    );

    await market.decide(id, { status: 'approved', amountMinor: 12_000, to: 'wallet' });
    const [rest] = await queued(order);
    expect(rest).toMatchObject({ status: 'requested', amountMinor: 18_000 });
    await repay((await market.decide(String(rest?.id), { status: 'approved' })).id);
    expect(await queued(order)).toEqual([]);
    expect((await shopper.wallet()).balanceMinor).toBe(12_000);
    expect((await shopper.points()).balance).toBe(200);
  });

  it.each([
    ['approved', 9_000],
    ['rejected', 0],
  ] as const)('a transfer only the shopper vouches for can be %s', async (status, walletMinor) => {
    const shopper = await market.shopper();
    const order = await shopper.buy(9_000, { method: 'instant_transfer', unpaid: true });
    await market.act(shopper, order, 'transfer-sent');
    await market.wait(hours(25));
    const [claim] = await queued(order);
    expect(claim).toMatchObject({ cause: 'claimed_transfer', order: { paidMinor: 0 } });
    await market.decide(String(claim?.id), { status, to: 'wallet', note: 'Checked with the bank' });
    expect(await queued(order)).toEqual([]);
    expect((await shopper.wallet()).balanceMinor).toBe(walletMinor);
  });
});

describe('bookings and tickets', () => {
  it('refunds 15 more, not 20, when a booking of 20 refunded 5 is cancelled', async () => {
    const shopper = await market.shopper();
    const order = await shopper.buy(20_000, { kind: 'booking', method: 'card' });
    await market.act(market.sellerOf(order), order, 'accept');
    await market.refund(shopper, order, 5_000);
    await shopper.askRefund(order, 1_000);
    await market.act(market.operator, order, 'cancel');
    expect((await shopper.call('GET /refunds')).items).toMatchObject([
      { cause: 'cancellation', amountMinor: 15_000 },
      { status: 'rejected', decidedBy: null },
      { status: 'paid', amountMinor: 5_000 },
    ]);
  });

  it('cancels fully refunded tickets, even when the decision comes after the start', async () => {
    const shopper = await market.shopper({ points: 100 });
    const order = await shopper.buy(20_000, { kind: 'tickets', method: 'card', points: 100 });
    const { id } = await shopper.askRefund(order, 19_000);
    await market.wait(days(7));
    await market.decide(id, { status: 'approved' });
    expect((await reread(shopper, order)).status).toBe('cancelled');
    expect(await shopper.points()).toMatchObject({ balance: 100, pending: 0 });
    const body = { orderItemId: String(order.items[0]?.id), rating: 5 };
    expect(await refusalOf(shopper.call('POST /reviews', { body }))).toBe('409 not_reviewable');
  });

  it('takes no request once the event has started', async () => {
    const shopper = await market.shopper();
    const order = await shopper.buy(20_000, { kind: 'tickets', method: 'card' });
    await market.wait(days(4));
    expect(await refusalOf(shopper.askRefund(order, 1_000))).toBe('409 refund_not_available');
  });
});
