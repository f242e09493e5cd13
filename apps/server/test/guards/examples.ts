import type { RouteKey } from '@city-market/core/api/contract';
import { cardPayments } from '../../src/modules/payments/tables';
import { makeProduct } from '../support/catalogue';
import type { Client, Input } from '../support/client';
import { deliver } from '../support/ordering';
import { application, makeAddress, makeSeller, newEmail, picture, signIn } from '../support/people';
import { comingDay, everyDay, inHours, makeEvent, makeService } from '../support/scheduling';
import { lastPart, type Scene } from './scene';

/** Who a route is for. It is stated here apart from the contract, so that a slip there shows. */
export type Audience =
  | 'anyone'
  | 'any user'
  | 'any user, once'
  | 'any seller'
  | 'its user'
  | 'its user and operators'
  | 'its seller'
  | 'operators';

/** A valid call by someone who may make it. It answers 200, unless `status` says otherwise. */
export type Example = Input & { by: Client; status?: number };

type Entry = [Audience, (scene: Scene) => Example | Promise<Example>];

const query = { country: 'JO' };
const period = { from: '2026-01-01', to: '2026-01-31' };
const point = { lat: 31.95, lng: 35.93 };
const at = (by: Client, { id }: { id: string }, body?: unknown) => ({ by, params: { id }, body });

const open = (more = {}): Entry => [
  'anyone',
  (s) => ({ by: s.guest, query: { ...query, ...more } }),
];
const shown = (pick: (scene: Scene) => { id: string }): Entry => [
  'anyone',
  (s) => ({ ...at(s.guest, pick(s)), query }),
];
const own: Entry = ['any user', (s) => ({ by: s.shopper })];
const ownBusiness = (query = {}): Entry => ['any seller', (s) => ({ by: s.seller, query })];
const staff = (query = {}): Entry => ['operators', (s) => ({ by: s.staff, query })];
const onceOnly = (body?: unknown): Entry => [
  'any user, once',
  async (s) => ({ by: await signIn(s.guest), body }),
];
const step = (...before: Parameters<Scene['orderAfter']>): Entry => [
  'its seller',
  async (s) => at(s.seller, await s.orderAfter(...before), {}),
];
const ownCheckout = (body?: unknown): Entry => [
  'its user',
  async (s) => {
    const { buyer, checkoutId } = await s.cardCheckout();
    return at(buyer, { id: checkoutId }, body);
  },
];
const cardPayment = (status: number): Entry => [
  'anyone',
  async (s) => {
    await s.cardCheckout();
    const [payment] = await s.guest.context.db.select().from(cardPayments);
    return { ...at(s.guest, { id: payment?.id ?? '' }), status };
  },
];
const favourite: Entry = [
  'any user',
  (s) => ({ by: s.shopper, params: { productId: s.product.id } }),
];
const document: Entry = [
  'its user and operators',
  (s) => ({ by: s.seller, params: { name: s.document } }),
];
const thread = (body?: unknown): Entry => [
  'its user and operators',
  (s) => at(s.shopper, s.thread, body),
];
const listing = (make: (seller: Client) => Promise<{ id: string }>, body?: unknown): Entry => [
  'its seller',
  async (s) => at(s.seller, await make(s.seller), body),
];
const newListing = (body: (scene: Scene) => unknown): Entry => [
  'any seller',
  async (s) => ({ by: s.seller, body: await body(s) }),
];
const newCheckout: Entry = ['its user', (s) => ({ by: s.shopper, body: s.checkoutBody })];
const newReview = async (s: Scene) =>
  s.shopper.call('POST /reviews', { body: await s.reviewBody() });

