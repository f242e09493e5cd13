import { SetupError } from '../platform/setup-error';

export const usage = `Usage: local-shopping-booking [COMMAND] [FLAGS]

With no command, starts the sandbox: demo data, visible sign-in codes and no real money.
  --port N      Port to listen on (3000)
  --host HOST   Address to listen on (127.0.0.1)
  --data DIR    Data folder (./data), or :memory: to keep nothing
  --empty       Add no demo data

Commands, which read their settings from the environment and from ./.env:
  serve [--port N] [--host HOST]   Start live mode on PostgreSQL
  make-operator PHONE_OR_EMAIL     Make an operator in live mode's database
  audit-ledgers [--data DIR]       Check every balance in DATABASE_URL, or else in the data folder`;

/** The words for a mistake that whoever ran the command can fix, and nothing for a defect. */
export function explain(error: unknown): string | undefined {
  if (error instanceof SetupError) return error.message;
  const isBadFlag =
    error instanceof Error && 'code' in error && String(error.code).startsWith('ERR_PARSE_ARGS');
  return isBadFlag ? `${error.message.split(/\.\s/)[0]}. See --help.` : undefined;
}
