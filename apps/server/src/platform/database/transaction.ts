import type { LiveMessage } from '@city-market/core/live';
import type { Audience, Context } from '../context';
import type { Database } from './connection';

/** One transaction in progress. Operations that write take this, never the outer database. */
export interface Work {
  db: Database;
  /** The time the transaction began, by the injected clock. */
  now: Date;
  /** Sends a live message once the transaction has committed. */
  tell(audience: Audience, message: LiveMessage): void;
}

export type WorkContext = Pick<Context, 'transaction' | 'clock' | 'live'>;

export async function transact<Result>(
  context: WorkContext,
  operation: (work: Work) => Promise<Result>,
): Promise<Result> {
  const news: [Audience, LiveMessage][] = [];
  const result = await context.transaction((db) =>
    operation({ db, now: context.clock.now(), tell: (...entry) => void news.push(entry) }),
  );
  for (const [audience, message] of news) context.live.send(audience, message);
  return result;
}
