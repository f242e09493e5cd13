import { afterEach, describe, expect, it } from 'vitest';
import { makeProduct } from '../support/catalogue';
import { placeOrder, productLine } from '../support/ordering';
import { signIn } from '../support/people';
import { useServer } from '../support/server';
import { Market, titlesOf } from './market';

const server = useServer();
const market = new Market(server);
afterEach(() => market.clear());

const query = { country: 'JO' };
const times = <Item>(count: number, item: Item) => Array.from({ length: count }, () => item);

describe('filters', () => {
  it('acceptance check 3: the on-sale filter shows exactly the product on sale', async () => {
    await market.stock([{ title: 'A' }, { title: 'B', salePriceMinor: 8_000 }, { title: 'C' }]);

    expect(await market.titles({ onSale: true })).toEqual(['B']);
    expect(await market.list({ onSale: false })).toMatchObject({ total: 3, facets: { onSale: 1 } });
  });

  it('goes by the sale price, and includes both bounds', async () => {
    await market.stock([{ priceMinor: 35_000, salePriceMinor: 28_000 }]);

    expect((await market.list({ min: 20_000, max: 30_000 })).total).toBe(1);
    expect((await market.list({ min: 30_000, max: 40_000 })).total).toBe(0);
    expect((await market.list({ min: 28_000, max: 28_000 })).total).toBe(1);
  });

  it('counts a condition under the price filter', async () => {
    const prices = [5_000, 15_000, 25_000];
    await market.stock(prices.map((priceMinor) => ({ priceMinor, condition: 'used' })));

    expect((await market.list({ max: 10_000 })).facets?.condition).toEqual({ used: 1 });
  });

  it('counts a condition within the open category', async () => {
    await market.stock([
      ...times(2, { category: 'electronics', condition: 'used' } as const),
      ...times(5, { category: 'home', condition: 'used' } as const),
    ]);

    const { facets } = await market.list({ category: 'electronics' });
    expect(facets).toMatchObject({ condition: { used: 2 }, category: { electronics: 2, home: 5 } });
  });

  it('keeps the counts of the conditions that are not ticked', async () => {
    const conditions = ['new', 'new', 'new', 'used', 'used', 'refurbished'] as const;
    await market.stock(conditions.map((condition) => ({ condition })));

    const { total, facets } = await market.list({ condition: 'new' });
    expect(total).toBe(3);
    expect(facets?.condition).toEqual({ new: 3, used: 2, refurbished: 1 });
    expect((await market.list({ condition: 'used,refurbished' })).total).toBe(3);
  });

  it('lists a subcategory under its category, and narrows only that category', async () => {
    await market.stock([
      { title: 'Phone', subcategory: 'phones' },
      { title: 'Cable' },
      { title: 'Boots', category: 'fashion', subcategory: 'shoes' },
    ]);

    expect(await market.titles({ category: 'electronics' })).toEqual(['Cable', 'Phone']);
    expect(await market.titles({ category: 'electronics,fashion', subcategory: 'phones' })).toEqual(
      ['Boots', 'Phone'],
    );
    const [electronics] = (await server.call('GET /categories', { query })).items;
    expect(electronics).toMatchObject({ id: 'electronics', count: 2 });
    expect(electronics?.subcategories).toContainEqual({ id: 'phones', count: 1 });
  });

  it('takes a city in either language', async () => {
    await market.stock([{ title: 'North' }], await market.open({ city: 'Irbid' }));
    await market.stock([{ title: 'Capital' }], await market.open({ city: 'Amman' }));

    expect(await market.titles({ city: 'اربد' })).toEqual(['North']);
    expect((await market.list({ city: 'irbid' })).facets?.city).toEqual({ Irbid: 1, Amman: 1 });
  });

  it('draws round bands and bars from skewed prices', async () => {
    const prices = [900, 1_200, 2_500, 2_900, 4_800, 7_500, 19_900, 850_000];
    await market.stock(prices.map((priceMinor) => ({ priceMinor })));

    const price = (await market.list({ max: 1_000 })).facets?.price;
    expect(price).toMatchObject({ min: 900, max: 850_000 });
    expect(price?.bands).toEqual([
      { min: null, max: 1_500, count: 2 },
      { min: 1_500, max: 3_000, count: 2 },
      { min: 3_000, max: 10_000, count: 2 },
      { min: 10_000, max: null, count: 2 },
    ]);
    expect(price?.histogram.at(0)).toEqual({ min: 700, max: 1_000, count: 1 });
  });

  it.each([
    [{ min: 5, max: 4 }, 'min'],
    [{ min: '1.5' }, 'min'],
    [{ max: 'cheap' }, 'max'],
    [{ category: 'electronics,cars' }, 'category.1'],
    [{ onSale: 'perhaps' }, 'onSale'],
    [{ cursor: 'nonsense' }, 'cursor'],
    [{ country: undefined }, 'country'],
  ])('refuses %j, naming %s', async (bad, field) => {
    const refusal = await server.refusal('GET /products', { query: { ...query, ...bad } });
    expect(refusal.status).toBe(400);
    expect(Object.keys(refusal.fields ?? {})).toEqual([field]);
  });

  it('takes an empty parameter as no filter', async () => {
    await market.stock([{}]);
    const empty = { q: ' ', category: '', condition: '', min: '', max: '', city: '' };
    expect((await market.list(empty)).total).toBe(1);
  });
});

