import type { NewService, ServiceChanges } from '@city-market/core/api/bookings';
import { shiftDay } from '@city-market/core/zoned-time';
import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';
import { slots } from '../../src/modules/bookings/tables';
import { auditAfterAll, first, refusalOf, Scene } from '../ordering/scene';
import type { Client } from '../support/client';
import { act, checkOut, placeOrder, readOrder } from '../support/ordering';
import { makeAddress, makeSeller, operator, signIn } from '../support/people';
import { comingDay, everyDay, freeSlots, makeService, slotLine } from '../support/scheduling';
import { useServer } from '../support/server';
import { advanceTo } from './clock';

const server = useServer();
const scene = new Scene(server);
auditAfterAll(server);

let seller: Client, shopper: Client, rival: Client;
beforeAll(async () => {
  [seller, shopper, rival] = [await makeSeller(server), await signIn(server), await signIn(server)];
});

const noAddress = { addressId: null };
const utcTimes = (list: { start: string }[]) => list.map((slot) => slot.start.slice(11, 16));
const edit = (id: string, body: ServiceChanges) =>
  seller.call('PATCH /seller/services/:id', { params: { id }, body });

async function openService(fields: Partial<NewService> = {}) {
  const service = await makeService(seller, fields);
  const date = await comingDay(server);
  const free = () => freeSlots(shopper, service, date);
  return { service, date, free, slot: first(await free()) };
}

describe('listing services', () => {
  it('finds them by type, seller, city and words in either language', async () => {
    const own = await makeSeller(server);
    const wash = await makeService(own, { title: 'غسيل آلي', type: 'car_wash' });
    const cut = await makeService(own, { title: 'Beard trim 100%' });
    const find = async (query: object) => {
      const sellerId = wash.sellerId;
      const page = await server.call('GET /services', {
        query: { country: 'JO', sellerId, ...query },
      });
      return page.items.map((item) => item.id);
    };
    expect(await find({})).toEqual([cut.id, wash.id]);
    expect(await find({ type: 'car_wash' })).toEqual([wash.id]);
    expect(await find({ q: 'الغسيل' })).toEqual([wash.id]);
    expect(await find({ q: 'CAR' })).toEqual([wash.id]);
    expect(await find({ q: 'صالون bear' })).toEqual([cut.id]);
    expect(await find({ q: '%' })).toEqual([]);
    expect(await find({ city: 'Aqaba' })).toEqual([]);
    expect(await find({ country: 'EG' })).toEqual([]);

    await own.call('PATCH /seller/services/:id', {
      params: { id: cut.id },
      body: { title: 'Shave' },
    });
    expect(await find({ q: 'shave salon' })).toEqual([cut.id]);
    const page = await own.call('GET /seller/services', { query: { limit: 1 } });
    const next = await own.call('GET /seller/services', {
      query: { cursor: page.nextCursor ?? '' },
    });
    expect([...page.items, ...next.items].map((item) => item.id)).toEqual([cut.id, wash.id]);

    await (
      await operator(server)
    ).call('POST /operator/sellers/:id/decision', {
      params: { id: wash.sellerId },
      body: { status: 'suspended', reason: 'Under review' },
    });
    expect(await find({})).toEqual([]);
  });

  it("refuses bad hours, and another seller's hands", async () => {
    const { service } = await openService();
    const params = { id: service.id };
    const body = { hours: everyDay('9:00', '25:00') };
    const bad = await seller.refusal('PATCH /seller/services/:id', { params, body });
    expect(bad).toMatchObject({ status: 400, fields: { 'hours.sun.0': expect.any(String) } });
    const other = await makeSeller(server);
    expect(await other.refusal('PATCH /seller/services/:id', { params, body: {} })).toMatchObject({
      status: 404,
    });
    expect(await other.refusal('DELETE /seller/services/:id', { params })).toMatchObject({
      status: 404,
    });
  });
});

describe('free slots', () => {
  it('keep a Cairo salon at 10:00 across the clock change', async () => {
    const cairo = await makeSeller(server, { country: 'EG' });
    const salon = await makeService(cairo, { hours: everyDay('10:00', '18:00') });
    const night = await makeService(cairo, { hours: everyDay('00:00', '02:00'), durationMin: 30 });
    // The last Thursday and Friday of April, as in 2027, in a year that stays ahead of the clock.
    expect(utcTimes(await freeSlots(cairo, salon, '2055-04-29'))[0]).toBe('08:00');
    expect(utcTimes(await freeSlots(cairo, salon, '2055-04-30'))[0]).toBe('07:00');
    expect(utcTimes(await freeSlots(cairo, night, '2055-04-30'))).toEqual(['22:00', '22:30']);
  });

  it('leave out closed dates and the past, and listing them writes nothing', async () => {
    const { service, date, slot, free } = await openService();
    await edit(service.id, { closedDates: [shiftDay(date, 1)] });
    await advanceTo(server, slot.start);
    const { items } = await shopper.call('GET /services/:id/calendar', {
      params: { id: service.id },
      query: { days: 3 },
    });
    expect(items.map((day) => [day.date, day.open, day.slots.length])).toEqual([
      [date, true, 2],
      [shiftDay(date, 1), false, 0],
      [shiftDay(date, 2), true, 3],
    ]);
    expect(items[0]?.slots).toEqual(await free());
    expect(await refusalOf(shopper, [slotLine(service, slot)], noAddress)).toMatchObject({
      code: 'slot_taken',
    });
    expect(await server.context.db.$count(slots, eq(slots.serviceId, service.id))).toBe(0);
  });

  it('can be booked after midnight, more than a year ahead', async () => {
    const service = await makeService(seller, { hours: everyDay('23:00', '01:00') });
    const date = shiftDay(await comingDay(server), 400);
    const late = first((await freeSlots(shopper, service, date)).slice(1));
    const { orders } = await checkOut(shopper, [slotLine(service, late)], noAddress);
    expect(first(orders)).toMatchObject({
      kind: 'booking',
      startsAt: `${date}T21:00:00.000Z`,
      deliveryFeeMinor: 0,
    });
    expect(utcTimes(await freeSlots(shopper, service, date))).toEqual(['20:00']);
  });
});

