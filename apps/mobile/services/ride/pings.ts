import type { Point } from '@city-market/core/distance';
import { trackingRules } from '@city-market/core/tracking';
import { endRide, useRides } from '@/stores/rides';
import { request } from '../api';
import { isRefusal } from '../api-failure';

export const pingIntervalMs = trackingRules.pingSeconds * 1000;

/** False once the order takes no more positions. A lost ping is simply overtaken by the next. */
export async function ping(orderId: string, { lat, lng }: Point): Promise<boolean> {
  try {
    await request('POST /courier-pings', { body: { orderId, lat, lng } });
    return true;
  } catch (error) {
    return !isRefusal(error, 'invalid_transition', 'not_found', 'unauthenticated', 'forbidden');
  }
}

export function isPingDue(): boolean {
  // A clock that was set back must not silence the courier.
  return Math.abs(Date.now() - useRides.getState().lastSentAt) >= pingIntervalMs;
}

/** Sends a position to every order on board, unless one went out in the last 15 seconds. */
export async function sharePosition(position: Point): Promise<void> {
  if (!isPingDue()) return;
  useRides.setState({ lastSentAt: Date.now() });
  await Promise.all(
    useRides.getState().orderIds.map(async (orderId) => {
      if (!(await ping(orderId, position))) endRide(orderId);
    }),
  );
}
