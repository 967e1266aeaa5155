import type { Bounds, MapContent, MapMarker, SearchFilters } from '@wine/contract';
import { sql } from 'kysely';
import type { Context } from '../../platform/context';
import { withinBounds } from '../places/near';
import { toConditions } from './conditions';

const MOST_CELLS_ACROSS = 12;

/** Cells are a power of two in degrees, fixed to the globe, so that clusters stay put while the map pans. */
function cellSize({ south, west, north, east }: Bounds): number {
  return (
    2 **
    Math.ceil(Math.log2(Math.max(Math.abs(north - south), Math.abs(east - west), 0.0001) / MOST_CELLS_ACROSS))
  );
}

/** Two cells' markers can sit side by side at their border, where one would hide the other. */
function mergeNeighbours(markers: MapMarker[], { south, west, north, east }: Bounds): MapMarker[] {
  // A pin takes about a ninth of a phone's width.
  const reach = Math.min(north - south, east - west) / 9;
  const kept: MapMarker[] = [];
  for (const marker of markers.toSorted((a, b) => b.events - a.events || a.lat - b.lat)) {
    const near = kept.find(({ lat, lng }) => Math.hypot(lat - marker.lat, lng - marker.lng) < reach);
    if (!near) {
      kept.push(marker);
      continue;
    }
    near.events += marker.events;
    near.venues += marker.venues;
    near.name = null;
    for (const side of ['south', 'west'] as const)
      near.bounds[side] = Math.min(near.bounds[side], marker.bounds[side]);
    for (const side of ['north', 'east'] as const)
      near.bounds[side] = Math.max(near.bounds[side], marker.bounds[side]);
  }
  return kept;
}

/** A name takes about a quarter of a phone's width. */
function withoutOverlaps(labels: MapContent['labels'], { west, east }: Bounds): MapContent['labels'] {
  const room = (east - west) / 4;
  const kept: MapContent['labels'] = [];
  for (const label of labels) {
    if (
      kept.every(({ lat, lng }) => Math.abs(lng - label.lng) > room || Math.abs(lat - label.lat) > room / 6)
    )
      kept.push(label);
  }
  return kept;
}

export async function readMapContent(
  ctx: Context,
  filters: SearchFilters & { bounds: Bounds },
): Promise<MapContent> {
  const conditions = await toConditions(ctx, filters);
  const cell = cellSize(filters.bounds);
  const markers = sql<MapMarker>`
    select avg(lat) as lat, avg(lng) as lng, sum(is_event) as events, count(*) - sum(is_event) as venues,
      case when count(*) = 1 then min(name collate "C") end as name,
      json_build_object('south', min(lat), 'west', min(lng), 'north', max(lat), 'east', max(lng)) as bounds
    from (
      select lat, lng, title as name, 1 as is_event from events where ${conditions.events}
      union all select lat, lng, name, 0 from venues where ${conditions.venues}
    ) as listing
    group by floor(lat / ${cell}), floor(lng / ${cell})`;
  // One name for each block of four cells: zones when close up, else cities.
  const labels = sql<MapContent['labels'][number]>`
    select distinct on (floor(lat / ${sql.lit(cell * 2)}), floor(lng / ${sql.lit(cell * 2)})) name, lat, lng from places
    where kind <> 'street' and ${withinBounds(filters.bounds)} and ${cell < 0.1 ? sql`true` : sql`kind = 'city'`} and prominence >= ${Number(cell > 1)}
    order by floor(lat / ${sql.lit(cell * 2)}), floor(lng / ${sql.lit(cell * 2)}), kind desc, prominence desc, id`;
  const [found, named] = await Promise.all([markers.execute(ctx.db), labels.execute(ctx.db)]);
  return {
    markers: mergeNeighbours(found.rows, filters.bounds),
    labels: withoutOverlaps(named.rows, filters.bounds),
  };
}
