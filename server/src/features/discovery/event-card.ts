import type { EventCard, EventDetail } from '@wine/contract';
import { sql } from 'kysely';
import type { Clock } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { notFound } from '../../platform/errors';
import type { Row } from '../../platform/tables';
import { type SummaryRow, summaryColumns, toSummary } from '../events/event-summary';

export const cardColumns = [
  ...summaryColumns,
  'events.id',
  'events.type',
  'events.venueId',
  'events.venueName',
  sql<EventCard['priceRange']>`(
    select json_build_object('minCents', min(price_cents), 'maxCents', max(price_cents))
    from ticket_types where event_id = events.id having count(*) > 0
  )`.as('priceRange'),
] as const;

type CardRow = SummaryRow &
  Pick<EventCard, 'priceRange'> &
  Pick<Row<'events'>, 'id' | 'type' | 'venueId' | 'venueName'>;

export function toEventCard(clock: Clock, row: CardRow): EventCard {
  const { id, type, venueId, venueName, priceRange } = row;
  return {
    id,
    type,
    venue: venueId ? { id: venueId, name: venueName ?? '' } : null,
    priceRange,
    ...toSummary(clock, row),
  };
}

export async function readEventDetail(ctx: Context, id: string): Promise<EventDetail> {
  const row = await ctx.db
    .selectFrom('events')
    .innerJoin('users', 'users.id', 'events.organizerId')
    .select(cardColumns)
    .select(['status', 'description', 'photos', 'users.displayName as organizerName'])
    .where('events.id', '=', id)
    .where('status', '<>', 'draft')
    .executeTakeFirstOrThrow(notFound);
  return { ...row, ...toEventCard(ctx.clock, row) };
}
