import { eq } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import { reviews, type Review } from './tables';

export function reviewsOfOrder(db: Database, orderId: string): Promise<Review[]> {
  return db.select().from(reviews).where(eq(reviews.orderId, orderId));
}
