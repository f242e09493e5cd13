import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useOnline } from '@/hooks/online';
import { useSettings } from '@/hooks/settings';
import { mapMessages } from '@/i18n/messages/map';
import { useMessages } from '@/i18n/use-messages';
import { useColors, useScheme } from '@/theme/use-theme';
import { MapCanvas } from './map-canvas';
import { MapCredit } from './map-credit';
import { mapboxStyle, plainStyle } from './map-style';
import type { MapCanvasProps } from './map-types';

interface MapFrameProps extends Omit<MapCanvasProps, 'mapStyle' | 'onFail'> {
  height: number;
  /** What the map would have shown, in words. */
  fallback: ReactNode;
  children?: ReactNode;
}

/** Draws Mapbox's tiles, else the plain map, else text: each failure steps down one. */
export function MapFrame({ height, fallback, children, ...canvas }: MapFrameProps): ReactElement {
  const t = useMessages(mapMessages);
  const colors = useColors();
  const scheme = useScheme();
  const online = useOnline();
  const [failed, setFailed] = useState({ tiles: false, plain: false });
  const mapboxToken = useSettings().data?.mapboxToken;
  const token = online && !failed.tiles ? mapboxToken : null;

  const lng = Math.round(canvas.bounds[0]);
  const lat = Math.round(canvas.bounds[1]);
  const mapStyle = useMemo(
    () => (token ? mapboxStyle(token, scheme) : plainStyle({ lat, lng }, colors)),
    [token, scheme, lat, lng, colors],
  );

  if (failed.plain) {
    return (
      <View className="items-center gap-1 rounded-2xl bg-raised p-4">
        <Icon name="map-outline" size={28} tone="muted" />
        <Text variant="label">{t('failed')}</Text>
        {fallback}
      </View>
    );
  }
  return (
    <View className="gap-2">
      <View style={{ height }} className="overflow-hidden rounded-2xl bg-raised">
        <MapCanvas
          {...canvas}
          // Tiles still failing behind a replaced style must not count against the plain map.
          key={token ? 'tiles' : 'plain'}
          mapStyle={mapStyle}
          onFail={() => setFailed((was) => ({ ...was, [token ? 'tiles' : 'plain']: true }))}
        />
        {children}
        {token ? <MapCredit /> : null}
      </View>
      {failed.tiles && fallback}
    </View>
  );
}
