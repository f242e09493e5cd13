import type { Home, Product } from '@city-market/core/api/catalogue';
import { categoryIds, type CategoryId } from '@city-market/core/taxonomy';
import type { Database } from '../../platform/database/connection';
import { statement } from '../../platform/database/statement';
import { readCards } from './cards';
import type { Place } from './filter';

const carouselLength = 10;
const shortestCarousel = 3;
const categoryCarousels = 3;

interface Deal {
  id: string;
  category: CategoryId;
}

/** The biggest savings of each category, all in one order. */
const bestDeals = statement<Place & { categories: readonly CategoryId[]; each: number }, Deal>(
  { country: 'text', city: 'text', categories: 'text[]', each: 'int' },
  `SELECT product_id AS id, category FROM unnest($categories) walked (id), LATERAL (
     SELECT product_id, category, saving FROM listings
     WHERE country = $country AND category = walked.id AND on_sale AND in_stock
       AND coalesce(city = $city, true)
     ORDER BY saving DESC, product_id DESC LIMIT $each
   ) deal ORDER BY saving DESC, product_id DESC`,
);

const idsOf = (deals: Deal[]): string[] => deals.slice(0, carouselLength).map((deal) => deal.id);

export async function categoryDeals(
  db: Database,
  place: Place,
  id: CategoryId,
): Promise<Product[]> {
  const deals = await bestDeals(db, { ...place, categories: [id], each: carouselLength });
  return readCards(db, idsOf(deals));
}

/** The best deals overall, then what the best-stocked categories have left. None shows twice. */
export async function dealCarousels(db: Database, place: Place): Promise<Home['deals']> {
  const deals = await bestDeals(db, {
    ...place,
    categories: categoryIds,
    each: 2 * carouselLength,
  });
  if (deals.length === 0) return [];

  const rest = deals.slice(carouselLength);
  const byCategory = [...new Set(rest.map((deal) => deal.category))]
    .map((category) => ({
      category,
      ids: idsOf(rest.filter((deal) => deal.category === category)),
    }))
    .filter(({ ids }) => ids.length >= shortestCarousel)
    .sort((a, b) => b.ids.length - a.ids.length)
    .slice(0, categoryCarousels);
  const carousels = [{ category: null, ids: idsOf(deals) }, ...byCategory];

  const cards = await readCards(
    db,
    carousels.flatMap(({ ids }) => ids),
  );
  return carousels.map(({ category, ids }) => ({
    category,
    items: cards.filter((card) => ids.includes(card.id)),
  }));
}