/** Every route of the contract. A new one fails to compile, and fails the tests, until it is here. */
export const examples: Record<RouteKey, Entry> = {
  'GET /health': open(),
  'GET /ready': open(),
  'GET /settings': open(),
  'GET /openapi.json': open(),

  'POST /auth/code': ['anyone', (s) => ({ by: s.guest, body: { ...query, email: newEmail() } })],
  'POST /auth/verify': [
    'anyone',
    async ({ guest }) => {
      const body = { ...query, email: newEmail() };
      const { sandboxCode } = await guest.call('POST /auth/code', { body });
      return { by: guest, body: { ...body, code: sandboxCode } };
    },
  ],
  'POST /auth/sign-out': onceOnly(),
  'GET /me': own,
  'PATCH /me': ['any user', (s) => ({ by: s.shopper, body: { name: 'Lina' } })],
  'GET /me/deletion': own,
  'DELETE /me': onceOnly(),
  'GET /addresses': own,
  'POST /addresses': onceOnly({
    label: 'Work',
    line: '3 Hill Road',
    city: 'Amman',
    phone: '0790123456',
    ...point,
  }),
  'PATCH /addresses/:id': [
    'its user',
    async (s) => {
      const owner = await signIn(s.guest);
      return at(owner, await makeAddress(owner), { label: 'Flat', ...point });
    },
  ],
  'DELETE /addresses/:id': ['its user', async (s) => at(s.shopper, await makeAddress(s.shopper))],
  'GET /geo/reverse': open(point),

  'POST /uploads': [
    'any user',
    async (s) => {
      const body = new FormData();
      body.append('file', new Blob([new Uint8Array(await picture().png().toBuffer())]), 'a.png');
      return { by: s.shopper, query: { purpose: 'photo' }, body };
    },
  ],
  'GET /photos/:name': ['anyone', (s) => ({ by: s.guest, params: { name: s.photo } })],
  'GET /documents/:name': document,
  'POST /documents/:name/link': document,
  'GET /document-links/:name': [
    'anyone',
    async ({ guest, seller, document: name }) => {
      const { path } = await seller.call('POST /documents/:name/link', { params: { name } });
      const { pathname, searchParams } = new URL(path, guest.url);
      return {
        by: guest,
        params: { name: lastPart(pathname) },
        query: Object.fromEntries(searchParams),
      };
    },
  ],

  'GET /sellers': open(),
  'GET /sellers/:id': shown((s) => s.seller.seller),
  'POST /sellers': onceOnly(application()),
  'GET /seller': ownBusiness(),
  'PATCH /seller': [
    'any seller',
    async (s) => ({
      by: await makeSeller(s.guest, { status: 'pending' }),
      body: { deliveryMinutes: 45 },
    }),
  ],
  'GET /operator/sellers': staff(),
  'POST /operator/sellers/:id/decision': [
    'operators',
    async (s) =>
      at(s.staff, (await makeSeller(s.guest, { status: 'pending' })).seller, {
        status: 'verified',
      }),
  ],
  'GET /operator/decisions': staff(),

  'POST /support/threads': [
    'its user',
    (s) => ({ by: s.shopper, body: { body: 'Help', orderId: s.order.id } }),
  ],
  'GET /support/threads': own,
  'GET /support/threads/:id': thread(),
  'GET /support/threads/:id/messages': thread(),
  'POST /support/threads/:id/messages': thread({ body: 'Any news?' }),
  'GET /operator/support/threads': staff(),
  'PATCH /operator/support/threads/:id': [
    'operators',
    (s) => at(s.staff, s.thread, { status: 'closed' }),
  ],

  'GET /home': open(),
  'GET /categories': open(),
  'GET /categories/:id': shown(() => ({ id: 'electronics' })),
  'GET /products': open(),
  'GET /products/by-id': [
    'anyone',
    (s) => ({ by: s.guest, query: { ...query, ids: s.product.id } }),
  ],
  'GET /products/:id': shown((s) => s.product),
  'GET /products/:id/similar': shown((s) => s.product),
  'GET /suggestions': open({ q: 'pho' }),
  'GET /favourites': own,
  'GET /favourites/ids': own,
  'PUT /favourites/:productId': favourite,
  'DELETE /favourites/:productId': favourite,
  'GET /seller/products': ownBusiness(),
  'GET /seller/products/:id': ['its seller', (s) => at(s.seller, s.product)],
  'POST /seller/products': newListing(() => ({
    title: 'Kettle',
    category: 'home',
    condition: 'new',
    priceMinor: 9_000,
    stock: 3,
    photos: [],
  })),
  'PATCH /seller/products/:id': listing(makeProduct, { stock: 4 }),
  'DELETE /seller/products/:id': listing(makeProduct),

  'POST /orders/preview': [
    'anyone',
    (s) => ({ by: s.guest, body: { ...query, items: s.checkoutBody.items } }),
  ],
  'POST /orders/quote': newCheckout,
  'POST /orders': newCheckout,
  'GET /orders': own,
  'GET /orders/:id': ['its user and operators', (s) => at(s.shopper, s.order)],
  'POST /orders/:id/cancel': [
    'its user and operators',
    async (s) => at(s.shopper, await s.orderAfter(), { reason: 'Changed my mind' }),
  ],
  'POST /orders/:id/transfer-sent': [
    'its user',
    async (s) => {
      const { buyer, order } = await s.transferOrder();
      return at(buyer, order, {});
    },
  ],
  'POST /orders/:id/mark-paid': [
    'its seller',
    async (s) => at(s.seller, (await s.transferOrder()).order, {}),
  ],
  'POST /orders/:id/accept': step(),
  'POST /orders/:id/reject': step(),
  'POST /orders/:id/ready': step('accept'),
  'POST /orders/:id/dispatch': step('accept', 'ready'),
  'POST /orders/:id/deliver': step('accept', 'ready', 'dispatch'),
  'POST /orders/:id/fail': step('accept', 'ready', 'dispatch'),
  'POST /courier-pings': [
    'its seller',
    async (s) => ({
      by: s.seller,
      body: { ...point, orderId: (await s.orderAfter('accept', 'ready', 'dispatch')).id },
    }),
  ],
  'GET /seller/orders': ownBusiness(),
  'GET /seller/order-counts': ownBusiness(),
  'GET /seller/bookings': ownBusiness({ date: period.from }),
  'GET /operator/orders': staff(),

  'GET /seller/statement': ownBusiness(period),
  'GET /operator/statement': staff({ ...query, ...period }),
  'GET /checkouts/:id': ownCheckout(),
  'POST /checkouts/:id/confirm': ownCheckout(),
  'POST /checkouts/:id/retry': ownCheckout(),
  'POST /checkouts/:id/method': ownCheckout({ paymentMethod: 'cash' }),
  'POST /wallet/top-ups': onceOnly({ amountMinor: 5_000 }),
  'GET /card-payments/:id/return': cardPayment(303),
  'POST /card-payments/:id/return': cardPayment(303),
  // Only the provider can sign a callback.
  'POST /card-payments/:id/callback': cardPayment(403),
  'GET /operator/card-problems': staff(),
  // The stand-in provider has declined no refund here, so an operator finds none.
  'POST /operator/card-refunds/:id/to-wallet': [
    'operators',
    (s) => ({ ...at(s.staff, s.refund), status: 404 }),
  ],

  'GET /points': own,
  'GET /wallet': own,
  'GET /operator/points': staff(),
  'GET /operator/shoppers': staff({ q: '0790123456' }),
  'GET /operator/shoppers/:id/points': ['operators', (s) => at(s.staff, s.shopper.user)],
  'POST /refunds': ['its user', async (s) => ({ by: s.shopper, body: await s.refundBody() })],
  'GET /refunds': own,
  'GET /operator/refunds': staff(),
  'POST /operator/refunds/:id/decision': [
    'operators',
    async (s) =>
      at(s.staff, await s.shopper.call('POST /refunds', { body: await s.refundBody() }), {
        status: 'approved',
      }),
  ],
  'POST /operator/refunds/:id/repayment': [
    'operators',
    async (s) => {
      const { buyer, order } = await s.transferOrder();
      await deliver(s.seller, order);
      const body = { orderId: order.id, reason: 'Broken', to: 'original' };
      const refund = await buyer.call('POST /refunds', { body });
      await s.staff.call(
        'POST /operator/refunds/:id/decision',
        at(s.staff, refund, { status: 'approved' }),
      );
      return at(s.staff, refund, {});
    },
  ],
  'POST /reviews': ['its user', async (s) => ({ by: s.shopper, body: await s.reviewBody() })],
  'PATCH /reviews/:id': ['its user', (s) => at(s.shopper, s.review, { rating: 5 })],
  'DELETE /reviews/:id': ['its user', async (s) => at(s.shopper, await newReview(s))],
  'GET /reviews': ['any user', (s) => ({ by: s.shopper, query: { id: s.review.id } })],
  'GET /reviews/invites': [
    'any user',
    (s) => ({ by: s.shopper, query: { orderId: s.refund.orderId } }),
  ],
  'GET /products/:id/reviews': shown((s) => s.product),
  'GET /sellers/:id/reviews': shown((s) => s.seller.seller),

  'GET /services': open(),
  'GET /services/:id': shown((s) => s.service),
  'GET /services/:id/slots': [
    'anyone',
    async (s) => ({
      ...at(s.guest, s.service),
      query: { ...query, date: await comingDay(s.guest) },
    }),
  ],
  'GET /services/:id/calendar': shown((s) => s.service),
  'GET /seller/services': ownBusiness(),
  'GET /seller/services/:id': ['its seller', (s) => at(s.seller, s.service)],
  'POST /seller/services': newListing(() => ({
    title: 'Shave',
    type: 'salon',
    durationMin: 30,
    priceMinor: 4_000,
    capacity: 1,
    hours: everyDay('10:00', '12:00'),
  })),
  'PATCH /seller/services/:id': listing(makeService, { capacity: 2 }),
  'DELETE /seller/services/:id': listing(makeService),

  'GET /events': open(point),
  'GET /events/:id': shown((s) => s.event),
  'GET /tickets': own,
  'GET /seller/events': ownBusiness(),
  'GET /seller/events/:id': ['its seller', (s) => at(s.seller, s.event)],
  'POST /seller/events': newListing(async (s) => ({
    ...point,
    title: 'Poetry night',
    venue: 'Odeon',
    startsAt: await inHours(s.guest, 72),
    ticketTypes: [{ name: 'Seat', priceMinor: 3_000, quantity: 20 }],
  })),
  'PATCH /seller/events/:id': listing(makeEvent, {
    ticketTypes: [{ name: 'Box', priceMinor: 3_000, quantity: 2 }],
  }),
  'POST /seller/events/:id/cancel': listing(makeEvent),
  'DELETE /seller/events/:id': listing(makeEvent),
  'POST /seller/check-ins': [
    'its seller',
    async (s) => ({
      by: s.seller,
      body: { eventId: s.event.id, code: (await s.newTicket()).code },
    }),
  ],

  'POST /sandbox/clock': ['anyone', (s) => ({ by: s.guest, body: { advanceSeconds: 1 } })],
  'POST /sandbox/faults': [
    'anyone',
    (s) => ({ by: s.guest, body: { route: 'GET /nowhere', status: 503 } }),
  ],
  'GET /sandbox/accounts': open(),
  'GET /sandbox/card-pages/:id': [
    'anyone',
    async (s) => at(s.guest, { id: (await s.cardCheckout()).pageId }),
  ],
  'POST /sandbox/card-pages/:id/:outcome': [
    'anyone',
    async (s) => ({
      by: s.guest,
      params: { id: (await s.cardCheckout()).pageId, outcome: 'paid' },
      status: 303,
    }),
  ],
  'POST /sandbox/payments/:checkoutId': [
    'anyone',
    async (s) => ({
      by: s.guest,
      params: { checkoutId: (await s.cardCheckout()).checkoutId },
      body: { outcome: 'paid' },
    }),
  ],
};
