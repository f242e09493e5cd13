import { id, instant } from '@city-market/core/api/fields';
import { asc, desc, sql, type AnyColumn, type SQL } from 'drizzle-orm';
import { z } from 'zod';
import { invalidFields } from '../http/api-error';

export interface PageRequest {
  cursor?: string;
  limit: number;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The sort key that a cursor holds, or undefined on the first page. */
export function readCursor<Key>(
  cursor: string | undefined,
  shape: z.ZodType<Key>,
): Key | undefined {
  if (!cursor) return undefined;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw invalidFields({ cursor: 'invalid' });
  }
}

/** Makes a page of rows that were read with `limit + 1`, the extra row showing that more follow. */
export function toPage<Row>(rows: Row[], limit: number, keyOf: (row: Row) => unknown[]): Page<Row> {
  const items = rows.slice(0, limit);
  const last = rows.length > limit ? items.at(-1) : undefined;
  const nextCursor = last ? Buffer.from(JSON.stringify(keyOf(last))).toString('base64url') : null;
  return { items, nextCursor };
}

export interface Keyset {
  after: SQL | undefined;
  order: SQL[];
}

const timeAndId = z.tuple([instant, id]);

/** The keyset for a list that runs newest first. Its page key is `[time, id]`. */
export function newestFirst(
  timeColumn: AnyColumn,
  idColumn: AnyColumn,
  cursor: string | undefined,
): Keyset {
  const key = readCursor(cursor, timeAndId);
  return {
    after: key && sql`(${timeColumn}, ${idColumn}) < (${key[0].toISOString()}, ${key[1]})`,
    order: [desc(timeColumn), desc(idColumn)],
  };
}

/** The keyset for a list that runs oldest first. Its page key is `[time, id]`. */
export function oldestFirst(
  timeColumn: AnyColumn,
  idColumn: AnyColumn,
  cursor: string | undefined,
): Keyset {
  const key = readCursor(cursor, timeAndId);
  return {
    after: key && sql`(${timeColumn}, ${idColumn}) > (${key[0].toISOString()}, ${key[1]})`,
    order: [asc(timeColumn), asc(idColumn)],
  };
}
