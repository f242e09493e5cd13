import { countries } from '@city-market/core/countries';
import { etaMinutes } from '@city-market/core/distance';
import { operatorOrderMessages } from '../apps/mobile/i18n/messages/operator-orders';
import { timeMessages } from '../apps/mobile/i18n/messages/time';
import { translator } from '../apps/mobile/i18n/translator';
import { makeProduct } from '../apps/server/test/support/catalogue';
import {
  act,
  deliver,
  dispatch,
  placeOrder,
  productLine,
  topUp,
} from '../apps/server/test/support/ordering';
import { operator } from '../apps/server/test/support/people';
import { expect, expectAccessible, test } from './support/fixtures';
import { marketOn, shoppingOn } from './support/shopping';

const cardPage = { pay: { en: 'Pay', ar: 'ادفع' }, decline: { en: 'Decline', ar: 'ارفض' } };

test('acceptance check 6: a failed card leaves the order pending, then cancels it and restores the stock', async ({
  page,
  server,
  language,
  useSession,
}) => {
  const app = shoppingOn(page, language);
  const market = await marketOn(server, language);
  await useSession(market.shopper);
  await app.checkOut(market.kettle);
  await app.pick(app.payment('method_card'));
  await expectAccessible(page);
  await app.press(app.checkout('pay'));
  await app.press(cardPage.decline[language]);

  await expect(app.heading(app.payment('title_failed'))).toBeVisible();
  await expect(page.getByRole('timer')).toContainText(/14:\d\d/);
  await expectAccessible(page);
  expect(await market.orders()).toMatchObject([{ status: 'pending_payment' }]);
  expect(await market.stock()).toBe(4);

  await server.call('POST /sandbox/clock', { body: { advanceSeconds: 15 * 60 } });
  await expect(app.heading(app.payment('title_expired'))).toBeVisible();
  await expect(app.text(app.status('cancelled'))).toBeVisible();
  expect(await market.stock()).toBe(5);
});

test('a declined card is tried again, or paid another way', async ({
  page,
  server,
  language,
  useSession,
}) => {
  const app = shoppingOn(page, language);
  const market = await marketOn(server, language);
  await useSession(market.shopper);
  async function decline() {
    await app.checkOut(market.kettle);
    await app.pick(app.payment('method_card'));
    await app.press(app.checkout('pay'));
    await app.press(cardPage.decline[language]);
  }

  await decline();
  await app.press(app.payment('tryAgain'));
  await app.press(cardPage.pay[language]);
  await expect(app.heading(app.orders('placed_goods'))).toBeVisible();

  await decline();
  await app.press(app.payment('anotherWay'));
  await app.pick(app.payment('method_cash'));
  await app.press(app.payment('confirmAmount', { amount: app.money(6_000) }));
  await expect(app.text(app.orders('cashDue', { amount: app.money(6_000) }))).toBeVisible();
  expect(await market.orders()).toMatchObject([
    { status: 'placed', paymentMethod: 'cash' },
    { status: 'placed', paymentMethod: 'card', paymentStatus: 'paid' },
  ]);
});

test('the wallet pays once it holds enough, and a cancelled order refills it', async ({
  page,
  server,
  language,
  useSession,
}) => {
  const app = shoppingOn(page, language);
  const market = await marketOn(server, language);
  const balance = async () => (await market.shopper.call('GET /wallet')).balanceMinor;
  await topUp(market.shopper, 5_000);
  await useSession(market.shopper);
  await app.checkOut(market.kettle);
  const shortOf = app.payment('wallet_short', { amount: app.money(5_000) });
  await expect(page.getByRole('radio', { name: shortOf })).toBeDisabled();
  await expect(page.getByRole('radio', { name: app.payment('no_alias') })).toBeDisabled();

  await topUp(market.shopper, 2_000);
  await app.pick(app.payment('hint_wallet', { amount: app.money(7_000) }));
  await app.press(app.checkout('place'));
  await app.press(app.orders('viewOrder'));
  expect(await balance()).toBe(1_000);

  await app.press(app.orders('action_cancel'));
  await page
    .getByRole('dialog')
    .getByRole('button', { name: app.orders('action_cancel') })
    .click();
  await expect(app.heading(app.status('cancelled'))).toBeVisible();
  expect(await balance()).toBe(7_000);
});

test('a transfer shows what to copy, until the seller has the money', async ({
  page,
  context,
  server,
  language,
  useSession,
}) => {
  const app = shoppingOn(page, language);
  const market = await marketOn(server, language, { transferAlias: 'RAINBOW1' });
  const scheme = countries.JO.transferScheme[language];
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await useSession(market.shopper);
  await app.checkOut(market.kettle);
  await app.pick(app.payment('method_instant_transfer', { scheme }));
  await app.press(app.checkout('place'));
  await expect(app.text('RAINBOW1')).toBeVisible();
  await expectAccessible(page);

  const [order] = await market.orders();
  if (!order) throw new Error('No order was made');
  await app.press(app.common('copyOf', { label: app.orders('transferReference') }));
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe(order.reference);
  await app.press(app.orders('action_transfer-sent'));
  await expect(app.text(app.orders('transferSent'))).toBeVisible();
  await act(market.seller, order, 'mark-paid');
  await expect(app.heading(app.orders('transferTitle', { scheme }))).toBeHidden();
});

