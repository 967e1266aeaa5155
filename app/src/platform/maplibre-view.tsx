import 'maplibre-gl/dist/maplibre-gl.css';
import { Map as MapLibre, Marker, NavigationControl, setWorkerUrl } from 'maplibre-gl';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServiceConfig } from './api/service-config';
import type { MapViewProps } from './map-view';

setWorkerUrl('/maplibre-gl-worker.mjs');

export default function MapLibreView({
  center: { lat, lng },
  pin,
  onPlacePin,
  label,
  colors,
}: MapViewProps): ReactNode {
  const { mapStyleUrl } = useServiceConfig();
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibre | null>(null);
  const place = useEffectEvent((at: { lat: number; lng: number }) =>
    onPlacePin({ lat: at.lat, lng: at.lng }),
  );

  useEffect(() => {
    if (!container.current) return;
    let created: MapLibre;
    try {
      const style = { version: 8 as const, sources: {}, layers: [] };
      created = new MapLibre({
        container: container.current,
        style,
        zoom: 13,
        dragRotate: false,
        scrollZoom: false,
        locale: { 'Map.Title': label },
      });
    } catch {
      // With no WebGL the ground stays bare, and the form around it still works.
      return;
    }
    created.addControl(new NavigationControl({ showCompass: false }));
    created.on('click', ({ lngLat }) => place(lngLat.wrap()));
    setMap(created);
    return () => created.remove();
  }, [label]);

  useEffect(() => void (mapStyleUrl && map?.setStyle(mapStyleUrl)), [map, mapStyleUrl]);
  useEffect(() => void map?.jumpTo({ center: [lng, lat] }), [map, lat, lng]);
  useEffect(() => {
    if (!map || !pin) return;
    const marker = new Marker({ color: colors.pin, draggable: true }).setLngLat(pin).addTo(map);
    marker.on('dragend', () => place(marker.getLngLat().wrap()));
    return () => void marker.remove();
  }, [map, pin, colors.pin]);

  // The grid shows through wherever there are no tiles.
  const lines = (angle: number): string =>
    `repeating-linear-gradient(${angle}deg, ${colors.grid} 0 2px, transparent 2px 44px)`;
  return (
    <div ref={container} style={{ flex: 1, background: `${lines(28)}, ${lines(118)}, ${colors.ground}` }} />
  );
}
