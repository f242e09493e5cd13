import { and, eq, inArray, lte, min, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { newId } from '../database/columns';
import type { DeadlineHandler } from './schedule';
import { deadlines } from './tables';

type Claimed = typeof deadlines.$inferSelect;

const batchSize = 8;
/** If a server dies holding a claim, another takes the deadline over after this long. */
const claimMs = 2 * 60_000;
const firstRetryMs = 10_000;
const longestRetryMs = 60 * 60_000;

export class DeadlineRunner {
  private readonly handlers: Map<string, DeadlineHandler>;

  constructor(
    private readonly context: Context,
    handlers: DeadlineHandler[],
  ) {
    this.handlers = new Map(handlers.map((handler) => [handler.kind, handler]));
  }

  /** Runs deadlines, oldest first, until none is due. */
  async runDue(stopping?: AbortSignal): Promise<void> {
    while (!stopping?.aborted) {
      const claim = newId();
      const batch = await this.claimBatch(claim);
      if (batch.length === 0) return;
      await Promise.all(batch.map((deadline) => this.run(deadline, claim)));
    }
  }

  async nextDueAt(): Promise<Date | null> {
    const [next] = await this.context.db.select({ at: min(deadlines.dueAt) }).from(deadlines);
    return next?.at ?? null;
  }

  private claimBatch(claim: string): Promise<Claimed[]> {
    const { db, clock } = this.context;
    const now = clock.now();
    const due = db
      .select({ kind: deadlines.kind, subjectId: deadlines.subjectId })
      .from(deadlines)
      .where(lte(deadlines.dueAt, now))
      .orderBy(deadlines.dueAt)
      .limit(batchSize)
      .for('update', { skipLocked: true });
    return db
      .update(deadlines)
      .set({ claim, dueAt: new Date(now.getTime() + claimMs) })
      .where(inArray(sql`(${deadlines.kind}, ${deadlines.subjectId})`, due))
      .returning();
  }

  private async run({ kind, subjectId, failures }: Claimed, claim: string): Promise<void> {
    const { db, clock, log } = this.context;
    const stillOurs = and(
      eq(deadlines.kind, kind),
      eq(deadlines.subjectId, subjectId),
      eq(deadlines.claim, claim),
    );
    try {
      const handler = this.handlers.get(kind);
      if (!handler) throw new Error('No handler is registered for this kind of deadline');
      await handler.run(this.context, subjectId);
      await db.delete(deadlines).where(stillOurs);
    } catch (err) {
      log.error({ err, kind, subjectId, failures }, 'deadline failed and will be retried');
      const pauseMs = Math.min(firstRetryMs * 2 ** failures, longestRetryMs);
      const dueAt = new Date(clock.now().getTime() + pauseMs);
      await db
        .update(deadlines)
        .set({ dueAt, failures: failures + 1, claim: null })
        .where(stillOurs);
    }
  }
}
