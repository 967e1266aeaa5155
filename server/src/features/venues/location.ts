import type { Location } from '@wine/contract';
import type { LocationColumns } from '../../platform/tables';

export function toLocation({ address, city, zone, lat, lng }: LocationColumns): Location {
  return { address, city, zone, position: lat === null || lng === null ? null : { lat, lng } };
}

export function toLocationColumns({ address, city, zone, position }: Location): LocationColumns {
  return { address, city, zone, lat: position?.lat ?? null, lng: position?.lng ?? null };
}
