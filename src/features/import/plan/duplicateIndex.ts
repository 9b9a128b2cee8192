import { listBookIdentities } from '@/database/importRepository';
import type { Database } from '@/database/schema';
import { getDuplicateKey, getStoredBookKeys } from '@/domain/duplicateBooks';
import { yieldToEventLoop } from '@/services/yieldToEventLoop';

import type { NewRow, SkippedRow } from './importPlan';

const PAGE_SIZE = 1000;

/** Maps each duplicate key to the first book that has it: in the library, or earlier in the file. */
export type DuplicateIndex = Map<string, { isInLibrary: boolean; coverPath: string | null }>;

export async function loadDuplicateIndex(database: Database): Promise<DuplicateIndex> {
  const index: DuplicateIndex = new Map();
  let afterRowId = 0;
  while (true) {
    const books = await listBookIdentities(database, { afterRowId, limit: PAGE_SIZE });
    for (const book of books) {
      const match = { isInLibrary: true, coverPath: book.coverPath };
      for (const key of getStoredBookKeys(book)) index.set(key, match);
      afterRowId = book.rowId;
    }
    if (books.length < PAGE_SIZE) return index;
    await yieldToEventLoop();
  }
}

export function addRowToIndex(index: DuplicateIndex, { entry }: NewRow): void {
  for (const key of getStoredBookKeys(entry)) {
    if (!index.has(key)) index.set(key, { isInLibrary: false, coverPath: null });
  }
}

/** Returns the row as a skipped row if it duplicates a book in `index`. */
export function findDuplicate(
  index: DuplicateIndex,
  { rowNumber, entry }: NewRow,
): SkippedRow | null {
  const match = index.get(getDuplicateKey(entry));
  if (match === undefined) return null;
  const libraryReason = entry.isbn === null ? 'sameTitleAndAuthor' : 'sameIsbn';
  const reason = match.isInLibrary ? libraryReason : 'repeatedInFile';
  return { rowNumber, title: entry.title, reason, coverPath: match.coverPath };
}
