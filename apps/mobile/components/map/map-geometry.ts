import type { Point } from '@city-market/core/distance';
import type { LineString } from 'geojson';
import type { Bounds } from './map-types';

/** About 400 metres: a lone point is shown with its surroundings. */
const marginDegrees = 0.0035;

export const cameraPadding = { top: 36, right: 36, bottom: 36, left: 36 };

export function boundsAround(points: readonly Point[]): Bounds {
  const lats = points.map(({ lat }) => lat);
  const lngs = points.map(({ lng }) => lng);
  return [
    Math.min(...lngs) - marginDegrees,
    Math.max(Math.min(...lats) - marginDegrees, -90),
    Math.max(...lngs) + marginDegrees,
    Math.min(Math.max(...lats) + marginDegrees, 90),
  ];
}

export function lineThrough(points: readonly Point[]): LineString {
  return { type: 'LineString', coordinates: points.map(({ lat, lng }) => [lng, lat]) };
}

export function coordinatesText({ lat, lng }: Point): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
