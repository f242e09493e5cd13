let offsetMs = 0;

/** The server's time in epoch milliseconds. Countdowns use it because a phone's clock may be off. */
export function serverNow(): number {
  return Date.now() + offsetMs;
}

export function noteServerTime(header: unknown): void {
  const time = Number(header);
  if (time > 0) offsetMs = time - Date.now();
}
