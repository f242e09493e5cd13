import { minutesAfter } from './order-timers';
import type { Moment } from './orders';

export const trackingRules = {
  /** The courier's device sends its position no more often than this. */
  pingSeconds: 15,
  speedKmPerHour: 25,
  staleSeconds: 120,
} as const;

function rideMinutes(distanceKm: number): number {
  return (distanceKm / trackingRules.speedKmPerHour) * 60;
}

/** Whole minutes to the door, and never less than one. */
export function etaMinutes(distanceKm: number): number {
  return Math.max(1, Math.ceil(rideMinutes(distanceKm)));
}

export function arrivalTime(seenAt: Moment, distanceKm: number): Date {
  return minutesAfter(seenAt, rideMinutes(distanceKm));
}

/** Whether the screen should say that the location is updating. */
export function isStale(seenAt: Moment, now: Date): boolean {
  return now >= minutesAfter(seenAt, trackingRules.staleSeconds / 60);
}
