import { distanceKm, type Position } from '@wine/contract';

/** Points as GeoJSON writes them: longitude first. */
export type Path = [lng: number, lat: number][];

/** The first and last house number of one side of a block; they may run backwards. */
export type Side = [first: number, last: number];

function segmentsOf(path: Path): [Position, Position][] {
  const points = path.map(([lng, lat]) => ({ lat, lng }));
  return points.map((point, index) => [points[index - 1] ?? point, point]);
}

function between(from: Position, to: Position, share: number): Position {
  return { lat: from.lat + (to.lat - from.lat) * share, lng: from.lng + (to.lng - from.lng) * share };
}

/** The point at a share, from 0 to 1, of the path's length. */
export function pointAlong(path: Path, share: number): Position {
  const segments = segmentsOf(path);
  let left = share * segments.reduce((sum, segment) => sum + distanceKm(...segment), 0);
  for (const [index, [from, to]] of segments.entries()) {
    const length = distanceKm(from, to);
    if (left <= length || index === segments.length - 1)
      return between(from, to, length > 0 ? left / length : 0);
    left -= length;
  }
  throw new Error('A path needs a point.');
}

export function distanceToPath(position: Position, path: Path): number {
  const distances = segmentsOf(path).map(([from, to]) => {
    const [length, start, end] = [distanceKm(from, to), distanceKm(from, position), distanceKm(to, position)];
    const share = length > 0 ? (start ** 2 - end ** 2 + length ** 2) / (2 * length ** 2) : 0;
    return distanceKm(position, between(from, to, Math.min(1, Math.max(0, share))));
  });
  return Math.min(...distances);
}

/** On the side whose numbers have the same parity, if the block has one. */
export function locateNumber(path: Path, sides: Side[], number: number): Position {
  const [first, last] = sides.find(([start]) => start % 2 === number % 2) ?? sides[0] ?? [number, number];
  return pointAlong(path, first === last ? 0.5 : Math.min(1, Math.max(0, (number - first) / (last - first))));
}
