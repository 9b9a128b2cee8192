import type { Book, PastRead } from '@/domain/book';
import type { Quote } from '@/domain/quote';
import { getShelfNameKey } from '@/domain/shelf';

import { insertBooks } from './bookRepository';
import { parseStringArray } from './bookRows';
import { insertRows } from './bulkSql';
import { insertQuotes } from './quoteRepository';
import type { Database, DatabaseTransaction, Schema, WriteContext } from './schema';
import { appendShelves, listShelves } from './shelfRepository';

interface BookIdentity extends Pick<Book, 'title' | 'authors' | 'isbn' | 'coverPath'> {
  rowId: number;
}

export interface ImportBatch {
  books: Book[];
  pastReads: PastRead[];
  quotes: Quote[];
  bookShelves: Schema['bookShelves'][];
}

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

/** Returns those of `names` that no stored shelf has. */
export async function listNewShelfNames(database: Database, names: string[]): Promise<string[]> {
  const storedShelves = await listShelves(database);
  const storedKeys = new Set(storedShelves.map(({ name }) => getShelfNameKey(name)));
  return names.filter((name) => !storedKeys.has(getShelfNameKey(name)));
}

/** Returns the id of the shelf with each of `names`, and creates the shelves that do not exist. */
export async function findOrCreateShelves(
  transaction: DatabaseTransaction,
  context: Omit<WriteContext, 'database'>,
  names: string[],
): Promise<Map<string, string>> {
  await appendShelves(transaction, context, await listNewShelfNames(transaction, names));

  const namesByKey = new Map(names.map((name) => [getShelfNameKey(name), name]));
  const shelfIdsByName = new Map<string, string>();
  for (const shelf of await listShelves(transaction)) {
    const name = namesByKey.get(getShelfNameKey(shelf.name));
    if (name !== undefined) shelfIdsByName.set(name, shelf.id);
  }
  return shelfIdsByName;
}

export async function insertImportBatch(
  transaction: DatabaseTransaction,
  { books, pastReads, quotes, bookShelves }: ImportBatch,
  access: { isPro: boolean },
): Promise<void> {
  await insertBooks(transaction, books, access);
  await insertRows(transaction, 'pastReads', pastReads);
  await insertRows(transaction, 'bookShelves', bookShelves);
  if (quotes.length > 0) await insertQuotes(transaction, quotes);
}
