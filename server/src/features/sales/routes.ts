import type { EventSales } from '@wine/contract';
import { sql } from 'kysely';
import { userApi } from '../../platform/api';
import type { Clock } from '../../platform/clock';
import { notFound } from '../../platform/errors';
import { fetchPage } from '../../platform/paging';

/** Gross is summed from the orders each time, so it cannot drift from them. */
const salesColumns = [
  'events.id',
  'title',
  'status',
  'startsAt',
  'endsAt',
  'sold',
  'held',
  sql<string | null>`photos ->> 0`.as('coverPhoto'),
  sql<number>`least(event_stock.capacity, (select coalesce(sum(capacity), 0) from ticket_types where event_id = events.id))`.as(
    'capacity',
  ),
  sql<number>`(select coalesce(sum(total_cents), 0) from orders where event_id = events.id and status = 'paid')`.as(
    'grossCents',
  ),
] as const;

type SalesRow = Omit<EventSales, 'startsAt' | 'endsAt'> & { startsAt: Date | null; endsAt: Date | null };

function toEventSales(clock: Clock, row: SalesRow): EventSales {
  return { ...row, startsAt: clock.format(row.startsAt), endsAt: clock.format(row.endsAt) };
}

export const salesRoutes = {
  events: userApi.sales.events.handler(async ({ context: { ctx, userId }, input }) => {
    const isPast = input.when === 'past';
    const query = ctx.db
      .selectFrom('events')
      .innerJoin('eventStock', 'eventStock.eventId', 'events.id')
      .select(salesColumns)
      .where('organizerId', '=', userId)
      .where(sql<boolean>`(status <> 'draft' and ends_at <= ${ctx.clock.now()})`, '=', isPast);
    const { rows, nextCursor } = await fetchPage(query, {
      ...input,
      by: sql`coalesce(starts_at, created_at)`,
      id: sql`events.id`,
      direction: isPast ? 'desc' : 'asc',
    });
    return { items: rows.map((row) => toEventSales(ctx.clock, row)), nextCursor };
  }),
  event: userApi.sales.event.handler(async ({ context: { ctx, userId }, input }) => {
    const row = await ctx.db
      .selectFrom('events')
      .innerJoin('eventStock', 'eventStock.eventId', 'events.id')
      .select(salesColumns)
      .where('events.id', '=', input.id)
      .where('organizerId', '=', userId)
      .executeTakeFirstOrThrow(notFound);
    return toEventSales(ctx.clock, row);
  }),
};
