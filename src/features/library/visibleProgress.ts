import { getProgressPercent } from '@/domain/bookProgress';
import type { LibraryBook } from '@/domain/library';

export interface VisibleProgress {
  page: number;
  total: number;
  percent: number;
}

/** Returns the progress of a Reading or DNF book with a `pageCount`, and null for any other book. */
export function getVisibleProgress(book: LibraryBook): VisibleProgress | null {
  const isPartlyRead = book.status === 'reading' || book.status === 'dnf';
  const percent = getProgressPercent(book);
  if (!isPartlyRead || book.pageCount === null || percent === null) return null;
  return { page: book.currentPage, total: book.pageCount, percent };
}
