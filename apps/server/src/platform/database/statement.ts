import { createHash } from 'node:crypto';
import type { Database } from './connection';

export type Statement<Values, Row> = (db: Database, values: Values) => Promise<Row[]>;

/**
 * Fixed SQL that PostgreSQL plans once for each connection. In `text`, `$name` stands for a value
 * whose SQL type `types` gives. Each is wrapped in a sub-select, which hides it from the planner:
 * otherwise a plan made for the values at hand looks cheaper, and every run is planned afresh.
 */
export function statement<Values, Row>(
  types: Record<keyof Values & string, string>,
  text: string,
): Statement<Values, Row> {
  const used: (keyof Values & string)[] = [];
  const sql = text.replace(/\$([a-z]\w*)/gi, (_match, key: keyof Values & string) => {
    if (!Object.hasOwn(types, key)) throw new Error(`$${key} has no type`);
    if (!used.includes(key)) used.push(key);
    return `(SELECT $${used.indexOf(key) + 1}::${types[key]})::${types[key]}`;
  });
  const name = createHash('sha256').update(sql).digest('base64url');

  return async (db, values) => {
    const params = used.map((key) => values[key] ?? null);
    const prepared = db._.session.prepareQuery({ sql, params }, undefined, name, false);
    const result = (await prepared.execute()) as { rows: Row[] };
    return result.rows;
  };
}
