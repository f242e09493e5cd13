import type { Point } from '@city-market/core/distance';
import { create } from 'zustand';
import { endRide } from '@/stores/rides';
import { ping, pingIntervalMs } from './pings';

const legs = 6;

/** The sandbox's pretend rides that are under way. */
export const useSimulatedRides = create<Record<string, boolean>>(() => ({}));

/** Moves a courier in a straight line from the shop to the door, at the pace of real pings. */
export async function simulateRide(orderId: string, shop: Point, door: Point): Promise<void> {
  endRide(orderId);
  useSimulatedRides.setState({ [orderId]: true });
  for (let leg = 1; leg <= legs; leg += 1) {
    const position = {
      lat: shop.lat + ((door.lat - shop.lat) * leg) / legs,
      lng: shop.lng + ((door.lng - shop.lng) * leg) / legs,
    };
    if (!(await ping(orderId, position))) break;
    await new Promise((resolve) => setTimeout(resolve, pingIntervalMs));
  }
  useSimulatedRides.setState({ [orderId]: false });
}
