import type { Book, BookFields } from '@/domain/book';
import { BookLimitError, getRemainingBookCapacity } from '@/domain/entitlement';

import { getBook } from './bookReads';
import { toBookRow } from './bookRows';
import { getNextRowId, insertRows, selectValues } from './bulkSql';
import { countRows } from './rowCounts';
import type { DatabaseTransaction, WriteContext } from './schema';
import { getBookSearchText, insertSearchEntries, replaceSearchEntries } from './searchIndex';

/** Returns a book with `fields`, a new id and the current time. Does not store it. */
export function buildNewBook(
  { clock, ids }: Omit<WriteContext, 'database'>,
  fields: BookFields,
): Book {
  const now = clock.getNow().toISOString();
  const progressAt = fields.status === 'reading' ? now : null;
  return { ...fields, id: ids.createId(), progressAt, createdAt: now, updatedAt: now };
}

/** Inserts and indexes `books`. Rejects with `BookLimitError` if they exceed the free limit. */
export async function insertBooks(
  transaction: DatabaseTransaction,
  books: Book[],
  { isPro }: { isPro: boolean },
): Promise<void> {
  const bookCount = await countRows(transaction, 'books');
  if (books.length > getRemainingBookCapacity({ isPro, bookCount })) {
    throw new BookLimitError(bookCount, books.length);
  }

  const firstRowId = await getNextRowId(transaction, 'books');
  await insertRows(
    transaction,
    'books',
    books.map((book, index) => Object.assign(toBookRow(book), { rowId: firstRowId + index })),
  );
  await insertSearchEntries(
    transaction,
    'bookSearch',
    books.map((book, index) => ({ rowId: firstRowId + index, text: getBookSearchText(book) })),
  );
  await insertSearchEntries(
    transaction,
    'noteSearch',
    books.map((book, index) => ({ rowId: firstRowId + index, text: book.notes })),
  );
}

function hasNewProgress(storedBook: Book, changedBook: Book): boolean {
  const hasStarted = storedBook.status !== 'reading' && changedBook.status === 'reading';
  return hasStarted || storedBook.currentPage !== changedBook.currentPage;
}

interface BookChange {
  storedBook: Book;
  changedBook: Book;
}

/** Returns `changedBook` with `updatedAt` set to `now`, and `progressAt` too if it has progressed. */
export function applyChangeTimestamps({ storedBook, changedBook }: BookChange, now: Date): Book {
  const updatedAt = now.toISOString();
  const progressAt = hasNewProgress(storedBook, changedBook) ? updatedAt : changedBook.progressAt;
  return { ...changedBook, progressAt, updatedAt };
}

/** Replaces `storedBook` with `changedBook`, and updates its timestamps and search entries. */
export async function writeBookChange(
  transaction: DatabaseTransaction,
  { storedBook, changedBook }: BookChange,
  now: Date,
): Promise<Book> {
  const book = applyChangeTimestamps({ storedBook, changedBook }, now);

  const { id, ...columns } = toBookRow(book);
  const { rowId } = await transaction
    .updateTable('books')
    .set(columns)
    .where('id', '=', id)
    .returning('rowId')
    .executeTakeFirstOrThrow();

  if (getBookSearchText(book) !== getBookSearchText(storedBook)) {
    await replaceSearchEntries(transaction, 'bookSearch', [
      { rowId, text: getBookSearchText(book) },
    ]);
  }
  if (book.notes !== storedBook.notes) {
    await replaceSearchEntries(transaction, 'noteSearch', [{ rowId, text: book.notes }]);
  }
  return book;
}

/** Reads the book, applies `changeBook` to it and stores the result, in one transaction. */
export function updateBook(
  { database, clock }: WriteContext,
  bookId: string,
  changeBook: (storedBook: Book) => Book,
): Promise<Book> {
  return database.transaction().execute(async (transaction) => {
    const storedBook = await getBook(transaction, bookId);
    return writeBookChange(
      transaction,
      { storedBook, changedBook: changeBook(storedBook) },
      clock.getNow(),
    );
  });
}

/** Deletes the books and every row that references them. Returns the `coverPath` values they held. */
export async function deleteBooks(
  { database }: WriteContext,
  bookIds: string[],
): Promise<string[]> {
  const rows = await database
    .deleteFrom('books')
    .where('id', 'in', selectValues(bookIds))
    .returning('coverPath')
    .execute();
  return rows.flatMap(({ coverPath }) => coverPath ?? []);
}
