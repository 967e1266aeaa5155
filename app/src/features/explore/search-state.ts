import type { Bounds, Place, Position, SearchFilters } from '@wine/contract';
import { around } from '@/ui/map';

export interface Filters extends Pick<SearchFilters, 'eventTypes' | 'venueTypes' | 'from' | 'to'> {
  area?: Place;
}

export const CITY_VIEW = 0.065;
export const ARGENTINA: Bounds = { south: -55, west: -73.6, north: -21.8, east: -53.6 };

export function countFilters({ eventTypes = [], venueTypes = [], area, from, to }: Filters): number {
  return eventTypes.length + venueTypes.length + (area ? 1 : 0) + (from || to ? 1 : 0);
}

export function toSearch(text: string, { area, ...filters }: Filters): SearchFilters {
  const where = area && {
    ...(area.kind === 'zone' ? { zone: area.zone } : { city: area.city }),
    // Names repeat across the country: there is a Maipú in Mendoza and another in Buenos Aires.
    bounds: around(area, area.kind === 'zone' ? 0.25 : 0.7),
  };
  return { ...filters, ...where, q: text.trim() || undefined };
}

/** Out to a coarse grid, so that small moves, and the next launch, ask for what is already cached. */
export function snap({ south, west, north, east }: Bounds): Bounds {
  const step = 2 ** Math.floor(Math.log2(Math.max(north - south, east - west, 0.001) / 8));
  const out = (value: number, round: (steps: number) => number, most: number): number =>
    Math.max(-most, Math.min(most, round(value / step) * step));
  return {
    south: out(south, Math.floor, 90),
    west: out(west, Math.floor, 180),
    north: out(north, Math.ceil, 90),
    east: out(east, Math.ceil, 180),
  };
}

/** With a margin, and reaching at least `least` degrees to each side. */
export function framing(positions: Position[], least: number): Bounds {
  const [lats, lngs] = [positions.map(({ lat }) => lat), positions.map(({ lng }) => lng)];
  const [south, north, west, east] = [
    Math.min(...lats),
    Math.max(...lats),
    Math.min(...lngs),
    Math.max(...lngs),
  ];
  return around(
    { lat: (south + north) / 2, lng: (west + east) / 2 },
    Math.max(least, 0.7 * (north - south), 0.7 * (east - west)),
  );
}

/** Local days. The weekend runs from Friday, or from today once it has begun, to Sunday. */
export function shortcutDays(
  now: number,
  utcOffset: string,
): Record<'today' | 'weekend', { from: string; to: string }> {
  const local = now - Date.parse(`1970-01-01T00:00:00${utcOffset}`);
  const day = (ahead: number): string => new Date(local + ahead * 86_400_000).toISOString().slice(0, 10);
  const untilSunday = (7 - new Date(local).getUTCDay()) % 7;
  return {
    today: { from: day(0), to: day(0) },
    weekend: { from: day(Math.max(0, untilSunday - 2)), to: day(untilSunday) },
  };
}
