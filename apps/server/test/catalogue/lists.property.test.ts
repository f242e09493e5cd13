import type { PriceFacet, Product } from '@city-market/core/api/catalogue';
import { productSorts } from '@city-market/core/products';
import { categoryOf, conditionIds, isSubcategory } from '@city-market/core/taxonomy';
import fc from 'fast-check';
import { afterEach, expect, it } from 'vitest';
import { makeProduct } from '../support/catalogue';
import { placeOrder, productLine } from '../support/ordering';
import { signIn } from '../support/people';
import { useServer } from '../support/server';
import { Market, type Store } from './market';
import { facetsOf, matching, priceOf, sorted, waysOutOf, type Query } from './plain-filter';

const server = useServer();
const market = new Market(server);
afterEach(() => market.clear());

const cities = ['Amman', 'Amman', 'Irbid', 'Aqaba'];
const titles = ['alpha', 'bravo'];
const categories = ['electronics', 'fashion', 'home'] as const;
const subcategories = ['phones', 'audio', 'shoes'] as const;

const rarely = <Value>(value: fc.Arbitrary<Value>) =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: 3 }, { arbitrary: value, weight: 1 });
const someOf = <Value>(values: readonly Value[]) =>
  fc.oneof(fc.constant([]), fc.subarray([...values]));

/** Prices crowd around a few round ones, where buckets meet, and reach both ends of the scale. */
const price = fc.oneof(
  fc.integer({ min: 995, max: 1_205 }),
  fc.constantFrom(1, 2, 999, 1_000, 1_001, 1_050, 1_099, 1_100, 25_000, 100_000_000_000),
  fc.integer({ min: 1, max: 60_000 }),
);

const listing = fc
  .record({
    title: fc.constantFrom(...titles),
    shelf: fc.constantFrom(...categories, ...subcategories),
    condition: fc.constantFrom(...conditionIds),
    prices: fc.tuple(price, fc.option(price, { freq: 2, nil: undefined })),
    stock: fc.integer({ min: 0, max: 4 }),
  })
  .map(({ shelf, prices: [one, other = one], ...rest }) => ({
    ...rest,
    category: categoryOf(shelf),
    subcategory: isSubcategory(shelf) ? shelf : null,
    priceMinor: Math.max(one, other),
    salePriceMinor: one === other ? null : Math.min(one, other),
  }));

const step = fc.record({
  action: fc.constantFrom('add', 'edit', 'edit', 'buy', 'rate', 'delete', 'toggle', 'fold'),
  pick: fc.nat(),
  listing,
});

const query = fc
  .record({
    q: rarely(fc.constantFrom(...titles)),
    store: rarely(fc.nat(cities.length - 1)),
    category: someOf(categories),
    subcategory: someOf(subcategories),
    condition: someOf(conditionIds),
    bounds: fc.tuple(
      fc.option(price, { freq: 2, nil: undefined }),
      fc.option(price, { freq: 2, nil: undefined }),
    ),
    onSale: rarely(fc.boolean()),
    includeSoldOut: rarely(fc.boolean()),
    city: rarely(fc.constantFrom(...cities)),
    sort: fc.constantFrom(...productSorts),
    limit: fc.integer({ min: 4, max: 30 }),
  })
  .map(({ bounds: [one, other], ...rest }) =>
    one && other && one > other
      ? { ...rest, min: other, max: one }
      : { ...rest, min: one, max: other },
  );

type Drawn<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Makes each change through the API, and keeps what the catalogue should then be. */
class World {
  private readonly products = new Map<string, { product: Product; store: Store; stars: number }>();
  private readonly suspended = new Set<Store>();

  constructor(readonly stores: Store[]) {}

  visible() {
    const open = [...this.products.values()].filter(({ store }) => !this.suspended.has(store));
    return open.map(({ product }) => product);
  }

  async apply({ action, pick, listing: fields }: Drawn<typeof step>) {
    const store = this.stores[pick % this.stores.length] as Store;
    if (action === 'fold') return market.fold(5 + (pick % 40));
    if (action === 'toggle') return this.toggle(store);
    if (action !== 'add') return this.change(action, pick, fields);
    if (this.suspended.has(store)) return;
    const product = await makeProduct(store, fields);
    this.products.set(product.id, { product, store, stars: 0 });
  }

