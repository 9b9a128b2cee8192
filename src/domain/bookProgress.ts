import type { BookFields } from './book';

/**
 * Returns the whole percentage read, or null without a `pageCount`.
 * Rounds down, so that only the last page gives 100.
 */
export function getProgressPercent(
  book: Pick<BookFields, 'currentPage' | 'pageCount'>,
): number | null {
  if (book.pageCount === null) return null;
  return Math.floor((book.currentPage * 100) / book.pageCount);
}
