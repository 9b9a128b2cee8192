import { sql } from 'kysely';

import type { Book, PastRead } from '@/domain/book';
import type { Goal } from '@/domain/goal';
import type { Quote } from '@/domain/quote';
import type { DiaryEntry, Session } from '@/domain/session';
import type { Shelf } from '@/domain/shelf';

import { insertBooks } from './bookRepository';
import { toBook } from './bookRows';
import { insertRows } from './bulkSql';
import { insertQuotes } from './quoteRepository';
import { countRows } from './rowCounts';
import type { BookRow, Database, DatabaseTransaction, Schema } from './schema';
import { deleteAllSearchEntries } from './searchIndex';
import { insertDiaryEntries } from './sessionRepository';
import { insertShelves } from './shelfRepository';

/** The row type of each table that is not derived from another, without its derived columns. */
export interface BackupRows {
  books: Book;
  pastReads: PastRead;
  shelves: Shelf;
  bookShelves: Schema['bookShelves'];
  sessions: Session;
  diaryEntries: DiaryEntry;
  quotes: Quote;
  goals: Goal;
  watchDeliveries: Schema['watchDeliveries'];
}

export type BackupTable = keyof BackupRows;
export type RowCounts = Record<BackupTable, number>;

type RowInserter<Row> = (transaction: DatabaseTransaction, rows: Row[]) => Promise<void>;

const ROW_INSERTERS: { [Table in BackupTable]: RowInserter<BackupRows[Table]> } = {
  // A restore keeps every book, whatever the tier.
  books: (transaction, rows) => insertBooks(transaction, rows, { isPro: true }),
  pastReads: (transaction, rows) => insertRows(transaction, 'pastReads', rows),
  shelves: insertShelves,
  bookShelves: (transaction, rows) => insertRows(transaction, 'bookShelves', rows),
  sessions: (transaction, rows) => insertRows(transaction, 'sessions', rows),
  diaryEntries: insertDiaryEntries,
  quotes: insertQuotes,
  goals: (transaction, rows) => insertRows(transaction, 'goals', rows),
  watchDeliveries: (transaction, rows) => insertRows(transaction, 'watchDeliveries', rows),
};

/** Each table follows the tables that it references. */
export const BACKUP_TABLES = Object.keys(ROW_INSERTERS) as BackupTable[];

const PAGE_ROW_COUNT = 1000;

export async function countBackupRows(database: Database): Promise<RowCounts> {
  const rowCounts: Partial<RowCounts> = {};
  for (const table of BACKUP_TABLES) rowCounts[table] = await countRows(database, table);
  return rowCounts as RowCounts;
}

/** Calls `processPage` with each page of `table`, in `rowid` order. */
export async function forEachBackupPage<Table extends BackupTable>(
  transaction: DatabaseTransaction,
  { table, columns }: { table: Table; columns: string[] },
  processPage: (rows: BackupRows[Table][]) => Promise<void>,
): Promise<void> {
  let lastRowId = Number.MIN_SAFE_INTEGER;
  for (;;) {
    const page = await sql<{ cursor: number }>`
      select rowid as cursor, ${sql.join(columns.map((column) => sql.id(column)))}
      from ${sql.id(table)} where rowid > ${lastRowId} order by rowid limit ${PAGE_ROW_COUNT}
    `.execute(transaction);
    const lastRow = page.rows.at(-1);
    if (lastRow === undefined) return;

    lastRowId = lastRow.cursor;
    const rows = page.rows.map(({ cursor: _cursor, ...row }) =>
      table === 'books' ? toBook(row as BookRow) : row,
    );
    await processPage(rows as BackupRows[Table][]);
  }
}

/** Inserts `rows` with their derived columns and search entries. */
export function insertBackupRows<Table extends BackupTable>(
  transaction: DatabaseTransaction,
  table: Table,
  rows: BackupRows[Table][],
): Promise<void> {
  return ROW_INSERTERS[table](transaction, rows);
}

export async function deleteAllRows(transaction: DatabaseTransaction): Promise<void> {
  // Dependent tables first, so that the per-row triggers and cascades find nothing to delete.
  await deleteAllSearchEntries(transaction);
  for (const table of [...BACKUP_TABLES].reverse()) await transaction.deleteFrom(table).execute();
}
