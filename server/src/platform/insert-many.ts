import { type AnyColumn, type InsertQueryBuilder, type InsertResult, sql } from 'kysely';
import type { Db } from './db';
import type { Row, Tables } from './tables';

/** Sends any number of rows as one JSON parameter: a statement's own parameters are limited, and slow to build. */
export function insertMany<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: Partial<Row<Table>>[],
): InsertQueryBuilder<Tables, Table, InsertResult> {
  const columns = Object.keys(rows[0] ?? {}) as AnyColumn<Tables, Table>[];
  const values = rows.map((row) => columns.map((column) => (row as Record<string, unknown>)[column]));
  const record = sql.join(
    columns.map((column, index) => sql`${sql.lit(toSnakeCase(column))}, item -> ${sql.lit(index)}`),
  );
  return db
    .insertInto(table)
    .columns(columns)
    .expression(sql`
      select ${sql.join(columns.map((column) => sql.ref(column)))}
      from jsonb_array_elements(${JSON.stringify(values)}::jsonb) as item,
        jsonb_populate_record(null::${sql.table(table)}, jsonb_build_object(${record}))`);
}

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}
