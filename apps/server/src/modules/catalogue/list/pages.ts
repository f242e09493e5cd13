import type { ProductSort } from '@city-market/core/products';
import type { Database } from '../../../platform/database/connection';
import { statement, type Statement } from '../../../platform/database/statement';
import { cellCounts, priceCounts, shelfCounts } from '../counts/count-sql';
import type { FacetRow } from '../counts/facets';
import {
  bySource,
  filterValues,
  sourceOf,
  withCandidates,
  type Filter,
  type Source,
} from '../filter';
import { pageColumn, pageTypes, startOf } from './page-sql';
import type { PageRow, PageValues, Position } from './page-sql';

export interface Slice {
  sort: ProductSort;
  take: number;
  /** Without one, the list's start. */
  after?: Position;
}

type PageReader<Row> = (db: Database, filter: Filter, slice: Slice) => Promise<Row>;

/** Prepares `text` for every source and sort, and runs the one that fits. It must give one row. */
function pageReader<Row>(text: (source: Source, sort: ProductSort) => string): PageReader<Row> {
  const statements = bySource((source) => {
    const sortedBy = (sort: ProductSort): Statement<PageValues, Row> =>
      statement<PageValues, Row>(pageTypes, text(source, sort));
    return {
      relevance: sortedBy('relevance'),
      price_asc: sortedBy('price_asc'),
      price_desc: sortedBy('price_desc'),
      rating: sortedBy('rating'),
    };
  });
  return async (db, filter, { sort, take, after }) => {
    const values = filterValues(filter);
    const position = after ?? startOf(sort, values);
    const [row] = await statements[sourceOf(filter)][sort](
      db,
      Object.assign(values, position, { take }),
    );
    return row as Row;
  };
}

export const readPage = pageReader<PageRow>(
  (source, sort) => `${withCandidates(source)} SELECT ${pageColumn(source, sort)}`,
);

export interface CountedPageRow extends PageRow, FacetRow {
  /** For a search: whether any listing has its words, whatever the filters. */
  wordsMatch: boolean;
}

/** One statement, so the page and its counts describe the same moment. */
export const readCountedPage = pageReader<CountedPageRow>(
  (source, sort) => `${withCandidates(source)}
    SELECT ${pageColumn(source, sort)},
      ${shelfCounts(source)} AS shelves, ${cellCounts(source)} AS cells,
      ${priceCounts(source)} AS prices,
      ${source === 'search' ? 'EXISTS (SELECT FROM candidates)' : 'true'} AS "wordsMatch"`,
);
