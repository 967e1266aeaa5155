import { lazy, type ReactNode, Suspense } from 'react';
import type { MapViewProps } from './map-view';

const MapLibreView = lazy(() => import('./maplibre-view'));

export function MapView(props: MapViewProps): ReactNode {
  return (
    <Suspense>
      <MapLibreView {...props} />
    </Suspense>
  );
}
