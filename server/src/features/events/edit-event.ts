import {
  type EventInput,
  eventPublishingProblems,
  type Location,
  type OwnEvent,
  type Venue,
} from '@wine/contract';
import { parseInstant } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Trx } from '../../platform/db';
import { refusal, refuseProblems } from '../../platform/errors';
import type { Queue } from '../../platform/jobs';
import type { LocationColumns, Row } from '../../platform/tables';
import { requireOwnPhotos } from '../photos/store-photo';
import { lockOwnVenue, toVenue } from '../venues/edit-venue';
import { toLocationColumns } from '../venues/location';
import { changeOwnEvent, lockOwnEvent, readOwnEvent, requireSellerFor } from './own-event';

export const eventPublishedQueue: Queue<{ eventId: string }> = { name: 'event-published' };

function placeColumns(
  venue: Venue | undefined,
  own: Location,
): LocationColumns & Pick<Row<'events'>, 'venueName' | 'venueType'> {
  return {
    ...toLocationColumns(venue?.location ?? own),
    venueName: venue?.name ?? null,
    venueType: venue?.type ?? null,
  };
}

/** Only its owner holds events at a venue. */
async function lockVenueFor(
  trx: Trx,
  organizerId: string,
  venueId: string | null,
): Promise<Venue | undefined> {
  if (venueId === null) return undefined;
  const venue = await lockOwnVenue(trx, organizerId, venueId);
  if (!venue) throw refusal('INVALID_INPUT', { fields: { venueId: 'invalid' } });
  return venue;
}

function requirePublishable(
  ctx: Context,
  event: EventInput,
  venue: Venue | undefined,
  published?: OwnEvent,
): void {
  const [startsAt, endsAt] = [event.startsAt, event.endsAt].map((instant) =>
    ctx.clock.format(parseInstant(instant)),
  );
  const stored = {
    ...event,
    startsAt: startsAt ?? null,
    endsAt: endsAt ?? null,
    location: (venue ?? event).location,
  };
  refuseProblems('NOT_PUBLISHABLE', {
    ...eventPublishingProblems(stored, ctx.clock.now(), published),
    ...(venue && venue.status !== 'published' && { venueId: 'venue_not_published' }),
  });
}

export function saveEvent(
  ctx: Context,
  organizerId: string,
  { id, ...input }: EventInput & { id: string },
): Promise<OwnEvent> {
  return ctx.db.transaction().execute(async (trx) => {
    const { location, photos, capacity, startsAt, endsAt, ...plain } = input;
    const venue = await lockVenueFor(trx, organizerId, input.venueId);
    const columns = {
      ...plain,
      ...placeColumns(venue, location),
      photos: JSON.stringify(photos),
      startsAt: parseInstant(startsAt),
      endsAt: parseInstant(endsAt),
    };
    const created = await trx
      .insertInto('events')
      .values({ id, organizerId, ...columns, status: 'draft', createdAt: ctx.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (created) await trx.insertInto('eventStock').values({ eventId: id }).execute();

    const before = await lockOwnEvent(ctx, trx, organizerId, id);
    await requireOwnPhotos(trx, organizerId, photos);
    refuseProblems(
      'INVALID_INPUT',
      capacity !== null && capacity < before.sold + before.held ? { capacity: 'below_taken' } : {},
    );
    if (before.status === 'published') requirePublishable(ctx, input, venue, before);
    await trx
      .updateTable('events')
      .set({ ...columns, status: before.status })
      .where('id', '=', id)
      .execute();
    if (before.status === 'published' && input.venueId !== before.venueId)
      await ctx.jobs.enqueue(trx, eventPublishedQueue, { eventId: id });
    await trx.updateTable('eventStock').set({ capacity }).where('eventId', '=', id).execute();
    return readOwnEvent(ctx, trx, organizerId, id);
  });
}

export function publishEvent(ctx: Context, organizerId: string, id: string): Promise<OwnEvent> {
  return ctx.db.transaction().execute(async (trx) => {
    const { venueId } = await readOwnEvent(ctx, trx, organizerId, id);
    const venue = await lockVenueFor(trx, organizerId, venueId);
    const event = await lockOwnEvent(ctx, trx, organizerId, id);
    if (event.status === 'published') return event;
    // Another device changed the venue between the two locks.
    if (event.venueId !== venueId) throw refusal('NOT_PUBLISHABLE', { fields: { venueId: 'invalid' } });
    requirePublishable(ctx, event, venue);
    await requireSellerFor(trx, organizerId, event.ticketTypes);
    await trx
      .updateTable('events')
      .set((eb) => ({
        ...placeColumns(venue, event.location),
        status: 'published',
        publishedAt: eb.fn.coalesce('publishedAt', eb.val(ctx.clock.now())),
      }))
      .where('id', '=', id)
      .execute();
    await ctx.jobs.enqueue(trx, eventPublishedQueue, { eventId: id });
    return readOwnEvent(ctx, trx, organizerId, id);
  });
}

export function unpublishEvent(ctx: Context, organizerId: string, id: string): Promise<OwnEvent> {
  return changeOwnEvent(ctx, organizerId, id, (trx, event) => {
    if (event.hasOrders) throw refusal('HAS_ORDERS');
    return trx.updateTable('events').set({ status: 'draft' }).where('id', '=', id).execute();
  });
}

export function removeEvent(ctx: Context, organizerId: string, id: string): Promise<void> {
  return ctx.db.transaction().execute(async (trx) => {
    if ((await lockOwnEvent(ctx, trx, organizerId, id)).hasOrders) throw refusal('HAS_ORDERS');
    await trx.deleteFrom('events').where('id', '=', id).execute();
  });
}

/** Events still to come follow their venue; past ones keep the address where they took place. */
export function followVenue(ctx: Context, venueId: string): Promise<void> {
  return ctx.db.transaction().execute(async (trx) => {
    const venue = await trx
      .selectFrom('venues')
      .selectAll()
      .where('id', '=', venueId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!venue) return;
    await trx
      .updateTable('events')
      .set(placeColumns(toVenue(venue), toVenue(venue).location))
      .where('venueId', '=', venueId)
      .where((eb) =>
        eb('status', '=', 'draft').or(eb('status', '=', 'published').and('endsAt', '>', ctx.clock.now())),
      )
      .execute();
  });
}
