import type { Bounds, Position } from '@wine/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MapView, type MapViewProps } from '@/platform/map-view';
import { useColors } from './theme';

/** A square that reaches this many degrees to each side. */
export function around({ lat, lng }: Position, degrees: number): Bounds {
  return {
    south: Math.max(-85, lat - degrees),
    north: Math.min(85, lat + degrees),
    west: Math.max(-180, lng - degrees),
    east: Math.min(180, lng + degrees),
  };
}

export function ThemedMap(props: Omit<MapViewProps, 'colors' | 'label'>): ReactNode {
  const { t } = useTranslation();
  const { accent, sunken, hairline, muted } = useColors();
  return (
    <MapView
      {...props}
      label={t('editor.map')}
      colors={{ pin: accent, ground: sunken, grid: hairline, names: muted }}
    />
  );
}
