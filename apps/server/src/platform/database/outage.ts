const outageCode = /^(ECONN|ETIMEDOUT|EPIPE|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|08|53|57P)/;
// node-postgres gives its own connection errors no code.
const outageMessage = /^(Connection terminated|timeout exceeded when trying|Client (has|was))/;

/** Whether an error means that the database cannot be reached, so a retry may succeed. */
export function isOutage(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = 'code' in error ? String(error.code) : '';
  return outageCode.test(code) || outageMessage.test(error.message) || isOutage(error.cause);
}
