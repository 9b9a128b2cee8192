import type { Book, BookFields } from './book';
import { applyStatusChange } from './bookStatus';
import type { LocalDate } from './localDate';

type ProgressFields = Pick<BookFields, 'currentPage' | 'pageCount'>;

/**
 * Returns the whole percentage read, or null without a `pageCount`.
 * Rounds down, so that only the last page gives 100.
 */
export function getProgressPercent(book: ProgressFields): number | null {
  if (book.pageCount === null) return null;
  return Math.floor((book.currentPage * 100) / book.pageCount);
}

/** Returns whether `book` is an audiobook without pages, whose sessions have only minutes. */
export function isTrackedByTime(book: Pick<BookFields, 'format' | 'pageCount'>): boolean {
  return book.format === 'audio' && book.pageCount === null;
}

export function exceedsPageCount(book: Pick<BookFields, 'pageCount'>, page: number): boolean {
  return book.pageCount !== null && page > book.pageCount;
}

/** Returns `book` with `correctedPageCount`, if any. A finished book stays on its last page. */
export function applyPageCount(book: Book, correctedPageCount: number | null): Book {
  if (correctedPageCount === null) return book;
  const currentPage = book.status === 'finished' ? correctedPageCount : book.currentPage;
  return { ...book, pageCount: correctedPageCount, currentPage };
}

/** Returns `book` at `page`, clamped to its pages. Advancing a Want to read book sets Reading. */
export function applyCurrentPage(book: Book, page: number, today: LocalDate): Book {
  const currentPage = Math.min(Math.max(page, 0), book.pageCount ?? Infinity);
  const hasStarted = book.status === 'want' && currentPage > book.currentPage;
  return { ...(hasStarted ? applyStatusChange(book, 'reading', today) : book), currentPage };
}

const ESTIMATE_STEP_MINUTES = 5;

/** Returns the minutes left, rounded up to 5, or null if there is nothing to estimate. */
export function estimateRemainingMinutes(
  { currentPage, pageCount }: ProgressFields,
  minutesPerPage: number | null,
): number | null {
  if (pageCount === null || minutesPerPage === null || currentPage === pageCount) return null;
  const minutes = (pageCount - currentPage) * minutesPerPage;
  return Math.ceil(minutes / ESTIMATE_STEP_MINUTES) * ESTIMATE_STEP_MINUTES;
}