describe('order and pages', () => {
  it('pages through 45 products at one price without a repeat, in every sort', async () => {
    await market.stock(times(45, {}));

    for (const sort of ['price_asc', 'price_desc', 'rating', 'relevance']) {
      const ids = (await market.listAll({ sort, limit: 20 })).items.map((item) => item.id);
      expect([ids.length, new Set(ids).size]).toEqual([45, 45]);
    }
  });

  it('sorts by rating, then by reviews, with the unrated last', async () => {
    const store = await market.open();
    const ratings = { Often: [5, 5], Once: [5], Poor: [1, 2], Unrated: [] };
    for (const [title, stars] of Object.entries(ratings)) {
      await market.rate(await makeProduct(store, { title }), ...stars);
    }

    const { items } = await market.list({ sort: 'rating' });
    expect(titlesOf(items)).toEqual(Object.keys(ratings));
    expect(items.map((item) => item.rating)).toEqual([5, 5, 1.5, 0]);
  });

  it('refuses a cursor from another sort', async () => {
    await market.stock(times(2, {}));
    const { nextCursor: cursor } = await market.list({ limit: 1 });

    const input = { query: { ...query, cursor, sort: 'price_asc' } };
    expect(await server.refusal('GET /products', input)).toMatchObject({ status: 400 });
  });
});

describe('an empty result', () => {
  it('says which filter to drop and what that brings back', async () => {
    await market.stock([
      ...times(2, { condition: 'used', priceMinor: 50_000 } as const),
      { condition: 'new', priceMinor: 5_000 },
      { condition: 'used', priceMinor: 5_000, stock: 0 },
    ]);

    expect((await market.list({ condition: 'used', max: 10_000 })).waysOut).toEqual([
      { drop: 'price', count: 2 },
      { drop: 'condition', count: 1 },
      { drop: 'soldOut', count: 1 },
    ]);
  });

  it('offers every filter at once, or the search, when no single one helps', async () => {
    await market.stock([{ title: 'Kettle' }]);

    const filters = { condition: 'used', onSale: true };
    expect((await market.list(filters)).waysOut).toEqual([{ drop: 'filters', count: 1 }]);
    expect((await market.list({ q: 'zebra' })).waysOut).toEqual([{ drop: 'q', count: 1 }]);
  });
});

