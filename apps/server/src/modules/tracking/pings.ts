import type { CourierPing } from '@city-market/core/api/tracking';
import type { Point } from '@city-market/core/distance';
import { arrivalTime } from '@city-market/core/tracking';
import { eq } from 'drizzle-orm';
import type { Database } from '../../platform/database/connection';
import type { Work } from '../../platform/database/transaction';
import { ApiError } from '../../platform/http/api-error';
import { lockOrder, saveOrder } from '../orders';
import { courierPings } from './tables';

/** The order's lock keeps a late ping from outliving the delivery. Gives the new ETA. */
export async function recordPing(
  work: Work,
  sellerId: string,
  { orderId, lat, lng }: CourierPing,
): Promise<Date | null> {
  const order = await lockOrder(work, orderId);
  if (order.sellerId !== sellerId) throw new ApiError('not_found');
  if (order.status !== 'out_for_delivery') throw new ApiError('invalid_transition');

  const position = { lat, lng, at: work.now };
  await work.db
    .insert(courierPings)
    .values({ orderId, ...position })
    .onConflictDoUpdate({ target: courierPings.orderId, set: position });
  work.tell(
    { userId: order.shopperId },
    { type: 'courier', orderId, lat, lng, at: work.now.toISOString() },
  );

  // A typed address has no point to measure to, so it keeps the shop's usual delivery time.
  if (!order.address?.pinned) return order.eta;
  const { eta } = await saveOrder(work, order, { eta: arrivalTime(position, order.address) });
  return eta;
}

export async function courierOf(
  db: Database,
  orderId: string,
): Promise<(Point & { at: Date }) | null> {
  const [position] = await db
    .select({ lat: courierPings.lat, lng: courierPings.lng, at: courierPings.at })
    .from(courierPings)
    .where(eq(courierPings.orderId, orderId));
  return position ?? null;
}

export async function forgetCourier(work: Work, orderId: string): Promise<void> {
  await work.db.delete(courierPings).where(eq(courierPings.orderId, orderId));
}
