import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { chargily } from '../../src/platform/cards/chargily';
import { payTabs } from '../../src/platform/cards/paytabs';
import { act, checkOut, readOrder } from '../support/ordering';
import { useServer } from '../support/server';
import { ChargilyServer, PayTabsServer } from './provider-servers';
import { auditAfterAll, balancesOf, first, refusalOf, Scene } from './scene';

const server = useServer();
const scene = new Scene(server);
auditAfterAll(server);

const jordan = new PayTabsServer('paytabs-key', 4242);
const algeria = new ChargilyServer('chargily-key');
const timeoutMs = 1_500;

beforeAll(async () => {
  await Promise.all([jordan.start(), algeria.start()]);
  const { cardProviders } = server.context;
  const profile = { country: 'JO', profileId: 4242, serverKey: jordan.key } as const;
  cardProviders.JO = payTabs({ ...profile, baseUrl: jordan.url, timeoutMs });
  cardProviders.DZ = chargily({ secretKey: algeria.key, baseUrl: algeria.url, timeoutMs });
  delete cardProviders.EG;
});
afterEach(async () => {
  jordan.fault = algeria.fault = null;
  jordan.refundStatus = 'A';
  await server.advance({ days: 2 });
});
afterAll(() => Promise.all([jordan.stop(), algeria.stop()]));

async function unpaid(country: 'JO' | 'DZ') {
  const [shop, shopper] = [await scene.shop(country), await scene.shopper(country)];
  const item = await shop.product(country === 'JO' ? 10_009 : 125_000);
  const checkout = await checkOut(shopper, [item], { paymentMethod: 'card' });
  const sale = { JO: jordan, DZ: algeria }[country].lastSale();
  const bill = { params: { id: checkout.checkoutId }, body: { paymentMethod: 'cash' } };
  const order = () => readOrder(shopper, first(checkout.orders));
  return { shop, shopper, checkout, sale, bill, order };
}

async function problemsOf({ id }: { id: string }) {
  const { items } = await (await scene.operator()).call('GET /operator/card-problems');
  return items.filter((problem) => problem.orderId === id);
}

describe.each([
  {
    name: 'PayTabs',
    country: 'JO',
    provider: jordan,
    paid: 'A',
    undecided: ['H', 'P'],
    failures: ['D', 'E', 'V', 'X', 'C'],
    wrong: [{ amount: '12.01' }, { amount: '12.0091' }, { currency: 'USD' }],
  },
  {
    name: 'Chargily',
    country: 'DZ',
    provider: algeria,
    paid: 'paid',
    undecided: ['processing'],
    failures: ['failed', 'canceled', 'expired'],
    wrong: [{ amount: 1_269 }, { currency: 'eur' }],
  },
] as const)('$name', ({ country, provider, paid, undecided, failures, wrong }) => {
  it('is paid once, with nothing refunded, after a return and repeated or stale callbacks', async () => {
    const { sale, order } = await unpaid(country);
    sale.status = paid;

    const returned = await (country === 'JO'
      ? fetch(sale.request.return, {
          method: 'POST',
          body: new URLSearchParams({ respStatus: 'A' }),
          redirect: 'manual',
        })
      : fetch(`${sale.success_url}?checkout_id=${sale.id}`, { redirect: 'manual' }));
    expect(returned.headers.get('location')).toContain('result=settled');
    for (const status of [paid, paid, failures[0]]) {
      expect(await provider.callBack(sale, { status })).toBe(200);
    }

    expect(await order()).toMatchObject({ status: 'placed', paymentStatus: 'paid', refunds: [] });
  });

  it('refuses a bad signature, and believes no callback that its own query contradicts', async () => {
    const { sale, order } = await unpaid(country);
    expect(await provider.callBack(sale, { status: paid })).toBe(200);
    sale.status = paid;
    expect(await provider.callBack(sale, { key: 'another key' })).toBe(403);
    expect(await order()).toMatchObject({ status: 'pending_payment', paymentStatus: 'unpaid' });

    await provider.callBack(sale);
    expect(await order()).toMatchObject({ status: 'placed' });
  });

  it.each(wrong as readonly object[])('places nothing when it took %j', async (taken) => {
    const { sale, order } = await unpaid(country);
    await provider.callBack(Object.assign(sale, { status: paid, ...taken }));
    expect(await order()).toMatchObject({ status: 'pending_payment', paidMinor: 0 });
    expect(await problemsOf(await order())).toMatchObject([{ kind: 'wrong_amount' }]);
  });

  it('offers a new page after each kind of failure', async () => {
    const { shopper, bill } = await unpaid(country);
    for (const status of failures) {
      provider.lastSale().status = status;
      expect(await shopper.call('POST /checkouts/:id/confirm', bill)).toMatchObject({
        status: 'failed',
      });
      expect(await shopper.call('POST /checkouts/:id/retry', bill)).toMatchObject({
        status: 'open',
      });
    }
  });

  it.each(undecided)('waits on %s, and refunds it if it clears too late', async (status) => {
    const { shopper, sale, bill, order } = await unpaid(country);
    sale.status = status;
    expect(await shopper.refusal('POST /checkouts/:id/method', bill)).toMatchObject({
      code: 'payment_in_progress',
    });

    await server.advance({ hours: 23 });
    expect(await order()).toMatchObject({ status: 'cancelled', refunds: [] });
    sale.status = paid;
    await server.advance({ hours: 8 });
    expect(await order()).toMatchObject({
      paymentStatus: 'refunded',
      refunds: [{ status: 'paid' }],
    });
  });

  it.each(['error', 'timeout'] as const)('keeps the order through a provider %s', async (fault) => {
    provider.fault = fault;
    const { shopper, checkout, bill, order } = await unpaid(country);
    expect(checkout.paymentUrl).toBeUndefined();
    provider.fault = null;
    await shopper.call('POST /checkouts/:id/retry', bill);

    const sale = Object.assign(provider.lastSale(), { status: paid });
    provider.fault = fault;
    expect(await provider.callBack(sale)).toBe(503);
    expect(await shopper.refusal('POST /checkouts/:id/method', bill)).toMatchObject({
      code: 'card_provider_down',
    });

    provider.fault = null;
    await server.advance({ minutes: 15 });
    expect(await order()).toMatchObject({ status: 'placed', paymentMethod: 'card' });
  });

  it('cancels on time while the provider is down, and refunds once it is back', async () => {
    const { sale, order } = await unpaid(country);
    sale.status = paid;
    provider.fault = 'error';
    await server.advance({ hours: 1 });
    expect(await order()).toMatchObject({ status: 'cancelled', paidMinor: 0 });
    provider.fault = null;
    await server.advance({ hours: 1 });
    expect(await order()).toMatchObject({ paymentStatus: 'refunded' });
  });
});