  private async toggle(store: Store) {
    const reopened = this.suspended.delete(store);
    if (!reopened) this.suspended.add(store);
    await market.decide(store, reopened ? 'verified' : 'suspended');
  }

  private async change(action: string, pick: number, fields: Drawn<typeof listing>) {
    const entry = [...this.products.values()][pick % this.products.size];
    if (!entry) return;
    const { product, store } = entry;
    const params = { id: product.id };

    if (action === 'edit') {
      entry.product = await store.call('PATCH /seller/products/:id', { params, body: fields });
    } else if (action === 'delete') {
      await store.call('DELETE /seller/products/:id', { params });
      this.products.delete(product.id);
    } else if (action === 'rate') {
      const stars = 1 + (pick % 5);
      await market.rate(product, stars);
      entry.stars += stars;
      product.rating = Math.round((100 * entry.stars) / ++product.ratingCount) / 100;
    } else if (product.stock > 0 && priceOf(product) < 40_000 && !this.suspended.has(store)) {
      await placeOrder(await signIn(server), [productLine(product, product.stock)]);
      product.stock = 0;
    }
  }
}

function expectPriceFacet(facet: PriceFacet, prices: number[]) {
  if (prices.length === 0) {
    return expect(facet).toEqual({ min: null, max: null, bands: [], histogram: [] });
  }
  const { bands, histogram } = facet;
  const count = (min: number | null, max: number | null) =>
    prices.filter((each) => each >= (min ?? 0) && each <= (max ?? Infinity)).length;

  expect([facet.min, facet.max]).toEqual([Math.min(...prices), Math.max(...prices)]);
  for (const band of bands) expect(band.count).toBe(count(band.min, band.max));
  expect(histogram.length).toBeLessThanOrEqual(24);
  expect(histogram.reduce((sum, bar) => sum + bar.count, 0)).toBe(prices.length);
  for (const [index, bar] of histogram.entries()) {
    const next = histogram[index + 1];
    expect(bar.count).toBe(count(bar.min, next ? bar.max - 1 : bar.max));
    if (next) expect(next.min).toBe(bar.max);
  }
}

async function expectList(products: Product[], asked: Query) {
  const expected = sorted(matching(products, asked), asked.sort);
  const { items, total, facets, waysOut = [] } = await market.listAll(asked);
  const { price: priceFacet, ...counts } = facets ?? expect.fail('The first page has no facets');

  expect({ asked, items, total }).toEqual({ asked, items: expected, total: expected.length });
  expect({ asked, counts }).toEqual({ asked, counts: facetsOf(products, asked) });
  const anyPrice = matching(products, { ...asked, min: undefined, max: undefined });
  expectPriceFacet(priceFacet, anyPrice.map(priceOf));
  for (const { drop, count } of waysOut) {
    expect(count).toBe(matching(products, { ...asked, ...waysOutOf(asked)[drop] }).length);
  }
}

it.each([1, 2, 3])(
  'agrees with a plain filter while catalogue %i changes',
  async (seed) => {
    const stores: Store[] = [];
    for (const city of cities) stores.push(await market.open({ city }));
    const world = new World(stores);
    for (const first of fc.sample(step, { seed, numRuns: 70, unbiased: true })) {
      await world.apply({ ...first, action: 'add' });
    }

    const round = fc.record({
      steps: fc.array(step, { minLength: 6, maxLength: 6 }),
      queries: fc.array(query, { minLength: 10, maxLength: 10 }),
    });
    for (const { steps, queries } of fc.sample(round, { seed, numRuns: 8, unbiased: true })) {
      for (const each of steps) await world.apply(each);
      for (const { store, ...asked } of queries) {
        const sellerId = store === undefined ? undefined : stores[store]?.seller.id;
        await expectList(world.visible(), { ...asked, sellerId });
      }
    }
  },
  120_000,
);
