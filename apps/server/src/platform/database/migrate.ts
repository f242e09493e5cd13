import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import type { Settings } from '../context';
import { migrationsFolder } from '../paths';
import { SetupError } from '../setup-error';
import type { Connection, Database } from './connection';

const migrationLock = 7_301_962;

interface Stamp extends Record<string, unknown> {
  mode: Settings['mode'];
  migrations: number;
}

/** Reads which mode made this database, stamping an empty one and refusing anyone else's. */
async function readStamp(db: Database, mode: Settings['mode']): Promise<Stamp> {
  const { rows: tables } = await db.execute<{ name: string }>(sql`
    select tablename as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  if (tables.length === 0) {
    await db.execute(sql`create table city_market (mode text not null, migrations int not null)`);
    await db.execute(sql`insert into city_market values (${mode}, 0)`);
  } else if (!tables.some((table) => table.name === 'city_market')) {
    throw new SetupError("This database holds another program's tables. Use an empty database.");
  }
  const { rows } = await db.execute<Stamp>(sql`select mode, migrations from city_market`);
  const [stamp] = rows;
  if (stamp?.mode === mode) return stamp;
  throw new SetupError(
    `This database was made in ${stamp?.mode} mode; ${mode} mode needs its own.`,
  );
}

/**
 * Brings the schema up to date in one locked transaction, so servers may start together.
 * Drizzle's own migrator reads its progress outside its transaction and takes no lock.
 */
export async function migrate(connection: Connection, mode: Settings['mode']): Promise<void> {
  const migrations = readMigrationFiles({ migrationsFolder });
  await connection.transaction(async (db) => {
    await db.execute(sql`select pg_advisory_xact_lock(${migrationLock})`);
    const stamp = await readStamp(db, mode);
    if (stamp.migrations > migrations.length) {
      throw new SetupError('This database was upgraded by a newer release. Run that release.');
    }
    for (const statement of migrations.slice(stamp.migrations).flatMap((file) => file.sql)) {
      await db.execute(sql.raw(statement));
    }
    await db.execute(sql`update city_market set migrations = ${migrations.length}`);
  });
}
