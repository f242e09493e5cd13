import { expect, it } from 'vitest';
import { auditAfterAll, first } from '../ordering/scene';
import { checkoutInput, placeOrder } from '../support/ordering';
import { makeSeller, signIn } from '../support/people';
import { race, tally, times } from '../support/racing';
import {
  comingDay,
  everyDay,
  freeSlots,
  makeEvent,
  makeService,
  seatLine,
  slotLine,
  ticketsOf,
} from '../support/scheduling';
import { useServer } from '../support/server';

const server = useServer();
auditAfterAll(server);

const byCard = { paymentMethod: 'card', addressId: null } as const;
const crowd = (count: number) => times(count, () => signIn(server));
const seatsFor = (quantity: number) => ({
  ticketTypes: [{ name: 'Stalls', priceMinor: 5_000, quantity }],
});

it('50 shoppers racing for one slot make exactly 1 booking', async () => {
  const service = await makeService(await makeSeller(server));
  const slot = first(await freeSlots(server, service, await comingDay(server)));
  const outcomes = await race(
    (await crowd(50)).map((shopper) => [shopper, [slotLine(service, slot)]]),
  );
  expect(tally(outcomes)).toEqual({ ok: 1, slot_taken: 49 });
});

// These are two rows, so no constraint sees the clash. Only the lock on the service does.
it('50 shoppers racing for two slots that overlap make exactly 1 booking', async () => {
  const hours = { ...everyDay('00:30', '02:00'), sat: ['23:00', '01:00'] as [string, string] };
  const service = await makeService(await makeSeller(server), { hours });
  const late = first((await freeSlots(server, service, '2055-05-01')).slice(1));
  const early = first(await freeSlots(server, service, '2055-05-02'));
  const outcomes = await race(
    (await crowd(50)).map((shopper, index) => [
      shopper,
      [slotLine(service, index % 2 ? late : early)],
    ]),
  );
  expect(tally(outcomes)).toEqual({ ok: 1, slot_taken: 49 });
});

it('50 shoppers racing for 5 seats get exactly 5', async () => {
  const event = await makeEvent(await makeSeller(server), seatsFor(5));
  const outcomes = await race(
    (await crowd(50)).map((shopper) => [shopper, [seatLine(event)], byCard]),
  );
  expect(tally(outcomes)).toEqual({ ok: 5, sold_out: 45 });
});

it('cancelling an event amid checkouts leaves no seat held', async () => {
  const seller = await makeSeller(server);
  const event = await makeEvent(seller, seatsFor(100));
  const purchases = await Promise.all(
    (await crowd(30)).map(async (shopper) => {
      const input = await checkoutInput(shopper, [seatLine(event)], byCard);
      return () => shopper.attempt('POST /orders', input);
    }),
  );
  const params = { id: event.id };
  const underWay = purchases.map((start) => start());
  await Promise.race(underWay);
  await seller.call('POST /seller/events/:id/cancel', { params });

  const { ok = 0, event_cancelled: refused = 0 } = tally(await Promise.all(underWay));
  expect(ok + refused).toBe(30);
  expect(first((await seller.call('GET /seller/events/:id', { params })).ticketTypes).sold).toBe(0);
});

it('ten doors scanning one code admit it once', async () => {
  const [seller, shopper] = [await makeSeller(server), await signIn(server)];
  const event = await makeEvent(seller);
  const { code } = first(
    await ticketsOf(shopper, await placeOrder(shopper, [seatLine(event)], byCard)),
  );
  const body = { eventId: event.id, code };
  const outcomes = await times(10, () => seller.attempt('POST /seller/check-ins', { body }));
  expect(tally(outcomes)).toEqual({ ok: 1, ticket_used: 9 });
});
