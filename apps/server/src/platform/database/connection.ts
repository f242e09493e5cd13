import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** The part of a raw result that both drivers share. */
interface RowsResult extends PgQueryResultHKT {
  type: { rows: this['row'][] };
}

/** PostgreSQL or its embedded build, outside a transaction or inside one. */
export type Database = PgDatabase<RowsResult>;

export interface Connection {
  db: Database;
  close(): Promise<void>;
}
