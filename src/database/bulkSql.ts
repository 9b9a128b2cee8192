import { sql, type Insertable, type RawBuilder } from 'kysely';

import type { SqlValue } from '@/services/storage';

import type { DatabaseTransaction, Schema } from './schema';

type AnyRow = Record<string, unknown>;

/** Returns a subquery over `values` for the `in` operator. Binds one parameter for any length. */
export function selectValues<T extends SqlValue>(values: readonly T[]): RawBuilder<T> {
  return sql<T>`(select value from json_each(${JSON.stringify(values)}))`;
}

/**
 * Inserts `rows`, which must all have the same columns. Their values are bound as one JSON
 * parameter, so the cost of building and binding the statement is independent of the row count.
 */
export async function insertRows<Table extends keyof Schema>(
  transaction: DatabaseTransaction,
  table: Table,
  rows: Insertable<Schema[Table]>[],
): Promise<void> {
  const [firstRow] = rows;
  if (firstRow === undefined) return;

  // No column has a default value, so a column that is null in every row can be omitted.
  const columns = Object.keys(firstRow).filter((column) =>
    rows.some((row: AnyRow) => row[column] !== null),
  );
  const valueLists = rows.map((row: AnyRow) => columns.map((column) => row[column]));
  const selections = columns.map((_column, index) => `value ->> ${index}`);
  await sql`
    insert into ${sql.id(table)} (${sql.join(columns.map((column) => sql.id(column)))})
    select ${sql.raw(selections.join())} from jsonb_each(${JSON.stringify(valueLists)})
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
