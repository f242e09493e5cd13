import type { CountryCode } from '@city-market/core/countries';
import { pointsRules, pointsStanding, type PointsMoves } from '@city-market/core/points';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { refuseOn } from '../../platform/database/constraints';
import type { Work } from '../../platform/database/transaction';
import { pointsBalances, pointsEntries, spendWithinBalance } from './tables';

/** Points are held per country and never converted. */
export interface Holder {
  userId: string;
  country: CountryCode;
}

interface OrderShare {
  orderId: string;
  points: number;
}

interface ReviewedItem {
  id: string;
  orderId: string;
  orderItemId: string;
}

type Movement = Pick<
  typeof pointsEntries.$inferInsert,
  'delta' | 'effect' | 'reason' | 'sourceId' | 'orderId' | 'refundId' | 'reviewId'
>;

async function post(work: Work, { userId, country }: Holder, all: Movement[]): Promise<void> {
  const movements = all.filter((movement) => movement.delta !== 0);
  if (movements.length === 0) return;
  await work.db
    .insert(pointsEntries)
    .values(movements.map((movement) => ({ ...movement, userId, country, at: work.now })))
    .catch(refuseOn(spendWithinBalance, 'points_unavailable'));
  for (const { delta, reason, orderId } of movements) {
    work.tell({ userId }, { type: 'points', delta, reason, orderId });
  }
}

function fromOrder(orderId: string): Pick<Movement, 'orderId' | 'sourceId'> {
  return { orderId, sourceId: orderId };
}

function fromReview(review: ReviewedItem): Pick<Movement, 'orderId' | 'sourceId' | 'reviewId'> {
  return { orderId: review.orderId, sourceId: review.orderItemId, reviewId: review.id };
}

/** What the holder can spend now. */
export async function pointsBalance(db: Database, holder: Holder): Promise<number> {
  const [held] = await db
    .select({ earned: pointsBalances.earned, spent: pointsBalances.spent })
    .from(pointsBalances)
    .where(
      and(eq(pointsBalances.userId, holder.userId), eq(pointsBalances.country, holder.country)),
    );
  return held ? pointsStanding(held.earned - held.spent).balance : 0;
}

export function spendPoints(work: Work, holder: Holder, shares: OrderShare[]): Promise<void> {
  const movements = shares.map(({ orderId, points }): Movement => ({
    ...fromOrder(orderId),
    delta: -points,
    effect: 'spend',
    reason: 'redeem',
  }));
  return post(work, holder, movements);
}

/** Gives back what a cancelled order still holds. */
export function returnPoints(work: Work, holder: Holder, share: OrderShare): Promise<void> {
  return post(work, holder, [
    { ...fromOrder(share.orderId), delta: share.points, effect: 'return', reason: 'reversal' },
  ]);
}

export function earnPoints(work: Work, holder: Holder, share: OrderShare): Promise<void> {
  return post(work, holder, [
    { ...fromOrder(share.orderId), delta: share.points, effect: 'earn', reason: 'purchase' },
  ]);
}

export function movePointsForRefund(
  work: Work,
  holder: Holder,
  { orderId, refundId, returned, reversed }: PointsMoves & { orderId: string; refundId: string },
): Promise<void> {
  const source = { orderId, refundId, sourceId: refundId, reason: 'reversal' } as const;
  // The return goes first, so the ledger shows no debt that the same refund settles.
  return post(work, holder, [
    { ...source, delta: returned, effect: 'return' },
    { ...source, delta: -reversed, effect: 'reverse' },
  ]);
}

/** Pays for an order item's first review, and gives the points paid: none for a later one. */
export async function rewardReview(
  work: Work,
  holder: Holder,
  review: ReviewedItem,
): Promise<number> {
  const paidBefore = await work.db.$count(
    pointsEntries,
    and(eq(pointsEntries.sourceId, review.orderItemId), eq(pointsEntries.effect, 'earn')),
  );
  const delta = paidBefore ? 0 : pointsRules.perReview;
  await post(work, holder, [{ ...fromReview(review), delta, effect: 'earn', reason: 'review' }]);
  return delta;
}

export function reverseReviewReward(
  work: Work,
  holder: Holder,
  review: ReviewedItem & { points: number },
): Promise<void> {
  return post(work, holder, [
    { ...fromReview(review), delta: -review.points, effect: 'reverse', reason: 'reversal' },
  ]);
}
