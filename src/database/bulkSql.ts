import { sql, type Insertable, type RawBuilder } from 'kysely';

import type { SqlValue } from '@/services/storage';

import type { DatabaseTransaction, Schema } from './schema';

/** Returns a subquery over `values` for the `in` operator. Binds one parameter for any length. */
export function selectValues<T extends SqlValue>(values: readonly T[]): RawBuilder<T> {
  return sql<T>`(select value from json_each(${JSON.stringify(values)}))`;
}

/**
 * Inserts `rows`, which must all have the same columns. They are bound as one JSON parameter, so
 * the cost of building the statement is independent of the row count.
 */
export async function insertRows<Table extends keyof Schema>(
  transaction: DatabaseTransaction,
  table: Table,
  rows: Insertable<Schema[Table]>[],
): Promise<void> {
  const [firstRow] = rows;
  if (firstRow === undefined) return;

  const columns = Object.keys(firstRow);
  await sql`
    insert into ${sql.id(table)} (${sql.join(columns.map((column) => sql.id(column)))})
    select ${sql.join(columns.map((column) => sql`value ->> ${column}`))}
    from jsonb_each(${JSON.stringify(rows)})
  `.execute(transaction);
}

/** Returns the first unused `rowId` of `table`. */
export async function getNextRowId(
  transaction: DatabaseTransaction,
  table: 'books' | 'quotes' | 'diaryEntries',
): Promise<number> {
  const { lastRowId } = await transaction
    .selectFrom(table)
    .select(sql<number | null>`max(rowId)`.as('lastRowId'))
    .executeTakeFirstOrThrow();
  return (lastRowId ?? 0) + 1;
}
