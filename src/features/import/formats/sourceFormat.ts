import type { BookStatus } from '@/domain/book';
import type { EXPORT_HEADERS } from '@/domain/csv/headers';

export type Column =
  keyof typeof EXPORT_HEADERS | 'authors' | 'binding' | 'datesRead' | 'privateNotes' | 'readCount';

/** Returns the row's cell in `column`, or an empty string if the file has no such column. */
export type CellGetter = (column: Column) => string;

/** The values of a row that each source writes in its own way. */
export interface SourceFields {
  title: string;
  authors: string[];
  /** Null if the row names no known status. */
  status: BookStatus | null;
  shelfNames: string[];
  notes: string;
  quoteTexts: string[];
}

export interface SourceFormat {
  headers: Partial<Record<Column, string>>;
  readFields(getCell: CellGetter): SourceFields;
}
