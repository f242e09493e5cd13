import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyBaseLogger } from 'fastify';
import { pino, type DestinationStream, type LevelWithSilent } from 'pino';

const framesOf = (error: Error): string[] | undefined =>
  error.stack?.split('\n').filter((line) => /^\s+at /.test(line));

/** A query's values, and the database's message that may quote them, can be personal details. */
function describeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { type: typeof error };
  if (error instanceof DrizzleQueryError) {
    const { code, constraint, routine } = { ...error.cause } as Record<string, unknown>;
    return { type: 'query', query: error.query, code, constraint, routine, at: framesOf(error) };
  }
  return { type: error.name, message: error.message, at: framesOf(error) };
}

export function createLogger(
  level: LevelWithSilent,
  destination?: DestinationStream,
): FastifyBaseLogger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
