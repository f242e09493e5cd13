/** Undefined while the counts are unknown, which is not the same as none. */
export function countIn(
  counts: Partial<Record<string, number>> | undefined,
  value: string,
): number | undefined {
  return counts && (counts[value] ?? 0);
}

export function totalOf(counts: Partial<Record<string, number>>): number {
  return Object.values(counts).reduce<number>((sum, count = 0) => sum + count, 0);
}
