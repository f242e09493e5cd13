import type { Locator, Page } from '@playwright/test';
import type { NewProduct } from '@city-market/core/api/catalogue';
import { conditions, shelfName } from '@city-market/core/taxonomy';
import { commonMessages } from '../apps/mobile/i18n/messages/common';
import { filterMessages } from '../apps/mobile/i18n/messages/filters';
import { homeMessages } from '../apps/mobile/i18n/messages/home';
import { productDetailMessages } from '../apps/mobile/i18n/messages/product-detail';
import { productMessages } from '../apps/mobile/i18n/messages/products';
import { searchMessages } from '../apps/mobile/i18n/messages/search';
import { translator } from '../apps/mobile/i18n/translator';
import { makeProduct } from '../apps/server/test/support/catalogue';
import type { Client } from '../apps/server/test/support/client';
import { makeSeller, signIn } from '../apps/server/test/support/people';
import { expect, test } from './support/fixtures';

test.use({ emptyDatabase: true });

const cardsOn = (page: Page) => page.getByTestId('product-card').filter({ visible: true });

async function stock(server: Client, products: Partial<NewProduct>[]) {
  const store = await makeSeller(server);
  for (const product of products) await makeProduct(store, product);
}

async function placeOf(element: Locator) {
  const box = await element.boundingBox();
  if (!box) throw new Error('The element is not on the screen');
  return box;
}

test('acceptance check 1: an empty database shows "No sellers here yet"', async ({
  page,
  language,
}) => {
  await page.goto('/');
  await expect(page.getByText(translator(homeMessages, language)('noSellers'))).toBeVisible();
  await expect(cardsOn(page)).toHaveCount(0);
});

test('acceptance check 3: the on-sale filter shows exactly the product on sale', async ({
  page,
  language,
  server,
}) => {
  const t = translator(filterMessages, language);
  await stock(server, [
    { title: 'Kettle' },
    { title: 'Toaster', salePriceMinor: 8_000 },
    { title: 'Blender' },
  ]);
  await page.goto('/search?sort=price_asc');
  await expect(cardsOn(page)).toHaveCount(3);

  await page.getByRole('checkbox', { name: `${t('onSale')} (1)` }).click();

  await expect(cardsOn(page)).toHaveText([/Toaster/]);
  await expect(page).toHaveURL(/onSale=true/);
});

test('five products make rows of 2, 2 and 1, starting where the language does', async ({
  page,
  language,
  server,
}) => {
  const titles = ['أول', 'ثانٍ', 'ثالث', 'رابع', 'خامس'];
  await stock(
    server,
    titles.map((title, nth) => ({ title, priceMinor: 1_000 + nth })),
  );
  await page.goto('/search?sort=price_asc');
  await expect(cardsOn(page)).toHaveCount(5);

  const places = () =>
    Promise.all(titles.map((hasText) => placeOf(cardsOn(page).filter({ hasText }))));
  const [start, end] = language === 'ar' ? ['right', 'left'] : ['left', 'right'];
  await expect(async () => {
    const boxes = await places();
    const rows = [...new Set(boxes.map(({ y }) => y))].sort((above, below) => above - below);
    expect(boxes.map(({ y }) => rows.indexOf(y))).toEqual([0, 0, 1, 1, 2]);
    expect(boxes.map(({ x }) => (x > 100 ? 'right' : 'left'))).toEqual([
      start,
      end,
      start,
      end,
      start,
    ]);
  }).toPass();
});

test('going back keeps the filters and the place in the list', async ({
  page,
  language,
  server,
}) => {
  const common = translator(commonMessages, language);
  const used = conditions.used.name[language];
  const lamps = Array.from({ length: 45 }, (_, nth) => ({
    title: `Lamp ${nth}`,
    priceMinor: 1_000 + nth,
    condition: 'used' as const,
  }));
  await stock(server, [{ title: 'Brand new lamp' }, ...lamps]);
  await page.goto('/search?sort=price_asc');
  await page.getByRole('checkbox', { name: `${used} (45)` }).click();
  const far = page.getByText('Lamp 30', { exact: true }).filter({ visible: true });
  await cardsOn(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(far).toBeAttached({ timeout: 200 });
  }).toPass({ intervals: [0] });
  await far.evaluate((title) => title.scrollIntoView({ block: 'center' }));
  const [before, url] = [await placeOf(far), page.url()];

  await far.click();
  await expect(page.getByRole('heading', { name: 'Lamp 30' })).toBeVisible();
  await page.getByRole('button', { name: common('back') }).click();

  await expect(page).toHaveURL(url);
  await expect(page.getByRole('checkbox', { name: used })).toBeChecked();
  await expect.poll(async () => (await placeOf(far)).y).toBeCloseTo(before.y, -1);
});

