import { and, eq } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { refuseOn } from '../../platform/database/constraints';
import type { Work } from '../../platform/database/transaction';
import type { Holder } from '../points';
import { neverOverdrawn, walletBalances, walletEntries } from './tables';

type Movement = Pick<
  typeof walletEntries.$inferInsert,
  'deltaMinor' | 'reason' | 'sourceId' | 'orderId'
>;

async function post(work: Work, { userId, country }: Holder, all: Movement[]): Promise<void> {
  const movements = all.filter((movement) => movement.deltaMinor !== 0);
  if (movements.length === 0) return;
  await work.db
    .insert(walletEntries)
    .values(movements.map((movement) => ({ ...movement, userId, country, at: work.now })))
    .catch(refuseOn(neverOverdrawn, 'insufficient_wallet'));
  work.tell({ userId }, { type: 'wallet' });
}

export async function walletBalance(db: Database, holder: Holder): Promise<number> {
  const [held] = await db
    .select({ balanceMinor: walletBalances.balanceMinor })
    .from(walletBalances)
    .where(
      and(eq(walletBalances.userId, holder.userId), eq(walletBalances.country, holder.country)),
    );
  return held?.balanceMinor ?? 0;
}

export function payFromWallet(
  work: Work,
  holder: Holder,
  payments: { orderId: string; amountMinor: number }[],
): Promise<void> {
  const movements = payments.map(({ orderId, amountMinor }): Movement => ({
    orderId,
    sourceId: orderId,
    deltaMinor: -amountMinor,
    reason: 'payment',
  }));
  return post(work, holder, movements);
}

export function refundToWallet(
  work: Work,
  holder: Holder,
  { orderId, refundId, amountMinor }: { orderId: string; refundId: string; amountMinor: number },
): Promise<void> {
  return post(work, holder, [
    { orderId, sourceId: refundId, deltaMinor: amountMinor, reason: 'refund' },
  ]);
}

export function topUpWallet(
  work: Work,
  holder: Holder,
  { topUpId, amountMinor }: { topUpId: string; amountMinor: number },
): Promise<void> {
  return post(work, holder, [{ sourceId: topUpId, deltaMinor: amountMinor, reason: 'topup' }]);
}
