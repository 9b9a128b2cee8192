import type { Book, BookFields } from '@/domain/book';
import { applyBookEdit } from '@/domain/bookEdit';
import { isDuplicateBook, type DuplicateFields } from '@/domain/duplicateBooks';
import { getTitleSortKey } from '@/domain/sortKeys';

import { getBook } from './bookReads';
import { buildNewBook, insertBooks, writeBookChange } from './bookRepository';
import { BOOK_COLUMNS, toBook } from './bookRows';
import { archiveFinishedRead } from './bookStatusRepository';
import type { Database, WriteContext } from './schema';
import { getMaxEndPages } from './sessionReads';
import { replaceBookShelves } from './shelfRepository';

export interface NewBook {
  fields: BookFields;
  shelfIds: string[];
}

export interface BookEdit {
  bookId: string;
  changes: Partial<BookFields>;
  /** Omitted if the shelves are unchanged. */
  shelfIds?: string[];
  /** Stores the book's finished read as a past read. */
  shouldKeepFinishedRead?: boolean;
}

/** Returns a stored book of which `newBook` is a duplicate. */
export async function findDuplicateBook(
  database: Database,
  newBook: DuplicateFields,
): Promise<Book | null> {
  const candidateRows = await database
    .selectFrom('books')
    .select(BOOK_COLUMNS)
    .where((compare) =>
      newBook.isbn === null
        ? compare('titleSortKey', '=', getTitleSortKey(newBook.title))
        : compare('isbn', '=', newBook.isbn),
    )
    .execute();
  return candidateRows.map(toBook).find((book) => isDuplicateBook(newBook, book)) ?? null;
}

/** Inserts a book on its shelves. Rejects with `BookLimitError` at the free limit. */
export function createBook(
  context: WriteContext,
  { fields, shelfIds }: NewBook,
  access: { isPro: boolean },
): Promise<Book> {
  const book = buildNewBook(context, fields);
  return context.database.transaction().execute(async (transaction) => {
    await insertBooks(transaction, [book], access);
    await replaceBookShelves(transaction, book.id, shelfIds);
    return book;
  });
}

/** Applies the edit and returns the `coverPath` values that it left unreferenced. */
export function saveBookEdit(
  { database, clock, ids }: WriteContext,
  { bookId, changes, shelfIds, shouldKeepFinishedRead = false }: BookEdit,
): Promise<string[]> {
  return database.transaction().execute(async (transaction) => {
    const storedBook = await getBook(transaction, bookId);
    if (shouldKeepFinishedRead && storedBook.status === 'finished') {
      await archiveFinishedRead(transaction, storedBook, ids.createId());
    }
    const isReopened = storedBook.status === 'finished' && changes.status === 'reading';
    // Finished overwrites `currentPage`, so a book finished by mistake takes it from its sessions.
    const restoredPage =
      isReopened && !shouldKeepFinishedRead
        ? (await getMaxEndPages(transaction, [bookId])).get(bookId)
        : undefined;
    const currentPage = restoredPage ?? storedBook.currentPage;
    const changedBook = applyBookEdit({ ...storedBook, currentPage }, changes);
    await writeBookChange(transaction, { storedBook, changedBook }, clock.getNow());
    if (shelfIds !== undefined) await replaceBookShelves(transaction, bookId, shelfIds);

    const { coverPath } = storedBook;
    return coverPath !== null && coverPath !== changedBook.coverPath ? [coverPath] : [];
  });
}
