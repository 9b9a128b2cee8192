import { sql } from 'kysely';

import type { Book } from '@/domain/book';

import { BOOK_COLUMNS, toBook } from './bookRows';
import type { Database } from './schema';

export async function findBook(database: Database, bookId: string): Promise<Book | null> {
  const row = await database
    .selectFrom('books')
    .select(BOOK_COLUMNS)
    .where('id', '=', bookId)
    .executeTakeFirst();
  return row ? toBook(row) : null;
}

/** Like `findBook`, but rejects if the book does not exist. */
export async function getBook(database: Database, bookId: string): Promise<Book> {
  const book = await findBook(database, bookId);
  if (book === null) throw new Error(`No book has bookId ${bookId}`);
  return book;
}

/** Returns the Reading book with the most recent progress. */
export async function findCurrentBook(database: Database): Promise<Book | null> {
  const row = await database
    .selectFrom('books')
    .select(BOOK_COLUMNS)
    .where('status', '=', sql.lit('reading'))
    .orderBy('progressAt', 'desc')
    .orderBy('rowId', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row ? toBook(row) : null;
}
