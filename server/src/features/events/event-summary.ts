import type { Location } from '@wine/contract';
import { sql } from 'kysely';
import type { Clock } from '../../platform/clock';
import type { LocationColumns } from '../../platform/tables';
import { toLocation } from '../venues/location';

/** What cards, tickets and mail all show of an event. A published one always has dates and a photo. */
export const summaryColumns = [
  'events.title',
  'events.address',
  'events.city',
  'events.zone',
  'events.lat',
  'events.lng',
  sql<Date>`events.starts_at`.as('startsAt'),
  sql<Date>`events.ends_at`.as('endsAt'),
  sql<string>`events.photos ->> 0`.as('coverPhoto'),
] as const;

export interface SummaryRow extends LocationColumns {
  title: string;
  startsAt: Date;
  endsAt: Date;
  coverPhoto: string;
}

interface Summary {
  title: string;
  startsAt: string;
  endsAt: string;
  location: Location;
  coverPhoto: string;
}

export function toSummary(clock: Clock, row: SummaryRow): Summary {
  const { title, coverPhoto } = row;
  return {
    title,
    coverPhoto,
    startsAt: clock.format(row.startsAt),
    endsAt: clock.format(row.endsAt),
    location: toLocation(row),
  };
}
