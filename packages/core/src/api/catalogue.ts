import { z } from 'zod';
import { limits } from '../limits';
import { productSorts } from '../products';
import { categoryIds, conditionIds, subcategoryIds } from '../taxonomy';
import {
  countryQuery,
  currency,
  id,
  idParams,
  nothing,
  optionalText,
  pageOf,
  pageQuery,
  priceMinor,
  problem,
  text,
} from './fields';
import type { Contract, Held, Wire } from './route';
import { seller } from './sellers';
import { uploadPath } from './uploads';

const category = z.enum(categoryIds);
const subcategory = z.enum(subcategoryIds);
const condition = z.enum(conditionIds);

/** A product as every list carries it: enough for its card, and to open its page at once. */
const product = z.object({
  id,
  sellerId: id,
  title: z.string(),
  description: z.string(),
  category,
  subcategory: subcategory.nullable(),
  condition,
  priceMinor: z.int(),
  salePriceMinor: z.int().nullable(),
  effectivePriceMinor: z.int(),
  currency,
  stock: z.int(),
  photos: z.array(z.string()),
  /** False once the seller has deleted it: it is no longer sold. */
  active: z.boolean(),
  /** 0 until the first review. */
  rating: z.number(),
  ratingCount: z.int(),
  seller: seller.pick({ id: true, name: true, tier: true, city: true }),
});
export type Product = Wire<typeof product>;

const productDetail = product.extend({ seller });
export type ProductDetail = Wire<typeof productDetail>;

const productFields = z.object({
  title: text(limits.titleLength),
  description: optionalText(limits.descriptionLength),
  category,
  subcategory: subcategory.nullable(),
  condition,
  priceMinor,
  salePriceMinor: priceMinor.nullable(),
  stock: z.int().min(0).max(limits.stock),
  photos: z.array(uploadPath).max(limits.photos),
});
const newProduct = productFields.partial({
  description: true,
  subcategory: true,
  salePriceMinor: true,
  photos: true,
});
export type NewProduct = Held<typeof newProduct>;

const productEdit = productFields.partial();
export type ProductEdit = Held<typeof productEdit>;

/** Several values, separated by commas or by repeating the parameter. */
function several<Item extends z.ZodType>(item: Item) {
  const split = (value: string | string[]): unknown[] =>
    [value]
      .flat()
      .flatMap((joined) => joined.split(','))
      .map((part) => part.trim())
      .filter(Boolean);
  return z
    .union([z.string(), z.array(z.string())])
    .transform(split)
    .pipe(z.array(item).max(limits.pageSize) as z.ZodType<z.output<Item>[], unknown[]>);
}

const flag = z.union([z.boolean(), z.stringbool()]);

const priceBound = z
  .union([z.number(), z.string().trim()])
  .transform((value) => (value === '' ? undefined : Number(value)))
  .pipe(z.int().min(0).optional());

const searchText = optionalText(limits.searchLength);
const placeQuery = countryQuery.extend({ city: optionalText(limits.nameLength).optional() });

const productQuery = z
  .object({
    ...placeQuery.shape,
    ...pageQuery.shape,
    q: searchText.optional(),
    category: several(category).optional(),
    subcategory: several(subcategory).optional(),
    condition: several(condition).optional(),
    min: priceBound.optional(),
    max: priceBound.optional(),
    onSale: flag.optional(),
    includeSoldOut: flag.optional(),
    sellerId: id.optional(),
    sort: z.enum(productSorts).optional(),
  })
  .refine(({ min = 0, max = Infinity }) => min <= max, problem('min_above_max', ['min']));
export type ProductQuery = Held<typeof productQuery>;

const priceFacet = z.object({
  /** The cheapest and the dearest product, or null when there is none. */
  min: z.int().nullable(),
  max: z.int().nullable(),
  /** Up to four ready-made ranges. `count` is what passing their `min` and `max` gives. */
  bands: z.array(z.object({ min: z.int().nullable(), max: z.int().nullable(), count: z.int() })),
  /** Adjoining bars between round prices, on a logarithmic scale. Only the last holds its `max`. */
  histogram: z.array(z.object({ min: z.int(), max: z.int(), count: z.int() })),
});
export type PriceFacet = Wire<typeof priceFacet>;

/** Each filter's counts apply every other filter but not its own. Values with none are left out. */
const facets = z.object({
  category: z.partialRecord(category, z.int()),
  subcategory: z.partialRecord(subcategory, z.int()),
  condition: z.partialRecord(condition, z.int()),
  city: z.record(z.string(), z.int()),
  /** The total with that switch on. */
  onSale: z.int(),
  includeSoldOut: z.int(),
  price: priceFacet,
});
export type Facets = Wire<typeof facets>;

/** `soldOut` means showing sold-out products too; `filters` means dropping all but the search. */
const wayOut = z.object({
  drop: z.enum([
    'subcategory',
    'category',
    'condition',
    'price',
    'onSale',
    'city',
    'soldOut',
    'filters',
    'q',
  ]),
  count: z.int(),
});
export type WayOut = Wire<typeof wayOut>;

