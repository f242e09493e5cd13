import { countries, type CountryCode } from '@city-market/core/countries';
import type { RefundChannel, RefundDestination, RefundStatus } from '@city-market/core/refunds';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import type { Work } from '../../platform/database/transaction';
import { found } from '../../platform/http/api-error';
import { presentRefund, type RefundReply } from './present';
import { refunds, type Refund } from './tables';

// Whoever writes a refund holds its order's lock, which is what keeps the sums within the payment.

interface RefundedOrder {
  id: string;
  shopperId: string;
  sellerId: string;
  country: CountryCode;
}

type NewRefund = Pick<
  typeof refunds.$inferInsert,
  'cause' | 'amountMinor' | 'status' | 'to' | 'reason' | 'decidedAt'
>;

function announce(work: Work, { id, orderId, status, userId }: Refund): void {
  const message = { type: 'refund', refundId: id, orderId, status } as const;
  work.tell({ userId }, message);
  work.tell('operators', message);
}

async function create(work: Work, order: RefundedOrder, values: NewRefund): Promise<Refund> {
  const [refund] = await work.db
    .insert(refunds)
    .values({
      ...values,
      orderId: order.id,
      userId: order.shopperId,
      sellerId: order.sellerId,
      country: order.country,
      currency: countries[order.country].currency,
      requestedMinor: values.amountMinor,
      createdAt: work.now,
    })
    .returning();
  return found(refund);
}

/** Changes the refund that is in the given status, if there is one. */
async function change(
  work: Work,
  which: SQL,
  from: RefundStatus,
  values: Partial<Refund>,
): Promise<Refund | undefined> {
  const [refund] = await work.db
    .update(refunds)
    .set(values)
    .where(and(which, eq(refunds.status, from)))
    .returning();
  // An approval is announced with its payout, once it is known where the money goes.
  if (refund && values.status !== 'approved') announce(work, refund);
  return refund;
}

export async function findRefund(db: Database, id: string): Promise<Refund | undefined> {
  const [refund] = await db.select().from(refunds).where(eq(refunds.id, id));
  return refund;
}

export function refundsOfOrder(db: Database, orderId: string): Promise<RefundReply[]> {
  return db
    .select(presentRefund(getTableColumns(refunds)))
    .from(refunds)
    .where(eq(refunds.orderId, orderId))
    .orderBy(desc(refunds.createdAt), desc(refunds.id));
}

export async function hasOpenRefund(db: Database, orderId: string): Promise<boolean> {
  const open = and(eq(refunds.orderId, orderId), eq(refunds.status, 'requested'));
  return (await db.$count(refunds, open)) > 0;
}

export async function openRequest(
  work: Work,
  order: RefundedOrder,
  request: { reason: string; amountMinor: number; to: RefundDestination },
): Promise<Refund> {
  const refund = await create(work, order, { ...request, cause: 'request', status: 'requested' });
  announce(work, refund);
  return refund;
}

/** The platform never held a transfer's money, so the operator must arrange its return. */
export async function queueTransferCase(
  work: Work,
  order: RefundedOrder,
  owed: { cause: 'cancelled_transfer' | 'claimed_transfer'; amountMinor: number },
): Promise<void> {
  announce(work, await create(work, order, { ...owed, status: 'requested', to: 'original' }));
}

/** A refund that needs nobody's decision. It still has to be paid back. */
export function grantRefund(
  work: Work,
  order: RefundedOrder,
  owed: { cause: 'cancellation' | 'late_payment'; amountMinor: number },
): Promise<Refund> {
  return create(work, order, { ...owed, status: 'approved', to: 'original', decidedAt: work.now });
}

/** Gives nothing when the refund had been decided already. */
export function recordVerdict(
  work: Work,
  refundId: string,
  verdict: Pick<Refund, 'status' | 'decidedBy' | 'note'> &
    Partial<Pick<Refund, 'amountMinor' | 'to'>>,
): Promise<Refund | undefined> {
  return change(work, eq(refunds.id, refundId), 'requested', { ...verdict, decidedAt: work.now });
}

/** A cancellation refunds what is left by itself, so a waiting request has nothing to ask for. */
export async function closeOpenRefund(work: Work, orderId: string): Promise<void> {
  const closed = { status: 'rejected', decidedAt: work.now } as const;
  await change(work, eq(refunds.orderId, orderId), 'requested', closed);
}

/** Wallet money arrives at once. A card or transfer refund stays approved until it is confirmed. */
export async function recordPayout(
  work: Work,
  refundId: string,
  payout: { channel: RefundChannel; pointsReturned: number; pointsReversed: number },
): Promise<Refund> {
  const values: Partial<Refund> =
    payout.channel === 'wallet'
      ? { ...payout, to: 'wallet', status: 'paid', paidAt: work.now }
      : payout;
  return found(await change(work, eq(refunds.id, refundId), 'approved', values));
}

/** Gives nothing when the refund was not waiting to be paid. */
export function markRefundPaid(work: Work, refundId: string): Promise<Refund | undefined> {
  return change(work, eq(refunds.id, refundId), 'approved', { status: 'paid', paidAt: work.now });
}

export async function noteRefundFailure(work: Work, refundId: string): Promise<void> {
  await work.db
    .update(refunds)
    .set({ failedAttempts: sql`${refunds.failedAttempts} + 1` })
    .where(eq(refunds.id, refundId));
}
