import type { BookFields, BookStatus } from './book';
import type { LocalDate } from './localDate';

export type StatusFields = Pick<
  BookFields,
  'status' | 'currentPage' | 'pageCount' | 'startedAt' | 'finishedAt' | 'dnfAt'
>;

/** Returns `book` with `status` and the dates and page that follow from it. */
export function applyStatusChange<T extends StatusFields>(
  book: T,
  status: BookStatus,
  today: LocalDate,
): T {
  if (book.status === status) return book;

  const changedBook = { ...book, status, finishedAt: null, dnfAt: null };
  switch (status) {
    case 'want':
      return {
        ...changedBook,
        startedAt: null,
        currentPage: book.status === 'finished' ? 0 : book.currentPage,
      };
    case 'reading':
      return { ...changedBook, startedAt: book.startedAt ?? today };
    case 'finished':
      return { ...changedBook, finishedAt: today, currentPage: book.pageCount ?? book.currentPage };
    case 'dnf':
      return { ...changedBook, dnfAt: today };
  }
}

/** Returns whether changing `book` to `status` would clear a stored date. */
export function wouldClearDates(book: StatusFields, status: BookStatus): boolean {
  if (book.status === status) return false;
  const hasEndDate = book.finishedAt !== null || book.dnfAt !== null;
  return hasEndDate || (status === 'want' && book.startedAt !== null);
}

/** Returns `book` at page 0 of a new read that starts on `today`. */
export function applyReread<T extends StatusFields>(book: T, today: LocalDate): T {
  return { ...applyStatusChange(book, 'reading', today), startedAt: today, currentPage: 0 };
}
