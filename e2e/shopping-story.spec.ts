import { randomUUID } from 'node:crypto';
import { cities } from '@city-market/core/cities';
import { shelfName } from '@city-market/core/taxonomy';
import type { Page } from '@playwright/test';
import { businessMessages } from '../apps/mobile/i18n/messages/business';
import { businessFormMessages } from '../apps/mobile/i18n/messages/business-forms';
import { mapMessages } from '../apps/mobile/i18n/messages/map';
import { operatorMessages } from '../apps/mobile/i18n/messages/operator';
import { rideMessages } from '../apps/mobile/i18n/messages/ride';
import { sellerProductMessages } from '../apps/mobile/i18n/messages/seller-products';
import { uploadMessages } from '../apps/mobile/i18n/messages/uploads';
import { translator } from '../apps/mobile/i18n/translator';
import {
  examplePhones,
  newEmail,
  operator as signInOperator,
  picture,
} from '../apps/server/test/support/people';
import { expect, expectAccessible, test } from './support/fixtures';
import { shoppingOn } from './support/shopping';

const [amman] = cities.JO;

test('a store signs up, is verified and lists a product; a shopper finds it, orders it, watches it arrive and orders again', async ({
  page,
  context,
  server,
  language,
  anotherPhone,
}) => {
  test.slow();
  const mark = randomUUID().slice(0, 6);
  const storeName = `Jabal Pantry ${mark}`;
  const title = `${language === 'ar' ? 'زيت زيتون' : 'Olive oil'} ${mark}`;
  const storePage = await anotherPhone();
  const store = shoppingOn(storePage, language);
  const shopper = shoppingOn(page, language);

  async function attachPhoto(on: Page, purpose: 'photo' | 'document') {
    const t = translator(uploadMessages, language);
    const buffer = await picture(900, 700).jpeg().toBuffer();
    await on.getByRole('button', { name: t(`add_${purpose}`) }).click();
    const chooser = on.waitForEvent('filechooser');
    const uploaded = on.waitForResponse('**/api/uploads*');
    await on.getByRole('button', { name: t('library') }).click();
    await (await chooser).setFiles({ name: 'IMG_0001.jpg', mimeType: 'image/jpeg', buffer });
    await uploaded;
  }

  async function chooseGroceries(label: string) {
    await storePage.getByRole('button', { name: `${label}:` }).click();
    await store.pick(shelfName('groceries')[language]);
  }

  await test.step('a person signs up as a store', async () => {
    const t = translator(businessFormMessages, language);
    await storePage.goto('/seller');
    await store.signInAs(newEmail(), 'Sami');
    await store.press(translator(businessMessages, language)('start'));
    await store.field(t('name')).fill(storeName);
    await chooseGroceries(t('category'));
    await store.press(store.common('next'));
    await expect(store.text(t('step_place'))).toBeVisible();
    await store.press(store.common('next'));
    await attachPhoto(storePage, 'document');
    await store.field(t('phone')).fill(examplePhones.JO);
    await store.press(t('submit'));
    await expect(
      store.text(translator(businessMessages, language)('headline_pending')),
    ).toBeVisible();
  });

  await test.step('an operator verifies it', async () => {
    const t = translator(operatorMessages, language);
    const desk = await anotherPhone(await signInOperator(server));
    const operator = shoppingOn(desk, language);
    await desk.goto('/operator/sellers');

    await desk.getByRole('searchbox').fill(storeName);
    await expect(operator.button(t('approve'))).toHaveCount(1);
    await operator.press(t('approve'));
    await expect(operator.text(t('decided', { name: storeName }))).toBeVisible();
  });

  await test.step('the store lists a product with its own photo', async () => {
    const t = translator(sellerProductMessages, language);
    await storePage.goto('/seller/products/new');
    await attachPhoto(storePage, 'photo');
    await store.field(t('title')).fill(title);
    await chooseGroceries(t('category'));
    await store.field(t('price')).fill(language === 'ar' ? '٧٫٥' : '7.5');
    await store.field(t('stock')).fill('10');
    await store.press(t('publish'));
    await expect(store.text(t('published'))).toBeVisible();
  });

  await test.step('a guest finds it, signs up at checkout and orders to a pin', async () => {
    await context.grantPermissions(['geolocation']);
    await context.setGeolocation({ latitude: amman.lat - 0.015, longitude: amman.lng + 0.01 });
    await page.goto('/search');
    await page.getByRole('searchbox').fill(title);
    await page.keyboard.press('Enter');
    const card = page.getByRole('link', { name: title });
    await expect(card.locator('img[src*="/api/photos/"]')).toBeVisible();
    await card.click();
    await shopper.press(shopper.product('addToCart'));
    await shopper.press(shopper.product('viewCart'));
    await shopper.press(shopper.cart('checkout'));
    await shopper.signInAs(newEmail(), 'Lina');

    await shopper.press(shopper.address('add'));
    await shopper.press(translator(mapMessages, language)('useMyLocation'));
    await expect(shopper.field(shopper.address('line'))).not.toBeEmpty();
    await shopper.field(shopper.address('phone')).fill('079 555 0101');
    await expectAccessible(page);
    await shopper.press(shopper.address('save'));
    await shopper.field(shopper.orders('note')).fill('Ring twice');
    await shopper.press(shopper.checkout('place'));
    await expect(
      shopper.text(shopper.orders('cashDue', { amount: shopper.money(9_500) })),
    ).toBeVisible();
    await shopper.press(shopper.orders('viewOrder'));
  });

  await test.step('the shopper watches it arrive', async () => {
    const shopperSees = (status: 'accepted' | 'ready' | 'out_for_delivery' | 'delivered') =>
      expect(shopper.heading(shopper.status(status))).toBeVisible();
    await storePage.goto('/seller/orders');
    await storePage.getByRole('link', { name: title }).click();
    await expect(store.text('Ring twice')).toBeVisible();
    await store.press(store.orders('action_accept'));
    await shopperSees('accepted');
    await store.press(store.orders('action_ready'));
    await shopperSees('ready');
    await store.press(store.orders('action_dispatch'));
    await shopperSees('out_for_delivery');
    await store.press(translator(rideMessages, language)('simulate'));
    await expect(page.getByRole('img', { name: shopper.orders('courier') })).toBeVisible();
    await store.press(store.orders('action_deliver'));
    await shopperSees('delivered');
  });

  await test.step('and orders it again', async () => {
    await shopper.press(shopper.orders('reorder'));
    await shopper.press(shopper.cart('checkout'));
    await shopper.press(shopper.checkout('place'));
    await expect(shopper.heading(shopper.orders('placed_goods'))).toBeVisible();
  });
});
