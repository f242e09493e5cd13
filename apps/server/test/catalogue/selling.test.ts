import { afterEach, describe, expect, it } from 'vitest';
import { makeProduct } from '../support/catalogue';
import type { Client } from '../support/client';
import { placeOrder, productLine } from '../support/ordering';
import { signIn, uploadPhoto } from '../support/people';
import { useServer } from '../support/server';
import { Market, titlesOf } from './market';

const server = useServer();
const market = new Market(server);
afterEach(() => market.clear());

const edit = (store: Client, { id }: { id: string }, body: object) =>
  store.call('PATCH /seller/products/:id', { params: { id }, body });

describe("a seller's catalogue", () => {
  it('never writes back an old stock figure with a new title', async () => {
    const store = await market.open();
    const product = await makeProduct(store, { title: 'Kettle', stock: 5 });
    await placeOrder(await signIn(server), [productLine(product, 2)]);

    expect(await edit(store, product, { title: 'Teapot' })).toEqual({
      ...product,
      title: 'Teapot',
      stock: 3,
    });
    expect(await market.titles({ q: 'teapot' })).toEqual(['Teapot']);
    expect(await market.titles({ q: 'kettle' })).toEqual([]);
    expect(await edit(store, product, {})).toMatchObject({ title: 'Teapot' });
  });

  it.each([
    [{ salePriceMinor: 10_000 }, 'salePriceMinor'],
    [{ salePriceMinor: 0 }, 'salePriceMinor'],
    [{ priceMinor: 8_000 }, 'salePriceMinor'],
    [{ stock: -1 }, 'stock'],
    [{ subcategory: 'shoes' }, 'subcategory'],
    [{ title: 'x'.repeat(201) }, 'title'],
    [{ title: ' ' }, 'title'],
  ])('refuses the edit %j, naming %s', async (body, field) => {
    const store = await market.open();
    const { id } = await makeProduct(store, { salePriceMinor: 8_000 });

    const refusal = await store.refusal('PATCH /seller/products/:id', { params: { id }, body });
    expect(Object.keys(refusal.fields ?? {})).toEqual([field]);
  });

  it('ends a sale with null, and leaves a subcategory behind with its category', async () => {
    const store = await market.open();
    const product = await makeProduct(store, { subcategory: 'phones', salePriceMinor: 8_000 });

    expect(await edit(store, product, { category: 'home', salePriceMinor: null })).toMatchObject({
      subcategory: null,
      effectivePriceMinor: 10_000,
    });
  });

  it('saves and finds the longest text at the highest price', async () => {
    const title = 'ﷺ'.repeat(200);
    const description = Array.from({ length: 1_000 }, (_, index) => `w${index}`).join(' ');
    await market.stock([{ title, description, priceMinor: 100_000_000_000 }]);
    await market.fold();

    expect(await market.titles({ q: title })).toEqual([title]);
    expect((await market.list({ min: 99_999_999_999, max: 2 ** 52 })).total).toBe(1);
  });

  it('takes only its own photos', async () => {
    const [store, other] = [await market.open(), await market.open()];
    const { id, photos } = await makeProduct(store, { photos: [await uploadPhoto(store)] });
    expect(photos).toHaveLength(1);

    const body = { photos: [...photos, await uploadPhoto(other)] };
    const refusal = await store.refusal('PATCH /seller/products/:id', { params: { id }, body });
    expect(refusal.status).toBe(400);
  });

  it("keeps one seller from another's products, and a suspended one from listing", async () => {
    const [store, other] = [await market.open(), await market.open()];
    const params = { id: (await makeProduct(store)).id };

    const refusals = [
      await other.refusal('GET /seller/products/:id', { params }),
      await other.refusal('PATCH /seller/products/:id', { params, body: { stock: 0 } }),
      await other.refusal('DELETE /seller/products/:id', { params }),
    ];
    expect(refusals.map(({ status }) => status)).toEqual([404, 404, 404]);

    await market.decide(other, 'suspended');
    await expect(makeProduct(other)).rejects.toThrow('seller_not_verified');
  });

  it('lists, searches and filters its own products, sold out or not', async () => {
    const store = await market.open();
    await market.stock([{ title: 'Elsewhere' }]);
    await market.stock(
      [
        { title: 'آيفون', stock: 0 },
        { title: 'Lamp', category: 'home', stock: 2 },
        { title: 'Radio' },
      ],
      store,
    );
    const list = (query: object) => store.call('GET /seller/products', { query });

    const first = await list({ limit: 2 });
    expect([first.total, ...titlesOf(first.items)]).toEqual([3, 'Radio', 'Lamp']);
    for (const query of [{ cursor: first.nextCursor }, { q: 'ايف' }, { stock: 'sold_out' }]) {
      expect(titlesOf((await list(query)).items)).toEqual(['آيفون']);
    }
    for (const query of [{ stock: 'low' }, { category: 'home' }]) {
      expect(titlesOf((await list(query)).items)).toEqual(['Lamp']);
    }
  });
});

describe('favourites', () => {
  it('keeps them newest first, through a sell-out and a deletion but not a suspension', async () => {
    const [store, shopper] = [await market.open(), await signIn(server)];
    const [older, newer] = [await makeProduct(store), await makeProduct(store)];
    for (const { id } of [older, newer, older]) {
      await shopper.call('PUT /favourites/:productId', { params: { productId: id } });
    }
    await edit(store, older, { stock: 0 });
    await store.call('DELETE /seller/products/:id', { params: { id: newer.id } });

    const first = await shopper.call('GET /favourites', { query: { limit: 1 } });
    const rest = await shopper.call('GET /favourites', { query: { cursor: first.nextCursor } });
    expect([...first.items, ...rest.items]).toMatchObject([
      { id: newer.id, active: false },
      { id: older.id, stock: 0 },
    ]);

    await market.decide(store, 'suspended');
    expect((await shopper.call('GET /favourites')).items).toEqual([]);
  });

  it("removes one without touching another shopper's, and saves none from abroad", async () => {
    const params = { productId: (await makeProduct(await market.open())).id };
    const [leaver, keeper] = [await signIn(server), await signIn(server)];
    for (const shopper of [leaver, keeper])
      await shopper.call('PUT /favourites/:productId', { params });
    await leaver.call('DELETE /favourites/:productId', { params });

    expect(await leaver.call('GET /favourites/ids')).toEqual({ ids: [] });
    expect(await keeper.call('GET /favourites/ids')).toEqual({ ids: [params.productId] });
    const abroad = await signIn(server, { country: 'DZ' });
    expect((await abroad.refusal('PUT /favourites/:productId', { params })).status).toBe(404);
  });
});
