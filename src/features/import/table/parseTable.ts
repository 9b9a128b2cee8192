import {
  countKnownHeaders,
  getColumnLayout,
  isTitleHeader,
  type ColumnLayout,
} from '../formats/columnLayout';
import { toKeyword } from '../values/cellText';

import { CsvRefusalError } from './CsvRefusalError';
import { findHeader, type CsvHeader } from './findHeader';
import { readRecords, type CsvRecord } from './readRecords';

const CODE_FENCE = '```';
const MIN_SECOND_HEADER_COLUMN_COUNT = 3;
const SAMPLED_RECORD_COUNT = 100;

export type RowDefect = 'strayQuote' | 'tooManyCells';

export interface TableRow {
  /** The row's number in a spreadsheet: the header and empty rows count. */
  rowNumber: number;
  cells: string[];
  defect: RowDefect | null;
}

export interface CsvTable {
  layout: ColumnLayout;
  /** Parsed on demand, so that the cells of a large file are never all in memory. Iterable once. */
  rows: Iterable<TableRow>;
  /** No `rowNumber` exceeds it. */
  lineCount: number;
}

type NumberedRecord = CsvRecord & { rowNumber: number };

/** Returns the number of cells up to the last one that is not blank. */
function countUsedCells(cells: string[]): number {
  return cells.findLastIndex((cell) => cell.trim() !== '') + 1;
}

function isEmptyRecord(cells: string[]): boolean {
  return countUsedCells(cells) === 0 || (cells.length === 1 && cells[0] === CODE_FENCE);
}

function getHeaderKey(cells: string[]): string {
  return cells.slice(0, countUsedCells(cells)).map(toKeyword).join();
}

/** Throws if the record is a header with other columns, under which later rows would be misread. */
function isRepeatedHeader({ cells, rowNumber }: NumberedRecord, headerCells: string[]): boolean {
  const startsWithBookId = Number(cells[0]) > 0;
  if (startsWithBookId || !cells.some(isTitleHeader)) return false;
  if (getHeaderKey(cells) === getHeaderKey(headerCells)) return true;

  const knownCount = countKnownHeaders(cells);
  const isHeader =
    knownCount >= Math.min(MIN_SECOND_HEADER_COLUMN_COUNT, headerCells.length) &&
    knownCount > countKnownHeaders(headerCells) / 2;
  if (isHeader) throw new CsvRefusalError({ reason: 'secondTable', rowNumber });
  return false;
}

/** Yields the records below `header`, except empty ones and repeats of the header. */
function* readDataRecords(lines: string[], header: CsvHeader): Generator<NumberedRecord> {
  const shape = { delimiter: header.delimiter, columnCount: header.cells.length };
  // Elsewhere, the spaces around a note belong to it.
  const isPadded = header.cells.some((cell) => cell.startsWith(' '));
  let rowNumber = header.lineIndex + 1;

  for (const { cells, isMalformed } of readRecords(lines.slice(header.lineIndex + 1), shape)) {
    rowNumber++;
    const record = {
      cells: isPadded ? cells.map((cell) => cell.trim()) : cells,
      isMalformed,
      rowNumber,
    };
    if (!isEmptyRecord(cells) && !isRepeatedHeader(record, header.cells)) yield record;
  }
}

/** Returns whether the file's writer ends every row, but not the header, with a delimiter. */
function hasTrailingDelimiters(lines: string[], header: CsvHeader): boolean {
  let recordCount = 0;
  for (const { cells } of readDataRecords(lines, header)) {
    if (cells.length <= header.cells.length || cells.at(-1) !== '') return false;
    if (++recordCount === SAMPLED_RECORD_COUNT) break;
  }
  return recordCount > 1;
}

function* readRows(lines: string[], header: CsvHeader): Generator<TableRow> {
  const namedColumnCount = countUsedCells(header.cells);
  const maxCellCount = header.cells.length + (hasTrailingDelimiters(lines, header) ? 1 : 0);
  let isInMalformedRow = false;

  for (const { rowNumber, cells, isMalformed } of readDataRecords(lines, header)) {
    // Incomplete lines after a malformed one are the rest of its multi-line cell, not books.
    isInMalformedRow = isMalformed || (isInMalformedRow && cells.length < namedColumnCount);
    if (isInMalformedRow) {
      yield { rowNumber, cells, defect: 'strayQuote' };
    } else if (cells.length > maxCellCount || countUsedCells(cells) > namedColumnCount) {
      yield { rowNumber, cells, defect: 'tooManyCells' };
    } else {
      yield { rowNumber, cells, defect: null };
    }
  }
}

/** Splits `text` into its data rows. The call and the iteration can throw `CsvRefusalError`. */
export function parseTable(text: string): CsvTable {
  const lines = text.replaceAll('\r\n', '\n').replaceAll('\r', '\n').split('\n');
  const header = findHeader(lines);
  return {
    layout: getColumnLayout(header.cells),
    rows: readRows(lines, header),
    lineCount: lines.length,
  };
}
