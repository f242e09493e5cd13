import { errors } from '@city-market/core/errors';
import { accountMessages } from '../apps/mobile/i18n/messages/account';
import { noticeMessages } from '../apps/mobile/i18n/messages/notices';
import { translator } from '../apps/mobile/i18n/translator';
import { placeOrder, productLine } from '../apps/server/test/support/ordering';
import { newEmail } from '../apps/server/test/support/people';
import { expect, test } from './support/fixtures';
import { marketOn, shoppingOn } from './support/shopping';

test('a slow checkout is checked again after 15 seconds, and makes one order', async ({
  page,
  server,
  language,
  useSession,
}) => {
  const app = shoppingOn(page, language);
  const market = await marketOn(server, language);
  await useSession(market.shopper);
  await app.checkOut(market.kettle);
  await server.call('POST /sandbox/faults', {
    body: { route: 'POST /orders', delayMs: 15_500, times: 1 },
  });
  await app.press(app.checkout('place'));
  await expect(app.heading(app.checkout('unresolvedTitle'))).toBeVisible({ timeout: 25_000 });

  await app.press(app.checkout('checkAgain'));
  await expect(app.heading(app.orders('placed_goods'))).toBeVisible();
  expect(await market.orders()).toHaveLength(1);
});

test('a checkout whose answer was lost is finished after a restart', async ({
  page,
  server,
  language,
  useSession,
}) => {
  const app = shoppingOn(page, language);
  const market = await marketOn(server, language);
  await useSession(market.shopper);
  await app.checkOut(market.kettle);
  await page.route('**/api/orders', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await app.press(app.checkout('place'));
  await expect(app.heading(app.checkout('unresolvedTitle'))).toBeVisible();
  expect(await market.orders()).toHaveLength(1);

  await page.goto('/cart');
  await expect(app.text(translator(noticeMessages, language)('recovered'))).toBeVisible();
  await expect(app.text(app.cart('emptyTitle'))).toBeVisible();
  expect(await market.orders()).toHaveLength(1);
  expect(await market.stock()).toBe(4);
});

test('conflicts appear in place and keep the cart', async ({
  page,
  server,
  language,
  useSession,
}) => {
  const app = shoppingOn(page, language);
  const market = await marketOn(server, language);
  await useSession(market.shopper);
  await app.addToCart(market.kettle);
  await app.press(app.common('increase', { label: market.kettle.title }));
  await app.press(app.cart('checkout'));
  await server.call('POST /sandbox/faults', {
    body: { route: 'POST /orders', status: 409, times: 1 },
  });
  await app.press(app.checkout('place'));
  await expect(app.text(errors.conflict[language])).toBeVisible();

  await market.editKettle({ stock: 1 });
  await app.press(app.checkout('place'));
  await app.press(app.cart('takeWhatIsLeft', { stock: 1 }));

  await market.editKettle({ priceMinor: 5_000 });
  await app.press(app.checkout('place'));
  await expect(app.text(errors.price_changed[language])).toBeVisible();
  expect(await market.orders()).toEqual([]);
  await app.press(app.checkout('place'));
  await expect(app.heading(app.orders('placed_goods'))).toBeVisible();
  expect(await market.orders()).toMatchObject([{ totalMinor: 7_000 }]);
});

test('a failing page offers Retry, and a 401 returns to sign-in with the cart kept', async ({
  page,
  server,
  language,
  useSession,
}) => {
  const app = shoppingOn(page, language);
  const market = await marketOn(server, language);
  await useSession(market.shopper);
  await app.addToCart(market.kettle);
  await server.call('POST /sandbox/faults', {
    body: { route: 'GET /orders', status: 500, times: 1 },
  });
  await app.tab(app.common('tabOrders'));
  await expect(app.text(errors.server_error[language])).toBeVisible();
  await app.press(app.common('retry'));
  await expect(app.text(app.orders('empty_active'))).toBeVisible();

  await app.tab(app.common('tabCart'));
  await app.press(app.cart('checkout'));
  await server.call('POST /sandbox/faults', {
    body: { route: 'POST /orders', status: 401, times: 1 },
  });
  await app.press(app.checkout('place'));
  await expect(app.text(app.auth('expired'))).toBeVisible();
  await app.signInAs(market.email);
  await expect(app.heading(app.orders('placed_goods'))).toBeVisible();
  expect(await market.orders()).toMatchObject([{ items: [{ productId: market.kettle.id }] }]);
});

test('offline, seen pages open after a restart, checkout is blocked, and all of it recovers', async ({
  page,
  context,
  server,
  language,
  useSession,
}) => {
  const app = shoppingOn(page, language);
  const { shopper, kettle } = await marketOn(server, language);
  const order = await placeOrder(shopper, [productLine(kettle)]);
  const saved = (text: string) =>
    expect.poll(() => page.evaluate("localStorage['saved-pages']")).toContain(text);
  await useSession(shopper);
  await page.goto(`/order/${order.id}`);
  await saved(order.reference);
  await app.checkOut(kettle);
  await expect(app.button(app.checkout('place'))).toBeEnabled();
  await saved('effectivePriceMinor');

  await context.setOffline(true);
  await expect(app.text(app.checkout('offline'))).toBeVisible();
  await expect(app.button(app.checkout('place'))).toBeDisabled();

  // A phone's app starts with no network. Here the app's files load, and the API stays out of reach.
  await context.route('**/api/**', (route) => route.abort());
  await context.setOffline(false);
  await page.goto(`/order/${order.id}`);
  await expect(app.text(app.common('offline'))).toBeVisible();
  await expect(app.heading(app.status('placed'))).toBeVisible();
  await page.getByRole('link', { name: kettle.title }).click();
  await app.press(app.product('viewCart'));
  await expect(app.text(app.cart('offline'))).toBeVisible();
  await expect(app.button(app.cart('checkout'))).toBeDisabled();

  await context.unrouteAll();
  await expect(app.button(app.cart('checkout'))).toBeEnabled();
  await expect(app.text(app.common('offline'))).toBeHidden();
});

test('one person signs out and another signs in, with nothing of the first left', async ({
  page,
  server,
  language,
  useSession,
}) => {
  const app = shoppingOn(page, language);
  const signOut = translator(accountMessages, language)('signOut');
  const { shopper, kettle, address, email } = await marketOn(server, language);
  const order = await placeOrder(shopper, [productLine(kettle)]);
  const stored = () => page.evaluate<string>('JSON.stringify(localStorage)');
  await useSession(shopper);
  await app.addToCart(kettle);
  await app.tab(app.common('tabOrders'));
  await expect.poll(stored).toContain(order.reference);

  await app.tab(app.common('tabAccount'));
  await app.press(signOut);
  await page.getByRole('dialog').getByRole('button', { name: signOut }).click();
  await app.press(app.common('signIn'));
  await app.signInAs(newEmail(), 'Rami');
  await app.tab(app.common('tabOrders'));
  await expect(app.text(app.orders('empty_active'))).toBeVisible();
  await app.tab(app.common('tabCart'));
  await expect(app.text(app.cart('emptyTitle'))).toBeVisible();
  for (const trace of [order.reference, address.line, email])
    expect(await stored()).not.toContain(trace);
});
