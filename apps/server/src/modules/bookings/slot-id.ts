import type { Period } from '@city-market/core/slots';
import { minuteMs } from '@city-market/core/zoned-time';

/**
 * A version 8 UUID made of the slot's start, its length and the random end of its service's id.
 * Listing slots therefore writes nothing, and everyone who picks a slot names the same row.
 */
export function slotId(serviceId: string, { start, end }: Period): string {
  const time = start.getTime().toString(16).padStart(12, '0');
  const minutes = ((end.getTime() - start.getTime()) / minuteMs).toString(16).padStart(3, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-8${minutes}-${serviceId.slice(19)}`;
}

export function startOfSlot(id: string): Date {
  return new Date(Number.parseInt(id.slice(0, 13).replace('-', ''), 16));
}
