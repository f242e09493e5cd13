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

/** Adds up the counts of each key, leaving out the keys that come to nothing. */
function addUp<Key>(counts: [Key | null, number][] | null): Map<Key, number> {
  const sums = new Map<Key, number>();
  for (const [key, count] of counts ?? []) {
    if (key !== null) sums.set(key, (sums.get(key) ?? 0) + count);
  }
  for (const [key, sum] of sums) if (sum === 0) sums.delete(key);
  return sums;
}

function cellsUnder(filter: Filter, cells: CellCount[] | null): CellCount[] {
  return (cells ?? []).filter(
    ([city, condition, onSale, inStock]) =>
      (inStock || filter.includeSoldOut) &&
      (onSale || !filter.onSale) &&
      (!filter.condition?.length || filter.condition.includes(condition)) &&
      (filter.city === undefined || city === filter.city),
  );
}

function totalUnder(filter: Filter, cells: CellCount[] | null): number {
  return cellsUnder(filter, cells).reduce((total, [, , , , count]) => total + count, 0);
}

export function presentCounts(row: FacetRow, filter: Filter): { total: number; facets: Facets } {
  const shelves = [...addUp(row.shelves)];
  const anyCity = cellsUnder({ ...filter, city: undefined }, row.cells);
  const anyCondition = cellsUnder({ ...filter, condition: [] }, row.cells);
  return {
    total: totalUnder(filter, row.cells),
    facets: {
      category: Object.fromEntries(shelves.filter(([shelf]) => isCategory(shelf))),
      subcategory: Object.fromEntries(shelves.filter(([shelf]) => !isCategory(shelf))),
      condition: Object.fromEntries(addUp(anyCondition.map(([, id, , , count]) => [id, count]))),
      city: Object.fromEntries(addUp(anyCity.map(([name, , , , count]) => [name, count]))),
      onSale: totalUnder({ ...filter, onSale: true }, row.cells),
      includeSoldOut: totalUnder({ ...filter, includeSoldOut: true }, row.cells),
      price: priceFacet(row.prices),
    },
  };
}

const readCells = bySource((source) =>
  statement<FilterValues, Pick<FacetRow, 'cells'>>(
    filterTypes,
    `${withCandidates(source)} SELECT ${cellCounts(source)} AS cells`,
  ),
);

export async function countProducts(db: Database, filter: Filter): Promise<number> {
  const [row] = await readCells[sourceOf(filter)](db, filterValues(filter));
  return totalUnder(filter, row?.cells ?? null);
}

const readShelves = statement<FilterValues, Pick<FacetRow, 'shelves'>>(
  filterTypes,
  `SELECT ${shelfCounts('country')} AS shelves`,
);

export async function countShelves(db: Database, place: Place): Promise<Map<ShelfId, number>> {
  const [row] = await readShelves(db, filterValues(place));
  return addUp(row?.shelves ?? null);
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
