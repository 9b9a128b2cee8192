import { yieldToEventLoop } from '@/services/yieldToEventLoop';

import {
  countKnownHeaders,
  getColumnLayout,
  isTitleHeader,
  type ColumnLayout,
} from '../formats/columnLayout';
import { visitInTimeSlices } from '../timeSlices';
import { toKeyword } from '../values/cellText';

import { CsvRefusalError } from './CsvRefusalError';
import { findHeader } from './findHeader';
import { readRecords, type CsvRecord } from './readRecords';

const CODE_FENCE = '```';
const MIN_SECOND_HEADER_COLUMN_COUNT = 3;

export type RowDefect = 'strayQuote' | 'tooManyCells';

export interface TableRow {
  /** The row's number in a spreadsheet: the header and empty rows count. */
  rowNumber: number;
  cells: string[];
  defect: RowDefect | null;
}

export interface CsvTable {
  layout: ColumnLayout;
  rows: TableRow[];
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
  if (!cells.some(isTitleHeader)) return false;
  if (getHeaderKey(cells) === getHeaderKey(headerCells)) return true;

  const knownCount = countKnownHeaders(cells);
  const isHeader =
    knownCount >= Math.min(MIN_SECOND_HEADER_COLUMN_COUNT, headerCells.length) &&
    knownCount > countKnownHeaders(headerCells) / 2;
  if (isHeader) throw new CsvRefusalError({ reason: 'secondTable', rowNumber });
  return false;
}

/** Returns whether the file's writer ends every row, but not the header, with a delimiter. */
function hasTrailingDelimiters(records: CsvRecord[], columnCount: number): boolean {
  return (
    records.length > 1 &&
    records.every(({ cells }) => cells.length > columnCount && cells.at(-1) === '')
  );
}

function markDefects(records: NumberedRecord[], headerCells: string[]): TableRow[] {
  const namedColumnCount = countUsedCells(headerCells);
  const maxCellCount =
    headerCells.length + (hasTrailingDelimiters(records, headerCells.length) ? 1 : 0);
  let isInMalformedRow = false;

  return records.map(({ rowNumber, cells, isMalformed }) => {
    // Incomplete lines after a malformed one are the rest of its multi-line cell, not books.
    isInMalformedRow = isMalformed || (isInMalformedRow && cells.length < namedColumnCount);
    if (isInMalformedRow) return { rowNumber, cells, defect: 'strayQuote' };

    const hasTooManyCells = cells.length > maxCellCount || countUsedCells(cells) > namedColumnCount;
    return { rowNumber, cells, defect: hasTooManyCells ? 'tooManyCells' : null };
  });
}

/** Splits `text` into its data rows. Rejects with `CsvRefusalError` if it has no usable header. */
export async function parseTable(text: string, signal?: AbortSignal): Promise<CsvTable> {
  await yieldToEventLoop();
  const lines = text.replaceAll('\r\n', '\n').replaceAll('\r', '\n').split('\n');
  const { cells: headerCells, delimiter, lineIndex } = findHeader(lines);
  const layout = getColumnLayout(headerCells);

  // Elsewhere, the spaces around a note belong to it.
  const isPadded = headerCells.some((cell) => cell.startsWith(' '));
  const records: NumberedRecord[] = [];
  let rowNumber = lineIndex + 1;
  await visitInTimeSlices(
    readRecords(lines.slice(lineIndex + 1), { delimiter, columnCount: headerCells.length }),
    ({ cells, isMalformed }) => {
      rowNumber++;
      const record = {
        cells: isPadded ? cells.map((cell) => cell.trim()) : cells,
        isMalformed,
        rowNumber,
      };
      if (!isEmptyRecord(cells) && !isRepeatedHeader(record, headerCells)) records.push(record);
    },
    { signal },
  );
  await yieldToEventLoop();
  return { layout, rows: markDefects(records, headerCells) };
}
