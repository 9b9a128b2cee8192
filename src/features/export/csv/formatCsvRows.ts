import { parse as parseIsbnParts } from 'isbn3';
import { unparse } from 'papaparse';

import type { CsvExportEntry } from '@/database/csvExportRepository';
import { escapeFormula } from '@/domain/csv/formulaEscape';
import { EXCLUSIVE_SHELVES, EXPORT_HEADERS } from '@/domain/csv/headers';
import { COMMA_LIST, PIPE_LIST, SEMICOLON_LIST } from '@/domain/csv/listCell';
import { toLocalDate } from '@/domain/localDate';

type ExportRow = Record<keyof typeof EXPORT_HEADERS, string | number | null>;

/** Without it, Excel decodes the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
const COLUMNS = Object.keys(EXPORT_HEADERS);

/** Wraps `isbn` as Goodreads does, so that a spreadsheet does not convert it to a number. */
function formatIsbnCell(isbn: string | null | undefined): string | null {
  // A restored backup can hold any 13 characters, which must not end the string literal.
  return isbn ? `="${isbn.replaceAll('"', '""')}"` : null;
}

function toExportRow({ book, shelfNames, quoteTexts }: CsvExportEntry): ExportRow {
  const [firstAuthor = '', ...additionalAuthors] = book.authors;
  const isbnParts = book.isbn === null ? null : parseIsbnParts(book.isbn);
  return {
    title: escapeFormula(book.title),
    author: escapeFormula(firstAuthor),
    additionalAuthors: escapeFormula(COMMA_LIST.joinItems(additionalAuthors)),
    isbn: formatIsbnCell(isbnParts?.isbn10),
    isbn13: formatIsbnCell(book.isbn),
    rating: book.rating ?? 0,
    pageCount: book.pageCount,
    dateRead: book.finishedAt ?? book.dnfAt,
    dateAdded: toLocalDate(new Date(book.createdAt)),
    bookshelves: escapeFormula(COMMA_LIST.joinItems(shelfNames)),
    exclusiveShelf: EXCLUSIVE_SHELVES[book.status],
    review: escapeFormula(book.notes),
    status: book.status,
    shelves: escapeFormula(SEMICOLON_LIST.joinItems(shelfNames)),
    currentPage: book.currentPage,
    quotes: escapeFormula(PIPE_LIST.joinItems(quoteTexts)),
  };
}

function serializeRows(rows: ExportRow[]): string {
  // Unquoted text would be split by a spreadsheet whose delimiter is a semicolon or a tab.
  const quotes = (value: unknown): boolean => typeof value === 'string' && /[;\t]/.test(value);
  return unparse(rows, { columns: COLUMNS, header: false, newline: LINE_END, quotes }) + LINE_END;
}

export function formatCsvHeader(): string {
  return BYTE_ORDER_MARK + serializeRows([EXPORT_HEADERS]);
}

export function formatCsvRows(entries: CsvExportEntry[]): string {
  return serializeRows(entries.map(toExportRow));
}
