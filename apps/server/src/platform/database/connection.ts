import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

interface Rows<Row> {
  rows: Row[];
}

/** The part of a raw result that both drivers share. */
interface RowsResult extends PgQueryResultHKT {
  type: Rows<this['row']>;
}

/** PostgreSQL or its embedded build, outside a transaction or inside one. */
export type Database = PgDatabase<RowsResult>;

export type Transaction = <Result>(operation: (db: Database) => Promise<Result>) => Promise<Result>;

export interface Connection {
  db: Database;
  transaction: Transaction;
  close(): Promise<void>;
}
