import { etaMinutes, type Point } from './distance';
import { minutesAfter } from './order-timers';
import type { Moment } from './orders';

export const trackingRules = {
  /** The courier's device sends its position no more often than this. */
  pingSeconds: 15,
  staleMinutes: 2,
} as const;

export function arrivalTime(courier: Point & { at: Moment }, door: Point): Date {
  return minutesAfter(courier.at, etaMinutes(courier, door));
}

/** Whether the screen should say that the location is updating. */
export function isStale(seenAt: Moment, now: Date): boolean {
  return now >= minutesAfter(seenAt, trackingRules.staleMinutes);
}
