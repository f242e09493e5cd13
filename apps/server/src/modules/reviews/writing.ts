import type { NewReview, ReviewEdit } from '@city-market/core/api/reviews';
import { pointsLostByDeleting } from '@city-market/core/points';
import { reviewableStatuses } from '@city-market/core/reviews';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Work } from '../../platform/database/transaction';
import { ApiError, found } from '../../platform/http/api-error';
import { rateProduct } from '../catalogue';
import { lockOrder, orderItems } from '../orders';
import { reverseReviewReward, rewardReview } from '../points';
import { adjustSellerRating } from '../sellers';
import { reviews, type Review } from './tables';

function own(userId: string, reviewId: string): SQL | undefined {
  return and(eq(reviews.id, reviewId), eq(reviews.userId, userId));
}

/** The seller comes before the product, as it does when a seller is suspended. */
async function rate(
  work: Work,
  review: Review,
  change: { count: number; sum: number },
): Promise<void> {
  await adjustSellerRating(work, review.sellerId, change);
  if (review.productId) await rateProduct(work, review.productId, change);
}

export async function writeReview(work: Work, userId: string, input: NewReview): Promise<Review> {
  const [item] = await work.db
    .select({ orderId: orderItems.orderId, productId: orderItems.productId })
    .from(orderItems)
    .where(eq(orderItems.id, input.orderItemId));
  const order = await lockOrder(work, found(item).orderId);
  if (order.shopperId !== userId) throw new ApiError('not_found');
  if (!reviewableStatuses.includes(order.status)) throw new ApiError('not_reviewable');

  const { sellerId, country } = order;
  const [review] = await work.db
    .insert(reviews)
    .values({ ...input, ...found(item), userId, sellerId, country, createdAt: work.now })
    .onConflictDoNothing()
    .returning();
  if (!review) throw new ApiError('already_reviewed');

  const points = await rewardReview(work, review, review);
  await work.db.update(reviews).set({ points }).where(eq(reviews.id, review.id));
  await rate(work, review, { count: 1, sum: review.rating });
  return { ...review, points };
}

export async function editReview(
  work: Work,
  userId: string,
  reviewId: string,
  edit: ReviewEdit,
): Promise<Review> {
  const [row] = await work.db
    .select()
    .from(reviews)
    .where(own(userId, reviewId))
    .for('no key update');
  const before = found(row);
  const { rating = before.rating, text = before.text } = edit;
  if (rating === before.rating && text === before.text) return before;

  const changes = { rating, text, editedAt: work.now };
  await work.db.update(reviews).set(changes).where(eq(reviews.id, reviewId));
  await rate(work, before, { count: 0, sum: rating - before.rating });
  return { ...before, ...changes };
}

export async function deleteReview(
  work: Work,
  userId: string,
  reviewId: string,
): Promise<Review & { pointsReversed: number }> {
  const [deleted] = await work.db.delete(reviews).where(own(userId, reviewId)).returning();
  const review = found(deleted);

  const pointsReversed = pointsLostByDeleting(review, work.now);
  await reverseReviewReward(work, review, { ...review, points: pointsReversed });
  await rate(work, review, { count: -1, sum: -review.rating });
  return { ...review, pointsReversed };
}
