import { expect } from 'vitest';
import { refusalOf, type Market, type Shopper } from '../../support/loyalty';
import {
  arrived,
  calledOff,
  capOf,
  cashLimit,
  day,
  hour,
  minute,
  share,
  sum,
  unit,
  type Books,
  type Kind,
  type Method,
  type Order,
} from './books';

export interface Dice {
  below(bound: number): number;
  pick<Value>(values: readonly Value[]): Value | undefined;
}

export interface Run {
  market: Market;
  shopper: Shopper;
  books: Books;
  dice: Dice;
}

/** Does one thing to the server and the same to the books. It says what, or nothing if it could not. */
type Action = (run: Run) => Promise<string | undefined>;

const methods: Method[] = ['cash', 'card', 'instant_transfer', 'wallet'];
const kinds: Kind[] = ['goods', 'goods', 'goods', 'booking', 'tickets'];

function onOrder(
  fits: (order: Order, books: Books) => boolean,
  act: (run: Run, order: Order) => Promise<string>,
): Action {
  return async (run) => {
    const order = run.dice.pick(run.books.orders.filter((one) => fits(one, run.books)));
    return order && act(run, order);
  };
}

function totalOf({ books: { country } }: Run, method: Method, subtotal: number, points: number) {
  const total = subtotal - (points * unit[country]) / 100;
  return method === 'card' && country === 'DZ' ? total - (total % 100) : total;
}

function refusalDue({ books }: Run, kind: Kind, method: Method, totals: number[]) {
  const overLimit = totals.some((total) => total > cashLimit[books.country]);
  if (method === 'cash' && (kind === 'tickets' || overLimit)) return '409 cash_not_allowed';
  const short = method === 'wallet' && sum(totals) > books.wallet(books.country);
  return short ? '409 insufficient_wallet' : undefined;
}

const checkOut: Action = async (run) => {
  const { shopper, books, dice } = run;
  const { country } = books;
  const kind = dice.pick(kinds) ?? 'goods';
  const method = dice.pick(methods) ?? 'cash';
  const groups = kind === 'goods' ? 1 + dice.below(3) : 1;
  const prices = Array.from({ length: groups }, () => 16_000 + dice.below(50_000));
  const max = Math.min(
    Math.max(0, books.points(country)),
    sum(prices.map((price) => capOf(price, country))),
  );
  const points = dice.pick([0, max, max, dice.below(max + 1)]) ?? 0;
  const body = { ...(await shopper.cart(prices, { kind })), paymentMethod: method, points };

  const shares = share(points, prices, country);
  const totals = prices.map((price, index) => totalOf(run, method, price, shares[index] ?? 0));
  const refusal = refusalDue(run, kind, method, totals);
  if (refusal) {
    expect(await refusalOf(shopper.checkOut(body))).toBe(refusal);
    return 'refused checkout';
  }
  if (dice.below(8) === 0) {
    expect(await refusalOf(shopper.checkOut({ ...body, points: max + 1 }))).toBe(
      '409 points_unavailable',
    );
    return 'too many points';
  }

  const { orders, checkoutId } = await shopper.checkOut(body);
  expect(orders.map((order) => order.totalMinor)).toEqual(totals);
  for (const [index, reply] of orders.entries()) {
    const order: Order = {
      ...{ id: reply.id, sellerId: reply.sellerId, checkoutId, country, kind, method },
      ...{ total: totals[index] ?? 0, used: shares[index] ?? 0, since: books.now },
      ...{ paid: false, saidSent: false, refunded: 0, refundedToWallet: 0 },
      status: method === 'card' ? 'pending_payment' : 'placed',
      items: reply.items.map(({ id }) => ({ id })),
      start: reply.startsAt ? Date.parse(reply.startsAt) : undefined,
      end: reply.endsAt ? Date.parse(reply.endsAt) : undefined,
    };
    books.orders.push(order);
    if (method === 'wallet') books.pay(order);
  }
  if (method === 'card' && dice.below(4) > 0) await payByCard(run, checkoutId);
  return `${kind} by ${method}${points > 0 ? ' with points' : ''}`;
};

async function payByCard({ market, books }: Run, checkoutId: string) {
  await market.settleCard(checkoutId, 'paid');
  for (const order of books.orders) if (order.checkoutId === checkoutId) books.pay(order);
}

const atShop = (order: Order) => ['placed', 'accepted'].includes(order.status);
const awaitsTransfer = (order: Order) =>
  atShop(order) && order.method === 'instant_transfer' && !order.paid;

/** Takes an order as far as its seller can take it now. */
const fulfil = onOrder(
  (order, books) => {
    const cashBookingBegun = order.kind === 'booking' && books.now >= (order.start ?? 0);
    return order.status === 'placed' || (order.status === 'accepted' && cashBookingBegun);
  },
  async ({ market, books }, order) => {
    const seller = market.sellerOf(order);
    if (awaitsTransfer(order)) {
      await market.act(seller, order, 'mark-paid');
      books.pay(order);
      return 'transfer received';
    }
    if (order.kind === 'goods') {
      await market.deliver(order);
    } else if (order.status === 'placed') {
      await market.act(seller, order, 'accept');
      order.status = 'accepted';
      return 'booking accepted';
    } else {
      await market.act(seller, order, 'deliver');
    }
    books.deliver(order, books.now);
    return `${order.kind} delivered`;
  },
);

