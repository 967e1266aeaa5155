import type { Bounds, Position } from '@wine/contract';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../../platform/db';
import { distanceToPath, type Path } from './geometry';

export function withinBounds({ south, west, north, east }: Bounds): RawBuilder<boolean> {
  return sql`point(lng, lat) <@ box(point(${west}, ${south}), point(${east}, ${north}))`;
}

function nearest({ lat, lng }: Position, degrees: number): RawBuilder<unknown> {
  return sql`${withinBounds({ south: lat - degrees, west: lng - degrees, north: lat + degrees, east: lng + degrees })}
    order by point(lng, lat) <-> point(${lng}, ${lat})`;
}

/** From the nearest imported block if there is one. A centroid is often the wrong zone, so this is only a suggestion. */
export async function guessArea(db: Db, position: Position): Promise<{ city: string; zone: string }> {
  const { rows: blocks } = await sql<{ city: string; zone: string; path: Path }>`
    select (select city from places where id = street_id), zone, path from blocks where zone <> '' and ${nearest(position, 0.003)} limit 8`.execute(
    db,
  );
  const [block] = blocks.sort((a, b) => distanceToPath(position, a.path) - distanceToPath(position, b.path));
  if (block) return { city: block.city, zone: block.zone };
  const { rows } = await sql<{ city: string; zone: string }>`
    (select city, name as zone from places where kind <> 'street' and kind = 'zone' and ${nearest(position, 0.025)} limit 1)
    union all (select city, '' from places where kind <> 'street' and kind = 'city' and ${nearest(position, 0.5)} limit 1)
    order by zone desc`.execute(db);
  return rows[0] ?? { city: '', zone: '' };
}
