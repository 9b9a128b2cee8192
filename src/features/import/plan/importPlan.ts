import type { BookStatus } from '@/domain/book';

import type { RowDefect } from '../table/parseTable';

import type { DateOrderInference } from './dateOrder';
import type { ImportEntry, UnreadableKind } from './readEntry';

type SkipReason = 'sameIsbn' | 'sameTitleAndAuthor' | 'repeatedInFile' | 'freeLimit';
export type FailureReason = RowDefect | 'noTitle' | 'totalsRow';

export interface SkippedRow {
  rowNumber: number;
  title: string;
  reason: SkipReason;
  /** The cover of the library's book that the row duplicates. */
  coverPath: string | null;
}

export interface FailedRow {
  rowNumber: number;
  reason: FailureReason;
  /** The start of the row's text, by which the reader recognises it. */
  excerpt: string;
}

export interface NewRow {
  rowNumber: number;
  entry: ImportEntry;
}

/** Each data row of the file is in exactly one of the three lists. */
export type ImportPlan = DateOrderInference & {
  rowCount: number;
  newRows: NewRow[];
  skippedRows: SkippedRow[];
  failedRows: FailedRow[];
  newShelfCount: number;
  /** The number of books in the library before the import. */
  storedBookCount: number;
};

export type UnreadableCounts = Partial<Record<UnreadableKind, number>>;

export function countRowsByStatus(rows: NewRow[]): Record<BookStatus, number> {
  const counts = { finished: 0, reading: 0, want: 0, dnf: 0 };
  for (const { entry } of rows) counts[entry.status]++;
  return counts;
}

/** Returns the distinct shelf names of `rows`, in file order. */
export function listShelfNames(rows: NewRow[]): string[] {
  const names = new Set<string>();
  for (const { entry } of rows) {
    for (const name of entry.shelfNames) names.add(name);
  }
  return [...names];
}

export function countUnreadableValues(rows: NewRow[]): UnreadableCounts {
  const counts: UnreadableCounts = {};
  for (const kind of rows.flatMap(({ entry }) => entry.unreadableKinds)) {
    counts[kind] = (counts[kind] ?? 0) + 1;
  }
  return counts;
}
