import { type AnyColumn, type InsertQueryBuilder, type InsertResult, sql } from 'kysely';
import type { Db } from './db';
import type { Row, Tables } from './tables';

/**
 * Sends any number of rows as one JSON parameter: a statement's own parameters are limited, and slow to build.
 * Columns are named by the first row's keys, which come from our code and never from a request.
 */
export function insertMany<Table extends keyof Tables>(
  db: Db,
  table: Table,
  rows: Partial<Row<Table>>[],
): InsertQueryBuilder<Tables, Table, InsertResult> {
  const keys = Object.keys(rows[0] ?? {});
  const columns = keys.map((key) => key.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`));
  const record = columns.map((column, index) => `'${column}', item -> '${keys[index]}'`);
  return db
    .insertInto(table)
    .columns(keys as AnyColumn<Tables, Table>[])
    .expression(sql`
      select ${sql.raw(columns.map((column) => `given.${column}`).join())}
      from jsonb_array_elements(${JSON.stringify(rows)}::jsonb) as item,
        jsonb_populate_record(null::${sql.table(table)}, jsonb_build_object(${sql.raw(record.join())})) as given`);
}
