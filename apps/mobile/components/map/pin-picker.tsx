import { cities } from '@city-market/core/cities';
import { nearest, type Point } from '@city-market/core/distance';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { mapMessages } from '@/i18n/messages/map';
import { useMessages } from '@/i18n/use-messages';
import { currentPosition } from '@/services/location';
import { useCountry, useLanguage } from '@/stores/preferences';
import { MapFrame } from './map-frame';
import { boundsAround, coordinatesText } from './map-geometry';
import type { MapMarker } from './map-types';

interface PinPickerProps {
  value: Point | null;
  /** Where the map opens while there is no pin. */
  near: Point;
  onChange: (point: Point) => void;
  height?: number;
}

const samePoint = (a: Point, b?: Point): boolean => a.lat === b?.lat && a.lng === b.lng;

/** The camera goes to a point given from outside, and stays put when the user's drag gave it. */
function useCamera(target: Point): [Point, (dragged: Point) => void] {
  const [{ camera, dragged }, setState] = useState<{ camera: Point; dragged?: Point }>({
    camera: target,
  });
  if (!samePoint(target, dragged ?? camera)) setState({ camera: target });
  return [camera, (point) => setState({ camera, dragged: point })];
}

function useCityLabel(point: Point): MapMarker[] {
  const language = useLanguage();
  const city = nearest(cities[useCountry()], point);
  if (!city) return [];
  return [{ id: 'city', kind: 'place', label: city.name[language], lat: city.lat, lng: city.lng }];
}

function CentrePin({ placed }: { placed: boolean }): ReactElement {
  return (
    <View className="pointer-events-none absolute inset-0 items-center justify-center">
      <View className="absolute h-2 w-4 rounded-full bg-black/20" />
      <View className="pb-10">
        <Icon name={placed ? 'location' : 'location-outline'} size={44} tone="brand" />
      </View>
    </View>
  );
}

/** A map that moves under a fixed pin, with a button for the phone's own position. */
export function PinPicker({ value, near, onChange, height = 220 }: PinPickerProps): ReactElement {
  const t = useMessages(mapMessages);
  const [camera, noteDrag] = useCamera(value ?? near);
  const markers = useCityLabel(value ?? near);
  const locate = useMutation({
    mutationFn: currentPosition,
    onSuccess: (position) => position && onChange(position),
  });
  const denied = locate.data === null || locate.isError;
  const caption = (
    <Text variant="caption" tone="muted" ltr={value !== null} align="center">
      {value ? coordinatesText(value) : t('dragHint')}
    </Text>
  );

  return (
    <View className="gap-2">
      <MapFrame
        height={height}
        bounds={boundsAround([camera])}
        markers={markers}
        fallback={null}
        onMove={(point) => {
          noteDrag(point);
          onChange(point);
        }}
      >
        <CentrePin placed={value !== null} />
      </MapFrame>
      {caption}
      <Button
        variant="secondary"
        icon="navigate"
        label={t('useMyLocation')}
        loading={locate.isPending}
        onPress={() => locate.mutate()}
      />
      {denied ? (
        <Notice tint="warning">{t('locationDenied')}</Notice>
      ) : (
        <Text variant="micro" tone="muted" align="center">
          {t('locationReason')}
        </Text>
      )}
    </View>
  );
}
