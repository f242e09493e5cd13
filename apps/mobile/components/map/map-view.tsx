import type { Point } from '@city-market/core/distance';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/text';
import { MapFrame } from './map-frame';
import { boundsAround, coordinatesText } from './map-geometry';
import type { MapMarker } from './map-types';

interface MapViewProps {
  /** At least one. The map frames them all. */
  markers: readonly MapMarker[];
  route?: readonly Point[];
  height?: number;
}

export function MapView({ markers, route, height = 200 }: MapViewProps): ReactElement {
  const fallback = markers.map((marker) => (
    <View key={marker.id} className="flex-row flex-wrap justify-center gap-x-2">
      <Text variant="caption">{marker.label}</Text>
      <Text variant="caption" tone="muted" ltr>
        {coordinatesText(marker)}
      </Text>
    </View>
  ));
  return (
    <MapFrame
      height={height}
      bounds={boundsAround(markers)}
      markers={markers}
      route={route}
      fallback={fallback}
    />
  );
}
