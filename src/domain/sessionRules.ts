import type { Book } from './book';
import { applyStatusChange } from './bookStatus';
import type { Session } from './session';

/** Returns `book` after `session`: Want to read becomes Reading, and `currentPage` never decreases. */
export function applySession(book: Book, session: Pick<Session, 'endPage' | 'localDate'>): Book {
  if (book.pageCount !== null && session.endPage > book.pageCount) {
    throw new RangeError(`endPage ${session.endPage} exceeds pageCount ${book.pageCount}`);
  }
  const startedBook =
    book.status === 'want' ? applyStatusChange(book, 'reading', session.localDate) : book;
  return { ...startedBook, currentPage: Math.max(book.currentPage, session.endPage) };
}

/** Returns whether a session that ends at `endPage` asks "Mark as finished?". */
export function shouldOfferFinish(
  book: Pick<Book, 'status' | 'pageCount'>,
  endPage: number,
): boolean {
  return book.status !== 'finished' && endPage === book.pageCount;
}
