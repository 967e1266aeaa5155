import { sql } from 'kysely';
import { openApi } from '../../platform/api';
import { notFound } from '../../platform/errors';
import { fetchPage } from '../../platform/paging';
import { cardColumns, toEventCard } from './event-card';

export const discoveryRoutes = {
  events: openApi.discovery.events.handler(async ({ context: { ctx }, input }) => {
    const query = ctx.db
      .selectFrom('events')
      .select(cardColumns)
      .where('status', '=', sql.lit('published'))
      .where('endsAt', '>', ctx.clock.now());
    const { rows, nextCursor } = await fetchPage(query, {
      ...input,
      by: sql`events.starts_at`,
      id: sql`events.id`,
      direction: 'asc',
    });
    return { items: rows.map((row) => toEventCard(ctx.clock, row)), nextCursor };
  }),
  event: openApi.discovery.event.handler(async ({ context: { ctx }, input }) => {
    const row = await ctx.db
      .selectFrom('events')
      .innerJoin('users', 'users.id', 'events.organizerId')
      .select(cardColumns)
      .select(['status', 'description', 'photos', 'users.displayName as organizerName'])
      .where('events.id', '=', input.id)
      .where('status', '<>', 'draft')
      .executeTakeFirstOrThrow(notFound);
    return { ...row, ...toEventCard(ctx.clock, row) };
  }),
};
