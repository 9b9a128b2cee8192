import type { Book } from '@/domain/book';
import { applyCurrentPage, applyPageCount } from '@/domain/bookProgress';
import { toLocalDate } from '@/domain/localDate';

import { updateBook } from './bookRepository';
import type { WriteContext } from './schema';

/** Adds `pageDelta` to the stored page, so that concurrent calls all count. */
export function stepCurrentPage(
  context: WriteContext,
  { bookId, pageDelta }: { bookId: string; pageDelta: number },
): Promise<Book> {
  const today = toLocalDate(context.clock.getNow());
  return updateBook(context, bookId, (book) =>
    applyCurrentPage(book, book.currentPage + pageDelta, today),
  );
}

interface PageChange {
  bookId: string;
  page: number;
  /** Null keeps the stored `pageCount`. */
  correctedPageCount: number | null;
}

export function setCurrentPage(
  context: WriteContext,
  { bookId, page, correctedPageCount }: PageChange,
): Promise<Book> {
  const today = toLocalDate(context.clock.getNow());
  return updateBook(context, bookId, (book) =>
    applyCurrentPage(applyPageCount(book, correctedPageCount), page, today),
  );
}
