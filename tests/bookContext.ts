import { getBook } from '@/database/bookReads';
import { listBookJournal } from '@/database/sessionReads';
import type { Book } from '@/domain/book';
import type { LibraryData } from '@dev/scenarios/libraryData';

import { buildBook } from './builders';
import { createTestContext, type TestContext } from './testContext';

export const BOOK_ID = 'persuasion';

/** Returns a context with `library` and the book `BOOK_ID`, by default Reading at page 50 of 300. */
export function createBookContext(
  bookFields: Partial<Book> = {},
  library: Partial<LibraryData> = {},
) {
  const book = buildBook({
    id: BOOK_ID,
    status: 'reading',
    currentPage: 50,
    pageCount: 300,
    ...bookFields,
  });
  return createTestContext({ ...library, books: [book, ...(library.books ?? [])] });
}

export function readBook({ database }: TestContext) {
  return getBook(database, BOOK_ID);
}

export function readJournal({ database }: TestContext) {
  return listBookJournal(database, BOOK_ID);
}
