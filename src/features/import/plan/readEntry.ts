import type { BookFormat, BookStatus } from '@/domain/book';

import type { ColumnLayout } from '../formats/columnLayout';
import type { CellGetter, SourceFields } from '../formats/sourceFormat';
import { splitDateRanges } from '../values/dateRanges';
import type { ParsedDate } from '../values/dates';
import { parseIsbnText, toIsbnText } from '../values/isbnCell';

import { UNREADABLE, type CellParsers, type CellValue } from './cellParsers';

/** A lower page count on an audiobook is its number of hours or discs. */
const MIN_AUDIOBOOK_PAGE_COUNT = 50;
/** A spreadsheet writes hashes for a date that does not fit its column. */
const DATE_LIKE_TEXT = /\d|##/;

export const UNREADABLE_KINDS = ['date', 'rating', 'count', 'isbn', 'shortRow'] as const;
export type UnreadableKind = (typeof UNREADABLE_KINDS)[number];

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
  readRanges: { start: ParsedDate | null; end: ParsedDate | null }[];
  /** One item for each value that is left empty because it could not be read. */
  unreadableKinds: UnreadableKind[];
}

function parseIsbnCell(cell: string): CellValue<string> {
  const text = toIsbnText(cell);
  // An ASIN or a placeholder starts with a letter, and is no damaged ISBN.
  return parseIsbnText(text) ?? (/^\d/.test(text) ? UNREADABLE : null);
}

function parseIsbnCells(getCell: CellGetter): CellValue<string> {
  const isbn13 = parseIsbnCell(getCell('isbn13'));
  return typeof isbn13 === 'string' ? isbn13 : (parseIsbnCell(getCell('isbn')) ?? isbn13);
}

function parseCurrentPage(
  cell: string,
  pageCount: number | null,
  parsers: CellParsers,
): CellValue<number> {
  const page = parsers.parsePage(cell);
  return typeof page === 'number' && page > (pageCount ?? Infinity) ? UNREADABLE : page;
}

/** A row without a known status is finished if it has a Date Read, even an unreadable one. */
function inferStatus(dateReadCell: string, dateRead: ParsedDate | null): BookStatus {
  return dateRead !== null || DATE_LIKE_TEXT.test(dateReadCell) ? 'finished' : 'want';
}

export function readEntry(
  cells: string[],
  layout: ColumnLayout,
  parsers: CellParsers,
): ImportEntry {
  const unreadableKinds: UnreadableKind[] =
    cells.length < layout.requiredCellCount ? ['shortRow'] : [];

  const getCell: CellGetter = (column) => {
    const index = layout.columnIndexes[column];
    return index === undefined ? '' : (cells[index] ?? '');
  };

  function acceptValue<Value>(kind: UnreadableKind, value: CellValue<Value>): Value | null {
    if (value !== UNREADABLE) return value;
    unreadableKinds.push(kind);
    return null;
  }

  const fields = layout.format.readFields(getCell);
  const dateRead = acceptValue('date', parsers.parseDate(getCell('dateRead')));
  const status = fields.status ?? inferStatus(getCell('dateRead'), dateRead);
  const format = parsers.parseFormat(getCell('binding'));
  const statedPageCount = acceptValue('count', parsers.parsePage(getCell('pageCount'))) ?? 0;
  const minPageCount = format === 'audio' ? MIN_AUDIOBOOK_PAGE_COUNT : 1;
  const pageCount = statedPageCount >= minPageCount ? statedPageCount : null;
  const statedPage = parseCurrentPage(getCell('currentPage'), pageCount, parsers);
  const defaultPage = status === 'finished' ? (pageCount ?? 0) : 0;

  return {
    title: fields.title,
    authors: fields.authors,
    shelfNames: fields.shelfNames,
    notes: fields.notes,
    quoteTexts: fields.quoteTexts,
    status,
    isbn: acceptValue('isbn', parseIsbnCells(getCell)),
    format,
    pageCount,
    currentPage: acceptValue('count', statedPage) ?? defaultPage,
    rating: acceptValue('rating', parsers.parseRating(getCell('rating'))) || null,
    readCount: acceptValue('count', parsers.parseReadCount(getCell('readCount'))) ?? 0,
    dateAdded: acceptValue('date', parsers.parseDate(getCell('dateAdded'))),
    dateRead,
    readRanges: splitDateRanges(getCell('datesRead')).map(([start, end]) => ({
      start: acceptValue('date', parsers.parseDate(start)),
      end: acceptValue('date', parsers.parseDate(end)),
    })),
    unreadableKinds,
  };
}
