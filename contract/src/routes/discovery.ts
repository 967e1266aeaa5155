import * as v from 'valibot';
import { ById, pageOf, pageQuery } from '../fields';
import { openRoute } from '../route';
import { EventStatus, eventTypes } from './events';
import { Location } from './listing';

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

export const discovery = {
  events: openRoute('GET', '/events', 'Published events that have not ended, soonest first')
    .input(v.object(pageQuery))
    .output(pageOf(EventCard)),
  event: openRoute('GET', '/events/{id}', 'An event that has been published').input(ById).output(EventDetail),
};
