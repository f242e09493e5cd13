import type { Filters } from './filters';

export type PriceRange = Pick<Filters, 'min' | 'max'>;
export type Handle = keyof PriceRange;

/**
 * The slider moves between the histogram's own edges, which widen as prices rise. So a catalogue
 * of many cheap things and a few dear ones still spreads across the whole track.
 */
export function stopOf(edges: readonly number[], range: PriceRange, handle: Handle): number {
  const price = range[handle];
  if (price === undefined) return handle === 'min' ? 0 : edges.length - 1;
  const distances = edges.map((edge) => Math.abs(edge - price));
  return distances.indexOf(Math.min(...distances));
}

/** The range after one handle is moved. Handles never cross, and one at its own end sets no bound. */
export function movedTo(
  edges: readonly number[],
  range: PriceRange,
  handle: Handle,
  wanted: number,
): PriceRange {
  const last = edges.length - 1;
  if (handle === 'min') {
    const stop = Math.min(wanted, stopOf(edges, range, 'max') - 1);
    return { max: range.max, min: stop <= 0 ? undefined : edges[stop] };
  }
  const stop = Math.max(wanted, stopOf(edges, range, 'min') + 1);
  return { min: range.min, max: stop >= last ? undefined : edges[stop] };
}
