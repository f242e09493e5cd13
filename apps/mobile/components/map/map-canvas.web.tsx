import type { Map as GlMap, StyleSpecification } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useMessages } from '@/i18n/use-messages';
import { mapMessages } from '@/i18n/messages/map';
import { useColors } from '@/theme/use-theme';
import { cameraPadding, lineThrough } from './map-geometry';
import { routePaint } from './map-style';
import type { MapCanvasProps, MapMarker } from './map-types';
import { MarkerPin } from './marker-pin';

const fill = { position: 'absolute', inset: 0 } as const;

/** A marker drawn over the map, which keeps it inside the app's theme and needs no map CSS. */
function Overlay({ map, marker }: { map: GlMap; marker: MapMarker }): ReactElement {
  const element = useRef<HTMLDivElement>(null);
  const { lat, lng } = marker;
  useEffect(() => {
    const place = (): void => {
      const { x, y } = map.project([lng, lat]);
      element.current?.style.setProperty('translate', `calc(${x}px - 50%) calc(${y}px - 50%)`);
    };
    place();
    return map.on('move', place).unsubscribe;
  }, [map, lat, lng]);
  const transition = marker.kind === 'courier' ? 'translate 0.8s ease-out' : undefined;
  return (
    <div ref={element} style={{ position: 'absolute', pointerEvents: 'none', transition }}>
      <MarkerPin marker={marker} />
    </div>
  );
}

export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { mapStyle, bounds, markers, route, onMove, onFail } = props;
  const t = useMessages(mapMessages);
  const colors = useColors();
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<GlMap>();
  const fail = useEffectEvent(onFail);
  const reportCentre = useEffectEvent((moved: GlMap) => {
    const { lat, lng } = moved.getCenter().wrap();
    onMove?.({ lat, lng });
  });

  const open = useEffectEvent((maplibre: typeof import('maplibre-gl'), element: HTMLElement) => {
    maplibre.setWorkerUrl('/maplibre-gl-worker.mjs');
    const opened = new maplibre.Map({
      container: element,
      interactive: onMove !== undefined,
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
      scrollZoom: false,
      locale: { 'Map.Title': t('map') },
    });
    opened.touchZoomRotate.disableRotation();
    return opened;
  });

  useEffect(() => {
    let opened: GlMap | undefined;
    import('maplibre-gl')
      .then((maplibre) => {
        if (!container.current) return;
        opened = open(maplibre, container.current);
        opened.on('error', () => fail());
        opened.on('moveend', ({ target, originalEvent }) => originalEvent && reportCentre(target));
        setMap(opened);
      })
      // The library could not be fetched, or the browser has no WebGL.
      .catch(() => fail());
    return () => opened?.remove();
  }, []);

  useEffect(() => {
    if (!route) return void map?.setStyle(mapStyle);
    const withRoute: StyleSpecification = {
      ...mapStyle,
      sources: { ...mapStyle.sources, route: { type: 'geojson', data: lineThrough(route) } },
      layers: [
        ...mapStyle.layers,
        { id: 'route', type: 'line', source: 'route', paint: routePaint(colors) },
      ],
    };
    map?.setStyle(withRoute);
  }, [map, mapStyle, route, colors]);

  const [west, south, east, north] = bounds;
  useEffect(() => {
    map?.fitBounds([west, south, east, north], { padding: cameraPadding, animate: false });
  }, [map, west, south, east, north]);

  return (
    <div dir="ltr" style={fill}>
      <div ref={container} style={{ ...fill, touchAction: onMove ? 'none' : 'auto' }} />
      {map && markers.map((marker) => <Overlay key={marker.id} map={map} marker={marker} />)}
    </div>
  );
}
