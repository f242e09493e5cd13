import type { Language } from '@city-market/core/language';
import { formatMoney } from '@city-market/core/money';
import type { Page } from '@playwright/test';
import { cartMessages } from '../apps/mobile/i18n/messages/cart';
import { checkoutMessages } from '../apps/mobile/i18n/messages/checkout';
import { commonMessages } from '../apps/mobile/i18n/messages/common';
import { orderMessages } from '../apps/mobile/i18n/messages/orders';
import { pointsMessages } from '../apps/mobile/i18n/messages/points';
import { pointsHintMessages } from '../apps/mobile/i18n/messages/points-hints';
import { pointsSpendingMessages } from '../apps/mobile/i18n/messages/points-spending';
import { productDetailMessages } from '../apps/mobile/i18n/messages/product-detail';
import { refundQueueMessages } from '../apps/mobile/i18n/messages/refund-queue';
import { refundMessages } from '../apps/mobile/i18n/messages/refunds';
import { reviewInviteMessages } from '../apps/mobile/i18n/messages/review-invites';
import { reviewMessages } from '../apps/mobile/i18n/messages/reviews';
import { translator } from '../apps/mobile/i18n/translator';
import { Market, refusalOf } from '../apps/server/test/support/loyalty';
import { expect, test } from './support/fixtures';

function wordsIn(language: Language) {
  const hints = translator(pointsHintMessages, language);
  return {
    hints,
    common: translator(commonMessages, language),
    ledger: translator(pointsMessages, language),
    spending: translator(pointsSpendingMessages, language),
    reviews: translator(reviewMessages, language),
    refunds: translator(refundMessages, language),
    queue: translator(refundQueueMessages, language),
    points: (count: number) => hints('points', { count }),
    money: (minor: number) => formatMoney(minor, 'JO', language),
  };
}

// Screens lower in the stack stay in the page, hidden.
const text = (page: Page, words: string) => page.getByText(words).filter({ visible: true }).first();
const button = (page: Page, name: string) => page.getByRole('button', { name }).last();

async function checkOutProduct(page: Page, language: Language, productId: string) {
  await page.goto(`/product/${productId}`);
  await expect(text(page, wordsIn(language).hints('earnsAbout', { count: 20 }))).toBeVisible();
  await button(page, translator(productDetailMessages, language)('addToCart')).click();
  await page.goto('/cart');
  await button(page, translator(cartMessages, language)('checkout')).click();
}

const placeOrder = (page: Page, language: Language) =>
  button(page, translator(checkoutMessages, language)('place')).click();

const expectPlaced = (page: Page, language: Language) =>
  expect(text(page, translator(orderMessages, language)('placed_goods'))).toBeVisible();

test('acceptance check 5: the slider at its end uses 1,000 of 5,000 points and takes 10 off 20', async ({
  page,
  server,
  language,
  useSession,
}) => {
  const { spending, money, points, hints } = wordsIn(language);
  const market = await new Market(server).open();
  const shopper = await market.shopper({ lang: language, points: 5_000 });
  await useSession(shopper.client);
  await checkOutProduct(page, language, await market.product('JO', 20_000));

  const slider = page.getByRole('slider', { name: spending('slider') });
  await slider.scrollIntoViewIfNeeded();
  await expect(button(page, translator(checkoutMessages, language)('place'))).toBeEnabled();
  const requests: string[] = [];
  page.on(
    'request',
    (request) => request.url().includes('/api/orders') && requests.push(request.url()),
  );
  const { width = 0 } = (await slider.boundingBox()) ?? {};
  const [left, right] = [
    { x: 2, y: 22 },
    { x: width - 2, y: 22 },
  ];
  const [sourcePosition, targetPosition] = language === 'ar' ? [right, left] : [left, right];
  await slider.dragTo(slider, { sourcePosition, targetPosition });

  await expect(page.getByRole('textbox', { name: spending('field') })).toHaveValue('1000');
  await expect(text(page, spending('newTotal')).locator('..')).toContainText(money(10_000));
  await expect(
    text(page, spending('limit_subtotal', { max: points(1_000), percent: 50 })),
  ).toBeVisible();
  await expect(text(page, hints('earns', { count: 10 }))).toBeVisible();
  expect(requests).toEqual([]);

  await placeOrder(page, language);
  await expectPlaced(page, language);
  expect((await shopper.call('GET /orders')).items[0]).toMatchObject({
    pointsUsed: 1_000,
    totalMinor: 10_000,
  });
  await page.goto('/');
  await expect(button(page, hints('yourPoints', { balance: 4_000 }))).toBeVisible();
});

