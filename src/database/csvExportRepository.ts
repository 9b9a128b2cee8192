import { sql } from 'kysely';

import type { Book } from '@/domain/book';

import { BOOK_COLUMNS, parseStringArray, toBook } from './bookRows';
import type { Database } from './schema';

export interface CsvExportEntry {
  rowId: number;
  book: Book;
  shelfNames: string[];
  quoteTexts: string[];
}

const SHELF_NAMES_JSON = sql<string>`(
  select json_group_array(shelves.name order by shelves.sortIndex)
  from bookShelves join shelves on shelves.id = bookShelves.shelfId
  where bookShelves.bookId = books.id
)`;

const QUOTE_TEXTS_JSON = sql<string>`(
  select json_group_array(quotes.text order by quotes.createdAt, quotes.rowId)
  from quotes
  where quotes.bookId = books.id
)`;

/** Returns up to `limit` books after `afterRowId`, in insertion order. */
export async function listCsvExportEntries(
  database: Database,
  { afterRowId, limit }: { afterRowId: number; limit: number },
): Promise<CsvExportEntry[]> {
  const rows = await database
    .selectFrom('books')
    .select(BOOK_COLUMNS)
    .select(['rowId', SHELF_NAMES_JSON.as('shelfNames'), QUOTE_TEXTS_JSON.as('quoteTexts')])
    .where('rowId', '>', afterRowId)
    .orderBy('rowId')
    .limit(limit)
    .execute();

  return rows.map(({ rowId, shelfNames, quoteTexts, ...bookRow }) => ({
    rowId,
    book: toBook(bookRow),
    shelfNames: parseStringArray(shelfNames),
    quoteTexts: parseStringArray(quoteTexts),
  }));
}
