import * as v from 'valibot';
import { ById, Day, Id, line, Position, pageOf, pageQuery, QueryLat, QueryLng } from '../fields';
import { limits } from '../limits';
import { openRoute } from '../route';
import { EventStatus, eventTypes } from './events';
import { Location } from './listing';
import { Shift, venueTypes } from './venues';

export const EventCard = v.object({
  id: v.string(),
  title: v.string(),
  type: v.picklist(eventTypes),
  startsAt: v.string(),
  endsAt: v.string(),
  venue: v.nullable(v.object({ id: v.string(), name: v.string() })),
  location: Location,
  coverPhoto: v.string(),
  /** Null when the event has no ticket types. */
  priceRange: v.nullable(v.object({ minCents: v.number(), maxCents: v.number() })),
});
export type EventCard = v.InferOutput<typeof EventCard>;

export const EventDetail = v.object({
  ...EventCard.entries,
  status: EventStatus,
  description: v.string(),
  photos: v.array(v.string()),
  organizerName: v.string(),
});
export type EventDetail = v.InferOutput<typeof EventDetail>;

export const VenueCard = v.object({
  id: v.string(),
  name: v.string(),
  type: v.picklist(venueTypes),
  location: Location,
  hours: v.array(Shift),
  coverPhoto: v.string(),
});
export type VenueCard = v.InferOutput<typeof VenueCard>;

export const VenueDetail = v.object({
  ...VenueCard.entries,
  description: v.string(),
  photos: v.array(v.string()),
});
export type VenueDetail = v.InferOutput<typeof VenueDetail>;

export const Bounds = v.object({ south: QueryLat, west: QueryLng, north: QueryLat, east: QueryLng });
export type Bounds = v.InferOutput<typeof Bounds>;

/** One value, or several: `eventTypes[]=course&eventTypes[]=fair`. */
const anyOf = <const Options extends readonly string[]>(options: Options) =>
  v.optional(
    v.pipe(
      v.union(
        [
          v.pipe(
            v.string(),
            v.transform((one) => [one]),
          ),
          v.array(v.string()),
        ],
        'invalid',
      ),
      v.array(v.picklist(options, 'invalid')),
      v.maxLength(options.length, 'too_many'),
    ),
  );

export const SearchFilters = v.object({
  q: v.optional(line(limits.nameLength)),
  eventTypes: anyOf(eventTypes),
  /** Also narrows events, to those held at such venues. */
  venueTypes: anyOf(venueTypes),
  city: v.optional(line(limits.nameLength)),
  zone: v.optional(line(limits.nameLength)),
  /** Local days, both included. */
  from: v.optional(Day),
  to: v.optional(Day),
  bounds: v.optional(Bounds),
});
export type SearchFilters = v.InferOutput<typeof SearchFilters>;

/** One listing, or all that share a cell of the map's grid. */
export const MapMarker = v.object({
  ...Position.entries,
  events: v.number(),
  venues: v.number(),
  /** Its title or name, when it is alone. */
  name: v.nullable(v.string()),
  /** Searching within these gives its listings. */
  bounds: Bounds,
});
export type MapMarker = v.InferOutput<typeof MapMarker>;

export const MapContent = v.object({
  markers: v.array(MapMarker),
  /** Names of zones and cities, for a map with no tiles. */
  labels: v.array(v.object({ name: v.string(), ...Position.entries })),
});
export type MapContent = v.InferOutput<typeof MapContent>;

export function calendarPath(eventId: string): string {
  return `/api/events/${eventId}/calendar.ics`;
}

export const discovery = {
  events: openRoute('GET', '/events', 'Published events that have not ended, soonest first')
    .input(v.object({ ...SearchFilters.entries, venueId: v.optional(Id), ...pageQuery }))
    .output(pageOf(EventCard)),
  event: openRoute('GET', '/events/{id}', 'An event that has been published').input(ById).output(EventDetail),
  venues: openRoute('GET', '/venues', 'Published venues, newest first. Filters on events alone leave none')
    .input(v.object({ ...SearchFilters.entries, ...pageQuery }))
    .output(pageOf(VenueCard)),
  venue: openRoute('GET', '/venues/{id}', 'A published venue').input(ById).output(VenueDetail),
  map: openRoute('GET', '/map', 'Events and venues within bounds, clustered into at most 170 markers')
    .input(v.object({ ...SearchFilters.entries, bounds: Bounds }))
    .output(MapContent),
};
