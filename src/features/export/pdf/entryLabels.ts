import type { LocalDate } from '@/domain/localDate';
import { memoize } from '@/domain/memoize';

import type { JournalLocale } from './journalLocale';

export interface EntryLabels extends Pick<JournalLocale, 'formatDetails' | 'formatList'> {
  notesHeading: string;
  formatRating(rating: number): string;
  formatPageCount(count: number): string;
  formatPage(page: number): string;
  formatStartDate(date: LocalDate): string;
  formatFinishDate(date: LocalDate): string;
}

/** Memoises the labels that book entries repeat, because `t` costs more than the rest of an entry. */
export function createEntryLabels({
  t,
  formatDate,
  formatDetails,
  formatList,
}: JournalLocale): EntryLabels {
  return {
    formatDetails,
    formatList,
    notesHeading: t('journal.notes'),
    formatRating: memoize((rating: number) => t('rating.value', { rating })),
    formatPageCount: memoize((count: number) => t('common.pageCount', { count })),
    formatPage: memoize((page: number) => t('journal.page', { page })),
    formatStartDate: memoize((date: LocalDate) => t('journal.started', { date: formatDate(date) })),
    formatFinishDate: memoize((date: LocalDate) =>
      t('journal.finished', { date: formatDate(date) }),
    ),
  };
}
