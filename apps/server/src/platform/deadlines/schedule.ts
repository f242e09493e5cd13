import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Work } from '../database/transaction';
import { deadlines } from './tables';

export interface Deadline {
  kind: string;
  subjectId: string;
  dueAt: Date;
}

/**
 * `run` gets no transaction, so it may call a provider. It runs again after a failure or a crash,
 * so it must find out from its subject whether anything is left to do.
 */
export interface DeadlineHandler {
  kind: string;
  run(context: Context, subjectId: string): Promise<void>;
}

/** Stores deadlines. A subject has one of each kind, so scheduling it again moves it. */
export async function schedule(work: Work, ...due: Deadline[]): Promise<void> {
  if (due.length === 0) return;
  await work.db
    .insert(deadlines)
    .values(due)
    .onConflictDoUpdate({
      target: [deadlines.kind, deadlines.subjectId],
      set: { dueAt: sql`excluded.due_at`, failures: 0, claim: null },
    });
}
