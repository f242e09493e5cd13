import type { Product } from '@city-market/core/api/catalogue';
import type { ProductSort } from '@city-market/core/products';
import { MAX as lastId, NIL as firstId } from 'uuid';
import { cardOf } from '../cards';
import { filterTypes, passesAll, type FilterValues, type Source } from '../filter';
import { relevance } from '../search/terms';

/** A place in a list: a product's sort key, with its id to break ties. */
export interface Position {
  afterKey: number;
  afterId: string;
}

export interface PageValues extends FilterValues, Position {
  take: number;
}

export const pageTypes = { ...filterTypes, afterKey: 'bigint', afterId: 'uuid', take: 'int' };

export interface PageRow {
  entries: [key: number, product: Product][] | null;
}

interface Order {
  /** Without one, the order is by id alone, which is by age. */
  key?: string;
  direction: 'ASC' | 'DESC';
  /** Ends the walk along an index where the price range does. */
  until?: string;
}

function orderOf(source: Source, sort: ProductSort): Order {
  const orders: Record<ProductSort, Order> = {
    relevance: { key: source === 'search' ? relevance : undefined, direction: 'DESC' },
    price_asc: { key: 'price', direction: 'ASC', until: 'price <= $max' },
    price_desc: { key: 'price', direction: 'DESC', until: 'price >= $min' },
    rating: { key: 'rating_rank', direction: 'DESC' },
  };
  return orders[sort];
}

/** The position just before a list's first product. */
export function startOf(sort: ProductSort, { min, max }: FilterValues): Position {
  if (sort === 'price_asc') return { afterKey: min, afterId: firstId };
  return { afterKey: sort === 'price_desc' ? max : Number.MAX_SAFE_INTEGER, afterId: lastId };
}

function nextRows(rows: string, { key, direction, until }: Order): string {
  const columns = key ? [key, 'product_id'] : ['product_id'];
  const position = key ? '$afterKey, $afterId' : '$afterId';
  const after = `(${columns.join(', ')}) ${direction === 'ASC' ? '>' : '<'} (${position})`;
  return `SELECT ${key ?? 0} AS key, product_id FROM ${rows} AND ${after}
      ${until ? `AND ${until}` : ''} AND ${passesAll}
    ORDER BY ${columns.map((column) => `${column} ${direction}`).join(', ')} LIMIT $take`;
}

/**
 * The select list for a `PageRow`. A country's page walks each category's index from the position
 * and merges the walks. Other pages sort their candidates, which `withCandidates` defines.
 */
export function pageColumn(source: Source, sort: ProductSort): string {
  const order = orderOf(source, sort);
  const inOrder = `ORDER BY key ${order.direction}, product_id ${order.direction}`;
  const page =
    source === 'country'
      ? `SELECT walk.* FROM unnest($categories) walked (id), LATERAL (
           ${nextRows('listings WHERE country = $country AND category = walked.id', order)}
         ) walk ${inOrder} LIMIT $take`
      : nextRows('candidates WHERE true', order);
  return `(
    SELECT json_agg(json_build_array(key, ${cardOf('page.product_id')}) ${inOrder}) FROM (${page}) page
  ) AS entries`;
}
