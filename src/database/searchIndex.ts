import { sql } from 'kysely';

import { toIndexedText } from '@/domain/searchText';

import { insertRows, selectValues } from './bulkSql';
import type { DatabaseTransaction } from './schema';

export const SEARCH_TABLES = ['bookSearch', 'noteSearch', 'quoteSearch', 'diarySearch'] as const;
export type SearchTableName = (typeof SEARCH_TABLES)[number];

export interface SearchEntry {
  /** The `rowId` of the source row. */
  rowId: number;
  /** The original text. Empty text has no index entry. */
  text: string;
}

/** Returns the text of a book's entry in `bookSearch`. */
export function getBookSearchText(book: { title: string; authors: string[] }): string {
  return `${book.title}\n${book.authors.join('\n')}`;
}

/** Indexes the text of newly inserted rows. */
export async function insertSearchEntries(
  transaction: DatabaseTransaction,
  table: SearchTableName,
  entries: SearchEntry[],
): Promise<void> {
  const rows = entries
    .filter(({ text }) => text !== '')
    .map(({ rowId, text }) => ({ rowid: rowId, text: toIndexedText(text) }));
  await insertRows(transaction, table, rows);
}

export async function deleteAllSearchEntries(transaction: DatabaseTransaction): Promise<void> {
  for (const table of SEARCH_TABLES) {
    await sql`insert into ${sql.id(table)} (${sql.id(table)}) values ('delete-all')`.execute(
      transaction,
    );
  }
}

/** Re-indexes the text of updated rows. */
export async function replaceSearchEntries(
  transaction: DatabaseTransaction,
  table: SearchTableName,
  entries: SearchEntry[],
): Promise<void> {
  const rowIds = entries.map(({ rowId }) => rowId);
  await transaction.deleteFrom(table).where('rowid', 'in', selectValues(rowIds)).execute();
  await insertSearchEntries(transaction, table, entries);
}
