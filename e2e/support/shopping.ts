import { randomUUID } from 'node:crypto';
import type { SellerApplication } from '@city-market/core/api/sellers';
import type { Language } from '@city-market/core/language';
import { formatMoney } from '@city-market/core/money';
import type { Page } from '@playwright/test';
import { addressMessages } from '../../apps/mobile/i18n/messages/addresses';
import { authMessages } from '../../apps/mobile/i18n/messages/auth';
import { cartMessages } from '../../apps/mobile/i18n/messages/cart';
import { checkoutMessages } from '../../apps/mobile/i18n/messages/checkout';
import { commonMessages } from '../../apps/mobile/i18n/messages/common';
import { statusMessages } from '../../apps/mobile/i18n/messages/order-status';
import { orderMessages } from '../../apps/mobile/i18n/messages/orders';
import { paymentMessages } from '../../apps/mobile/i18n/messages/payment';
import { productDetailMessages } from '../../apps/mobile/i18n/messages/product-detail';
import { translator } from '../../apps/mobile/i18n/translator';
import { makeProduct } from '../../apps/server/test/support/catalogue';
import type { Client } from '../../apps/server/test/support/client';
import { makeAddress, makeSeller, newEmail, signIn } from '../../apps/server/test/support/people';

/** The shopping screens on one page, in one language. */
export function shoppingOn(page: Page, language: Language) {
  const words = {
    address: translator(addressMessages, language),
    auth: translator(authMessages, language),
    cart: translator(cartMessages, language),
    checkout: translator(checkoutMessages, language),
    common: translator(commonMessages, language),
    orders: translator(orderMessages, language),
    payment: translator(paymentMessages, language),
    product: translator(productDetailMessages, language),
    status: translator(statusMessages, language),
  };
  const button = (name: string) => page.getByRole('button', { name, exact: true });
  const field = (name: string) => page.getByRole('textbox', { name, exact: true });
  const press = (name: string) => button(name).click();

  async function addToCart(product: { id: string }) {
    await page.goto(`/product/${product.id}`);
    await press(words.product('addToCart'));
    await press(words.product('viewCart'));
  }

  return {
    ...words,
    button,
    field,
    press,
    addToCart,
    heading: (name: string) => page.getByRole('heading', { name, exact: true }),
    // Screens lower in the stack stay in the page, hidden.
    text: (text: string) => page.getByText(text).filter({ visible: true }).first(),
    money: (minor: number) => formatMoney(minor, 'JO', language),
    tab: (name: string) => page.getByRole('tab', { name }).click(),
    pick: (name: string) => page.getByRole('radio', { name }).first().click(),

    async checkOut(product: { id: string }) {
      await addToCart(product);
      await press(words.cart('checkout'));
    },

    /** Fills in the sign-in screen. A name is asked for only the first time. */
    async signInAs(email: string, name?: string) {
      await page.getByText(words.auth('byEmail'), { exact: true }).first().click();
      await field(words.auth('email')).fill(email);
      await press(words.auth('sendCode'));
      await press(words.auth('useCode'));
      if (name === undefined) return;
      await field(words.auth('name')).fill(name);
      await press(words.common('next'));
    },
  };
}

/** A store with a kettle at 4 JOD, five in stock, and a shopper two kilometres away. */
export async function marketOn(server: Client, lang: Language, store?: Partial<SellerApplication>) {
  const email = newEmail();
  const seller = await makeSeller(server, { lang, ...store });
  const shopper = await signIn(server, { lang, email });
  const title = `Kettle ${randomUUID().slice(0, 6)}`;
  const kettle = await makeProduct(seller, { title, priceMinor: 4_000, stock: 5 });
  const address = await makeAddress(shopper);
  const params = { id: kettle.id };
  return {
    seller,
    shopper,
    email,
    kettle,
    address,
    orders: async () => (await shopper.call('GET /orders')).items,
    stock: async () => (await shopper.call('GET /products/:id', { params })).stock,
    editKettle: (body: { priceMinor?: number; stock?: number }) =>
      seller.call('PATCH /seller/products/:id', { params, body }),
  };
}
