import { countryCodes, type CountryCode } from './countries';
import { radians, type Point } from './distance';

type Corner = readonly [lng: number, lat: number];

// Rough outlines that catch a pin dropped in the wrong country. They mark no legal boundary.
// prettier-ignore
const outlines: Record<CountryCode, readonly Corner[]> = {
  JO: [
    [34.96, 29.36], [36.07, 29.19], [36.5, 29.5], [36.75, 29.87], [37.5, 30], [37.67, 30.34],
    [38, 30.5], [37, 31.5], [39, 32], [39.3, 32.23], [38.79, 33.38], [36.83, 32.31], [36.4, 32.38],
    [35.95, 32.72], [35.75, 32.75], [35.56, 32.66], [35.55, 32.39], [35.53, 31.78], [35.4, 31.2],
    [35.42, 30.95], [35.18, 30.45], [35.15, 30.1], [34.98, 29.55],
  ],
  EG: [
    [25, 22], [25, 29.2], [24.7, 30.15], [25, 30.8], [24.85, 31.4], [25.1, 31.7], [27.3, 31.5],
    [29, 31], [30.3, 31.6], [31.1, 31.7], [32, 31.6], [33, 31.3], [34.22, 31.33], [34.9, 29.49],
    [34.65, 28.4], [34.45, 27.8], [34.2, 27], [35, 25.1], [35.9, 24], [35.8, 23.2], [36.9, 22],
  ],
  DZ: [
    [-2.2, 35.1], [-1.2, 35.8], [0.1, 36.2], [1.3, 36.65], [3, 36.9], [4.5, 37], [6.4, 37.15],
    [7.4, 37.15], [8.64, 36.97], [8.3, 36.5], [8.4, 35.25], [8.25, 34.65], [7.5, 33.9],
    [7.75, 33.2], [8.35, 32.55], [9.05, 32.1], [9.55, 30.23], [9.85, 29], [9.9, 26.6], [9.4, 26.2],
    [10.25, 24.6], [11.55, 24.3], [12, 23.5], [7.45, 20.85], [5.8, 19.45], [4.25, 19.15], [3.2, 19],
    [3.2, 19.8], [1.8, 20.3], [1.15, 20.75], [1.15, 21.1], [-4.83, 25], [-8.67, 27.3],
    [-8.67, 28.7], [-7.1, 29.6], [-5.5, 29.6], [-4.9, 30.4], [-3.6, 30.95], [-3.8, 31.6],
    [-2.9, 31.8], [-2.9, 32.1], [-1.2, 32.1], [-1, 32.5], [-1.55, 33], [-1.75, 34.75],
  ],
};

/** Makes up for the roughness, so that nobody in a border town is turned away. */
const marginKm = 12;
const kmPerDegree = 111.2;

type Offset = readonly [east: number, north: number];

/** The outline's edges in kilometres, on a flat map centred on the point. */
function edgesAround(point: Point, outline: readonly Corner[]): [Offset, Offset][] {
  const corners = outline.map(([lng, lat]): Offset => [
    (lng - point.lng) * kmPerDegree * Math.cos(radians(point.lat)),
    (lat - point.lat) * kmPerDegree,
  ]);
  return corners.map((corner, index) => [corners.at(index - 1) ?? corner, corner]);
}

function crossesEastward([[x1, y1], [x2, y2]]: [Offset, Offset]): boolean {
  return y1 > 0 !== y2 > 0 && x1 - (y1 * (x2 - x1)) / (y2 - y1) > 0;
}

function kmToEdge([[x1, y1], [x2, y2]]: [Offset, Offset]): number {
  const [dx, dy] = [x2 - x1, y2 - y1];
  const along = Math.max(0, Math.min(1, -(x1 * dx + y1 * dy) / (dx * dx + dy * dy)));
  return Math.hypot(x1 + along * dx, y1 + along * dy);
}

export function isInCountry(point: Point, country: CountryCode): boolean {
  const edges = edgesAround(point, outlines[country]);
  const inside = edges.filter(crossesEastward).length % 2 === 1;
  return inside || edges.some((edge) => kmToEdge(edge) <= marginKm);
}

/** The served country that holds a point. Where two margins overlap, `likeliest` wins. */
export function countryAt(point: Point, likeliest?: CountryCode): CountryCode | undefined {
  if (likeliest && isInCountry(point, likeliest)) return likeliest;
  return countryCodes.find((country) => isInCountry(point, country));
}
