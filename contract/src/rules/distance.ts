import type { Position } from '../fields';

const KM_PER_DEGREE = 111.2;

/** On a flat map around the two points, which is exact enough within one country. */
export function distanceKm(from: Position, to: Position): number {
  const shrink = Math.cos(((from.lat + to.lat) / 2) * (Math.PI / 180));
  return KM_PER_DEGREE * Math.hypot(from.lat - to.lat, (from.lng - to.lng) * shrink);
}
