import { drizzle } from 'drizzle-orm/node-postgres';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import type { Connection, Database } from './connection';

// Amounts and counts stay far below 2^53, and the embedded database gives numbers too.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);

export interface PostgresConnection extends Connection {
  pool: pg.Pool;
}

export function connectPostgres(
  url: string,
  log: FastifyBaseLogger,
  poolSize = 12,
): PostgresConnection {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 300_000,
    // Frees the locks of a server that vanished in the middle of a transaction.
    idle_in_transaction_session_timeout: 60_000,
    keepAlive: true,
    // Compiling a query takes longer than any of ours runs.
    options: '-c jit=off',
  });
  // Without both listeners, a database restart would end the process.
  pool.on('error', (err) => log.warn({ err }, 'idle database connection lost'));
  pool.on('connect', (client) => client.on('error', () => undefined));

  // One handle per connection lets transactions reuse their prepared queries.
  const handles = new WeakMap<pg.PoolClient, Database>();

  // Drizzle's own transaction never returns the connection to the pool when BEGIN fails.
  async function transaction<Result>(
    operation: (db: Database) => Promise<Result>,
  ): Promise<Result> {
    const client = await pool.connect();
    const db = handles.get(client) ?? drizzle(client, { casing: 'snake_case' });
    handles.set(client, db);
    let broken = false;
    try {
      await client.query('begin');
      const result = await operation(db);
      await client.query('commit');
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return {
    pool,
    db: drizzle(pool, { casing: 'snake_case' }),
    transaction,
    close: () => pool.end(),
  };
}
