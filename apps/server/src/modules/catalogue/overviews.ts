import type { CategoryOverview, Home } from '@city-market/core/api/catalogue';
import type { CategoryId } from '@city-market/core/taxonomy';
import type { Database } from '../../platform/database/connection';
import { found } from '../../platform/http/api-error';
import { countCategories } from './counts/facets';
import { categoryDeals, dealCarousels } from './deals';
import type { Place } from './filter';
import { topProducts } from './list/list-products';
import { countSellers, storesSelling, topSellers } from './stores';

const latestShown = 10;

export async function readHome(db: Database, place: Place): Promise<Home> {
  const [sellerCounts, categories, deals, latest, best] = await Promise.all([
    countSellers(db, place),
    countCategories(db, place),
    dealCarousels(db, place),
    topProducts(db, place, latestShown),
    topSellers(db, place),
  ]);
  const productCount = categories.reduce((total, category) => total + category.count, 0);
  return { ...sellerCounts, productCount, categories, deals, latest, topSellers: best };
}

export async function readCategory(
  db: Database,
  place: Place,
  id: CategoryId,
): Promise<CategoryOverview> {
  const [categories, deals, stores] = await Promise.all([
    countCategories(db, place),
    categoryDeals(db, place, id),
    storesSelling(db, place, id),
  ]);
  return { ...found(categories.find((category) => category.id === id)), deals, stores };
}