const callOff = onOrder(atShop, async ({ market, shopper, books, dice }, order) => {
  const choices = [{ by: market.operator, action: 'cancel' as 'cancel' | 'reject' }];
  if (order.status === 'placed') choices.push({ by: shopper, action: 'cancel' });
  if (books.now < (order.start ?? Infinity))
    choices.push({ by: market.sellerOf(order), action: 'reject' });
  const { by, action } = dice.pick(choices) ?? { by: shopper, action: 'cancel' };
  await market.act(by, order, action);
  books.callOff(order, action === 'reject' ? 'rejected' : 'cancelled');
  return action;
});

const saySent = onOrder(
  (order) => awaitsTransfer(order) && !order.saidSent,
  async ({ market, shopper }, order) => {
    await market.act(shopper, order, 'transfer-sent');
    order.saidSent = true;
    return 'transfer sent';
  },
);

const review = onOrder(arrived, async ({ shopper, books }, { items: [item] }) => {
  if (!item) throw new Error('An order has an item');
  if (!item.review) {
    const { id } = await shopper.call('POST /reviews', {
      body: { orderItemId: item.id, rating: 4 },
    });
    item.review = { id, at: books.now, first: item.reward === undefined };
    item.reward ??= 10;
    return item.review.first ? 'review' : 'review again';
  }
  await shopper.call('DELETE /reviews/:id', { params: { id: item.review.id } });
  if (item.review.first && books.now - item.review.at <= 30 * day) item.reward = 0;
  item.review = undefined;
  return 'delete review';
});

const someOf = (dice: Dice, most: number) => (dice.below(3) === 0 ? most : 1 + dice.below(most));

async function ask({ shopper, books, dice }: Run, order: Order) {
  const amount = someOf(dice, Math.max(1, order.total - order.refunded));
  const outcome = await refusalOf(shopper.askRefund(order, amount));
  if (!books.mayAskRefund(order)) {
    expect(outcome).toMatch(/^409 /);
    return 'refused refund';
  }
  expect(outcome).toBe('accepted');
  order.open = { mayReject: true };
  return 'ask refund';
}

const askInTime = onOrder((order, books) => books.mayAskRefund(order), ask);
const askAtRandom = onOrder((order) => !calledOff(order), ask);

const decide = onOrder(
  (order) => order.open !== undefined,
  async ({ market, shopper, books, dice }, order) => {
    const { refunds } = await shopper.call('GET /orders/:id', { params: { id: order.id } });
    const id = String(refunds.find(({ status }) => status === 'requested')?.id);
    if (order.open?.mayReject && dice.below(5) === 0) {
      await market.decide(id, { status: 'rejected', note: 'No' });
      order.open = undefined;
      return 'reject refund';
    }
    const left = order.total - order.refunded;
    const excess = market.decide(id, { status: 'approved', amountMinor: left + 1 });
    expect(await refusalOf(excess)).toBe('409 refund_exceeds_paid');
    const terms = {
      amountMinor: someOf(dice, left),
      to: dice.pick(['wallet', 'original'] as const) ?? 'wallet',
    };
    await market.decide(id, { status: 'approved', ...terms });
    const { status } = order;
    books.approve(order, terms.amountMinor, terms.to);
    return `refund when ${status}`;
  },
);

// No run of these adds up to exactly a deadline, where the real clock's drift would decide.
const pauses = [3 * hour, 25 * hour, 49 * hour, 49 * hour, 49 * hour, 4 * day, 15 * day, 31 * day];

const wait: Action = async ({ market, books, dice }) => {
  const pause = (dice.pick(pauses) ?? 0) + 7 * minute + 1_000;
  books.now = await market.wait(pause / 1_000);
  return 'wait';
};

const topUp: Action = async ({ shopper, books, dice }) => {
  const amount = 100 * (400 + dice.below(1_200));
  await shopper.topUp(amount);
  books.toppedUp[books.country] += amount;
  return 'top up';
};

const move: Action = async ({ shopper, books, dice }) => {
  books.country = dice.pick(['JO', 'JO', 'EG', 'DZ'] as const) ?? 'JO';
  await shopper.call('PATCH /me', { body: { country: books.country } });
  return 'change country';
};

const weights: [Action, number][] = [
  [checkOut, 9],
  [fulfil, 10],
  [callOff, 2],
  [saySent, 2],
  [review, 4],
  [askInTime, 4],
  [askAtRandom, 1],
  [decide, 5],
  [wait, 3],
  [topUp, 1],
  [move, 1],
];

export const actions = weights.flatMap(([action, weight]) => Array<Action>(weight).fill(action));
