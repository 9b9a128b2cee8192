import { sql, type NotNull } from 'kysely';

import { getYearRange } from '@/domain/localDate';
import type { YearlyReview } from '@/domain/stats';

import type { Database } from '../schema';

import { getFinishedTotals } from './bookStats';
import { sumSessionMinutes } from './sessionStats';
import { selectFinishedReads } from './statsSql';

/** Books of equal length or rating are ordered by most recent finish, then by title. */
const TIE_BREAKER = sql`max(finishedReads.finishedAt) desc, titleSortKey, id`;

export async function getYearlyReview(
  database: Database,
  year: number,
  maxCoverCount: number,
): Promise<YearlyReview> {
  const range = getYearRange(year);
  const distinctBooks = selectFinishedReads(database, range)
    .select(['id', 'title', 'coverPath'])
    .groupBy('bookId');

  const { finishedCount, totalPageCount } = await getFinishedTotals(database, range);
  const { distinctBookCount } = await selectFinishedReads(database, range)
    .select(({ fn }) => fn.count<number>('bookId').distinct().as('distinctBookCount'))
    .executeTakeFirstOrThrow();
  const longestBook = await distinctBooks
    .select('pageCount')
    .where('pageCount', 'is not', null)
    .$narrowType<{ pageCount: NotNull }>()
    .orderBy('pageCount', 'desc')
    .orderBy(TIE_BREAKER)
    .limit(1)
    .executeTakeFirst();
  const booksByRating = distinctBooks.orderBy('rating', 'desc').orderBy(TIE_BREAKER);
  const topRatedBook = await booksByRating
    .select('rating')
    .where('rating', 'is not', null)
    .$narrowType<{ rating: NotNull }>()
    .limit(1)
    .executeTakeFirst();

  return {
    year,
    finishedCount,
    totalPageCount,
    totalMinutes: await sumSessionMinutes(database, range),
    longestBook: longestBook ?? null,
    topRatedBook: topRatedBook ?? null,
    collageBooks: await booksByRating.limit(maxCoverCount).execute(),
    distinctBookCount,
  };
}
