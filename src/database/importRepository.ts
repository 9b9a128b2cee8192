import type { Book, PastRead } from '@/domain/book';
import type { Quote } from '@/domain/quote';
import { getShelfNameKey } from '@/domain/shelf';

import { insertBooks } from './bookRepository';
import { parseStringArray } from './bookRows';
import { insertRows, selectValues } from './bulkSql';
import { insertQuotes } from './quoteRepository';
import type { Database, DatabaseTransaction, WriteContext } from './schema';
import { appendShelves } from './shelfRepository';

interface BookIdentity extends Pick<Book, 'title' | 'authors' | 'isbn' | 'coverPath'> {
  rowId: number;
}

export interface ImportedBook {
  book: Book;
  pastReads: PastRead[];
  quotes: Quote[];
  shelfNames: string[];
}

type ImportContext = Omit<WriteContext, 'database'> & { isPro: boolean };

/** Returns the fields that identify up to `limit` books after `afterRowId`. */
export async function listBookIdentities(
  database: Database,
  { afterRowId, limit }: { afterRowId: number; limit: number },
): Promise<BookIdentity[]> {
  const rows = await database
    .selectFrom('books')
    .select(['rowId', 'title', 'authors', 'isbn', 'coverPath'])
    .where('rowId', '>', afterRowId)
    .orderBy('rowId')
    .limit(limit)
    .execute();
  return rows.map((row) => ({ ...row, authors: parseStringArray(row.authors) }));
}

/** Puts each book on its `shelfNames`, and creates the shelves that do not exist. */
async function insertShelfLinks(
  transaction: DatabaseTransaction,
  context: ImportContext,
  importedBooks: ImportedBook[],
): Promise<void> {
  const groupsByKey = new Map<string, { name: string; bookIds: string[] }>();
  for (const { book, shelfNames } of importedBooks) {
    for (const name of shelfNames) {
      const key = getShelfNameKey(name);
      const group = groupsByKey.get(key) ?? { name, bookIds: [] };
      group.bookIds.push(book.id);
      groupsByKey.set(key, group);
    }
  }

  const storedShelves = await transaction
    .selectFrom('shelves')
    .select(['id', 'name', 'nameKey'])
    .where('nameKey', 'in', selectValues([...groupsByKey.keys()]))
    .execute();
  const storedKeys = new Set(storedShelves.map(({ nameKey }) => nameKey));
  const newNames = [...groupsByKey].flatMap(([key, { name }]) => (storedKeys.has(key) ? [] : name));
  const newShelves = await appendShelves(transaction, context, newNames);

  const links = [...storedShelves, ...newShelves].flatMap(({ id: shelfId, name }) => {
    const bookIds = groupsByKey.get(getShelfNameKey(name))?.bookIds ?? [];
    return bookIds.map((bookId) => ({ bookId, shelfId }));
  });
  await insertRows(transaction, 'bookShelves', links);
}

/** Inserts and indexes one batch of an import. */
export async function insertImportedBooks(
  transaction: DatabaseTransaction,
  context: ImportContext,
  importedBooks: ImportedBook[],
): Promise<void> {
  const books = importedBooks.map(({ book }) => book);
  const pastReads = importedBooks.flatMap((importedBook) => importedBook.pastReads);
  const quotes = importedBooks.flatMap((importedBook) => importedBook.quotes);

  await insertBooks(transaction, books, context);
  await insertRows(transaction, 'pastReads', pastReads);
  await insertQuotes(transaction, quotes);
  await insertShelfLinks(transaction, context, importedBooks);
}
