import { sql } from 'drizzle-orm';
import type { Database } from '../../../platform/database/connection';
import { statement } from '../../../platform/database/statement';
import { listingChanges } from '../tables';
import { bucketOf, ceilingOf, floorOf, PriceTally, type RunningTotals } from './price-buckets';

type Change = typeof listingChanges.$inferSelect;

/** The key of a row of `listing_counts`. */
interface Cell {
  country: string;
  city: string;
  shelf: string;
  condition: string;
  on_sale: boolean;
  in_stock: boolean;
}

const cellColumns = 'country, city, shelf, condition, on_sale, in_stock';
/** A table left with this many dead rows is worth a vacuum now, since every count reads it. */
const vacuumAfter = 1_000;

const removeCells = statement<{ cells: string }, { cell: Cell; totals: RunningTotals }>(
  { cells: 'text' },
  `DELETE FROM listing_counts old
   WHERE (${cellColumns}) IN (
     SELECT ${cellColumns} FROM json_populate_recordset(NULL::listing_counts, $cells::json)
   )
   RETURNING (SELECT to_json(cell) FROM (SELECT ${cellColumns}) cell) AS cell,
     json_build_object('firstBucket', first_bucket, 'running', running) AS totals`,
);

const insertCells = statement<{ rows: string }, never>(
  { rows: 'text' },
  `INSERT INTO listing_counts
   SELECT * FROM json_populate_recordset(NULL::listing_counts, $rows::json)`,
);

/** A listing counts in its city and everywhere, and in its subcategory, its category and all. */
function cellsOf(change: Change): Cell[] {
  const { country, condition, onSale: on_sale, inStock: in_stock } = change;
  const shelves = [change.subcategory, change.category, ''].filter((shelf) => shelf !== null);
  return [change.city, ''].flatMap((city) =>
    shelves.map((shelf) => ({ country, city, shelf, condition, on_sale, in_stock })),
  );
}

class CellTallies {
  private readonly entries = new Map<string, { cell: Cell; tally: PriceTally }>();

  of(cell: Cell): PriceTally {
    const key = Object.values(cell).join('\0');
    const entry = this.entries.get(key) ?? { cell, tally: new PriceTally() };
    this.entries.set(key, entry);
    return entry.tally;
  }

  cells(): Cell[] {
    return Array.from(this.entries.values(), ({ cell }) => cell);
  }

  /** Rows for the cells that are not empty. */
  rows(): object[] {
    return [...this.entries.values()].flatMap(({ cell, tally }) => {
      const totals = tally.toTotals();
      if (!totals) return [];
      const { firstBucket, running } = totals;
      const highest = ceilingOf(firstBucket + running.length - 1);
      return { ...cell, lowest: floorOf(firstBucket), highest, first_bucket: firstBucket, running };
    });
  }
}

/** Moves one batch of changes into the counts, unless another server is doing so. */
async function foldBatch(db: Database, batchSize: number): Promise<number> {
  const lock = await db.execute<{ taken: boolean }>(
    sql`SELECT pg_try_advisory_xact_lock('listing_counts'::regclass::oid::bigint) AS taken`,
  );
  if (!lock.rows[0]?.taken) return 0;

  const changes = await db
    .delete(listingChanges)
    .where(sql`ctid = ANY (ARRAY(SELECT ctid FROM listing_changes LIMIT ${batchSize}))`)
    .returning();
  const tallies = new CellTallies();
  for (const change of changes) {
    const bucket = bucketOf(change.price);
    for (const cell of cellsOf(change)) tallies.of(cell).add(bucket, change.delta);
  }

  const stored = await removeCells(db, { cells: JSON.stringify(tallies.cells()) });
  for (const { cell, totals } of stored) tallies.of(cell).addTotals(totals);
  await insertCells(db, { rows: JSON.stringify(tallies.rows()) });
  return changes.length;
}

/** Makes counting quicker. Counts are exact before, during and after it. */
export async function foldListingChanges(db: Database, batchSize = 2_000): Promise<void> {
  const waiting = await db.select({ delta: listingChanges.delta }).from(listingChanges).limit(1);
  if (waiting.length === 0) return;

  let folded = 0;
  let batch: number;
  do {
    batch = await db.transaction((transaction) => foldBatch(transaction, batchSize));
    folded += batch;
  } while (batch === batchSize);
  if (folded >= vacuumAfter)
    await db.execute(sql`VACUUM (ANALYZE) listing_changes, listing_counts`);
}