describe('what shoppers may see', () => {
  it('drops a product from lists when its last unit sells, and keeps its page', async () => {
    const product = await makeProduct(await market.open(), { stock: 1 });
    await market.fold();
    await placeOrder(await signIn(server, query), [productLine(product)]);

    expect(await market.list()).toMatchObject({ total: 0, facets: { includeSoldOut: 1 } });
    expect((await market.list({ includeSoldOut: true })).items).toMatchObject([{ stock: 0 }]);
    const params = { id: product.id };
    expect(await server.call('GET /products/:id', { params, query })).toMatchObject({ stock: 0 });
  });

  it('hides a suspended seller at once, and brings them back', async () => {
    const store = await market.open();
    const { id } = await makeProduct(store);
    await market.fold();
    await market.decide(store, 'suspended');

    expect(await market.list()).toMatchObject({ items: [], total: 0 });
    expect((await market.list({ q: 'phone' })).total).toBe(0);
    const detail = { params: { id }, query };
    expect(await server.refusal('GET /products/:id', detail)).toMatchObject({ status: 404 });

    await market.decide(store, 'verified');
    expect((await market.list()).total).toBe(1);
  });

  it('keeps listings in their own country, whatever a signed-in shopper asks', async () => {
    const store = await market.open();
    const { id } = await makeProduct(store);
    const abroad = await signIn(server, { country: 'EG' });

    for (const narrower of [{}, { q: 'phone' }, { sellerId: store.seller.id }]) {
      const page = await abroad.call('GET /products', { query: { ...query, ...narrower } });
      expect(page).toMatchObject({ items: [], total: 0 });
    }
    expect((await abroad.refusal('GET /products/:id', { params: { id }, query })).status).toBe(404);
    expect((await abroad.call('GET /products/by-id', { query: { ids: id } })).items).toEqual([]);
  });

  it('reads products by id in the order asked, with a deleted one marked', async () => {
    const store = await market.open();
    const [kept, deleted] = [await makeProduct(store), await makeProduct(store)];
    await store.call('DELETE /seller/products/:id', { params: { id: deleted.id } });

    const ids = [deleted.id, store.seller.id, kept.id].join();
    expect(
      (await server.call('GET /products/by-id', { query: { ...query, ids } })).items,
    ).toMatchObject([
      { id: deleted.id, active: false },
      { id: kept.id, active: true, currency: 'JOD', seller: { deliveryFeeMinor: 2_000 } },
    ]);
    expect((await market.list({ includeSoldOut: true })).total).toBe(1);
  });

  it('offers the same subcategory nearest in price as similar, then the category', async () => {
    const store = await market.open();
    const { id } = await makeProduct(store, { subcategory: 'phones' });
    await market.stock(
      [
        { title: 'Far', subcategory: 'phones', priceMinor: 90_000 },
        { title: 'Near', subcategory: 'phones', priceMinor: 9_000 },
        { title: 'Gone', subcategory: 'phones', stock: 0 },
        { title: 'Tablet', subcategory: 'tablets' },
        { title: 'Sofa', category: 'home' },
      ],
      store,
    );

    const { items } = await server.call('GET /products/:id/similar', { params: { id }, query });
    expect(titlesOf(items)).toEqual(['Near', 'Far', 'Tablet']);
  });
});

describe('Home and category pages', () => {
  it('tells an empty city from an empty country', async () => {
    const home = (city: string) => server.call('GET /home', { query: { ...query, city } });
    expect(await home('Aqaba')).toMatchObject({ sellerCount: 0, countrySellerCount: 0, deals: [] });

    await market.stock([{ salePriceMinor: 5_000 }], await market.open({ city: 'Amman' }));
    expect(await home('Aqaba')).toMatchObject({ sellerCount: 0, countrySellerCount: 1, deals: [] });
    expect(await home('Amman')).toMatchObject({ sellerCount: 1, productCount: 1, latest: [{}] });
  });

  it('leads with the biggest savings and repeats none', async () => {
    const sales = Array.from({ length: 13 }, (_, index) => 9_000 - index * 500);
    await market.stock(sales.map((salePriceMinor) => ({ salePriceMinor })));

    const { deals } = await server.call('GET /home', { query });
    expect(deals.map(({ category }) => category)).toEqual([null, 'electronics']);
    const shown = deals.flatMap(({ items }) => items.map((item) => item.salePriceMinor));
    expect(shown).toEqual(sales.toReversed());
  });

  it("shows a category's deals and the stores that stock it, Gold first", async () => {
    const [gold, plain, other] = [await market.open(), await market.open(), await market.open()];
    await market.decide(gold, 'verified', 'gold');
    await makeProduct(gold, { category: 'home' });
    await makeProduct(plain, { category: 'home', title: 'Lamp', salePriceMinor: 1_000 });
    await makeProduct(other, { salePriceMinor: 1_000 });

    const page = await server.call('GET /categories/:id', { params: { id: 'home' }, query });
    expect(page).toMatchObject({ count: 2, deals: [{ title: 'Lamp' }] });
    expect(page.stores.map((store) => store.id)).toEqual([gold.seller.id, plain.seller.id]);
  });
});