test('acceptance check 7: the marker moves and the ETA updates as locations arrive', async ({
  page,
  server,
  language,
  useSession,
}) => {
  const app = shoppingOn(page, language);
  const { seller, shopper, kettle, address } = await marketOn(server, language);
  const order = await dispatch(seller, await placeOrder(shopper, [productLine(kettle)]));
  const marker = page.getByRole('img', { name: app.orders('courier') });
  const markerTop = async () => (await marker.boundingBox())?.y ?? 0;
  async function rideTo(degreesNorth: number) {
    const point = { lat: address.lat + degreesNorth, lng: address.lng };
    await seller.call('POST /courier-pings', { body: { orderId: order.id, ...point } });
    const duration = translator(timeMessages, language)('minutes', {
      count: etaMinutes(point, address),
    });
    await expect(app.text(app.orders('arrivesIn', { duration }))).toBeVisible();
  }

  await useSession(shopper);
  await page.goto(`/order/${order.id}`);
  await expect(app.text(app.orders('locationUpdating'))).toBeVisible();
  await rideTo(0.016);
  await expect(marker).toBeVisible();
  await expect(app.text(app.orders('locationUpdating'))).toBeHidden();
  await expectAccessible(page);
  const start = await markerTop();

  await server.call('POST /sandbox/clock', { body: { advanceSeconds: 15 } });
  await rideTo(0.005);
  await expect.poll(markerTop).toBeGreaterThan(start + 40);

  await server.call('POST /sandbox/clock', { body: { advanceSeconds: 120 } });
  await page.reload();
  await expect(app.text(app.orders('locationUpdating'))).toBeVisible();
  await act(seller, order, 'deliver');
  await expect(app.heading(app.status('delivered'))).toBeVisible();
  await expect(marker).toBeHidden();
});

test('acceptance check 10: a past item opens its product, and Re-order adds what is still sold', async ({
  page,
  server,
  language,
  useSession,
}) => {
  const app = shoppingOn(page, language);
  const { seller, shopper, kettle, editKettle } = await marketOn(server, language);
  const teapot = await makeProduct(seller, { title: 'Teapot' });
  const order = await placeOrder(shopper, [productLine(kettle, 2), productLine(teapot)]);
  await deliver(seller, order);
  await editKettle({ priceMinor: 5_000 });
  await seller.call('DELETE /seller/products/:id', { params: { id: teapot.id } });

  await useSession(shopper);
  await page.goto('/orders');
  await app.tab(app.orders('tab_past'));
  await page.getByRole('link', { name: order.reference }).click();
  await page.getByRole('link', { name: kettle.title }).click();
  await expect(app.button(app.product('addToCart'))).toBeVisible();
  await expect(page).toHaveURL(`/product/${kettle.id}`);

  await app.press(app.common('back'));
  await app.press(app.orders('reorder'));
  const change = { was: app.money(4_000), now: app.money(5_000) };
  await expect(app.text(app.cart('priceChanged', change))).toBeVisible();
  await expect(app.text(app.cart('reorder_gone', { title: 'Teapot' }))).toBeVisible();
  await expect(app.text(app.money(12_000))).toBeVisible();
  await expectAccessible(page);
});

test('an address is pinned by moving the map, made the default, edited and deleted', async ({
  page,
  server,
  language,
  useSession,
}) => {
  const app = shoppingOn(page, language);
  const { shopper, address } = await marketOn(server, language);
  const saved = async () => (await shopper.call('GET /addresses')).items;
  await useSession(shopper);
  await page.goto('/addresses');
  await app.press(app.address('add'));
  await page
    .locator('canvas')
    .dragTo(page.locator('canvas'), { targetPosition: { x: 60, y: 40 }, steps: 5 });
  await expect(app.field(app.address('line'))).not.toBeEmpty();
  await app.field(app.address('label')).fill('Studio');
  await app.press(app.address('save'));
  await app.press(app.address('makeDefault'));
  await expect.poll(saved).toMatchObject([{ label: 'Studio', pinned: true, city: 'Amman' }, {}]);

  await app.press(app.address('editOf', { label: 'Studio' }));
  await app.field(app.address('line')).fill('3 Cedar Street');
  await app.press(app.address('save'));
  await app.press(app.address('deleteOf', { label: address.label }));
  await app.press(app.common('delete'));
  await expect.poll(saved).toMatchObject([{ line: '3 Cedar Street', isDefault: true }]);
});

test('an operator finds an order by its reference and cancels it', async ({
  page,
  server,
  language,
  useSession,
}) => {
  const app = shoppingOn(page, language);
  const market = await marketOn(server, language);
  const order = await act(
    market.seller,
    await placeOrder(market.shopper, [productLine(market.kettle)]),
    'accept',
  );
  await useSession(await operator(server));
  await page.goto('/operator/orders');
  const find = translator(operatorOrderMessages, language)('find');
  await page.getByRole('searchbox', { name: find }).fill(order.reference.toLowerCase());
  await expect(app.text(order.reference)).toBeVisible();
  await app.press(app.orders('action_cancel'));
  await app.field(app.orders('reason')).fill('The shop has closed');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: app.orders('action_cancel') })
    .click();
  await expect
    .poll(market.orders)
    .toMatchObject([{ status: 'cancelled', cancelReason: 'The shop has closed' }]);
  expect(await market.stock()).toBe(5);
});