describe('booking a slot', () => {
  it('fills it to capacity, and a cancellation frees one place', async () => {
    const { service, slot, free } = await openService({ capacity: 2 });
    const { orders } = await checkOut(shopper, [slotLine(service, slot)], noAddress);
    expect(await free()).toContainEqual(slot);
    await checkOut(rival, [slotLine(service, slot)], noAddress);
    expect(await free()).not.toContainEqual(slot);
    expect(await refusalOf(rival, [slotLine(service, slot)], noAddress)).toMatchObject({
      status: 409,
      code: 'slot_taken',
    });
    await act(shopper, first(orders), 'cancel');
    expect(await free()).toContainEqual(slot);
  });

  it("refuses another service's slot and made-up ones", async () => {
    const [{ service }, other] = [await openService(), await openService()];
    for (const id of [other.slot.id, service.id, 'ffffffff-ffff-ffff-ffff-ffffffffffff']) {
      expect(await refusalOf(shopper, [slotLine(service, { id })], noAddress)).toMatchObject({
        code: 'slot_taken',
      });
    }
  });

  it('asks for an address when the service is done at home', async () => {
    const { service, slot } = await openService({ atHome: true });
    const refusal = await refusalOf(shopper, [slotLine(service, slot)], noAddress);
    expect(refusal).toMatchObject({ status: 400, fields: { addressId: expect.any(String) } });
    const address = await makeAddress(shopper);
    const { orders } = await checkOut(shopper, [slotLine(service, slot)], {
      addressId: address.id,
    });
    expect(first(orders).address?.line).toBe(address.line);
  });

  it('keeps bookings through edits, and never overlaps them beyond capacity', async () => {
    const { service, slot, free } = await openService();
    const staleSecond = first((await free()).slice(1, 2));
    const order = first((await checkOut(shopper, [slotLine(service, slot)], noAddress)).orders);

    await edit(service.id, { durationMin: 45 });
    expect(utcTimes(await free())).toEqual(['08:30', '09:15']);
    expect(await refusalOf(rival, [slotLine(service, staleSecond)], noAddress)).toMatchObject({
      code: 'slot_taken',
    });

    await edit(service.id, { capacity: 2, hours: everyDay('10:30', '12:00') });
    const overlapping = first(await free());
    await checkOut(rival, [slotLine(service, overlapping)], noAddress);
    expect(await refusalOf(rival, [slotLine(service, overlapping)], noAddress)).toMatchObject({
      code: 'slot_taken',
    });

    await edit(service.id, { capacity: 1 });
    expect(utcTimes(await free())).toEqual(['08:15']);
    await seller.call('DELETE /seller/services/:id', { params: { id: service.id } });
    expect(await free()).toEqual([]);
    expect(await readOrder(shopper, order)).toMatchObject({
      status: 'placed',
      startsAt: slot.start,
      endsAt: slot.end,
    });
  });

  it("shows in the seller's day, completes with points and can be reviewed", async () => {
    const { service, date, slot } = await openService({ priceMinor: 20_000 });
    const { id, items } = await placeOrder(shopper, [slotLine(service, slot)], {
      paymentMethod: 'card',
    });
    await act(seller, { id }, 'accept');
    const day = await seller.call('GET /seller/bookings', { query: { date } });
    expect(day.items.map((order) => order.id)).toContain(id);

    await advanceTo(server, slot.end);
    expect((await readOrder(shopper, { id })).status).toBe('delivered');
    await server.advance({ hours: 48 });
    expect(await readOrder(shopper, { id })).toMatchObject({
      status: 'completed',
      pointsEarned: 20,
    });
    await shopper.call('POST /reviews', {
      body: { orderItemId: first(items).id, rating: 5, text: '' },
    });
    const rated = await shopper.call('GET /services/:id', { params: { id: service.id } });
    expect(rated.seller).toMatchObject({ rating: 5, ratingCount: 1 });
  });

  it('of 20, refunded 5 and then cancelled, pays back 15 more and frees the slot', async () => {
    const { service, slot, free } = await openService({ priceMinor: 20_000 });
    const { id } = await placeOrder(shopper, [slotLine(service, slot)], { paymentMethod: 'card' });
    await act(seller, { id }, 'accept');
    await scene.refund(shopper, { id }, 5_000);
    expect(await free()).not.toContainEqual(slot);

    await act(await operator(server), { id }, 'cancel', 'Closed');
    const { refunds, refundedMinor } = await readOrder(shopper, { id });
    expect(refunds.map((paid) => paid.amountMinor)).toEqual([15_000, 5_000]);
    expect(refundedMinor).toBe(20_000);
    expect(await free()).toContainEqual(slot);
  });
});
