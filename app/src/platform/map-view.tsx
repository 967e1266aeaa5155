import type { Bounds, Position } from '@wine/contract';
import { type ReactNode, useEffect, useRef } from 'react';
import NativeMap, { type LatLng, Marker, type Region } from 'react-native-maps';

export interface MapItem extends Position {
  key: string;
  label: string;
  view: ReactNode;
  onPress(): void;
}

export interface MapViewProps {
  /** The map moves to show these whenever it is given a new object. */
  focus: Bounds;
  label: string;
  colors: { pin: string; ground: string; grid: string; names: string };
  items?: MapItem[];
  /** Drawn only where there are no tiles. */
  names?: (Position & { name: string })[];
  pin?: Position | null;
  /** A tap on the map itself, or the end of dragging the pin. */
  onPlace(position: Position): void;
  onMove?(visible: Bounds): void;
}

function toRegion({ south, west, north, east }: Bounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function toBounds({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): Bounds {
  const [tall, wide] = [latitudeDelta / 2, longitudeDelta / 2];
  return { south: latitude - tall, north: latitude + tall, west: longitude - wide, east: longitude + wide };
}

const toCoordinate = ({ lat, lng }: Position): LatLng => ({ latitude: lat, longitude: lng });

export function MapView({ focus, label, colors, items, pin, onPlace, onMove }: MapViewProps): ReactNode {
  const map = useRef<NativeMap>(null);
  useEffect(() => map.current?.animateToRegion(toRegion(focus)), [focus]);
  const place = ({
    nativeEvent: { coordinate, action },
  }: {
    nativeEvent: { coordinate: LatLng; action?: string };
  }): void => {
    // iOS reports a tap on a marker as a tap on the map too.
    if (action !== 'marker-press') onPlace({ lat: coordinate.latitude, lng: coordinate.longitude });
  };
  return (
    <NativeMap
      ref={map}
      aria-label={label}
      style={{ flex: 1 }}
      initialRegion={toRegion(focus)}
      rotateEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={place}
      onRegionChangeComplete={(region) => onMove?.(toBounds(region))}
    >
      {items?.map((item) => (
        <Marker
          key={item.key}
          aria-label={item.label}
          coordinate={toCoordinate(item)}
          anchor={{ x: 0.5, y: 0.5 }}
          stopPropagation
          onPress={item.onPress}
        >
          {item.view}
        </Marker>
      ))}
      {pin && <Marker draggable pinColor={colors.pin} coordinate={toCoordinate(pin)} onDragEnd={place} />}
    </NativeMap>
  );
}
