import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { sql } from 'drizzle-orm';
import { auditLedgers, describeMismatch, type Mismatch } from '../flows/audit-ledgers';
import { reachPostgres } from '../live/database';
import { readDatabaseUrl } from '../live/settings';
import type { Connection } from '../platform/database/connection';
import { createLogger } from '../platform/logger';
import { SetupError } from '../platform/setup-error';
import { readEnvironment } from './environment';

const flags = { data: { type: 'string', default: 'data' } } as const;

async function auditAndClose({ db, close }: Connection, place: string): Promise<Mismatch[]> {
  try {
    const { rows } = await db.execute(sql`select 1 from pg_tables where tablename = 'city_market'`);
    if (rows.length === 0) throw new SetupError(`There is no City Market data in ${place}.`);
    return await auditLedgers(db);
  } finally {
    await close();
  }
}

/** Only reads, so it suits either mode's database and leaves an empty one empty. */
export async function runAudit(
  args: string[],
  openFolder: (folder: string) => Promise<Connection>,
): Promise<void> {
  const folder = resolve(parseArgs({ args, options: flags }).values.data);
  const env = readEnvironment();
  const place = env.DATABASE_URL ? 'the database at DATABASE_URL' : folder;
  const connection = env.DATABASE_URL
    ? await reachPostgres(readDatabaseUrl(env), createLogger('warn'))
    : await openFolder(folder);

  const mismatches = await auditAndClose(connection, place);
  if (mismatches.length === 0) return console.log(`The ledgers in ${place} add up.`);
  for (const mismatch of mismatches) console.log(describeMismatch(mismatch));
  console.log(`Mismatches in ${place}: ${mismatches.length}.`);
  process.exitCode = 1;
}
