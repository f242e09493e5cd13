import type { RequestOf } from '@city-market/core/api/contract';
import type { CityEvent, NearbyEvent } from '@city-market/core/api/events';
import { groupTicketCode } from '@city-market/core/tickets';
import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';
import { auditAfterAll, first, givePoints, refusalOf, Scene } from '../ordering/scene';
import type { Client } from '../support/client';
import { act, checkOut, placeOrder, readOrder } from '../support/ordering';
import { makeSeller, signIn } from '../support/people';
import { inHours, makeEvent, seatLine, ticketsOf } from '../support/scheduling';
import { useServer } from '../support/server';
import { advanceTo } from './clock';

const server = useServer();
const scene = new Scene(server);
auditAfterAll(server);

let seller: Client, shopper: Client;
beforeAll(async () => {
  [seller, shopper] = [await makeSeller(server), await signIn(server)];
});

const edit = (id: string, body: RequestOf<'PATCH /seller/events/:id'>['body']) => ({
  params: { id },
  body,
});
const door = (event: CityEvent, code: string) => ({ body: { eventId: event.id, code } });
const byCard = { paymentMethod: 'card' } as const;
const buy = (event: CityEvent, qty: number) => placeOrder(shopper, [seatLine(event, qty)], byCard);
const remaining = async ({ id }: CityEvent) =>
  (await shopper.call('GET /events/:id', { params: { id } })).ticketTypes.map(
    (type) => type.remaining,
  );

describe('listing events', () => {
  it('pages through upcoming ones by distance or by date', async () => {
    const own = await makeSeller(server);
    const at = async (title: string, lat: number, lng: number, hours: number) =>
      makeEvent(own, { title, lat, lng, startsAt: await inHours(server, hours) });
    const { sellerId } = await at('Aqaba', 29.53, 35.01, 10);
    await at('Amman late', 31.95, 35.91, 40);
    await at('Irbid', 32.55, 35.85, 20);
    await at('Amman early', 31.95, 35.91, 30);
    await advanceTo(server, (await at('Started', 31.95, 35.91, 1)).startsAt);

    async function list(filter: object, cursor?: string): Promise<NearbyEvent[]> {
      const query = { sellerId, limit: 1, cursor, ...filter };
      const { items, nextCursor } = await shopper.call('GET /events', { query });
      return nextCursor ? [...items, ...(await list(filter, nextCursor))] : items;
    }
    const titles = async (filter: object) => (await list(filter)).map((event) => event.title);
    const nearby = await list({ lat: 32, lng: 35.9 });
    expect(nearby.map((event) => [event.title, Math.round(event.distanceKm ?? NaN)])).toEqual([
      ['Amman early', 6],
      ['Amman late', 6],
      ['Irbid', 61],
      ['Aqaba', 288],
    ]);
    expect(await titles({})).toEqual(['Aqaba', 'Irbid', 'Amman early', 'Amman late']);
    expect(await titles({ q: 'irb' })).toEqual(['Irbid']);
    expect(await shopper.refusal('GET /events', { query: { lat: 32 } })).toMatchObject({
      status: 400,
    });
  });

  it("refuses a past start, a venue abroad and another seller's hands", async () => {
    const { id } = await makeEvent(seller);
    const route = 'PATCH /seller/events/:id';
    const past = await seller.refusal(route, edit(id, { startsAt: await inHours(server, -1) }));
    expect(past.fields).toHaveProperty('startsAt');
    expect((await seller.refusal(route, edit(id, { lat: 48.8, lng: 2.3 }))).fields).toHaveProperty(
      'lat',
    );
    const other = await makeSeller(server);
    const params = { id };
    expect((await other.refusal(route, edit(id, { title: 'Mine' }))).status).toBe(404);
    expect((await other.refusal('POST /seller/events/:id/cancel', { params })).status).toBe(404);
    expect((await other.refusal('DELETE /seller/events/:id', { params })).status).toBe(404);
  });
});

