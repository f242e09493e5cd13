import { canonicalCity } from '@city-market/core/cities';
import type { CountryCode } from '@city-market/core/countries';
import type { Page } from '../../platform/database/paging';
import { transact } from '../../platform/database/transaction';
import { found } from '../../platform/http/api-error';
import { countryOf, route, type Route, type Viewer } from '../../platform/http/route';
import { countCategories } from './counts/facets';
import { findProduct, findProducts } from './detail';
import { createProduct, deleteProduct, editProduct } from './editing';
import { addFavourite, favouriteIds, listFavourites, removeFavourite } from './favourites';
import type { Place } from './filter';
import { listProducts } from './list/list-products';
import { readCategory, readHome } from './overviews';
import { listOwnProducts, readOwnProduct } from './own-products';
import { suggest } from './search/suggestions';
import { findSimilar } from './similar';

function placeOf(viewer: Viewer | null, query: { country?: CountryCode; city?: string }): Place {
  return {
    country: countryOf(viewer, query),
    city: query.city ? canonicalCity(query.city) : undefined,
  };
}

const onlyPage = <Item>(items: Item[]): Page<Item> => ({ items, nextCursor: null });

const browsing = [
  route('GET /home', ({ context, viewer, query }) => readHome(context.db, placeOf(viewer, query))),

  route('GET /categories', async ({ context, viewer, query }) =>
    onlyPage(await countCategories(context.db, placeOf(viewer, query))),
  ),

  route('GET /categories/:id', ({ context, viewer, params, query }) =>
    readCategory(context.db, placeOf(viewer, query), params.id),
  ),

  route('GET /products', ({ context, viewer, query }) =>
    listProducts(context.db, placeOf(viewer, query), query),
  ),

  route('GET /products/by-id', async ({ context, viewer, query }) =>
    onlyPage(await findProducts(context.db, countryOf(viewer, query), query.ids)),
  ),

  route('GET /products/:id', async ({ context, viewer, params, query }) =>
    found(await findProduct(context.db, countryOf(viewer, query), params.id)),
  ),

  route('GET /products/:id/similar', async ({ context, viewer, params, query }) => {
    const country = countryOf(viewer, query);
    const product = found(await findProduct(context.db, country, params.id));
    return onlyPage(await findSimilar(context.db, country, product));
  }),

  route('GET /suggestions', ({ context, viewer, query }) =>
    suggest(context.db, countryOf(viewer, query), query.q),
  ),
];

const favourites = [
  route('GET /favourites', ({ context, viewer, query }) =>
    listFavourites(context.db, viewer, query),
  ),

  route('GET /favourites/ids', async ({ context, viewer }) => ({
    ids: await favouriteIds(context.db, viewer.id),
  })),

  route('PUT /favourites/:productId', async ({ context, viewer, params }) => {
    await transact(context, (work) => addFavourite(work, viewer, params.productId));
    return {};
  }),

  route('DELETE /favourites/:productId', async ({ context, viewer, params }) => {
    await transact(context, (work) => removeFavourite(work, viewer.id, params.productId));
    return {};
  }),
];

const selling = [
  route('GET /seller/products', ({ context, viewer, query }) =>
    listOwnProducts(context.db, viewer.sellerId, query),
  ),

  route('GET /seller/products/:id', ({ context, viewer, params }) =>
    readOwnProduct(context.db, viewer.sellerId, params.id),
  ),

  route('POST /seller/products', ({ context, viewer, body }) =>
    transact(context, (work) => createProduct(work, viewer, body)),
  ),

  route('PATCH /seller/products/:id', ({ context, viewer, params, body }) =>
    transact(context, (work) => editProduct(work, viewer, params.id, body)),
  ),

  route('DELETE /seller/products/:id', ({ context, viewer, params }) =>
    transact(context, (work) => deleteProduct(work, viewer, params.id)),
  ),
];

export const catalogueRoutes: Route[] = [...browsing, ...favourites, ...selling];
