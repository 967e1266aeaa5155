import { isDeepStrictEqual } from 'node:util';
import { type Venue, type VenueInput, venuePublishingProblems } from '@wine/contract';
import type { Context } from '../../platform/context';
import type { Trx } from '../../platform/db';
import { notFound, refusal, refuseProblems } from '../../platform/errors';
import type { Queue } from '../../platform/jobs';
import type { Row } from '../../platform/tables';
import { requireOwnPhotos } from '../photos/store-photo';
import { toLocation, toLocationColumns } from './location';

export const venueChangedQueue: Queue<{ venueId: string }> = { name: 'venue-changed' };

export function toVenue(row: Row<'venues'>): Venue {
  return { ...row, location: toLocation(row) };
}

/** Whoever needs both locks a venue before its events. */
export async function lockOwnVenue(trx: Trx, ownerId: string, id: string): Promise<Venue | undefined> {
  const row = await trx
    .selectFrom('venues')
    .selectAll()
    .where('id', '=', id)
    .where('ownerId', '=', ownerId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  return row && toVenue(row);
}

export function saveVenue(
  ctx: Context,
  ownerId: string,
  { id, ...input }: VenueInput & { id: string },
): Promise<Venue> {
  const { location, hours, photos, ...plain } = input;
  const columns = {
    ...plain,
    ...toLocationColumns(location),
    hours: JSON.stringify(hours),
    photos: JSON.stringify(photos),
  };
  return ctx.db.transaction().execute(async (trx) => {
    await trx
      .insertInto('venues')
      .values({ id, ownerId, ...columns, status: 'draft', createdAt: ctx.clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const before = await lockOwnVenue(trx, ownerId, id);
    if (!before) throw notFound();
    await requireOwnPhotos(trx, ownerId, photos);
    if (before.status !== 'draft') refuseProblems('NOT_PUBLISHABLE', venuePublishingProblems(input));
    await trx.updateTable('venues').set(columns).where('id', '=', id).execute();
    if (!isDeepStrictEqual([before.name, before.type, before.location], [input.name, input.type, location]))
      await ctx.jobs.enqueue(trx, venueChangedQueue, { venueId: id });
    return { ...before, ...input };
  });
}

export function setVenueStatus(
  ctx: Context,
  ownerId: string,
  id: string,
  status: 'draft' | 'published',
): Promise<Venue> {
  return ctx.db.transaction().execute(async (trx) => {
    const venue = await lockOwnVenue(trx, ownerId, id);
    if (!venue) throw notFound();
    if (status === 'published') refuseProblems('NOT_PUBLISHABLE', venuePublishingProblems(venue));
    else if (
      await trx
        .selectFrom('events')
        .select('id')
        .where('venueId', '=', id)
        .where('status', '<>', 'draft')
        .limit(1)
        .executeTakeFirst()
    ) {
      throw refusal('VENUE_IN_USE');
    }
    await trx.updateTable('venues').set({ status }).where('id', '=', id).execute();
    return { ...venue, status };
  });
}

export function removeVenue(ctx: Context, ownerId: string, id: string): Promise<void> {
  return ctx.db.transaction().execute(async (trx) => {
    if (!(await lockOwnVenue(trx, ownerId, id))) throw notFound();
    if (await trx.selectFrom('events').select('id').where('venueId', '=', id).limit(1).executeTakeFirst())
      throw refusal('VENUE_IN_USE');
    await trx.deleteFrom('venues').where('id', '=', id).execute();
  });
}
