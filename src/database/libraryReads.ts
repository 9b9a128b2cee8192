import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';

import type { Book } from '@/domain/book';
import type { LibraryBook, LibraryFilter, StatusCounts } from '@/domain/library';
import type { LibrarySort } from '@/domain/settings';
import type { Shelf } from '@/domain/shelf';

import { findCurrentBook } from './bookReads';
import { parseStringArray } from './bookRows';
import { countRows } from './rowCounts';
import type { Database, Schema } from './schema';
import { listShelves } from './shelfRepository';

export const LIBRARY_PAGE_SIZE = 60;

/** Each order has an index. SQLite sorts null last in descending order. */
const SORT_ORDERS: Record<LibrarySort, RawBuilder<unknown>> = {
  dateAdded: sql`createdAt desc, rowId desc`,
  title: sql`titleSortKey, rowId`,
  author: sql`authorSortKey, titleSortKey, rowId`,
  rating: sql`rating desc, titleSortKey, rowId`,
  dateFinished: sql`finishedAt desc, titleSortKey, rowId`,
};

function selectMatchingBooks(
  database: Database,
  { status, shelfId }: LibraryFilter,
): SelectQueryBuilder<Schema, 'books', object> {
  let query = database.selectFrom('books');
  if (status !== undefined) {
    // The unary plus makes SQLite scan the sort index instead of sorting every match.
    query = query.where(sql`+status`, '=', status);
  }
  if (shelfId !== undefined) {
    const shelfBookIds = database
      .selectFrom('bookShelves')
      .select('bookId')
      .where('shelfId', '=', shelfId);
    query = query.where('id', 'in', shelfBookIds);
  }
  return query;
}

export interface LibraryBooksRequest extends LibraryFilter {
  sort: LibrarySort;
  limit: number;
}

/** Returns the first `limit` matching books in `sort` order. */
export async function listLibraryBooks(
  database: Database,
  { sort, limit, ...filter }: LibraryBooksRequest,
): Promise<LibraryBook[]> {
  const rows = await selectMatchingBooks(database, filter)
    .select(['id', 'title', 'authors', 'coverPath', 'status', 'currentPage', 'pageCount', 'rating'])
    .orderBy(SORT_ORDERS[sort])
    .limit(limit)
    .execute();
  return rows.map((row) => ({ ...row, authors: parseStringArray(row.authors) }));
}

export async function listLibraryBookIds(
  database: Database,
  filter: LibraryFilter,
): Promise<string[]> {
  const rows = await selectMatchingBooks(database, filter).select('id').execute();
  return rows.map(({ id }) => id);
}

async function countBooksByStatus(database: Database, shelfId?: string): Promise<StatusCounts> {
  const rows = await selectMatchingBooks(database, { shelfId })
    .select(({ fn }) => ['status', fn.countAll<number>().as('bookCount')])
    .groupBy('status')
    .execute();

  const counts = { all: 0, want: 0, reading: 0, finished: 0, dnf: 0 };
  for (const { status, bookCount } of rows) {
    counts[status] = bookCount;
    counts.all += bookCount;
  }
  return counts;
}

export interface LibraryOverview {
  /** The size of the whole library. */
  bookCount: number;
  currentBook: Book | null;
  shelves: Shelf[];
  /** Undefined without a shelf filter, or if its shelf no longer exists. */
  activeShelf: Shelf | undefined;
  /** The counts within `activeShelf`. */
  statusCounts: StatusCounts;
}

/** Returns everything that the Library displays above its books. */
export async function getLibraryOverview(
  database: Database,
  shelfId?: string,
): Promise<LibraryOverview> {
  const shelves = await listShelves(database);
  const activeShelf = shelves.find(({ id }) => id === shelfId);
  return {
    bookCount: await countRows(database, 'books'),
    currentBook: await findCurrentBook(database),
    shelves,
    activeShelf,
    statusCounts: await countBooksByStatus(database, activeShelf?.id),
  };
}
