export interface Point {
  lat: number;
  lng: number;
}

const earthRadiusKm = 6371;
const courierSpeedKmPerHour = 25;

export function radians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The great-circle distance. */
export function distanceKm(from: Point, to: Point): number {
  const northward = Math.sin(radians(to.lat - from.lat) / 2) ** 2;
  const eastward = Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  const chord = northward + Math.cos(radians(from.lat)) * Math.cos(radians(to.lat)) * eastward;
  return 2 * earthRadiusKm * Math.asin(Math.min(1, Math.sqrt(chord)));
}

/** How long a courier needs, rounded up to the minute. */
export function etaMinutes(from: Point, to: Point): number {
  return Math.ceil((distanceKm(from, to) / courierSpeedKmPerHour) * 60);
}

/** A store with no radius delivers throughout its country. */
export function deliversTo(store: Point & { deliveryRadiusKm: number | null }, to: Point): boolean {
  return store.deliveryRadiusKm === null || distanceKm(store, to) <= store.deliveryRadiusKm;
}

export function nearest<Place extends Point>(
  places: readonly Place[],
  point: Point,
): Place | undefined {
  let best: Place | undefined;
  let bestKm = Infinity;
  for (const place of places) {
    const km = distanceKm(place, point);
    if (km < bestKm) [best, bestKm] = [place, km];
  }
  return best;
}
