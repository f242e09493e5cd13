import type { Page } from '@playwright/test';
import { errors } from '@city-market/core/errors';
import { countries } from '@city-market/core/countries';
import type { Language } from '@city-market/core/language';
import { accountMessages } from '../apps/mobile/i18n/messages/account';
import { authMessages } from '../apps/mobile/i18n/messages/auth';
import { commonMessages } from '../apps/mobile/i18n/messages/common';
import { languageNames, localeMessages } from '../apps/mobile/i18n/messages/locale';
import { productDetailMessages } from '../apps/mobile/i18n/messages/product-detail';
import { supportMessages } from '../apps/mobile/i18n/messages/support';
import { translator } from '../apps/mobile/i18n/translator';
import { makeProduct } from '../apps/server/test/support/catalogue';
import type { Client } from '../apps/server/test/support/client';
import { makeSeller, newEmail, operator, signIn } from '../apps/server/test/support/people';
import { expect, test } from './support/fixtures';
import { shoppingOn } from './support/shopping';

const button = (page: Page, name: string) => page.getByRole('button', { name });
const field = (page: Page, name: string) => page.getByRole('textbox', { name });
const tab = (page: Page, name: string) => page.getByRole('tab', { name });

async function fillCart(page: Page, server: Client, language: Language) {
  const product = await makeProduct(await makeSeller(server));
  await page.goto(`/product/${product.id}`);
  await page
    .getByRole('button', { name: productDetailMessages.addToCart[language], exact: true })
    .click();
  await page.goto('/account');
  await expect(tab(page, `${commonMessages.tabCart[language]} (1)`)).toBeVisible();
}

/** Whether Home, the first tab, stands to the right of Account, the last. */
async function tabsRunRightToLeft(page: Page, language: Language) {
  const home = await tab(page, commonMessages.tabHome[language]).boundingBox();
  const account = await tab(page, commonMessages.tabAccount[language]).boundingBox();
  return Number(home?.x) > Number(account?.x);
}

function wordsIn(language: Language) {
  return {
    auth: translator(authMessages, language),
    account: translator(accountMessages, language),
    common: translator(commonMessages, language),
    locale: translator(localeMessages, language),
    support: translator(supportMessages, language),
  };
}

test('acceptance check 12: switching language mirrors the app and keeps the cart', async ({
  page,
  server,
  language,
}) => {
  const { locale } = wordsIn(language);
  const other = language === 'ar' ? 'en' : 'ar';
  await fillCart(page, server, language);
  expect(await tabsRunRightToLeft(page, language)).toBe(language === 'ar');

  await button(page, locale('language')).click();
  await page.getByRole('radio', { name: languageNames[other] }).click();

  await expect(tab(page, `${commonMessages.tabCart[other]} (1)`)).toBeVisible();
  await expect(page.locator('html')).toHaveAttribute('dir', other === 'ar' ? 'rtl' : 'ltr');
  expect(await tabsRunRightToLeft(page, other)).toBe(other === 'ar');
  await page.reload();
  await expect(button(page, localeMessages.language[other])).toBeVisible();
});

test('changing country asks before it empties the cart', async ({ page, server, language }) => {
  const { common, locale } = wordsIn(language);
  await fillCart(page, server, language);
  const chooseEgypt = async () => {
    await button(page, locale('country')).click();
    await page.getByRole('radio', { name: countries.EG.name[language] }).click();
  };

  await chooseEgypt();
  await button(page, common('cancel')).click();
  await expect(tab(page, `${common('tabCart')} (1)`)).toBeVisible();

  await chooseEgypt();
  await button(page, locale('moveAction')).click();
  await expect(button(page, locale('country'))).toContainText(countries.EG.name[language]);
  await expect(tab(page, `${common('tabCart')} (1)`)).toHaveCount(0);
});

test.describe('on a fresh install', () => {
  test.use({ welcomed: false, emptyDatabase: true });

  test('a newcomer signs in by phone, after a foreign number and a wrong code', async ({
    page,
    language,
  }) => {
    const { auth, account, common } = wordsIn(language);
    await page.goto('/');
    await button(page, common('signIn')).click();
    await field(page, auth('phone')).fill('+201001234567');
    await button(page, auth('sendCode')).click();
    await expect(field(page, auth('phone'))).toHaveAttribute('aria-invalid', 'true');

    await field(page, auth('phone')).fill('٠٧٩ 0123456');
    const sent = page.waitForResponse('**/api/auth/code');
    await button(page, auth('sendCode')).click();
    const { sandboxCode } = await (await sent).json();
    await field(page, auth('code')).fill(sandboxCode === '000000' ? '111111' : '000000');
    await expect(page.getByText(errors.wrong_code[language])).toBeVisible();

    await field(page, auth('code')).fill(sandboxCode);
    await field(page, auth('name')).fill('Rana');
    await button(page, common('next')).click();
    await tab(page, common('tabAccount')).click();
    await expect(button(page, `${account('profile')}: Rana`)).toBeVisible();
  });
});

test("a link to support passes through sign-in, and the operator's reply arrives live", async ({
  page,
  server,
  language,
  anotherPhone,
}) => {
  const { auth, support } = wordsIn(language);
  const name = 'Huda Saleh';
  // The sign-in screen offers the operator's account once a demo account exists.
  await signIn(server, { email: 'shopper.jo@example.com' });
  await (await operator(server)).call('PATCH /me', { body: { lang: language } });
  await page.goto('/support');
  await shoppingOn(page, language).signInAs(newEmail(), name);
  await button(page, support('start')).click();
  await field(page, support('message')).fill('أين طلبي؟');
  await button(page, support('send')).click();

  const desk = await anotherPhone();
  await desk.goto('/operator/support');
  await button(desk, auth('demo_operator')).click();
  await expect(button(desk, name)).toContainText(languageNames[language]);
  await button(desk, name).click();
  await field(desk, support('message')).fill('On its way!');
  await button(desk, support('send')).click();

  const bubble = (text: string) => page.getByText(text).filter({ visible: true });
  await expect(bubble('On its way!')).toHaveCSS('direction', 'ltr');
  await expect(bubble('أين طلبي؟')).toHaveCSS('direction', 'rtl');
  await button(desk, support('close')).click();
  await expect(button(desk, support('reopen'))).toBeVisible();
});

test('deleting the account ends its session', async ({ page, language }) => {
  const { account } = wordsIn(language);
  await page.goto('/profile');
  await shoppingOn(page, language).signInAs(newEmail(), 'Omar');
  await button(page, account('deleteAccount')).click();
  await expect(page.getByText(account('keptTitle'))).toBeVisible();
  const token = await page.evaluate("localStorage.getItem('session-token')");

  await button(page, account('deleteAccount')).click();
  await button(page, account('deleteAction')).click();

  await expect(page.getByText(account('guestTitle'))).toBeVisible();
  const me = await page.request.get('/api/me', {
    headers: { authorization: `Bearer ${String(token)}` },
  });
  expect(me.status()).toBe(401);
});
