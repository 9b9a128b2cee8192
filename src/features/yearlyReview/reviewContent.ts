import type { TFunction } from 'i18next';

import type { ReviewBook, YearlyReview } from '@/domain/stats';

export interface ReviewHighlight {
  label: string;
  book: ReviewBook;
  /** The page count or rating as text. */
  detail: string;
  rating?: number;
}

/** Returns the longest and the top-rated book, where the year has them. */
export function listHighlights(
  { longestBook, topRatedBook }: YearlyReview,
  t: TFunction,
): ReviewHighlight[] {
  return [
    longestBook && {
      label: t('yearlyReview.longest'),
      book: longestBook,
      detail: t('common.pageCount', { count: longestBook.pageCount }),
    },
    topRatedBook && {
      label: t('yearlyReview.topRated'),
      book: topRatedBook,
      detail: t('rating.value', { rating: topRatedBook.rating }),
      rating: topRatedBook.rating,
    },
  ].filter((highlight) => highlight !== null);
}

/** Omits zero totals: an imported year has no sessions, and "0 hours" would misstate it. */
export function listTotals(review: YearlyReview, t: TFunction): { count: number; unit: string }[] {
  const { finishedCount, totalPageCount } = review;
  const hourCount = Math.round(review.totalMinutes / 60);
  return [
    { count: finishedCount, unit: t('yearlyReview.books', { count: finishedCount }) },
    { count: totalPageCount, unit: t('yearlyReview.pages', { count: totalPageCount }) },
    { count: hourCount, unit: t('yearlyReview.hours', { count: hourCount }) },
  ].filter(({ count }) => count > 0);
}
