import type { Position } from '@wine/contract';
import { type ReactNode, useEffect, useRef } from 'react';
import NativeMap, { type LatLng, Marker, type Region } from 'react-native-maps';

export interface MapViewProps {
  /** The map moves here whenever it changes. */
  center: Position;
  pin: Position | null;
  /** A tap on the map, or the end of dragging the pin. */
  onPlacePin(position: Position): void;
  label: string;
  colors: { pin: string; ground: string; grid: string };
}

function regionAround(lat: number, lng: number): Region {
  return { latitude: lat, longitude: lng, latitudeDelta: 0.03, longitudeDelta: 0.03 };
}

export function MapView({ center: { lat, lng }, pin, onPlacePin, label, colors }: MapViewProps): ReactNode {
  const map = useRef<NativeMap>(null);
  useEffect(() => map.current?.animateToRegion(regionAround(lat, lng)), [lat, lng]);
  const place = ({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }): void =>
    onPlacePin({ lat: coordinate.latitude, lng: coordinate.longitude });
  return (
    <NativeMap
      ref={map}
      aria-label={label}
      style={{ flex: 1 }}
      initialRegion={regionAround(lat, lng)}
      onPress={place}
    >
      {pin && (
        <Marker
          draggable
          pinColor={colors.pin}
          coordinate={{ latitude: pin.lat, longitude: pin.lng }}
          onDragEnd={place}
        />
      )}
    </NativeMap>
  );
}
