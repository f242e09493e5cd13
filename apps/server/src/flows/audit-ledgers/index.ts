import { sql } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { checks, type Check } from './checks';

export type Mismatch = { check: string; subject: string; found: string; expected: string };

/** One statement, and so one snapshot: the audit can run while orders are coming in. */
async function mismatchesOf(db: Database, { from, subject, figures }: Check): Promise<Mismatch[]> {
  const pairs = Object.entries(figures).map(
    ([name, { found, expected }]) =>
      sql`(${name}::text, coalesce(${found}, 0)::numeric, coalesce(${expected}, 0)::numeric)`,
  );
  const { rows } = await db.execute<Mismatch>(sql`
    select figure.name as "check", ${subject} as subject, figure.found::text, figure.expected::text
    from ${from}
    cross join lateral (values ${sql.join(pairs, sql`, `)}) figure (name, found, expected)
    where figure.found <> figure.expected
    order by 2, 1`);
  return rows;
}

/** Checks every balance against its ledger, and every order, refund and review against its entries. */
export async function auditLedgers(db: Database): Promise<Mismatch[]> {
  const results: Mismatch[][] = [];
  for (const check of checks) results.push(await mismatchesOf(db, check));
  return results.flat();
}

export function describeMismatch({ check, subject, found, expected }: Mismatch): string {
  return `${subject}: ${check} is ${found}, and should be ${expected}`;
}
