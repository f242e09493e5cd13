import { eq, sql } from 'drizzle-orm';
import type { Work } from '../../platform/database/transaction';
import { products } from './tables';

/**
 * Applies a review's change in stars and in number. Call it after changing the seller's rating:
 * a suspension locks the seller and then the products.
 */
export async function rateProduct(
  work: Work,
  productId: string,
  change: { sum: number; count: number },
): Promise<void> {
  await work.db
    .update(products)
    .set({
      ratingSum: sql`${products.ratingSum} + ${change.sum}`,
      ratingCount: sql`${products.ratingCount} + ${change.count}`,
    })
    .where(eq(products.id, productId));
}
