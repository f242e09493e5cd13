import type { Point } from '@city-market/core/distance';
import type { MultiLineString } from 'geojson';
import type { LineLayerSpecification, StyleSpecification } from 'maplibre-gl';
import type { Palette, Scheme } from '@/theme/palette';

const mapboxStyles: Record<Scheme, string> = { light: 'streets-v12', dark: 'dark-v11' };
const gridReachDegrees = 1;

/** MapLibre cannot read `mapbox://` addresses, so Mapbox's style arrives drawn, as raster tiles. */
export function mapboxStyle(token: string, scheme: Scheme): StyleSpecification {
  const style = `https://api.mapbox.com/styles/v1/mapbox/${mapboxStyles[scheme]}`;
  const tiles = `${style}/tiles/512/{z}/{x}/{y}@2x?access_token=${encodeURIComponent(token)}`;
  return {
    version: 8,
    sources: { mapbox: { type: 'raster', tiles: [tiles], tileSize: 512 } },
    layers: [{ id: 'mapbox', type: 'raster', source: 'mapbox' }],
  };
}

function grid({ lat, lng }: Point, stepDegrees: number): MultiLineString {
  const [south, north] = [lat - gridReachDegrees, lat + gridReachDegrees];
  const [west, east] = [lng - gridReachDegrees, lng + gridReachDegrees];
  const coordinates = [];
  for (let offset = 0; offset <= 2 * gridReachDegrees; offset += stepDegrees) {
    const meridian = [south, north].map((end) => [west + offset, end]);
    const parallel = [west, east].map((end) => [end, south + offset]);
    coordinates.push(meridian, parallel);
  }
  return { type: 'MultiLineString', coordinates };
}

/** A grid that shows distance and movement with no outside request. It invents no streets. */
export function plainStyle(centre: Point, colors: Palette): StyleSpecification {
  const lines = (id: string, minzoom: number, width: number): LineLayerSpecification => ({
    id,
    type: 'line',
    source: id,
    minzoom,
    paint: { 'line-color': colors.card, 'line-width': width, 'line-opacity': 0.7 },
  });
  return {
    version: 8,
    sources: {
      fine: { type: 'geojson', data: grid(centre, 0.0025) },
      coarse: { type: 'geojson', data: grid(centre, 0.01) },
    },
    layers: [
      { id: 'ground', type: 'background', paint: { 'background-color': colors.card } },
      {
        id: 'wash',
        type: 'background',
        paint: { 'background-color': colors.brandTint, 'background-opacity': 0.7 },
      },
      lines('fine', 11.5, 1),
      lines('coarse', 9, 2.5),
    ],
  };
}

interface RoutePaint {
  'line-color': string;
  'line-width': number;
  'line-dasharray': number[];
}

export function routePaint(colors: Palette): RoutePaint {
  return { 'line-color': colors.brand, 'line-width': 3, 'line-dasharray': [1.5, 1.5] };
}
