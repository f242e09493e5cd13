import { formatMoney } from '@city-market/core/money';
import { describeProblem } from '@city-market/core/field-problems';
import type { Language } from '@city-market/core/language';
import { conditions, shelfName } from '@city-market/core/taxonomy';
import type { Page } from '@playwright/test';
import { businessMessages } from '../apps/mobile/i18n/messages/business';
import { businessFormMessages } from '../apps/mobile/i18n/messages/business-forms';
import { commonMessages } from '../apps/mobile/i18n/messages/common';
import { mapMessages } from '../apps/mobile/i18n/messages/map';
import { operatorMessages } from '../apps/mobile/i18n/messages/operator';
import { orderMessages } from '../apps/mobile/i18n/messages/orders';
import { rideMessages } from '../apps/mobile/i18n/messages/ride';
import { sellerOrderMessages } from '../apps/mobile/i18n/messages/seller-orders';
import { sellerProductMessages } from '../apps/mobile/i18n/messages/seller-products';
import { uploadMessages } from '../apps/mobile/i18n/messages/uploads';
import { translator } from '../apps/mobile/i18n/translator';
import { makeProduct } from '../apps/server/test/support/catalogue';
import { placeOrder, productLine, readOrder } from '../apps/server/test/support/ordering';
import { makeSeller, operator, picture, signIn } from '../apps/server/test/support/people';
import { expect, test } from './support/fixtures';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

async function attachPicture(page: Page, language: Language, purpose: 'photo' | 'document') {
  const t = translator(uploadMessages, language);
  await button(page, t(`add_${purpose}`)).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t(purpose === 'photo' ? 'library' : 'files') }).click();
  const buffer = await picture(3000, 2000).jpeg().toBuffer();
  await (await chooser).setFiles({ name: 'IMG_0001.JPG', mimeType: 'image/jpeg', buffer });
}

test.describe('in a new market', () => {
  test.use({ emptyDatabase: true });

  test('acceptance check 2: a pending seller approved as Gold is listed first', async ({
    page,
    server,
    language,
    useSession,
  }) => {
    const t = translator(operatorMessages, language);
    await makeSeller(server, { name: 'Petra Books', status: 'pending' });
    await makeSeller(server, { name: 'Rainbow Electronics' });

    await useSession(await operator(server));
    await page.goto('/operator');
    await page.getByRole('button', { name: t('sellers') }).click();
    await button(page, t('approveGold')).click();
    await expect(page.getByText(t('noneWaiting'))).toBeVisible();

    await page.goto('/operator/decisions');
    await expect(page.getByText(t('seller_made_gold'))).toBeVisible();
    await page.goto('/sellers');
    await expect(page.getByRole('link', { name: /Petra|Rainbow/ })).toContainText([
      'Petra Books',
      'Rainbow Electronics',
    ]);
  });

  test('a store applies, reads why it was rejected, and applies again', async ({
    page,
    context,
    server,
    language,
    useSession,
  }) => {
    const t = translator(businessFormMessages, language);
    const hub = translator(businessMessages, language);
    const staffText = translator(operatorMessages, language);
    const firstDocument = translator(uploadMessages, language)('item_document', { position: 1 });
    const next = button(page, translator(commonMessages, language)('next'));
    const owner = await signIn(server, { lang: language });
    await context.grantPermissions(['geolocation']);
    await context.setGeolocation({ latitude: 32.55, longitude: 35.86 });

    await useSession(owner);
    await page.goto('/seller');
    await button(page, hub('start')).click();
    await next.click();
    await expect(page.getByText(describeProblem('required', language))).toHaveCount(2);
    await field(page, t('name')).fill('مخبز الأمل');
    await page.getByRole('button', { name: t('category') }).click();
    await page.getByRole('radio', { name: shelfName('groceries')[language] }).click();
    await next.click();
    await button(page, translator(mapMessages, language)('useMyLocation')).click();
    await expect(
      page.getByRole('button', { name: { ar: 'إربد', en: 'Irbid' }[language] }),
    ).toBeVisible();
    await next.click();
    await attachPicture(page, language, 'document');
    await expect(button(page, firstDocument)).toBeVisible();
    await field(page, t('phone')).fill('01001234567');
    await button(page, t('submit')).click();
    await expect(page.getByText(describeProblem('bad_phone', language))).toBeVisible();
    await field(page, t('phone')).fill('٠٧٩٠١٢٣٤٥٦');
    await button(page, t('submit')).click();
    await expect(page.getByText(hub('headline_pending'))).toBeVisible();

    await useSession(await operator(server));
    await page.goto('/operator/sellers');
    await button(page, firstDocument).click();
    const scan = page.getByRole('dialog').locator('img').last();
    await expect
      .poll(() => scan.evaluate((image: HTMLImageElement) => image.naturalWidth))
      .toBe(2400);
    await button(page, translator(commonMessages, language)('close')).last().click();
    await button(page, staffText('reject')).click();
    await field(page, staffText('reason')).fill('The licence has expired');
    await page
      .getByRole('dialog')
      .getByRole('button', { name: staffText('reject') })
      .click();
    await expect(page.getByText(staffText('noneWaiting'))).toBeVisible();

    await useSession(owner);
    await page.goto('/seller');
    await expect(page.getByText('The licence has expired')).toBeVisible();
    await button(page, hub('applyAgain')).click();
    await expect(field(page, t('name'))).toHaveValue('مخبز الأمل');
    await next.click();
    await expect(page.getByRole('heading', { name: t('step_place') })).toBeVisible();
    await next.click();
    await button(page, t('submit')).click();
    await expect(page.getByText(hub('headline_pending'))).toBeVisible();
    expect(await owner.call('GET /seller')).toMatchObject({
      city: 'Irbid',
      lat: 32.55,
      category: 'groceries',
      phone: '+962790123456',
    });
  });

  test('a product is listed with its photo, after an upload that failed kept the form', async ({
    page,
    server,
    language,
    useSession,
  }) => {
    const t = translator(sellerProductMessages, language);
    const uploads = translator(uploadMessages, language);
    const store = await makeSeller(server, { lang: language });
    await server.call('POST /sandbox/faults', {
      body: { route: 'POST /uploads', status: 503, times: 1 },
    });

    await useSession(store);
    await page.goto('/seller/products');
    await button(page, t('addProduct')).first().click();
    await field(page, t('title')).fill('هاتف Galaxy A55');
    await page.getByRole('radio', { name: conditions.used.name[language] }).click();
    await button(page, shelfName('phones')[language]).click();
    await field(page, t('price')).fill('1,250');
    await field(page, t('stock')).fill('٣');
    await attachPicture(page, language, 'photo');
    await expect(page.getByText(uploads('failed'), { exact: true })).toBeVisible();

    await button(page, t('publish')).click();
    await expect(page.getByText(uploads('settleFailed'))).toBeVisible();
    await expect(page.getByText(describeProblem('ambiguous_amount', language))).toBeVisible();
    await field(page, t('price')).fill('١٢٥٫٥');
    await button(page, translator(commonMessages, language)('retry')).click();
    await expect(button(page, uploads('item_photo', { position: 1 }))).toBeVisible();
    await button(page, t('publish')).click();

    await expect(page.getByRole('button', { name: 'Galaxy A55' })).toBeVisible();
    const { items } = await server.call('GET /products', { query: { country: 'JO' } });
    expect(items).toMatchObject([
      {
        title: 'هاتف Galaxy A55',
        subcategory: 'phones',
        condition: 'used',
        priceMinor: 125_500,
        stock: 3,
        photos: [expect.any(String)],
      },
    ]);
  });
});

