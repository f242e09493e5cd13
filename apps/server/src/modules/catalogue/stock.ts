import type { Database } from '../../platform/database/connection';
import { statement } from '../../platform/database/statement';
import type { Work } from '../../platform/database/transaction';
import { ApiError } from '../../platform/http/api-error';

/** What checkout needs to price a product. */
export interface ProductLine {
  id: string;
  sellerId: string;
  title: string;
  photo: string | null;
  unitPriceMinor: number;
  stock: number;
  active: boolean;
}

/** A product appears in at most one line. */
export interface StockLine {
  id: string;
  qty: number;
}

const readLines = statement<{ ids: string[] }, ProductLine>(
  { ids: 'uuid[]' },
  `SELECT id, seller_id AS "sellerId", title, photos[1] AS photo, stock, active,
     effective_price_minor::float8 AS "unitPriceMinor"
   FROM products WHERE id = ANY ($ids)`,
);

export function readProductLines(db: Database, ids: string[]): Promise<ProductLine[]> {
  return readLines(db, { ids });
}

// Locking in id order first keeps crossed carts from deadlocking.
const moveStock = statement<{ ids: string[]; changes: number[] }, { id: string }>(
  { ids: 'uuid[]', changes: 'int[]' },
  `UPDATE products SET stock = stock + ($changes)[array_position($ids, id)]
   WHERE id = ANY (ARRAY(SELECT id FROM products WHERE id = ANY ($ids) ORDER BY id FOR NO KEY UPDATE))
     AND stock + ($changes)[array_position($ids, id)] >= 0
   RETURNING id`,
);

/** Takes every line's stock, or throws `out_of_stock` naming the first line that fell short. */
export async function reserveStock(work: Work, lines: StockLine[]): Promise<void> {
  const ids = lines.map((line) => line.id);
  const moved = await moveStock(work.db, { ids, changes: lines.map((line) => -line.qty) });
  const refId = ids.find((id) => !moved.some((row) => row.id === id));
  if (refId === undefined) return;
  const [short] = await readProductLines(work.db, [refId]);
  throw new ApiError('out_of_stock', { refId, available: short?.stock ?? 0 });
}

export async function releaseStock(work: Work, lines: StockLine[]): Promise<void> {
  await moveStock(work.db, {
    ids: lines.map((line) => line.id),
    changes: lines.map((line) => line.qty),
  });
}
