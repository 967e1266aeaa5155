import { sql } from 'kysely';
import { userApi } from '../../platform/api';
import { notFound } from '../../platform/errors';
import type { Feature } from '../../platform/feature';
import { fetchPage } from '../../platform/paging';
import { toVenueCard, venueCardColumns } from '../discovery/venue-card';
import { eventPublishedQueue } from '../events/edit-event';
import { announceEvent } from './announce-event';

export const favouriteRoutes = {
  list: userApi.favourites.list.handler(async ({ context: { ctx, userId }, input }) => {
    const query = ctx.db
      .selectFrom('favourites')
      .innerJoin('venues', 'venues.id', 'favourites.venueId')
      .select(venueCardColumns)
      .select('notify')
      .where('userId', '=', userId)
      .where('status', '=', 'published');
    const { rows, nextCursor } = await fetchPage(query, {
      ...input,
      by: sql`favourites.created_at`,
      id: sql`venues.id`,
      direction: 'desc',
    });
    return { items: rows.map(toVenueCard), nextCursor };
  }),
  get: userApi.favourites.get.handler(async ({ context: { ctx, userId }, input }) => {
    const rows = await ctx.db
      .selectFrom('favourites')
      .select('notify')
      .where('userId', '=', userId)
      .where('venueId', '=', input.id)
      .execute();
    return { isFavourite: rows.length > 0 };
  }),
  save: userApi.favourites.save.handler(async ({ context: { ctx, userId }, input: { id, notify } }) => {
    const { rows } = await sql`
      insert into favourites select ${userId}, id, ${notify}, ${ctx.clock.now()} from venues where id = ${id} and status = 'published'
      on conflict (user_id, venue_id) do update set notify = excluded.notify returning 1`.execute(ctx.db);
    if (rows.length === 0) throw notFound();
    return { isFavourite: true };
  }),
  remove: userApi.favourites.remove.handler(async ({ context: { ctx, userId }, input }) => {
    await ctx.db
      .deleteFrom('favourites')
      .where('userId', '=', userId)
      .where('venueId', '=', input.id)
      .execute();
    return { isFavourite: false };
  }),
};

export const favouritesFeature: Feature = {
  start: (ctx) => ctx.jobs.work(eventPublishedQueue, ({ eventId }) => announceEvent(ctx, eventId)),
};
