import * as v from 'valibot';
import { ById, pageOf, pageQuery, When } from '../fields';
import { userRoute } from '../route';
import { EventStatus } from './events';

export const EventSales = v.object({
  id: v.string(),
  title: v.string(),
  status: EventStatus,
  startsAt: v.nullable(v.string()),
  endsAt: v.nullable(v.string()),
  coverPhoto: v.nullable(v.string()),
  sold: v.number(),
  held: v.number(),
  /** The most that can be sold: the event's capacity or the sum of its types', whichever is less. */
  capacity: v.number(),
  /** What buyers paid, before fees. */
  grossCents: v.number(),
});
export type EventSales = v.InferOutput<typeof EventSales>;

export const sales = {
  events: userRoute(
    'GET',
    '/organizer/events',
    'My events with their sales: those to come, soonest first, or past ones, latest first',
  )
    .input(v.object({ ...pageQuery, when: When }))
    .output(pageOf(EventSales)),
  event: userRoute('GET', '/organizer/events/{id}/sales', "One event's sales").input(ById).output(EventSales),
};
