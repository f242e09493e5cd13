import { limits } from '@city-market/core/limits';

/** The leading digits times every power of ten, as whole prices up to the dearest allowed. */
export function priceLadder(leadingDigits: number[]): number[] {
  const rungs: number[] = [];
  for (let scale = 1; scale <= limits.priceMinor; scale *= 10) {
    rungs.push(...leadingDigits.map((digits) => (digits * scale) / 10));
  }
  return rungs.filter((price) => Number.isInteger(price) && price <= limits.priceMinor);
}

/**
 * Prices are counted in buckets: one for each round price, and one for all that lie between two.
 * So a range between round prices, both inclusive, is a whole number of buckets.
 */
export const roundPrices = priceLadder([
  10, 11, 12, 13, 14, 15, 16, 17, 18, 19, 20, 22, 24, 25, 26, 28, 30, 32, 35, 38, 40, 42, 45, 48,
  50, 55, 60, 65, 70, 75, 80, 85, 90, 95,
]);

/** Round price number n is bucket 2n, and the prices just below it are bucket 2n - 1. */
export function bucketOf(price: number): number {
  let low = 0;
  let high = roundPrices.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((roundPrices[middle] ?? Infinity) < price) low = middle + 1;
    else high = middle;
  }
  return roundPrices[low] === price ? 2 * low : 2 * low - 1;
}

/** The round price at or below a bucket. */
export function floorOf(bucket: number): number {
  return roundPrices[Math.floor(bucket / 2)] ?? limits.priceMinor;
}

/** The round price at or above a bucket. */
export function ceilingOf(bucket: number): number {
  return roundPrices[Math.ceil(bucket / 2)] ?? limits.priceMinor;
}

/** The nearest end of a bucket to a price: the bucket, and the last price it holds. */
function nearestCut(price: number): { bucket: number; last: number } {
  if (price < 1) return { bucket: -1, last: 0 };
  const bucket = bucketOf(price);
  const below = floorOf(bucket);
  const above = ceilingOf(bucket) - 1;
  return price - below <= above - price || price === below
    ? { bucket: bucketOf(below), last: below }
    : { bucket, last: above };
}

/**
 * A price range as it is counted: the whole buckets that come closest to it, and the slivers of
 * prices by which they miss it. A sliver's listings are added, or taken away if its weight is -1.
 */
export interface PriceSpan {
  min: number;
  max: number;
  bucketBefore: number;
  lastBucket: number;
  bucketsMin: number;
  bucketsMax: number;
  sliverMins: number[];
  sliverMaxes: number[];
  sliverWeights: number[];
}

export function priceSpan(lowest = 1, highest: number = limits.priceMinor): PriceSpan {
  const max = Math.min(highest, limits.priceMinor);
  const min = Math.min(Math.max(lowest, 1), max + 1);
  const [start, end] = [nearestCut(min - 1), nearestCut(max)];
  const slivers = [
    { from: min - 1, to: start.last },
    { from: end.last, to: max },
  ].filter(({ from, to }) => from !== to);
  return {
    min,
    max,
    bucketBefore: start.bucket,
    lastBucket: end.bucket,
    bucketsMin: start.last + 1,
    bucketsMax: end.last,
    sliverMins: slivers.map(({ from, to }) => Math.min(from, to) + 1),
    sliverMaxes: slivers.map(({ from, to }) => Math.max(from, to)),
    sliverWeights: slivers.map(({ from, to }) => Math.sign(to - from)),
  };
}

/** Running totals over the buckets from `firstBucket` on, as `listing_counts` stores them. */
export interface RunningTotals {
  firstBucket: number;
  running: number[];
}

/** A number of listings for each price bucket. */
export class PriceTally {
  private readonly counts = new Int32Array(2 * roundPrices.length);

  add(bucket: number, count: number): void {
    this.counts[bucket] = (this.counts[bucket] ?? 0) + count;
  }

  addTotals({ firstBucket, running }: RunningTotals): void {
    let before = 0;
    running.forEach((total, offset) => {
      this.add(firstBucket + offset, total - before);
      before = total;
    });
  }

  /** The listings in a range of buckets, both ends included. */
  between(first: number, last: number): number {
    let total = 0;
    for (let bucket = first; bucket <= last; bucket++) total += this.counts[bucket] ?? 0;
    return total;
  }

  /** Undefined when every bucket is empty. */
  toTotals(): RunningTotals | undefined {
    const firstBucket = this.counts.findIndex((count) => count !== 0);
    if (firstBucket < 0) return undefined;
    const last = this.counts.findLastIndex((count) => count !== 0);
    let total = 0;
    const used = this.counts.subarray(firstBucket, last + 1);
    return { firstBucket, running: Array.from(used, (count) => (total += count)) };
  }
}
