import type { Location, VenueDetail } from '@wine/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { notFound } from '../../platform/errors';
import type { LocationColumns } from '../../platform/tables';
import { toLocation } from '../venues/location';

export const venueCardColumns = [
  'venues.id',
  'venues.name',
  'venues.type',
  'venues.hours',
  'venues.address',
  'venues.city',
  'venues.zone',
  'venues.lat',
  'venues.lng',
  sql<string>`venues.photos ->> 0`.as('coverPhoto'),
] as const;

export function toVenueCard<Row extends LocationColumns>(row: Row): Row & { location: Location } {
  return { ...row, location: toLocation(row) };
}

export function readVenueDetail(ctx: Context, id: string): Promise<VenueDetail> {
  return ctx.db
    .selectFrom('venues')
    .select(venueCardColumns)
    .select(['description', 'photos'])
    .where('id', '=', id)
    .where('status', '=', 'published')
    .executeTakeFirstOrThrow(notFound)
    .then(toVenueCard);
}
