import type { Product, ProductPage, ProductQuery } from '@city-market/core/api/catalogue';
import { id } from '@city-market/core/api/fields';
import type { ProductSort } from '@city-market/core/products';
import { z } from 'zod';
import type { Database } from '../../../platform/database/connection';
import { readCursor, toPage, type Page } from '../../../platform/database/paging';
import { invalidFields } from '../../../platform/http/api-error';
import { presentCounts } from '../counts/facets';
import type { Filter, Place } from '../filter';
import { correctSpelling } from '../search/spelling';
import { spelling, termsOf } from '../search/terms';
import type { PageRow } from './page-sql';
import { readCountedPage, readPage } from './pages';
import { findWaysOut } from './ways-out';

/** The sort, the last product's key and id, and whether the search's spelling was corrected. */
const cursorShape = z.tuple([z.string(), z.int(), id, z.boolean()]);

interface List {
  filter: Filter;
  sort: ProductSort;
  limit: number;
  corrected: boolean;
}

function present(row: PageRow, { sort, limit, corrected }: List): Page<Product> {
  const page = toPage(row.entries ?? [], limit, ([key, last]) => [sort, key, last.id, corrected]);
  return { items: page.items.map(([, product]) => product), nextCursor: page.nextCursor };
}

async function withSpellingCorrected(db: Database, list: List): Promise<List | undefined> {
  const { filter } = list;
  const terms = filter.terms && (await correctSpelling(db, filter, filter.terms));
  return terms && { ...list, filter: { ...filter, terms }, corrected: true };
}

async function firstPage(db: Database, list: List): Promise<ProductPage> {
  const { filter, sort, limit } = list;
  const row = await readCountedPage(db, filter, { sort, take: limit + 1 });
  if (!row.wordsMatch && !list.corrected) {
    const corrected = await withSpellingCorrected(db, list);
    if (corrected) return firstPage(db, corrected);
  }

  const page: ProductPage = Object.assign(present(row, list), presentCounts(row, filter));
  if (list.corrected) page.correctedQuery = spelling(filter.terms ?? []);
  if (page.total === 0) page.waysOut = await findWaysOut(db, filter);
  return page;
}

export async function listProducts(
  db: Database,
  place: Place,
  query: ProductQuery,
): Promise<ProductPage> {
  const { q, sort = 'relevance', limit } = query;
  const filter = Object.assign({ terms: q ? termsOf(q) : undefined }, query, place);
  const asTyped = { filter, sort, limit, corrected: false };
  const cursor = readCursor(query.cursor, cursorShape);
  if (!cursor) return firstPage(db, asTyped);

  const [cursorSort, afterKey, afterId, corrected] = cursor;
  if (cursorSort !== sort) throw invalidFields({ cursor: 'invalid' });
  const list = (corrected && (await withSpellingCorrected(db, asTyped))) || asTyped;
  const after = { afterKey, afterId };
  return present(await readPage(db, list.filter, { sort, take: limit + 1, after }), list);
}

/** The start of a list by relevance, without its counts. */
export async function topProducts(db: Database, filter: Filter, take: number): Promise<Product[]> {
  const { entries } = await readPage(db, filter, { sort: 'relevance', take });
  return (entries ?? []).map(([, product]) => product);
}
