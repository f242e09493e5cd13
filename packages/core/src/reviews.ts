import type { OrderStatus } from './orders';

/** An order's items can be reviewed once it has arrived, unless it is called off afterwards. */
export const reviewableStatuses: readonly OrderStatus[] = ['delivered', 'completed'];

/** The mean of a distribution that counts one-star reviews first. 0 when there are none. */
export function averageRating(distribution: readonly number[]): number {
  const count = distribution.reduce((sum, reviews) => sum + reviews, 0);
  const stars = distribution.reduce((sum, reviews, index) => sum + reviews * (index + 1), 0);
  return count === 0 ? 0 : stars / count;
}
