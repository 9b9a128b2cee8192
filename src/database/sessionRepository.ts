import type { Book } from '@/domain/book';
import type { DiaryEntry, Session } from '@/domain/session';
import { applySession } from '@/domain/sessionRules';

import { getBook } from './bookReads';
import { writeBookChange } from './bookRepository';
import { getNextRowId, insertRows } from './bulkSql';
import type { DatabaseTransaction } from './schema';
import { insertSearchEntries } from './searchIndex';

/** Inserts and indexes `entries`. */
export async function insertDiaryEntries(
  transaction: DatabaseTransaction,
  entries: DiaryEntry[],
): Promise<void> {
  const firstRowId = await getNextRowId(transaction, 'diaryEntries');
  const rows = entries.map((entry, index) => ({ ...entry, rowId: firstRowId + index }));
  await insertRows(transaction, 'diaryEntries', rows);
  await insertSearchEntries(transaction, 'diarySearch', rows);
}

/** Inserts `session`, applies it to its book and returns the updated book. */
export async function recordSession(
  transaction: DatabaseTransaction,
  session: Session,
  now: Date,
): Promise<Book> {
  const storedBook = await getBook(transaction, session.bookId);
  const changedBook = { ...applySession(storedBook, session), progressAt: now.toISOString() };
  await transaction.insertInto('sessions').values(session).execute();
  return writeBookChange(transaction, { storedBook, changedBook }, now);
}