test('checkout says that the balance changed on another device, and keeps the rest', async ({
  page,
  server,
  language,
  useSession,
}) => {
  const { spending } = wordsIn(language);
  const market = await new Market(server).open();
  const shopper = await market.shopper({ lang: language, points: 900 });
  await useSession(shopper.client);
  // With no live connection, the refusal is the first that this device hears of the change.
  await page.routeWebSocket(/\/api\/live/, () => undefined);
  await checkOutProduct(page, language, await market.product('JO', 20_000));
  const field = page.getByRole('textbox', { name: spending('field') });
  await field.fill('٨٠٠');

  await shopper.buy(20_000, { points: 600 });
  await placeOrder(page, language);
  await expect(text(page, spending('balanceChanged'))).toBeInViewport();
  await expect(field).toHaveValue('300');

  await placeOrder(page, language);
  await expectPlaced(page, language);
  expect((await shopper.call('GET /orders')).items[0]).toMatchObject({
    pointsUsed: 300,
    totalMinor: 17_000,
  });
});

test('acceptance check 8: a review earns 10 points, is in My Reviews, and cannot be repeated', async ({
  page,
  server,
  language,
  useSession,
}) => {
  const { reviews, common, ledger, points } = wordsIn(language);
  const invite = translator(reviewInviteMessages, language)('reward', { points: points(10) });
  const market = await new Market(server).open();
  const shopper = await market.shopper({ lang: language });
  const order = await shopper.buy(900);
  await market.deliver(order);

  await useSession(shopper.client);
  await page.goto(`/order/${order.id}`);
  await button(page, invite).click();
  await button(page, reviews('post')).click();
  await expect(text(page, reviews('ratingRequired'))).toBeVisible();
  await page.getByRole('radio', { name: common('stars', { count: 4 }) }).click();
  await page.getByRole('textbox', { name: reviews('text') }).fill('يغلي بسرعة');
  await button(page, reviews('post')).click();
  await expect(text(page, reviews('postedWithPoints', { points: points(10) }))).toBeVisible();
  await expect(button(page, reviews('edit'))).toBeVisible();
  await expect(button(page, invite)).toBeHidden();
  const body = { orderItemId: String(order.items[0]?.id), rating: 5 };
  expect(await refusalOf(shopper.call('POST /reviews', { body }))).toBe('409 already_reviewed');

  await page.goto('/points');
  await expect(page.getByRole('img', { name: points(10) })).toBeVisible();
  await button(page, ledger('why_review')).click();
  await button(page, reviews('seeAll')).click();
  await expect(text(page, 'يغلي بسرعة')).toBeVisible();

  await button(page, reviews('deleteOf', { title: 'Kettle' })).click();
  await expect(
    text(page, reviews('deleteCostsPoints', { points: points(10), days: 30 })),
  ).toBeVisible();
  await page.getByRole('button', { name: common('delete'), exact: true }).click();
  await expect(text(page, reviews('emptyTitle'))).toBeVisible();
  await button(page, common('back')).click();
  await expect(text(page, ledger('why_reviewDeleted'))).toBeVisible();
});

test('acceptance check 9: the operator approves 10 of a paid 30, and it reaches the wallet', async ({
  page,
  server,
  language,
  useSession,
  anotherPhone,
}) => {
  const { refunds, queue, money, points } = wordsIn(language);
  const market = await new Market(server).open();
  const shopper = await market.shopper({ lang: language });
  const order = await shopper.buy(30_000, { method: 'card' });
  await market.complete(order);

  await useSession(shopper.client);
  await page.goto(`/order/${order.id}`);
  await button(page, refunds('request')).click();
  await page.getByRole('textbox', { name: refunds('reason') }).fill('The lid is cracked');
  await button(page, refunds('send')).click();
  await expect(text(page, refunds('progress_requested'))).toBeVisible();

  const desk = await anotherPhone(market.operator);
  await desk.goto('/operator/refunds');
  const card = desk.getByRole('button', { name: order.reference }).locator('..');
  await card.getByRole('button', { name: queue('approve') }).click();
  const sheet = desk.getByRole('dialog');
  await sheet
    .getByRole('textbox', { name: refunds('amount') })
    .fill(language === 'ar' ? '١٠' : '10');
  await expect(sheet).toContainText(refunds('willReverse', { points: points(10) }));
  await sheet.getByRole('button', { name: queue('approve'), exact: true }).click();
  await expect(text(desk, queue('approved'))).toBeVisible();
  await expect(card).toBeHidden();

  await page.goto('/refunds');
  const refund = page.getByRole('button', { name: order.reference });
  await expect(refund).toContainText(refunds('status_paid'));
  await expect(refund).toContainText(refunds('pointsReversed', { points: points(10) }));
  await page.goto('/wallet');
  await expect(text(page, money(10_000))).toBeVisible();
});
