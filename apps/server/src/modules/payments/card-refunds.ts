import { and, eq } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import type { Work } from '../../platform/database/transaction';
import { schedule } from '../../platform/deadlines/schedule';
import { cardRefunds, type CardRefundRow } from './tables';

export const cardRefundKind = 'card_refund';

export function scheduleCardRefund(work: Work, id: string, dueAt: Date): Promise<void> {
  return schedule(work, { kind: cardRefundKind, subjectId: id, dueAt });
}

/** Stores the debt. The provider is called after the commit, and again until it has paid. */
export async function oweCardRefund(
  work: Work,
  refund: Pick<CardRefundRow, 'id' | 'paymentId' | 'orderId' | 'amountMinor'>,
): Promise<void> {
  await work.db.insert(cardRefunds).values({ ...refund, status: 'owed', createdAt: work.now });
  await scheduleCardRefund(work, refund.id, work.now);
}

export async function findCardRefund(db: Database, id: string): Promise<CardRefundRow | undefined> {
  const [refund] = await db.select().from(cardRefunds).where(eq(cardRefunds.id, id));
  return refund;
}

/** Changes a refund only if nobody has moved it on since it was read, and gives nothing otherwise. */
export async function advanceCardRefund(
  db: Database,
  seen: CardRefundRow,
  changes: Partial<CardRefundRow>,
): Promise<CardRefundRow | undefined> {
  const [refund] = await db
    .update(cardRefunds)
    .set(changes)
    .where(
      and(
        eq(cardRefunds.id, seen.id),
        eq(cardRefunds.status, seen.status),
        eq(cardRefunds.attempts, seen.attempts),
      ),
    )
    .returning();
  return refund;
}
