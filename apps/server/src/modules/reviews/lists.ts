import type { Routes } from '@city-market/core/api/contract';
import type { Held } from '@city-market/core/api/route';
import { reviewableStatuses } from '@city-market/core/reviews';
import { and, count, eq, getTableColumns, inArray, notExists, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { newestFirst, toPage, type PageRequest } from '../../platform/database/paging';
import { users } from '../accounts';
import { orderItems, orders } from '../orders';
import { pointsEntries, type Holder } from '../points';
import { reviews, type Review } from './tables';

const boughtItem = {
  title: orderItems.titleSnapshot,
  photo: orderItems.photo,
  sellerName: orders.sellerName,
};

export function reviewsOfOrder(db: Database, orderId: string): Promise<Review[]> {
  return db.select().from(reviews).where(eq(reviews.orderId, orderId));
}

export async function listOwnReviews(
  db: Database,
  userId: string,
  { cursor, limit, id }: PageRequest & { id?: string },
): Promise<Held<Routes['GET /reviews']['reply']>> {
  const { after, order } = newestFirst(reviews.createdAt, reviews.id, cursor);
  const rows = await db
    .select({ ...getTableColumns(reviews), ...boughtItem })
    .from(reviews)
    .innerJoin(orderItems, eq(orderItems.id, reviews.orderItemId))
    .innerJoin(orders, eq(orders.id, reviews.orderId))
    .where(and(eq(reviews.userId, userId), id ? eq(reviews.id, id) : undefined, after))
    .orderBy(...order)
    .limit(limit + 1);
  return toPage(rows, limit, (row) => [row.createdAt, row.id]);
}

/** The ledger decides, not the reviews: an item whose review was deleted is not asked about again. */
export async function listInvites(
  db: Database,
  holder: Holder,
  { cursor, limit, orderId }: PageRequest & { orderId?: string },
): Promise<Held<Routes['GET /reviews/invites']['reply']>> {
  const { after, order } = newestFirst(orders.createdAt, orderItems.id, cursor);
  const reward = db
    .select({ id: pointsEntries.id })
    .from(pointsEntries)
    .where(eq(pointsEntries.sourceId, orderItems.id));
  const rows = await db
    .select({ ...boughtItem, orderItemId: orderItems.id, orderId: orders.id, at: orders.createdAt })
    .from(orders)
    .innerJoin(orderItems, eq(orderItems.orderId, orders.id))
    .where(
      and(
        eq(orders.shopperId, holder.userId),
        orderId ? eq(orders.id, orderId) : eq(orders.country, holder.country),
        inArray(orders.status, [...reviewableStatuses]),
        notExists(reward),
        after,
      ),
    )
    .orderBy(...order)
    .limit(limit + 1);
  const page = toPage(rows, limit, (row) => [row.at, row.orderItemId]);
  return { ...page, items: page.items.map(({ at: _sortKey, ...invite }) => invite) };
}

async function distributionOf(db: Database, subject: SQL): Promise<number[]> {
  const rows = await db
    .select({ rating: reviews.rating, reviews: count() })
    .from(reviews)
    .where(subject)
    .groupBy(reviews.rating);
  return [1, 2, 3, 4, 5].map((stars) => rows.find((row) => row.rating === stars)?.reviews ?? 0);
}

export async function listPublicReviews(
  db: Database,
  subject: SQL,
  { cursor, limit, rating }: PageRequest & { rating?: number },
): Promise<Held<Routes['GET /products/:id/reviews']['reply']>> {
  const { after, order } = newestFirst(reviews.createdAt, reviews.id, cursor);
  const [rows, distribution] = await Promise.all([
    db
      .select({
        id: reviews.id,
        rating: reviews.rating,
        text: reviews.text,
        createdAt: reviews.createdAt,
        editedAt: reviews.editedAt,
        authorName: sql<string>`split_part(${users.name}, ' ', 1)`,
        itemTitle: orderItems.titleSnapshot,
      })
      .from(reviews)
      .innerJoin(users, eq(users.id, reviews.userId))
      .innerJoin(orderItems, eq(orderItems.id, reviews.orderItemId))
      .where(and(subject, rating ? eq(reviews.rating, rating) : undefined, after))
      .orderBy(...order)
      .limit(limit + 1),
    cursor ? undefined : distributionOf(db, subject),
  ]);
  return { ...toPage(rows, limit, (row) => [row.createdAt, row.id]), distribution };
}
