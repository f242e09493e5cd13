import { Camera, GeoJSONSource, Layer, Map, Marker } from '@maplibre/maplibre-react-native';
import type { ReactElement } from 'react';
import { useColors } from '@/theme/use-theme';
import { cameraPadding, lineThrough } from './map-geometry';
import { routePaint } from './map-style';
import type { MapCanvasProps } from './map-types';
import { MarkerPin } from './marker-pin';

export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { mapStyle, bounds, markers, route, onMove, onFail } = props;
  const colors = useColors();
  const movable = onMove !== undefined;
  return (
    <Map
      mapStyle={JSON.stringify(mapStyle)}
      // A surface view would ignore the rounded corners and tear while its page scrolls.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      dragPan={movable}
      touchZoom={movable}
      doubleTapZoom={movable}
      doubleTapHoldZoom={movable}
      touchRotate={false}
      touchPitch={false}
      onRegionDidChange={({ nativeEvent: { center, userInteraction } }) => {
        if (userInteraction) onMove?.({ lng: center[0], lat: center[1] });
      }}
      onDidFailLoadingMap={onFail}
    >
      <Camera bounds={bounds} padding={cameraPadding} duration={0} />
      {route && (
        <GeoJSONSource id="route" data={lineThrough(route)}>
          <Layer id="route" type="line" paint={routePaint(colors)} />
        </GeoJSONSource>
      )}
      {markers.map((marker) => (
        <Marker key={marker.id} id={marker.id} lngLat={[marker.lng, marker.lat]}>
          <MarkerPin marker={marker} />
        </Marker>
      ))}
    </Map>
  );
}
