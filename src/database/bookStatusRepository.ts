import { sql } from 'kysely';

import type { Book, BookStatus, PastRead } from '@/domain/book';
import { applyReread, applyStatusChange } from '@/domain/bookStatus';
import { toLocalDate } from '@/domain/localDate';

import { applyChangeTimestamps } from './bookRepository';
import { BOOK_COLUMNS, toBook } from './bookRows';
import { insertRows, selectValues } from './bulkSql';
import type { Database, DatabaseTransaction, WriteContext } from './schema';
import { getMaxEndPages } from './sessionReads';

/** The columns that a status change writes. None of them is in the search index. */
const STATUS_COLUMNS: (keyof Book)[] = [
  'status',
  'currentPage',
  'startedAt',
  'finishedAt',
  'dnfAt',
  'progressAt',
  'updatedAt',
];

export interface StatusChange {
  bookIds: string[];
  status: BookStatus;
  /** When a finished book moves to Reading: store its read as a past read and restart at page 0. */
  shouldKeepFinishedRead: boolean;
}

function toPastRead(book: Book, pastReadId: string): PastRead {
  return {
    id: pastReadId,
    bookId: book.id,
    startedAt: book.startedAt,
    finishedAt: book.finishedAt,
  };
}

/** Stores the finished read of `book` as the past read `pastReadId`. */
export function archiveFinishedRead(
  transaction: DatabaseTransaction,
  book: Book,
  pastReadId: string,
): Promise<void> {
  return insertRows(transaction, 'pastReads', [toPastRead(book, pastReadId)]);
}

/** Returns the books among `bookIds` that a change to `status` affects. */
export async function listBooksWithOtherStatus(
  database: Database,
  bookIds: string[],
  status: BookStatus,
): Promise<Book[]> {
  const rows = await database
    .selectFrom('books')
    .select(BOOK_COLUMNS)
    .where('id', 'in', selectValues(bookIds))
    .where('status', '<>', status)
    .execute();
  return rows.map(toBook);
}

/** Stores the `STATUS_COLUMNS` of any number of `books` in one statement. */
async function writeStatusColumns(transaction: DatabaseTransaction, books: Book[]): Promise<void> {
  const assignments = STATUS_COLUMNS.map(
    (column) => sql`${sql.id(column)} = entry.value ->> ${column}`,
  );
  await sql`
    update books set ${sql.join(assignments)}
    from jsonb_each(${JSON.stringify(books, ['id', ...STATUS_COLUMNS])}) as entry
    where books.id = entry.value ->> 'id'
  `.execute(transaction);
}

/** Sets `status` on each of `bookIds` that does not have it yet. */
export function changeBookStatus(
  { database, clock, ids }: WriteContext,
  { bookIds, status, shouldKeepFinishedRead }: StatusChange,
): Promise<void> {
  const now = clock.getNow();
  const today = toLocalDate(now);

  function isReopened(book: Book): boolean {
    return book.status === 'finished' && status === 'reading';
  }

  function isReread(book: Book): boolean {
    return shouldKeepFinishedRead && isReopened(book);
  }

  function changeBook(storedBook: Book, currentPage = storedBook.currentPage): Book {
    const changedBook = isReread(storedBook)
      ? applyReread(storedBook, today)
      : applyStatusChange({ ...storedBook, currentPage }, status, today);
    return applyChangeTimestamps({ storedBook, changedBook }, now);
  }

  return database.transaction().execute(async (transaction) => {
    const books = await listBooksWithOtherStatus(transaction, bookIds, status);
    const pastReads = books.filter(isReread).map((book) => toPastRead(book, ids.createId()));
    // Finished overwrites `currentPage`, so a book finished by mistake takes it from its sessions.
    const reopenedBookIds = books.filter(isReopened).map(({ id }) => id);
    const restoredPages = await getMaxEndPages(transaction, reopenedBookIds);
    const changedBooks = books.map((book) => changeBook(book, restoredPages.get(book.id)));
    await insertRows(transaction, 'pastReads', pastReads);
    await writeStatusColumns(transaction, changedBooks);
  });
}
