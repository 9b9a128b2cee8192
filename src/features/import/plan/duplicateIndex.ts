import { listBookIdentities } from '@/database/importRepository';
import type { Database } from '@/database/schema';
import { getDuplicateKeys } from '@/domain/duplicateBooks';
import { yieldToEventLoop } from '@/services/yieldToEventLoop';

import type { NewRow, SkippedRow } from './importPlan';

const PAGE_SIZE = 1000;
const MATCH_IN_FILE = { isInLibrary: false, coverPath: null };

/** Maps each duplicate key to the first book that has it: in the library, or earlier in the file. */
export type DuplicateIndex = Map<string, { isInLibrary: boolean; coverPath: string | null }>;

export async function loadDuplicateIndex(database: Database): Promise<DuplicateIndex> {
  const index: DuplicateIndex = new Map();
  let afterRowId = 0;
  while (true) {
    const books = await listBookIdentities(database, { afterRowId, limit: PAGE_SIZE });
    for (const book of books) {
      const match = { isInLibrary: true, coverPath: book.coverPath };
      for (const key of getDuplicateKeys(book)) index.set(key, match);
      afterRowId = book.rowId;
    }
    if (books.length < PAGE_SIZE) return index;
    await yieldToEventLoop();
  }
}

/** Adds the row to `index` and returns null, or returns it as skipped if it is a duplicate. */
export function addRowUnlessDuplicate(
  index: DuplicateIndex,
  { rowNumber, entry }: NewRow,
): SkippedRow | null {
  const keys = getDuplicateKeys(entry);
  const match = index.get(keys[0]);
  if (match === undefined) {
    for (const key of keys) {
      if (!index.has(key)) index.set(key, MATCH_IN_FILE);
    }
    return null;
  }
  const libraryReason = entry.isbn === null ? 'sameTitleAndAuthor' : 'sameIsbn';
  const reason = match.isInLibrary ? libraryReason : 'repeatedInFile';
  return { rowNumber, title: entry.title, reason, coverPath: match.coverPath };
}
