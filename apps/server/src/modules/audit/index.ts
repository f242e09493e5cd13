import { and, eq } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { newestFirst, toPage, type Page, type PageRequest } from '../../platform/database/paging';
import type { Work } from '../../platform/database/transaction';
import { decisions } from './tables';

type NewDecision = Omit<typeof decisions.$inferInsert, 'id' | 'at'>;

/** Records an operator's decision in the transaction that carries it out. */
export async function recordDecision(work: Work, decision: NewDecision): Promise<void> {
  await work.db.insert(decisions).values({ ...decision, at: work.now });
}

export async function listDecisions(
  db: Database,
  query: PageRequest & { subjectId?: string },
): Promise<Page<typeof decisions.$inferSelect>> {
  const { after, order } = newestFirst(decisions.at, decisions.id, query.cursor);
  const rows = await db
    .select()
    .from(decisions)
    .where(and(query.subjectId ? eq(decisions.subjectId, query.subjectId) : undefined, after))
    .orderBy(...order)
    .limit(query.limit + 1);
  return toPage(rows, query.limit, (row) => [row.at, row.id]);
}