describe('selling seats', () => {
  it('holds 3 of 10 for a card payment, issues nothing, and has 10 again when it expires', async () => {
    const event = await makeEvent(seller);
    const { orders } = await checkOut(shopper, [seatLine(event, 3)], byCard);
    expect(await remaining(event)).toEqual([7]);
    expect(await ticketsOf(shopper, first(orders))).toEqual([]);
    expect(await refusalOf(shopper, [seatLine(event, 8)], byCard)).toMatchObject({
      code: 'sold_out',
    });
    await server.advance({ minutes: 15 });
    expect(await remaining(event)).toEqual([10]);
  });

  it('takes no cash, and issues on a transfer only once it has arrived', async () => {
    const event = await makeEvent(seller);
    const cash = await refusalOf(shopper, [seatLine(event, 1)], { paymentMethod: 'cash' });
    expect(cash.code).toBe('cash_not_allowed');
    await seller.call('PATCH /seller', { body: { transferAlias: 'NIGHTS' } });
    const { orders } = await checkOut(shopper, [seatLine(event, 2)], {
      paymentMethod: 'instant_transfer',
    });
    const { id } = first(orders);
    expect(await ticketsOf(shopper, { id })).toEqual([]);
    await act(seller, { id }, 'mark-paid');
    const tickets = await ticketsOf(shopper, { id });
    expect(new Set(tickets.map((ticket) => ticket.code)).size).toBe(2);
    expect(tickets[0]?.event).toEqual({
      title: event.title,
      venue: event.venue,
      startsAt: event.startsAt,
      country: 'JO',
    });
    expect(await ticketsOf(seller, { id })).toEqual([]);
  });

  it('never lets an edit take away a sold seat', async () => {
    const event = await makeEvent(seller);
    const type = first(event.ticketTypes);
    await buy(event, 3);
    const route = 'PATCH /seller/events/:id';
    const balcony = { name: 'Balcony', priceMinor: 1_000, quantity: 4 };
    const refused = (ticketTypes: (typeof balcony)[]) =>
      seller.refusal(route, edit(event.id, { ticketTypes }));
    expect(await refused([balcony, { ...type, quantity: 2 }])).toMatchObject({
      code: 'quantity_below_sold',
      sold: 3,
    });
    expect(await refused([balcony])).toMatchObject({ code: 'ticket_type_has_sales' });
    expect(await remaining(event)).toEqual([7]);

    await seller.call(route, edit(event.id, { ticketTypes: [balcony, { ...type, quantity: 3 }] }));
    expect(await remaining(event)).toEqual([4, 0]);
    await seller.call(route, edit(event.id, { ticketTypes: [type] }));
    expect(await remaining(event)).toEqual([7]);
    const deletion = await seller.refusal('DELETE /seller/events/:id', {
      params: { id: event.id },
    });
    expect(deletion.code).toBe('event_has_sales');
  });

  it('delivers at a start that was moved, and completes with points', async () => {
    const event = await makeEvent(seller);
    const { id } = await buy(event, 2);
    const startsAt = await inHours(server, 200);
    await seller.call('PATCH /seller/events/:id', edit(event.id, { startsAt }));
    await advanceTo(server, event.startsAt);
    expect(await readOrder(shopper, { id })).toMatchObject({ status: 'accepted', startsAt });
    await advanceTo(server, startsAt);
    expect((await readOrder(shopper, { id })).status).toBe('delivered');
    expect((await refusalOf(shopper, [seatLine(event, 1)], byCard)).code).toBe('event_started');
    await server.advance({ hours: 48 });
    expect(await readOrder(shopper, { id })).toMatchObject({
      status: 'completed',
      pointsEarned: 20,
    });
    const late = await seller.refusal('POST /seller/events/:id/cancel', {
      params: { id: event.id },
    });
    expect(late.code).toBe('event_over');
  });
});

