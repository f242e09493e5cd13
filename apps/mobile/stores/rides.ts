import { personalStore } from './personal';

interface Rides {
  /** The orders that this device shares its position with. */
  orderIds: string[];
  /** By the device's clock. */
  lastSentAt: number;
}

export const useRides = personalStore<Rides>('rides', { orderIds: [], lastSentAt: 0 });

export function startRide(orderId: string): void {
  useRides.setState(({ orderIds }) => ({ orderIds: [...new Set([...orderIds, orderId])] }));
}

export function endRide(orderId: string): void {
  useRides.setState(({ orderIds }) => ({ orderIds: orderIds.filter((id) => id !== orderId) }));
}

/** Calls back when the first ride starts, and when the last one ends or its owner signs out. */
export function watchRiding(onChange: (riding: boolean) => void): void {
  useRides.subscribe((now, before) => {
    const riding = now.orderIds.length > 0;
    if (riding !== before.orderIds.length > 0) onChange(riding);
  });
}
