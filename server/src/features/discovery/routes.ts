import { sql } from 'kysely';
import { openApi } from '../../platform/api';
import type { Feature } from '../../platform/feature';
import { fetchPage } from '../../platform/paging';
import { toConditions } from './conditions';
import { cardColumns, readEventDetail, toEventCard } from './event-card';
import { readMapContent } from './map-content';
import { searchPlaces } from './search-places';
import { mountSharePages } from './share-pages';
import { readVenueDetail, toVenueCard, venueCardColumns } from './venue-card';

export const discoveryRoutes = {
  events: openApi.discovery.events.handler(async ({ context: { ctx }, input }) => {
    const query = ctx.db
      .selectFrom('events')
      .select(cardColumns)
      .where((await toConditions(ctx, input)).events)
      .$if(input.venueId !== undefined, (all) => all.where('venueId', '=', input.venueId ?? null));
    const { rows, nextCursor } = await fetchPage(query, {
      ...input,
      by: sql`events.starts_at`,
      id: sql`events.id`,
      direction: 'asc',
    });
    return { items: rows.map((row) => toEventCard(ctx.clock, row)), nextCursor };
  }),
  event: openApi.discovery.event.handler(({ context: { ctx }, input }) => readEventDetail(ctx, input.id)),
  venues: openApi.discovery.venues.handler(async ({ context: { ctx }, input }) => {
    const query = ctx.db
      .selectFrom('venues')
      .select(venueCardColumns)
      .where((await toConditions(ctx, input)).venues);
    const { rows, nextCursor } = await fetchPage(query, {
      ...input,
      by: sql`created_at`,
      id: sql`id`,
      direction: 'desc',
    });
    return { items: rows.map(toVenueCard), nextCursor };
  }),
  venue: openApi.discovery.venue.handler(({ context: { ctx }, input }) => readVenueDetail(ctx, input.id)),
  map: openApi.discovery.map.handler(({ context: { ctx }, input }) => readMapContent(ctx, input)),
};

/** Here rather than in `places`, because it also reads venues. */
export const placeSearchRoute = openApi.places.search.handler(async ({ context: { ctx }, input }) => ({
  items: await searchPlaces(ctx.db, input),
}));

export const discoveryFeature: Feature = {
  async mount(app, ctx) {
    if (ctx.webDir) mountSharePages(app, ctx, ctx.webDir);
  },
};
