import { eq } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import type { Work } from '../../platform/database/transaction';
import { ApiError, found } from '../../platform/http/api-error';
import type { Viewer } from '../../platform/http/route';
import { findOrder } from '../orders';
import { supportMessages, supportThreads, type MessageRow, type ThreadRow } from './tables';

const previewLength = 140;

/** Cut by code point, since half an emoji cannot be stored. */
function previewOf(body: string): string {
  return Array.from(body.replace(/\s+/g, ' ')).slice(0, previewLength).join('');
}

export async function readableThread(db: Database, viewer: Viewer, id: string): Promise<ThreadRow> {
  const [thread] = await db.select().from(supportThreads).where(eq(supportThreads.id, id));
  const mayRead = thread && (thread.userId === viewer.id || viewer.role === 'operator');
  if (!mayRead) throw new ApiError('not_found');
  return thread;
}

async function ownOrderReference(db: Database, viewer: Viewer, orderId: string): Promise<string> {
  const order = await findOrder(db, orderId);
  const isParty = order && (order.shopperId === viewer.id || order.sellerOwnerId === viewer.id);
  if (!isParty) throw new ApiError('not_found');
  return order.reference;
}

function announce(work: Work, thread: ThreadRow, fromOperator: boolean): void {
  const news = { type: 'support', threadId: thread.id, fromOperator } as const;
  work.tell({ userId: thread.userId }, news);
  work.tell('operators', news);
}

async function append(
  work: Work,
  thread: ThreadRow,
  sender: Viewer,
  body: string,
): Promise<MessageRow> {
  const fromOperator = sender.id !== thread.userId;
  const [message] = await work.db
    .insert(supportMessages)
    .values({ threadId: thread.id, senderId: sender.id, fromOperator, body, at: work.now })
    .returning();
  announce(work, thread, fromOperator);
  return found(message);
}

export async function startThread(
  work: Work,
  viewer: Viewer,
  { body, orderId }: { body: string; orderId?: string },
): Promise<ThreadRow> {
  const [row] = await work.db
    .insert(supportThreads)
    .values({
      userId: viewer.id,
      lang: viewer.lang,
      status: 'open',
      orderId,
      orderReference: orderId && (await ownOrderReference(work.db, viewer, orderId)),
      preview: previewOf(body),
      lastFromOperator: false,
      lastMessageAt: work.now,
    })
    .returning();
  const thread = found(row);
  await append(work, thread, viewer, body);
  return thread;
}

export async function addMessage(
  work: Work,
  viewer: Viewer,
  threadId: string,
  body: string,
): Promise<MessageRow> {
  const thread = await readableThread(work.db, viewer, threadId);
  const message = await append(work, thread, viewer, body);
  await work.db
    .update(supportThreads)
    .set({
      status: 'open',
      lang: message.fromOperator ? undefined : viewer.lang,
      preview: previewOf(body),
      lastFromOperator: message.fromOperator,
      lastMessageAt: work.now,
    })
    .where(eq(supportThreads.id, threadId));
  return message;
}

export async function setThreadStatus(
  work: Work,
  threadId: string,
  status: ThreadRow['status'],
): Promise<ThreadRow> {
  const [row] = await work.db
    .update(supportThreads)
    .set({ status })
    .where(eq(supportThreads.id, threadId))
    .returning();
  const thread = found(row);
  // No reply came with it, so screens refresh without a notification.
  announce(work, thread, false);
  return thread;
}

export async function eraseThreads(work: Work, userId: string): Promise<void> {
  await work.db.delete(supportThreads).where(eq(supportThreads.userId, userId));
}
