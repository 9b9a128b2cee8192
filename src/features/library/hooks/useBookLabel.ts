import { useTranslation } from 'react-i18next';

import type { LibraryBook } from '@/domain/library';
import { useLocalization } from '@/i18n/LocalizationProvider';

import { getVisibleProgress } from '../visibleProgress';

/** Returns the sentence that a screen reader speaks for `book`. It starts with the title. */
export function useBookLabel(book: LibraryBook): string {
  const { t } = useTranslation();
  const { formatList } = useLocalization();
  const progress = getVisibleProgress(book);

  const parts = [book.title, ...book.authors, t(`status.${book.status}`)];
  if (progress) parts.push(t('common.pageOfTotal', { page: progress.page, total: progress.total }));
  if (book.rating !== null) parts.push(t('rating.value', { rating: book.rating }));
  return formatList(parts);
}
