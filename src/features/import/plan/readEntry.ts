import { MAX_PAGE_COUNT, type BookFormat, type BookStatus } from '@/domain/book';

import type { ColumnLayout } from '../formats/columnLayout';
import type { CellGetter, SourceFields } from '../formats/sourceFormat';
import { parseBookFormat } from '../values/bookFormat';
import { toValueText } from '../values/cellText';
import { splitDateRanges } from '../values/dateRanges';
import { parseDate, type ParsedDate } from '../values/dates';
import { parseCount, parseIsbnCell, parseRating } from '../values/numbers';

/** A lower page count on an audiobook is its number of hours or discs. */
const MIN_AUDIOBOOK_PAGE_COUNT = 50;
const MAX_READ_COUNT = 999;
/** A spreadsheet writes hashes for a date that does not fit its column. */
const DATE_LIKE_TEXT = /\d|^#+$/;

export const UNREADABLE_KINDS = ['date', 'rating', 'count', 'isbn', 'shortRow'] as const;
export type UnreadableKind = (typeof UNREADABLE_KINDS)[number];

export interface ParsedRange {
  start: ParsedDate | null;
  end: ParsedDate | null;
}

/** The values of one row. Its dates are resolved later, when the file's date order is known. */
export interface ImportEntry extends SourceFields {
  status: BookStatus;
  isbn: string | null;
  format: BookFormat;
  pageCount: number | null;
  currentPage: number;
  rating: number | null;
  /** Includes the current read. */
  readCount: number;
  dateAdded: ParsedDate | null;
  dateRead: ParsedDate | null;
  readRanges: ParsedRange[];
  /** One item for each value that is left empty because it could not be read. */
  unreadableKinds: UnreadableKind[];
}

export function readEntry(cells: string[], layout: ColumnLayout, currentYear: number): ImportEntry {
  const unreadableKinds: UnreadableKind[] =
    cells.length < layout.requiredCellCount ? ['shortRow'] : [];

  const getCell: CellGetter = (column) => {
    const index = layout.columnIndexes[column];
    return index === undefined ? '' : (cells[index] ?? '');
  };

  function readValue<Value>(
    kind: UnreadableKind,
    cell: string,
    parseText: (text: string) => Value | null,
  ): Value | null {
    const text = toValueText(cell);
    if (text === '') return null;
    const value = parseText(text);
    if (value === null) unreadableKinds.push(kind);
    return value;
  }

  function readDate(cell: string): ParsedDate | null {
    return readValue('date', cell, (text) => parseDate(text, currentYear));
  }

  function readCount(cell: string, maximum: number): number | null {
    return readValue('count', cell, (text) => parseCount(text, maximum));
  }

  function readIsbn(): string | null {
    const isbn13Text = toValueText(getCell('isbn13'));
    const isbnText = toValueText(getCell('isbn'));
    const isbn = parseIsbnCell(isbn13Text) ?? parseIsbnCell(isbnText);
    // An ASIN or a placeholder starts with a letter, and is no damaged ISBN.
    if (isbn === null && /^\d/.test(isbn13Text || isbnText)) unreadableKinds.push('isbn');
    return isbn;
  }

  const fields = layout.format.readFields(getCell);
  const hasDateRead = DATE_LIKE_TEXT.test(toValueText(getCell('dateRead')));
  const status = fields.status ?? (hasDateRead ? 'finished' : 'want');
  const format = parseBookFormat(getCell('binding'));
  const statedPageCount = readCount(getCell('pageCount'), MAX_PAGE_COUNT) ?? 0;
  const minPageCount = format === 'audio' ? MIN_AUDIOBOOK_PAGE_COUNT : 1;
  const pageCount = statedPageCount >= minPageCount ? statedPageCount : null;
  const defaultPage = status === 'finished' ? (pageCount ?? 0) : 0;

  return {
    ...fields,
    status,
    isbn: readIsbn(),
    format,
    pageCount,
    currentPage: readCount(getCell('currentPage'), pageCount ?? MAX_PAGE_COUNT) ?? defaultPage,
    rating: readValue('rating', getCell('rating'), parseRating) || null,
    readCount: readCount(getCell('readCount'), MAX_READ_COUNT) ?? 0,
    dateAdded: readDate(getCell('dateAdded')),
    dateRead: readDate(getCell('dateRead')),
    readRanges: splitDateRanges(getCell('datesRead')).map(([start, end]) => ({
      start: readDate(start),
      end: readDate(end),
    })),
    unreadableKinds,
  };
}
