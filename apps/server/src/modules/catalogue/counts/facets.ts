import type { CategoryCount, Facets } from '@city-market/core/api/catalogue';
import { categoryIds, isCategory, subcategoriesOf, type ShelfId } from '@city-market/core/taxonomy';
import type { Database } from '../../../platform/database/connection';
import { statement } from '../../../platform/database/statement';
import { bySource, filterTypes, filterValues, sourceOf, withCandidates } from '../filter';
import type { Filter, FilterValues, Place } from '../filter';
import { cellCounts, shelfCounts, type CellCount, type ShelfCounts } from './count-sql';
import { priceFacet, type PriceCounts } from './price-facet';

export interface FacetRow {
  shelves: ShelfCounts;
  cells: CellCount[] | null;
  prices: PriceCounts;
}

function add<Key>(sums: Map<Key, number>, key: Key, count: number): void {
  const sum = (sums.get(key) ?? 0) + count;
  if (sum === 0) sums.delete(key);
  else sums.set(key, sum);
}

function addUpShelves(counts: ShelfCounts): Map<ShelfId, number> {
  const sums = new Map<ShelfId, number>();
  for (const [shelf, count] of counts ?? []) if (shelf !== null) add(sums, shelf, count);
  return sums;
}

interface CellSums {
  total: number;
  onSale: number;
  includeSoldOut: number;
  conditions: Map<string, number>;
  cities: Map<string, number>;
}

/** A cell counts towards a filter's own numbers when it passes the other three. */
function addUpCells(cells: CellCount[] | null, filter: Filter): CellSums {
  const sums = {
    total: 0,
    onSale: 0,
    includeSoldOut: 0,
    conditions: new Map<string, number>(),
    cities: new Map<string, number>(),
  };
  for (const [city, condition, onSale, inStock, count] of cells ?? []) {
    const cityFits = filter.city === undefined || filter.city === city;
    const conditionFits = !filter.condition?.length || filter.condition.includes(condition);
    const saleFits = onSale || !filter.onSale;
    const stockFits = inStock || filter.includeSoldOut;

    if (cityFits && conditionFits && saleFits && stockFits) sums.total += count;
    if (cityFits && conditionFits && onSale && stockFits) sums.onSale += count;
    if (cityFits && conditionFits && saleFits) sums.includeSoldOut += count;
    if (cityFits && saleFits && stockFits) add(sums.conditions, condition, count);
    if (conditionFits && saleFits && stockFits) add(sums.cities, city, count);
  }
  return sums;
}

export function presentCounts(row: FacetRow, filter: Filter): { total: number; facets: Facets } {
  const { total, onSale, includeSoldOut, conditions, cities } = addUpCells(row.cells, filter);
  const facets: Facets = {
    category: {},
    subcategory: {},
    condition: Object.fromEntries(conditions),
    city: Object.fromEntries(cities),
    onSale,
    includeSoldOut,
    price: priceFacet(row.prices),
  };
  for (const [shelf, count] of addUpShelves(row.shelves)) {
    if (isCategory(shelf)) facets.category[shelf] = count;
    else facets.subcategory[shelf] = count;
  }
  return { total, facets };
}

const readCells = bySource((source) =>
  statement<FilterValues, Pick<FacetRow, 'cells'>>(
    filterTypes,
    `${withCandidates(source)} SELECT ${cellCounts(source)} AS cells`,
  ),
);

export async function countProducts(db: Database, filter: Filter): Promise<number> {
  const [row] = await readCells[sourceOf(filter)](db, filterValues(filter));
  return addUpCells(row?.cells ?? null, filter).total;
}

const readShelves = statement<FilterValues, Pick<FacetRow, 'shelves'>>(
  filterTypes,
  `SELECT ${shelfCounts('country')} AS shelves`,
);

export async function countShelves(db: Database, place: Place): Promise<Map<ShelfId, number>> {
  const [row] = await readShelves(db, filterValues(place));
  return addUpShelves(row?.shelves ?? null);
}

export async function countCategories(db: Database, place: Place): Promise<CategoryCount[]> {
  const counts = await countShelves(db, place);
  const counted = <Id extends ShelfId>(id: Id): { id: Id; count: number } => ({
    id,
    count: counts.get(id) ?? 0,
  });
  return categoryIds.map((id) => ({
    ...counted(id),
    subcategories: subcategoriesOf(id).map(counted),
  }));
}
