import 'maplibre-gl/dist/maplibre-gl.css';
import type { Position } from '@wine/contract';
import { Map as MapLibre, Marker, NavigationControl, setWorkerUrl } from 'maplibre-gl';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { useServiceConfig } from './api/service-config';
import type { MapViewProps } from './map-view';

setWorkerUrl('/maplibre-gl-worker.mjs');

function Overlay({
  map,
  at: { lat, lng },
  isInert,
  children,
}: {
  map: MapLibre;
  at: Position;
  isInert?: boolean;
  children: ReactNode;
}): ReactNode {
  const [element] = useState(() => document.createElement('div'));
  useEffect(() => {
    const marker = new Marker({ element }).setLngLat([lng, lat]).addTo(map);
    // What is inside says what it is.
    element.removeAttribute('aria-label');
    element.removeAttribute('role');
    Object.assign(element.style, isInert ? { pointerEvents: 'none' } : { zIndex: 1 });
    return () => void marker.remove();
  }, [map, element, lat, lng, isInert]);
  return createPortal(children, element);
}

export default function MapLibreView({
  focus,
  label,
  colors,
  items,
  names,
  pin,
  onPlace,
  onMove,
}: MapViewProps): ReactNode {
  const { mapStyleUrl } = useServiceConfig();
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre | null>(null);
  const [hasTiles, setHasTiles] = useState(false);
  const place = useEffectEvent(({ lat, lng }: Position) => onPlace({ lat, lng }));
  const report = useEffectEvent((moved: MapLibre) => {
    const visible = moved.getBounds();
    // A hidden map has no size, and so no area.
    if (moved.getContainer().clientWidth > 0)
      onMove?.({
        south: visible.getSouth(),
        west: visible.getWest(),
        north: visible.getNorth(),
        east: visible.getEast(),
      });
  });
  const fillsScreen = onMove !== undefined;

  useEffect(() => {
    if (!container.current) return;
    let created: MapLibre;
    try {
      const style = { version: 8 as const, sources: {}, layers: [] };
      created = new MapLibre({
        container: container.current,
        style,
        dragRotate: false,
        renderWorldCopies: false,
        scrollZoom: fillsScreen,
        locale: { 'Map.Title': label },
      });
    } catch {
      // With no WebGL the ground stays bare, and the screen around it still works.
      return;
    }
    created.touchZoomRotate.disableRotation();
    created.addControl(new NavigationControl({ showCompass: false }));
    created.on(
      'click',
      ({ lngLat, originalEvent }) => originalEvent.target === created.getCanvas() && place(lngLat.wrap()),
    );
    created.on('moveend', () => report(created));
    created.on('sourcedata', ({ tile }) => tile && setHasTiles(true));
    setMap(created);
    return () => created.remove();
  }, [label, fillsScreen]);

  useEffect(() => void (mapStyleUrl && map?.setStyle(mapStyleUrl)), [map, mapStyleUrl]);
  useEffect(
    () => void map?.fitBounds([focus.west, focus.south, focus.east, focus.north], { animate: false }),
    [map, focus],
  );
  useEffect(() => {
    if (!map || !pin) return;
    const marker = new Marker({ color: colors.pin, draggable: true }).setLngLat(pin).addTo(map);
    marker.on('dragend', () => place(marker.getLngLat().wrap()));
    return () => void marker.remove();
  }, [map, pin, colors.pin]);

  // The grid shows through wherever there are no tiles.
  const lines = (angle: number): string =>
    `repeating-linear-gradient(${angle}deg, ${colors.grid} 0 1px, transparent 1px 44px)`;
  const nameStyle = {
    color: colors.names,
    font: '11px Inter_600SemiBold, sans-serif',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
    whiteSpace: 'nowrap',
  } as const;
  return (
    <div
      ref={container}
      style={{ flex: 1, zIndex: 0, background: `${lines(28)}, ${lines(118)}, ${colors.ground}` }}
    >
      {map &&
        !hasTiles &&
        names?.map((at) => (
          <Overlay key={`${at.lat} ${at.lng} ${at.name}`} map={map} at={at} isInert>
            <span style={nameStyle}>{at.name}</span>
          </Overlay>
        ))}
      {map &&
        items?.map((item) => (
          <Overlay key={item.key} map={map} at={item}>
            <button
              type="button"
              aria-label={item.label}
              onClick={item.onPress}
              style={{ display: 'flex', padding: 0, border: 0, background: 'none', cursor: 'pointer' }}
            >
              {item.view}
            </button>
          </Overlay>
        ))}
    </div>
  );
}