test('an edit saves only what was touched, so a sale made meanwhile stands', async ({
  page,
  server,
  language,
  useSession,
}) => {
  const t = translator(sellerProductMessages, language);
  const settings = translator(businessFormMessages, language);
  const save = button(page, translator(commonMessages, language)('save'));
  const store = await makeSeller(server, { lang: language });
  const { id } = await makeProduct(store, { stock: 10 });

  await useSession(store);
  await page.goto(`/seller/products/${id}`);
  await field(page, t('title')).fill('Renamed phone');
  await placeOrder(await signIn(server), [productLine({ id }, 2)]);
  await save.click();
  await expect(page.getByRole('button', { name: 'Renamed phone' })).toBeVisible();
  expect(await store.call('GET /seller/products/:id', { params: { id } })).toMatchObject({
    stock: 8,
  });

  await page.goto('/seller/settings');
  await field(page, settings('radius')).fill('٧٫٥');
  await field(page, settings('alias_JO')).fill('RAINBOW');
  await store.call('PATCH /seller', { body: { deliveryFeeMinor: 900 } });
  await save.click();
  await page
    .getByRole('switch', { name: translator(businessMessages, language)('takingOrders') })
    .click();
  await expect
    .poll(() => store.call('GET /seller'))
    .toMatchObject({
      deliveryRadiusKm: 7.5,
      transferAlias: 'RAINBOW',
      deliveryFeeMinor: 900,
      paused: true,
    });
});

test('a store takes an order to the door, sharing its position on the way', async ({
  page,
  context,
  server,
  language,
  useSession,
}) => {
  const t = translator(sellerOrderMessages, language);
  const actions = translator(orderMessages, language);
  const ride = translator(rideMessages, language);
  const [store, shopper] = [await makeSeller(server, { lang: language }), await signIn(server)];
  const order = await placeOrder(shopper, [productLine(await makeProduct(store), 2)], {
    note: 'Ring twice',
  });
  const courier = async () => (await readOrder(shopper, order)).courier;
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 31.96, longitude: 35.92 });

  await useSession(store);
  await page.goto('/seller/orders');
  await page.getByRole('link', { name: order.reference }).click();
  await expect(
    page.getByRole('button', { name: actions('callOf', { name: shopper.user.name }) }),
  ).toBeVisible();
  for (const text of [
    'Ring twice',
    '12 Jasmine Street',
    t('collect', { amount: formatMoney(22_000, 'JO', language) }),
  ]) {
    await expect(page.getByText(text).filter({ visible: true })).toBeVisible();
  }
  for (const action of ['accept', 'ready', 'dispatch'] as const)
    await button(page, actions(`action_${action}`)).click();

  await expect(page.getByText(ride('sharing'))).toBeVisible();
  await expect.poll(courier).toMatchObject({ lat: 31.96, lng: 35.92 });
  await button(page, ride('simulate')).click();
  await expect.poll(courier).toMatchObject({ lng: store.seller.lng });
  await button(page, actions('action_deliver')).click();
  await expect
    .poll(() => readOrder(shopper, order))
    .toMatchObject({ status: 'delivered', paymentStatus: 'paid', courier: null });
});
