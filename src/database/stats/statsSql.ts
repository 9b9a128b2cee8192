import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';

import type { DateRange } from '@/domain/localDate';

import type { Database, Schema } from '../schema';

type DateColumn = 'finishedReads.finishedAt' | 'books.dnfAt' | 'sessions.localDate';

export function isInRange(
  column: DateColumn,
  { firstDate, lastDate }: DateRange,
): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} between ${firstDate} and ${lastDate}`;
}

/** Starts a query with one row per read that was finished in `range`, joined with its book. */
export function selectFinishedReads(
  database: Database,
  range: DateRange,
): SelectQueryBuilder<Schema, 'finishedReads' | 'books', object> {
  return database
    .selectFrom('finishedReads')
    .innerJoin('books', 'books.id', 'finishedReads.bookId')
    .where(isInRange('finishedReads.finishedAt', range));
}
