import type { SearchFilters } from '@wine/contract';
import { type RawBuilder, sql } from 'kysely';
import type { Context } from '../../platform/context';
import { withinBounds } from '../places/near';
import { toTextQuery } from './text-query';

type Condition = RawBuilder<boolean>;

const allOf = (conditions: unknown[]): Condition => sql`${sql.join(conditions.filter(Boolean), sql` and `)}`;
const isOneOf = (column: string, values: string[] = []): Condition | false =>
  values.length > 0 && sql`${sql.ref(column)} = any(${values}::text[])`;

/** The one reading of the filters, for lists and for the map. */
export async function toConditions(
  ctx: Context,
  filters: SearchFilters,
): Promise<{ events: Condition; venues: Condition }> {
  const { eventTypes, venueTypes, city, zone, from, to, bounds } = filters;
  const textQuery = await toTextQuery(ctx.db, filters.q);
  const shared = [
    sql`status = 'published'`,
    textQuery && sql`search @@ to_tsquery('simple', ${textQuery})`,
    city && sql`city_key = fold(${city})`,
    zone && sql`zone_key = fold(${zone})`,
    bounds && withinBounds(bounds),
  ];
  const localTime = (day: string, after: string): RawBuilder<Date> =>
    sql`((${day}::date + ${after}::interval) at time zone ${ctx.config.timeZone})`;
  const isAboutEvents = Boolean(eventTypes?.length || from || to);
  return {
    events: allOf([
      ...shared,
      sql`ends_at > ${ctx.clock.now()}`,
      isOneOf('type', eventTypes),
      isOneOf('venueType', venueTypes),
      // A night that runs into the small hours belongs to the day on which it began.
      from && sql`(starts_at >= ${localTime(from, '0')} or ends_at > ${localTime(from, '6 hours')})`,
      to && sql`starts_at < ${localTime(to, '1 day')}`,
    ]),
    venues:
      isAboutEvents && !venueTypes?.length ? sql`false` : allOf([...shared, isOneOf('type', venueTypes)]),
  };
}
