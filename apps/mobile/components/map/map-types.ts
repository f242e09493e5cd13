import type { Point } from '@city-market/core/distance';
import type { StyleSpecification } from 'maplibre-gl';

export interface MapMarker extends Point {
  id: string;
  kind: 'home' | 'shop' | 'courier' | 'venue' | 'place';
  label: string;
}

export type Bounds = [west: number, south: number, east: number, north: number];

/** What the native and the web map both take. */
export interface MapCanvasProps {
  mapStyle: StyleSpecification;
  /** The camera follows these bounds whenever they change. */
  bounds: Bounds;
  markers: readonly MapMarker[];
  /** Joined by a dashed line. */
  route?: readonly Point[];
  /** Lets the user move the map, and reports its new centre. */
  onMove?: (centre: Point) => void;
  onFail: () => void;
}
