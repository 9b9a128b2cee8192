import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';

import { listFinishedBooks } from '@/database/stats/bookStats';
import { getYearStats, type YearStats } from '@/database/stats/yearStats';
import type { CoverFields } from '@/domain/book';
import { getYearRange, type LocalDate } from '@/domain/localDate';
import { getReviewYear } from '@/domain/stats';
import { useDatabaseQuery } from '@/queries/useDatabaseQuery';

const PREVIEW_COVER_COUNT = 3;

export interface ReviewPreview {
  year: number;
  books: CoverFields[];
}

export interface StatsQueryData {
  stats: YearStats;
  reviewPreview: ReviewPreview;
}

/** Keeps the previous year's result on the screen while `year` loads. */
export function useStatsQuery(year: number, today: LocalDate): UseQueryResult<StatsQueryData> {
  const reviewYear = getReviewYear(year, today);
  return useDatabaseQuery<StatsQueryData>(
    ['stats', year, today],
    async (database) => ({
      stats: await getYearStats(database, year, today),
      reviewPreview: {
        year: reviewYear,
        books: await listFinishedBooks(database, getYearRange(reviewYear), PREVIEW_COVER_COUNT),
      },
    }),
    { placeholderData: keepPreviousData },
  );
}
