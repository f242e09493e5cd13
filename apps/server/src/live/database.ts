import type { FastifyBaseLogger } from 'fastify';
import { connectPostgres, type PostgresConnection } from '../platform/database/postgres';
import { SetupError } from '../platform/setup-error';

/** Connects at once, so that a wrong address or password gives one line and not a stack. */
export async function reachPostgres(
  url: string,
  log: FastifyBaseLogger,
): Promise<PostgresConnection> {
  const connection = connectPostgres(url, log);
  try {
    await connection.pool.query('select 1');
    return connection;
  } catch (error) {
    await connection.close();
    // A host with several addresses fails with an error that has a code and no message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new SetupError(`Cannot reach the database at DATABASE_URL: ${message || code}`);
  }
}
