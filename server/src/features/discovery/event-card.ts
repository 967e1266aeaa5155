import type { EventCard, EventType } from '@wine/contract';
import { sql } from 'kysely';
import type { Clock } from '../../platform/clock';
import { type SummaryRow, summaryColumns, toSummary } from '../events/event-summary';

export const cardColumns = [
  ...summaryColumns,
  'events.id',
  'events.type',
  sql<EventCard['venue']>`(
    select json_build_object('id', id, 'name', name) from venues where id = events.venue_id
  )`.as('venue'),
  sql<EventCard['priceRange']>`(
    select json_build_object('minCents', min(price_cents), 'maxCents', max(price_cents))
    from ticket_types where event_id = events.id having count(*) > 0
  )`.as('priceRange'),
] as const;

type CardRow = SummaryRow & Pick<EventCard, 'id' | 'venue' | 'priceRange'> & { type: EventType };

export function toEventCard(clock: Clock, row: CardRow): EventCard {
  const { id, type, venue, priceRange } = row;
  return { id, type, venue, priceRange, ...toSummary(clock, row) };
}