describe('cancelling an event', () => {
  it('refunds everyone once, points included', async () => {
    const fan = await signIn(server);
    await givePoints(scene, [fan], 100);
    const event = await makeEvent(seller);
    const paid = await placeOrder(fan, [seatLine(event, 2)], { ...byCard, points: 100 });
    const unpaid = first((await checkOut(shopper, [seatLine(event, 1)], byCard)).orders);
    const params = { id: event.id };

    expect((await seller.call('POST /seller/events/:id/cancel', { params })).status).toBe(
      'cancelled',
    );
    await seller.call('POST /seller/events/:id/cancel', { params });
    await server.advance({ minutes: 1 });
    const refunded = await readOrder(fan, paid);
    expect(refunded).toMatchObject({
      status: 'cancelled',
      cancelCause: 'event_cancelled',
      pointsReturned: 100,
    });
    expect(refunded.refunds).toMatchObject([{ amountMinor: 19_000, status: 'paid' }]);
    expect((await fan.call('GET /points')).balance).toBe(100);
    expect((await readOrder(shopper, unpaid)).status).toBe('cancelled');
    expect((await refusalOf(shopper, [seatLine(event, 1)], byCard)).code).toBe('event_cancelled');

    const past = await seller.call('GET /seller/events', { query: { when: 'past' } });
    expect(past.items.map((item) => item.id)).toContain(event.id);
    expect((await seller.call('DELETE /seller/events/:id', { params })).active).toBe(false);
  });

  it('finishes by itself after breaking off half-way', async () => {
    const event = await makeEvent(seller);
    const orders = [await buy(event, 1), await buy(event, 1)] as const;
    const statuses = () =>
      Promise.all(orders.map(async ({ id }) => (await readOrder(shopper, { id })).status));
    const { db } = server.context;
    const second = first(await ticketsOf(shopper, orders[1]));
    const breaks = `check (id <> '${second.id}' or voided_at is null)`;
    await db.execute(sql.raw(`alter table tickets add constraint breaks ${breaks}`));

    await seller.refusal('POST /seller/events/:id/cancel', { params: { id: event.id } });
    expect(await statuses()).toEqual(['cancelled', 'accepted']);
    expect((await seller.refusal('POST /seller/check-ins', door(event, second.code))).code).toBe(
      'event_cancelled',
    );

    await db.execute(sql`alter table tickets drop constraint breaks`);
    await server.advance({ hours: 1 });
    for (const { id } of orders) {
      expect(await readOrder(shopper, { id })).toMatchObject({
        status: 'cancelled',
        refunds: [{ amountMinor: 10_000 }],
      });
    }
  });
});

describe('the door', () => {
  const route = 'POST /seller/check-ins';

  it('admits a code once, however it is typed', async () => {
    const event = await makeEvent(seller);
    const { code } = first(await ticketsOf(shopper, await buy(event, 2)));
    const typed = groupTicketCode(code)
      .toLowerCase()
      .replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'.charAt(Number(digit)));
    const admitted = await seller.call(route, door(event, ` ${typed.replace('-', ' ')} `));
    expect(admitted).toMatchObject({ code, usedAt: expect.any(String) });
    expect(await seller.refusal(route, door(event, code))).toMatchObject({
      status: 409,
      code: 'ticket_used',
      usedAt: admitted.usedAt,
    });
    const counts = await seller.call('GET /seller/events/:id', { params: { id: event.id } });
    expect(counts).toMatchObject({ issued: 2, checkedIn: 1 });
  });

  it("refuses an unknown code, another event's and a refunded ticket's", async () => {
    const [event, other] = [await makeEvent(seller), await makeEvent(seller)];
    const order = await buy(event, 1);
    const { code } = first(await ticketsOf(shopper, order));
    expect((await seller.refusal(route, door(event, 'NO-SUCH'))).code).toBe('ticket_unknown');
    expect((await seller.refusal(route, door(other, code))).code).toBe('ticket_other_event');
    expect((await (await makeSeller(server)).refusal(route, door(event, code))).status).toBe(404);

    await scene.refund(shopper, order, order.totalMinor);
    expect((await seller.refusal(route, door(event, code))).code).toBe('ticket_refunded');
    expect(await ticketsOf(shopper, order)).toEqual([]);
    expect(await remaining(event)).toEqual([10]);
  });
});
