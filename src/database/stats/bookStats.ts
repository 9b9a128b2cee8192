import { sql, type NotNull } from 'kysely';

import { getYearRange, type DateRange } from '@/domain/localDate';
import {
  getFinishRate,
  MONTHS_PER_YEAR,
  TOP_GENRE_COUNT,
  type BookStats,
  type FinishedBook,
  type FinishedTotals,
  type GenreCount,
} from '@/domain/stats';

import { parseStringArray } from '../bookRows';
import type { Database } from '../schema';

import { isInRange, selectFinishedReads } from './statsSql';

export function getFinishedTotals(database: Database, range: DateRange): Promise<FinishedTotals> {
  return selectFinishedReads(database, range)
    .select(({ fn, lit }) => [
      fn.countAll<number>().as('finishedCount'),
      fn.coalesce(fn.sum<number | null>('pageCount'), lit(0)).as('totalPageCount'),
      fn.avg<number | null>('pageCount').as('averagePageCount'),
      fn.avg<number | null>('rating').as('averageRating'),
    ])
    .executeTakeFirstOrThrow();
}

async function getMonthlyCounts(database: Database, range: DateRange): Promise<number[]> {
  const rows = await database
    .selectFrom('finishedReads')
    .select(({ fn }) => [
      sql<number>`cast(substr(finishedAt, 6, 2) as integer) - 1`.as('monthIndex'),
      fn.countAll<number>().as('bookCount'),
    ])
    .where(isInRange('finishedReads.finishedAt', range))
    .groupBy('monthIndex')
    .execute();
  return Array.from(
    { length: MONTHS_PER_YEAR },
    (_, monthIndex) => rows.find((row) => row.monthIndex === monthIndex)?.bookCount ?? 0,
  );
}

function listTopGenres(database: Database, range: DateRange): Promise<GenreCount[]> {
  return selectFinishedReads(database, range)
    .crossJoin(sql<{ value: string }>`json_each(books.genres)`.as('bookGenres'))
    .select(({ fn }) => ['bookGenres.value as genre', fn.countAll<number>().as('bookCount')])
    .groupBy('genre')
    .orderBy('bookCount', 'desc')
    .orderBy('genre')
    .limit(TOP_GENRE_COUNT)
    .execute();
}

async function countDnfBooks(database: Database, range: DateRange): Promise<number> {
  const { bookCount } = await database
    .selectFrom('books')
    .select(({ fn }) => fn.countAll<number>().as('bookCount'))
    .where('status', '=', sql.lit('dnf'))
    .where(isInRange('books.dnfAt', range))
    .executeTakeFirstOrThrow();
  return bookCount;
}

async function countUndatedBooks(database: Database): Promise<number> {
  const finishedIds = database
    .selectFrom('finishedReads')
    .select('bookId')
    .where('finishedAt', 'is', null);
  const dnfIds = database
    .selectFrom('books')
    .select('id as bookId')
    .where('status', '=', sql.lit('dnf'))
    .where('dnfAt', 'is', null);
  const { bookCount } = await database
    .selectFrom(finishedIds.union(dnfIds).as('undatedBooks'))
    .select(({ fn }) => fn.countAll<number>().as('bookCount'))
    .executeTakeFirstOrThrow();
  return bookCount;
}

export async function getBookStats(database: Database, year: number): Promise<BookStats> {
  const range = getYearRange(year);
  const totals = await getFinishedTotals(database, range);
  return {
    ...totals,
    monthlyCounts: await getMonthlyCounts(database, range),
    topGenres: await listTopGenres(database, range),
    finishRate: getFinishRate(totals.finishedCount, await countDnfBooks(database, range)),
    undatedBookCount: await countUndatedBooks(database),
  };
}

/** Returns the first `limit` reads that were finished in `range`, in date order. */
export async function listFinishedBooks(
  database: Database,
  range: DateRange,
  limit: number,
): Promise<FinishedBook[]> {
  const rows = await selectFinishedReads(database, range)
    .select(['id', 'title', 'authors', 'coverPath', 'finishedReads.finishedAt'])
    .$narrowType<{ finishedAt: NotNull }>()
    .orderBy('finishedReads.finishedAt')
    .orderBy('titleSortKey')
    .limit(limit)
    .execute();
  return rows.map((row) => ({ ...row, authors: parseStringArray(row.authors) }));
}
