import { Id } from '@wine/contract';
import { type Expression, type SelectQueryBuilder, sql } from 'kysely';
import * as v from 'valibot';
import { refusal } from './errors';

const Cursor = v.pipe(
  v.string(),
  v.regex(/^-?\d{1,14}_/),
  v.transform((cursor) => cursor.split('_')),
  v.tuple([v.pipe(v.string(), v.toNumber(), v.minValue(-1e13), v.toDate()), Id]),
);

interface Paging {
  cursor?: string;
  limit: number;
  /** A moment that is never null; ids break its ties. */
  by: Expression<Date>;
  id: Expression<string>;
  direction: 'asc' | 'desc';
}

/** Pages by position, not by offset: later pages cost the same, and new rows shift nothing. */
export async function fetchPage<Tables, From extends keyof Tables, Row extends { id: string }>(
  query: SelectQueryBuilder<Tables, From, Row>,
  { cursor, limit, by, id, direction }: Paging,
): Promise<{ rows: Row[]; nextCursor: string | null }> {
  let ordered = query.select(sql<Date>`${by}`.as('pagedAt')).orderBy(by, direction).orderBy(id, direction);
  if (cursor) {
    const after = v.safeParse(Cursor, cursor);
    if (!after.success) throw refusal('INVALID_INPUT', { fields: { cursor: 'invalid' } });
    ordered = ordered.where(
      sql`(${by}, ${id})`,
      direction === 'asc' ? '>' : '<',
      sql`(${sql.join(after.output)})`,
    );
  }
  const rows = (await ordered.limit(limit + 1).execute()) as unknown as (Row & { pagedAt: Date })[];
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return { rows: rows.slice(0, limit), nextCursor: last ? `${last.pagedAt.getTime()}_${last.id}` : null };
}
