import { parseArgs } from 'node:util';
import { reachPostgres } from '../live/database';
import { readDatabaseUrl } from '../live/settings';
import { makeOperator } from '../modules/accounts';
import { migrate } from '../platform/database/migrate';
import { createLogger } from '../platform/logger';
import { SetupError } from '../platform/setup-error';
import { readEnvironment } from './environment';

export async function runMakeOperator(args: string[]): Promise<void> {
  // A number typed in groups arrives as several arguments.
  const phoneOrEmail = parseArgs({ args, allowPositionals: true }).positionals.join(' ');
  if (!phoneOrEmail) throw new SetupError('Say who: make-operator PHONE_OR_EMAIL');
  const connection = await reachPostgres(readDatabaseUrl(readEnvironment()), createLogger('warn'));
  const context = {
    transaction: connection.transaction,
    clock: { now: () => new Date() },
    live: { send: () => {}, disconnect: () => {} },
  };
  try {
    await migrate(connection, 'live');
    const { phone, email } = await makeOperator(context, phoneOrEmail);
    console.log(`${phone ?? email} is now an operator.`);
  } finally {
    await connection.close();
  }
}
