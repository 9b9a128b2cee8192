import { useTranslation } from 'react-i18next';

import type { Book } from '@/domain/book';
import { getProgressPercent } from '@/domain/bookProgress';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useToday } from '@/stores/useClockValue';

/** Returns the progress and the dates of the unfinished `book` as one line, which can be empty. */
export function useProgressCaption(book: Book): string {
  const { t } = useTranslation();
  const { formatDetails, formatPercent, formatShortDate } = useLocalization();
  const today = useToday();
  const percent = getProgressPercent(book);
  const pageText = book.currentPage > 0 ? t('pageInput.page', { page: book.currentPage }) : null;

  return formatDetails([
    percent === null ? pageText : formatPercent(percent),
    book.startedAt && t('bookDetail.startedOn', { date: formatShortDate(book.startedAt, today) }),
    book.dnfAt && t('bookDetail.stoppedOn', { date: formatShortDate(book.dnfAt, today) }),
  ]);
}