describe('asking for a page', () => {
  it('sends PayTabs three decimals and the time that is left', async () => {
    const { sale, checkout } = await unpaid('JO');
    expect(checkout.paymentUrl).toContain(sale.tran_ref);
    expect(sale.request).toMatchObject({
      tran_type: 'sale',
      tran_class: 'ecom',
      cart_currency: 'JOD',
      cart_amount: 12.009,
      paypage_ttl: 15,
    });
  });

  it('sends Chargily whole dinars, and expires the page with the order', async () => {
    const { sale } = await unpaid('DZ');
    expect(sale).toMatchObject({ amount: 1_270, currency: 'dzd', status: 'pending' });
    await server.advance({ minutes: 15 });
    expect(sale.status).toBe('expired');
  });

  it('offers no card in a country with no keys', async () => {
    const [shop, shopper] = [await scene.shop('EG'), await scene.shopper('EG')];
    const refusal = await refusalOf(shopper, [await shop.product(9_000)], {
      paymentMethod: 'card',
    });
    expect(refusal).toMatchObject({ status: 409, code: 'card_not_offered' });
  });
});

describe('a PayTabs refund', () => {
  async function rejected(arrange: () => void) {
    const made = await unpaid('JO');
    await jordan.callBack(Object.assign(made.sale, { status: 'A' }));
    arrange();
    await act(made.shop.owner, await made.order(), 'reject');
    const attempts = () => jordan.refundsOf(made.sale).map(({ status }) => status);
    const refund = async () => first((await made.order()).refunds);
    await server.advance({ seconds: 1 });
    return { ...made, attempts, refund };
  }

  it('that was paid but never answered is looked up, and not sent again', async () => {
    const { attempts, refund, order } = await rejected(() => (jordan.fault = 'lost'));
    await expect
      .poll(async () => problemsOf(await order()))
      .toMatchObject([{ canGoToWallet: false }]);
    const params = { id: (await refund()).id };
    const operator = await scene.operator();
    expect(
      await operator.refusal('POST /operator/card-refunds/:id/to-wallet', { params }),
    ).toMatchObject({ code: 'refund_in_flight' });

    jordan.fault = null;
    await server.advance({ hours: 1 });
    expect(await refund()).toMatchObject({ status: 'paid' });
    expect(attempts()).toEqual(['A']);
    expect(await problemsOf(await order())).toEqual([]);
  });

  it('that met a 500 is sent again only after the provider says it has none', async () => {
    const { attempts, refund, sale } = await rejected(() => (jordan.fault = 'error'));
    await server.advance({ hours: 1 });
    expect(await refund()).toMatchObject({ status: 'approved' });
    jordan.fault = null;
    await server.advance({ hours: 1 });
    expect(attempts()).toEqual(['A']);
    expect(jordan.refundsOf(sale)).toMatchObject([{ request: { cart_amount: 12.009 } }]);
  });

  it('that is pending is waited for', async () => {
    const { attempts, refund, sale } = await rejected(() => (jordan.refundStatus = 'P'));
    await server.advance({ hours: 3 });
    expect([attempts(), (await refund()).status]).toEqual([['P'], 'approved']);
    first(jordan.refundsOf(sale)).status = 'A';
    await server.advance({ hours: 1 });
    expect([attempts(), (await refund()).status]).toEqual([['A'], 'paid']);
  });

  it('that is declined is tried again until it is paid', async () => {
    const { attempts, refund, order } = await rejected(() => (jordan.refundStatus = 'D'));
    await expect.poll(async () => problemsOf(await order())).toHaveLength(1);
    jordan.refundStatus = 'A';
    await server.advance({ days: 1 });
    expect([attempts(), (await refund()).status]).toEqual([['D', 'A'], 'paid']);
  });

  it('that is declined can go to the wallet instead, and then never to the card', async () => {
    const { shopper, attempts, order } = await rejected(() => (jordan.refundStatus = 'D'));
    await expect
      .poll(async () => problemsOf(await order()))
      .toMatchObject([{ kind: 'refund_failing', detail: 'Result D', canGoToWallet: true }]);
    const params = { id: first((await order()).refunds).id };
    const operator = await scene.operator();

    await operator.call('POST /operator/card-refunds/:id/to-wallet', { params });
    await operator.refusal('POST /operator/card-refunds/:id/to-wallet', { params });
    jordan.refundStatus = 'A';
    await server.advance({ days: 1 });

    expect(attempts()).toEqual(['D']);
    expect(await balancesOf(shopper)).toMatchObject({ wallet: 12_009 });
  });
});
