import { sql } from 'kysely';

import type { Book, PastRead } from '@/domain/book';
import type { Shelf } from '@/domain/shelf';

import { findBook } from './bookReads';
import { listPastReads } from './pastReadRepository';
import type { Database } from './schema';
import { findMinutesPerPage } from './sessionReads';
import { listBookShelves } from './shelfRepository';

interface BookTotals {
  quoteCount: number;
  sessionCount: number;
  totalMinutes: number;
}

export interface BookDetail extends BookTotals {
  book: Book;
  shelves: Shelf[];
  pastReads: PastRead[];
  minutesPerPage: number | null;
}

function getBookTotals(database: Database, bookId: string): Promise<BookTotals> {
  return database
    .selectFrom('sessions')
    .select([
      sql<number>`(select count(*) from quotes where quotes.bookId = ${bookId})`.as('quoteCount'),
      sql<number>`count(*)`.as('sessionCount'),
      sql<number>`total(durationMin)`.as('totalMinutes'),
    ])
    .where('bookId', '=', bookId)
    .executeTakeFirstOrThrow();
}

/** Returns everything that Book Detail shows, except the lists of quotes and sessions. */
export async function findBookDetail(
  database: Database,
  bookId: string,
): Promise<BookDetail | null> {
  const book = await findBook(database, bookId);
  if (book === null) return null;
  return {
    book,
    shelves: await listBookShelves(database, bookId),
    pastReads: await listPastReads(database, bookId),
    minutesPerPage: await findMinutesPerPage(database, bookId),
    ...(await getBookTotals(database, bookId)),
  };
}
