import { afterEach, expect, it } from 'vitest';
import { Market } from '../catalogue/market';
import { makeProduct } from '../support/catalogue';
import { checkoutInput, productLine } from '../support/ordering';
import { signIn } from '../support/people';
import { useServer } from '../support/server';

const server = useServer();
const market = new Market(server);
afterEach(() => market.clear());

const times = <Item>(count: number, make: () => Promise<Item>) =>
  Promise.all(Array.from({ length: count }, make));

it('leaves no listing behind a suspension that races new products, edits and sales', async () => {
  const shopper = await signIn(server);
  for (let round = 0; round < 5; round++) {
    const store = await market.open();
    const products = await times(6, () => makeProduct(store, { stock: 1 }));
    const cart = products.slice(3).map((product) => productLine(product));
    const checkout = await checkoutInput(shopper, cart.toReversed());
    const body = { title: 'New', category: 'home', condition: 'new', priceMinor: 5, stock: 1 };

    const [, ...outcomes] = await Promise.all([
      market.decide(store, 'suspended'),
      shopper.attempt('POST /orders', checkout),
      ...products.flatMap(({ id }) => [
        store.attempt('PATCH /seller/products/:id', { params: { id }, body: { title: 'Edited' } }),
        store.attempt('POST /seller/products', { body }),
      ]),
    ]);

    expect(outcomes.filter(({ status }) => status >= 500)).toEqual([]);
    expect(await market.list({ includeSoldOut: true })).toMatchObject({ items: [], total: 0 });
  }
});

it('counts what the page shows while folds and writes overlap', async () => {
  const store = await market.open();
  const writeFoldAndRead = async () => {
    for (let turn = 0; turn < 15; turn++) {
      await makeProduct(store);
      const [{ items, total }] = await Promise.all([market.list({ limit: 100 }), market.fold(2)]);
      expect(total).toBe(items.length);
    }
  };

  await times(6, writeFoldAndRead);
  expect((await market.list()).total).toBe(90);
});