const productPage = pageOf(product).extend({
  // The rest come with the first page only.
  total: z.int().optional(),
  facets: facets.optional(),
  /** The spelling that was searched for, when the typed one matched nothing. */
  correctedQuery: z.string().optional(),
  /** For an empty result: what to drop and how many products that brings back, best first. */
  waysOut: z.array(wayOut).optional(),
});
export type ProductPage = Wire<typeof productPage>;

const categoryCount = z.object({
  id: category,
  count: z.int(),
  subcategories: z.array(z.object({ id: subcategory, count: z.int() })),
});
export type CategoryCount = Wire<typeof categoryCount>;

const categoryOverview = categoryCount.extend({ deals: z.array(product), stores: z.array(seller) });
export type CategoryOverview = Wire<typeof categoryOverview>;

const home = z.object({
  /** Verified sellers in the city that was asked for, and in its whole country. */
  sellerCount: z.int(),
  countrySellerCount: z.int(),
  productCount: z.int(),
  categories: z.array(categoryCount),
  /** The biggest savings overall (`category` is null), then those of up to three categories. */
  deals: z.array(z.object({ category: category.nullable(), items: z.array(product) })),
  /** The newest products. */
  latest: z.array(product),
  topSellers: z.array(seller),
});
export type Home = Wire<typeof home>;

const suggestions = z.object({
  products: z.array(product),
  categories: z.array(z.object({ category, subcategory: subcategory.nullable(), count: z.int() })),
  stores: z.array(seller),
});
export type Suggestions = Wire<typeof suggestions>;

const ownProductQuery = pageQuery.extend({
  q: searchText.optional(),
  category: category.optional(),
  stock: z.enum(['low', 'sold_out']).optional(),
});
export type OwnProductQuery = Held<typeof ownProductQuery>;

const favouriteParams = z.object({ productId: id });

export const catalogueContract = {
  'GET /home': {
    access: 'public',
    summary: "Home's deals, categories and sellers, for one city or the whole country",
    query: placeQuery,
    reply: home,
  },
  'GET /categories': {
    access: 'public',
    summary: 'Every category and subcategory, with how many products each has in stock',
    query: placeQuery,
    reply: pageOf(categoryCount),
  },
  'GET /categories/:id': {
    access: 'public',
    summary: "A category's subcategories, deals and best stores",
    params: z.object({ id: category }),
    query: placeQuery,
    reply: categoryOverview,
  },
  'GET /products': {
    access: 'public',
    summary: 'Products, searched, filtered and sorted. The first page adds exact counts',
    query: productQuery,
    reply: productPage,
  },
  'GET /products/by-id': {
    access: 'public',
    summary: 'Several products in the order asked, leaving out those the caller may not see',
    query: countryQuery.extend({ ids: several(id) }),
    reply: pageOf(productDetail),
  },
  'GET /products/:id': {
    access: 'public',
    summary: 'A product with its seller. A deleted one answers with `active` false',
    params: idParams,
    query: countryQuery,
    reply: productDetail,
  },
  'GET /products/:id/similar': {
    access: 'public',
    summary: 'Products of the same kind, nearest in price',
    params: idParams,
    query: countryQuery,
    reply: pageOf(product),
  },
  'GET /suggestions': {
    access: 'public',
    summary: 'Products, categories and stores for a search that is still being typed',
    query: countryQuery.extend({ q: searchText }),
    reply: suggestions,
  },
  'GET /favourites': {
    access: 'user',
    summary: "The caller's favourites in their country, newest first, sold or not",
    query: pageQuery,
    reply: pageOf(product),
  },
  'GET /favourites/ids': {
    access: 'user',
    summary: "The ids of all the caller's favourites",
    reply: z.object({ ids: z.array(id) }),
  },
  'PUT /favourites/:productId': {
    access: 'user',
    summary: 'Saves a favourite',
    params: favouriteParams,
    reply: nothing,
  },
  'DELETE /favourites/:productId': {
    access: 'user',
    summary: 'Removes a favourite',
    params: favouriteParams,
    reply: nothing,
  },
  'GET /seller/products': {
    access: 'seller',
    summary: "The caller's own catalogue, newest first. The first page adds the total",
    query: ownProductQuery,
    reply: pageOf(product).extend({ total: z.int().optional() }),
  },
  'GET /seller/products/:id': {
    access: 'seller',
    summary: "One of the caller's own products",
    params: idParams,
    reply: product,
  },
  'POST /seller/products': {
    access: 'seller',
    summary: 'Lists a product',
    body: newProduct,
    reply: product,
  },
  'PATCH /seller/products/:id': {
    access: 'seller',
    summary: 'Changes the fields that are sent; null clears the sale price or the subcategory',
    params: idParams,
    body: productEdit,
    reply: product,
  },
  'DELETE /seller/products/:id': {
    access: 'seller',
    summary: 'Stops selling a product. Past orders still open it',
    params: idParams,
    reply: product,
  },
} satisfies Contract;