test('prices are typed in any digits, dragged, and explained when reversed', async ({
  page,
  language,
  server,
}) => {
  const t = translator(filterMessages, language);
  await stock(
    server,
    [2_000, 12_500, 12_501, 90_000].map((priceMinor) => ({ priceMinor })),
  );
  await page.goto('/search?sort=price_asc');
  await page.getByRole('button', { name: t('filters') }).click();

  const highest = page.getByRole('slider', { name: t('highestPrice') });
  await highest.hover();
  await page.mouse.down();
  await page.mouse.move(language === 'ar' ? 389 : 1, (await placeOf(highest)).y, { steps: 5 });
  await page.mouse.up();
  await expect(page.getByRole('button', { name: t('showResults', { count: 1 }) })).toBeVisible();
  await highest.press('End');
  await expect(page.getByRole('button', { name: t('showResults', { count: 4 }) })).toBeVisible();

  await page.getByRole('textbox', { name: t('minimum') }).fill('١٢٫٥');
  await page.getByRole('textbox', { name: t('maximum') }).fill('1');
  await expect(page.getByRole('button', { name: t('showUncounted') })).toBeDisabled();
  await page.getByRole('button', { name: t('swapBounds') }).click();
  await page.getByRole('textbox', { name: t('maximum') }).fill('١٢٫٥');
  await page.getByRole('button', { name: t('showResults', { count: 2 }) }).click();

  await expect(page).toHaveURL(/max=12500/);
  await expect(cardsOn(page)).toHaveCount(2);
});

test('old results stay while new ones load, and a late reply never replaces a newer one', async ({
  page,
  language,
  server,
}) => {
  await stock(server, [
    { title: 'Boxed radio' },
    { title: 'Worn radio', condition: 'used' },
    { title: 'Cheap radio', condition: 'used', salePriceMinor: 500 },
  ]);
  const t = translator(filterMessages, language);
  await page.goto('/search?sort=price_asc');
  await expect(cardsOn(page)).toHaveCount(3);
  const held: (() => Promise<void>)[] = [];
  await page.route(
    ({ pathname, searchParams }) => pathname === '/api/products' && !searchParams.has('onSale'),
    (route) => void held.push(() => route.continue()),
  );

  await page.getByRole('checkbox', { name: conditions.used.name[language] }).click();
  await expect.poll(() => held.length).toBe(1);
  await expect(cardsOn(page)).toHaveCount(3);
  await page.getByRole('checkbox', { name: t('onSale') }).click();
  await expect(cardsOn(page)).toHaveText([/Cheap radio/]);

  await held[0]?.();
  // Nothing signals a reply that was rightly ignored.
  await page.waitForTimeout(500);
  await expect(cardsOn(page)).toHaveText([/Cheap radio/]);
});

test('an empty list says which filter to drop and what that brings back', async ({
  page,
  language,
  server,
}) => {
  const t = translator(filterMessages, language);
  const phone = { category: 'electronics', subcategory: 'phones' } as const;
  await stock(server, [phone, phone, { category: 'home', condition: 'used' }]);
  await page.goto('/category/electronics?subcategory=phones&condition=used');
  await expect(page.getByRole('heading', { name: shelfName('phones')[language] })).toBeVisible();

  const drop = page.getByRole('button', {
    name: t('drop', { label: conditions.used.name[language] }),
  });
  await expect(drop).toContainText(translator(productMessages, language)('products', { count: 2 }));
  await drop.click();

  await expect(cardsOn(page)).toHaveCount(2);
});

test('a search suggests, finds another spelling, and is remembered', async ({
  page,
  language,
  server,
}) => {
  const t = translator(searchMessages, language);
  await stock(server, [{ title: 'آيفون 13' }, { title: 'غلاية' }]);
  await page.goto('/');
  await page.getByRole('link', { name: t('placeholder') }).click();
  const field = page.getByRole('searchbox');
  await field.fill('ايفون');
  await expect(page.getByRole('link', { name: 'آيفون 13' })).toBeVisible();
  await field.press('Enter');
  await expect(cardsOn(page)).toHaveText([/آيفون 13/]);

  await field.clear();
  await expect(page.getByRole('button', { name: 'ايفون' })).toBeVisible();
});

test('a product opens from its card before the server answers, ready to buy', async ({
  page,
  language,
  server,
}) => {
  const t = translator(productDetailMessages, language);
  await stock(server, [{ title: 'Desk fan' }]);
  await page.goto('/search?q=fan');
  await page.route(/\/api\/products\/[\da-f-]{36}\?/, () => {});
  await cardsOn(page).getByRole('link').click();
  await expect(page.getByRole('heading', { name: 'Desk fan' })).toBeVisible();
  await page.getByRole('button', { name: t('addToCart'), exact: true }).click();
  await expect(page.getByRole('button', { name: t('viewCart') })).toBeVisible();
});

test('a heart fills at once, rolls back when refused, and is kept when saved', async ({
  page,
  language,
  server,
  useSession,
}) => {
  const t = translator(productMessages, language);
  await stock(server, [{ title: 'Teapot' }]);
  await useSession(await signIn(server));
  await page.goto('/search?q=teapot');
  const heart = page.getByRole('button', { name: t('favourite', { title: 'Teapot' }) });
  const held: (() => Promise<void>)[] = [];
  await page.route(
    /\/api\/favourites\/[\da-f-]{36}/,
    (route) => void held.push(() => route.continue()),
    { times: 1 },
  );
  await server.call('POST /sandbox/faults', {
    body: { route: 'PUT /favourites/:productId', status: 500, times: 1 },
  });

  await heart.click();
  await expect(heart).toHaveAttribute('aria-pressed', 'true');
  await expect.poll(() => held.length).toBe(1);
  await held[0]?.();
  await expect(heart).toHaveAttribute('aria-pressed', 'false');
  await expect(page.getByText(t('favouriteFailed', { reason: '' }))).toBeVisible();

  await Promise.all([page.waitForResponse(/\/api\/favourites\/[\da-f-]{36}/), heart.click()]);
  await page.goto('/favourites');
  await expect(cardsOn(page)).toHaveText([/Teapot/]);
});
