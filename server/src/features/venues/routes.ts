import { sql } from 'kysely';
import { userApi } from '../../platform/api';
import { notFound } from '../../platform/errors';
import { fetchPage } from '../../platform/paging';
import { removeVenue, saveVenue, setVenueStatus, toVenue } from './edit-venue';

export const venueRoutes = {
  mine: userApi.venues.mine.handler(async ({ context: { ctx, userId }, input }) => {
    const query = ctx.db.selectFrom('venues').selectAll().where('ownerId', '=', userId);
    const { rows, nextCursor } = await fetchPage(query, {
      ...input,
      by: sql`created_at`,
      id: sql`id`,
      direction: 'desc',
    });
    return { items: rows.map(toVenue), nextCursor };
  }),
  get: userApi.venues.get.handler(async ({ context: { ctx, userId }, input }) =>
    toVenue(
      await ctx.db
        .selectFrom('venues')
        .selectAll()
        .where('id', '=', input.id)
        .where('ownerId', '=', userId)
        .executeTakeFirstOrThrow(notFound),
    ),
  ),
  save: userApi.venues.save.handler(({ context: { ctx, userId }, input }) => saveVenue(ctx, userId, input)),
  publish: userApi.venues.publish.handler(({ context: { ctx, userId }, input }) =>
    setVenueStatus(ctx, userId, input.id, 'published'),
  ),
  unpublish: userApi.venues.unpublish.handler(({ context: { ctx, userId }, input }) =>
    setVenueStatus(ctx, userId, input.id, 'draft'),
  ),
  remove: userApi.venues.remove.handler(async ({ context: { ctx, userId }, input }) => {
    await removeVenue(ctx, userId, input.id);
    return {};
  }),
};
