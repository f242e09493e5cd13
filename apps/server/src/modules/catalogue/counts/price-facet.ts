import type { PriceFacet } from '@city-market/core/api/catalogue';
import { bucketOf, priceLadder, PriceTally, roundPrices } from './price-buckets';
import type { RunningTotals } from './price-buckets';

/** The prices under every filter but the price's own. */
export interface PriceCounts {
  cheapest: number | null;
  dearest: number | null;
  summaries?: RunningTotals[] | null;
  /** Listings that no summary holds, as `[price, count]`. */
  prices: [number, number][] | null;
}

const mostBars = 24;
const quartiles = [0.25, 0.5, 0.75];

/** Finest first. Every rung is a round price, so every bar and band is whole buckets. */
const ladders = [
  roundPrices,
  priceLadder([10, 12, 15, 20, 25, 30, 40, 50, 60, 80]),
  priceLadder([10, 15, 20, 30, 50, 70]),
  priceLadder([10, 20, 50]),
];
const powersOfTen = priceLadder([10]);

function rungsAround(ladder: number[], min: number, max: number): number[] {
  const first = ladder.findLastIndex((price) => price <= min);
  const last = ladder.findIndex((price) => price >= max);
  return ladder.slice(first, last + 1);
}

function barBounds(min: number, max: number): number[] {
  const fitting = ladders
    .map((ladder) => rungsAround(ladder, min, max))
    .find((rungs) => rungs.length <= mostBars + 1);
  return fitting ?? rungsAround(powersOfTen, min, max);
}

function histogram(tally: PriceTally, bounds: number[]): PriceFacet['histogram'] {
  const starts = bounds.length > 1 ? bounds.slice(0, -1) : bounds;
  return starts.map((min, index) => {
    const max = bounds[index + 1] ?? min;
    const lastBucket = bucketOf(max) - (index < starts.length - 1 ? 1 : 0);
    return { min, max, count: tally.between(bucketOf(min), lastBucket) };
  });
}

/** Cuts the prices at the bar bounds nearest to their quartiles. */
function bands(tally: PriceTally, bounds: number[], dearest: number): PriceFacet['bands'] {
  const count = (min: number | null, max: number | null): number =>
    tally.between(bucketOf(min ?? 1), bucketOf(max ?? dearest));
  const total = count(null, null);
  const inner = bounds.slice(1, -1).map((price) => ({ price, share: count(null, price) / total }));
  if (inner.length === 0) return [];

  const nearest = (quartile: number): number =>
    inner.reduce((best, cut) =>
      Math.abs(cut.share - quartile) < Math.abs(best.share - quartile) ? cut : best,
    ).price;
  const cuts = [null, ...new Set(quartiles.map(nearest))];
  return cuts
    .map((min, index) => {
      const max = cuts[index + 1] ?? null;
      return { min, max, count: count(min, max) };
    })
    .filter((band) => band.count > 0);
}

export function priceFacet({ cheapest, dearest, summaries, prices }: PriceCounts): PriceFacet {
  if (cheapest === null || dearest === null) {
    return { min: null, max: null, bands: [], histogram: [] };
  }
  const tally = new PriceTally();
  for (const summary of summaries ?? []) tally.addTotals(summary);
  for (const [price, count] of prices ?? []) tally.add(bucketOf(price), count);

  const bounds = barBounds(cheapest, dearest);
  return {
    min: cheapest,
    max: dearest,
    bands: bands(tally, bounds, dearest),
    histogram: histogram(tally, bounds),
  };
}
