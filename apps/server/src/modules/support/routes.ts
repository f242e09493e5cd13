import { and, eq, type SQL } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { newestFirst, toPage, type Page, type PageRequest } from '../../platform/database/paging';
import { transact } from '../../platform/database/transaction';
import { found } from '../../platform/http/api-error';
import { route, type Route } from '../../platform/http/route';
import { displayNames } from '../accounts';
import { supportMessages, supportThreads, type ThreadRow } from './tables';
import { addMessage, readableThread, setThreadStatus, startThread } from './threads';

type Thread = ThreadRow & { userName: string };

async function withNames(db: Database, threads: ThreadRow[]): Promise<Thread[]> {
  const names = await displayNames(
    db,
    threads.map((thread) => thread.userId),
  );
  return threads.map((thread) => ({ ...thread, userName: names.get(thread.userId) ?? '' }));
}

async function withName(db: Database, thread: ThreadRow): Promise<Thread> {
  return found((await withNames(db, [thread]))[0]);
}

async function listThreads(
  db: Database,
  which: SQL | undefined,
  { cursor, limit }: PageRequest,
): Promise<Page<Thread>> {
  const { after, order } = newestFirst(supportThreads.lastMessageAt, supportThreads.id, cursor);
  const rows = await db
    .select()
    .from(supportThreads)
    .where(and(which, after))
    .orderBy(...order)
    .limit(limit + 1);
  return toPage(await withNames(db, rows), limit, (row) => [row.lastMessageAt, row.id]);
}

export const supportRoutes: Route[] = [
  route('POST /support/threads', async ({ context, viewer, body }) =>
    withName(context.db, await transact(context, (work) => startThread(work, viewer, body))),
  ),

  route('GET /support/threads', ({ context, viewer, query }) =>
    listThreads(context.db, eq(supportThreads.userId, viewer.id), query),
  ),

  route('GET /support/threads/:id', async ({ context: { db }, viewer, params }) =>
    withName(db, await readableThread(db, viewer, params.id)),
  ),

  route('GET /support/threads/:id/messages', async ({ context: { db }, viewer, params, query }) => {
    const thread = await readableThread(db, viewer, params.id);
    const { after, order } = newestFirst(supportMessages.at, supportMessages.id, query.cursor);
    const rows = await db
      .select()
      .from(supportMessages)
      .where(and(eq(supportMessages.threadId, thread.id), after))
      .orderBy(...order)
      .limit(query.limit + 1);
    return toPage(rows, query.limit, (row) => [row.at, row.id]);
  }),

  route('POST /support/threads/:id/messages', ({ context, viewer, params, body }) =>
    transact(context, (work) => addMessage(work, viewer, params.id, body.body)),
  ),

  route('GET /operator/support/threads', ({ context, query }) => {
    const inLanguage = query.lang && eq(supportThreads.lang, query.lang);
    return listThreads(context.db, and(eq(supportThreads.status, query.status), inLanguage), query);
  }),

  route('PATCH /operator/support/threads/:id', async ({ context, params, body }) =>
    withName(
      context.db,
      await transact(context, (work) => setThreadStatus(work, params.id, body.status)),
    ),
  ),
];
