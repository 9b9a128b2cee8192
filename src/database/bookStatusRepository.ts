import type { Book, BookStatus } from '@/domain/book';
import { applyReread, applyStatusChange } from '@/domain/bookStatus';
import { toLocalDate } from '@/domain/localDate';

import { writeBookChange } from './bookRepository';
import { BOOK_COLUMNS, toBook } from './bookRows';
import { selectValues } from './bulkSql';
import type { Database, DatabaseTransaction, WriteContext } from './schema';

export interface StatusChange {
  bookIds: string[];
  status: BookStatus;
  /** When a finished book moves to Reading: store its read as a past read and restart at page 0. */
  shouldKeepFinishedRead: boolean;
}

/** Stores the finished read of `book` as the past read `pastReadId`. */
export async function archiveFinishedRead(
  transaction: DatabaseTransaction,
  book: Book,
  pastReadId: string,
): Promise<void> {
  await transaction
    .insertInto('pastReads')
    .values({
      id: pastReadId,
      bookId: book.id,
      startedAt: book.startedAt,
      finishedAt: book.finishedAt,
    })
    .execute();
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

/** Sets `status` on each of `bookIds` that does not have it yet. */
export function changeBookStatus(
  { database, clock, ids }: WriteContext,
  { bookIds, status, shouldKeepFinishedRead }: StatusChange,
): Promise<void> {
  const now = clock.getNow();
  const today = toLocalDate(now);

  return database.transaction().execute(async (transaction) => {
    for (const storedBook of await listBooksWithOtherStatus(transaction, bookIds, status)) {
      const isReread =
        shouldKeepFinishedRead && storedBook.status === 'finished' && status === 'reading';
      if (isReread) await archiveFinishedRead(transaction, storedBook, ids.createId());
      const changedBook = isReread
        ? applyReread(storedBook, today)
        : applyStatusChange(storedBook, status, today);
      await writeBookChange(transaction, { storedBook, changedBook }, now);
    }
  });
}
