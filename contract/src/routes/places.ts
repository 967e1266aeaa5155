import * as v from 'valibot';
import { line, Position, QueryLat, QueryLng, requiredLine } from '../fields';
import { limits } from '../limits';
import { openRoute } from '../route';

export const City = v.object(
  { name: requiredLine(limits.nameLength), province: line(limits.nameLength), ...Position.entries },
  'required',
);
export type City = v.InferOutput<typeof City>;

export const Place = v.object({
  kind: v.picklist(['city', 'zone', 'street', 'venue']),
  label: v.string(),
  ...Position.entries,
  /** Empty for a city or a zone. */
  address: v.string(),
  zone: v.string(),
  city: v.string(),
  /** The position is a guess: it is from the bundled list, or the house number is unknown. */
  approximate: v.boolean(),
});
export type Place = v.InferOutput<typeof Place>;

const q = v.optional(line(limits.addressLength), '');

export const places = {
  cities: openRoute('GET', '/cities', 'The 20 cities that best match a name; with none, the main ones')
    .input(v.object({ q }))
    .output(v.object({ items: v.array(City) })),
  search: openRoute(
    'GET',
    '/places',
    'Addresses, zones and cities that match a text, best first; `lat` and `lng` favour those nearby',
  )
    .input(
      v.object({
        q,
        only: v.optional(v.literal('areas', 'invalid')),
        lat: v.optional(QueryLat),
        lng: v.optional(QueryLng),
      }),
    )
    .output(v.object({ items: v.array(Place) })),
  at: openRoute('GET', '/places/at', 'A guess at the city and zone of a position; either may be empty')
    .input(v.object({ lat: QueryLat, lng: QueryLng }))
    .output(v.object({ city: v.string(), zone: v.string() })),
};
