import type { Book, BookStatus } from '@/domain/book';
import type { QuoteFields } from '@/domain/quote';

import { BOOK_COLUMNS, toBook } from './bookRows';
import { selectValues } from './bulkSql';
import type { Database } from './schema';

export interface JournalEntry {
  book: Book;
  quotes: QuoteFields[];
}

/** Returns the ids of the books with `status`, in title order. */
export async function listJournalBookIds(
  database: Database,
  status: BookStatus,
): Promise<string[]> {
  const rows = await database
    .selectFrom('books')
    .select('id')
    .where('status', '=', status)
    .orderBy('titleSortKey')
    .orderBy('rowId')
    .execute();
  return rows.map(({ id }) => id);
}

/** Returns the books `bookIds` in title order, each with its quotes in page order. */
export async function listJournalEntries(
  database: Database,
  bookIds: string[],
): Promise<JournalEntry[]> {
  const bookRows = await database
    .selectFrom('books')
    .select(BOOK_COLUMNS)
    .where('id', 'in', selectValues(bookIds))
    .orderBy('titleSortKey')
    .orderBy('rowId')
    .execute();
  const quotes = await database
    .selectFrom('quotes')
    .select(['bookId', 'text', 'page', 'comment'])
    .where('bookId', 'in', selectValues(bookIds))
    .orderBy('page', (order) => order.asc().nullsLast())
    .orderBy('createdAt')
    .execute();

  const entries = new Map<string, JournalEntry>(
    bookRows.map((row) => [row.id, { book: toBook(row), quotes: [] }]),
  );
  for (const quote of quotes) entries.get(quote.bookId)?.quotes.push(quote);
  return [...entries.values()];
}
