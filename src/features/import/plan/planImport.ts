import { listNewShelfNames } from '@/database/importRepository';
import { countRows } from '@/database/rowCounts';
import type { WriteContext } from '@/database/schema';
import type { TaskOptions } from '@/services/taskOptions';
import { yieldToEventLoop } from '@/services/yieldToEventLoop';

import type { ColumnLayout } from '../formats/columnLayout';
import { parseTable, type TableRow } from '../table/parseTable';
import { visitInTimeSlices } from '../timeSlices';
import { cleanName } from '../values/cellText';

import { createCellParsers } from './cellParsers';
import { collectDateEvidence, inferDateOrder, type DateEvidence } from './dateOrder';
import { addRowUnlessDuplicate, loadDuplicateIndex } from './duplicateIndex';
import {
  listShelfNames,
  type FailedRow,
  type FailureReason,
  type ImportPlan,
  type NewRow,
  type SkippedRow,
} from './importPlan';
import { readEntry, type ImportEntry } from './readEntry';
import { assignShelfNames } from './shelfNames';

const EXCERPT_CELL_COUNT = 3;
const TOTALS_LABEL = /^((grand |sub)?totals?|sum):?$/i;
const BOOK_ONLY_COLUMNS = ['author', 'authors', 'exclusiveShelf', 'status'] as const;

/** A spreadsheet's totals row has a label as its title, and leaves the author and status empty. */
function isTotalsRow({ title }: ImportEntry, { cells }: TableRow, layout: ColumnLayout): boolean {
  if (!TOTALS_LABEL.test(title)) return false;
  const indexes = BOOK_ONLY_COLUMNS.flatMap((column) => layout.columnIndexes[column] ?? []);
  return indexes.length > 0 && indexes.every((index) => !cells[index]?.trim());
}

function toFailedRow({ rowNumber, cells }: TableRow, reason: FailureReason): FailedRow {
  const excerptCells = cells.filter((cell) => cell.trim() !== '').slice(0, EXCERPT_CELL_COUNT);
  return { rowNumber, reason, excerpt: excerptCells.map(cleanName).join(', ') };
}

/** Decides what an import of the CSV `text` would do, without writing. Can reject with `CsvRefusalError`. */
export async function planImport(
  { database, clock }: Pick<WriteContext, 'database' | 'clock'>,
  text: string,
  { signal, onProgress }: Partial<TaskOptions> = {},
): Promise<ImportPlan> {
  const duplicateIndex = await loadDuplicateIndex(database);
  await yieldToEventLoop();
  const { layout, rows, lineCount } = parseTable(text);
  const parsers = createCellParsers(clock.getNow().getFullYear());

  const newRows: NewRow[] = [];
  const skippedRows: SkippedRow[] = [];
  const failedRows: FailedRow[] = [];
  const dateEvidence: DateEvidence = { impliedOrders: new Set(), firstAmbiguousDate: null };
  // Includes skipped rows, so that a second import of the file assigns the same shelf names.
  const shelfSpellings = new Set<string>();

  function classifyRow(row: TableRow): void {
    if (row.defect !== null) {
      failedRows.push(toFailedRow(row, row.defect));
      return;
    }
    const entry = readEntry(row.cells, layout, parsers);
    collectDateEvidence(dateEvidence, entry, row.rowNumber);
    if (entry.title === '' || isTotalsRow(entry, row, layout)) {
      failedRows.push(toFailedRow(row, entry.title === '' ? 'noTitle' : 'totalsRow'));
      return;
    }
    for (const spelling of entry.shelfNames) shelfSpellings.add(spelling);

    const newRow = { rowNumber: row.rowNumber, entry };
    const skippedRow = addRowUnlessDuplicate(duplicateIndex, newRow);
    if (skippedRow === null) {
      newRows.push(newRow);
    } else {
      skippedRows.push(skippedRow);
    }
  }
  await visitInTimeSlices(rows, classifyRow, {
    signal,
    onYield: (visitedCount) => onProgress?.(visitedCount / lineCount),
  });

  const namesBySpelling = assignShelfNames([...shelfSpellings]);
  function applyShelfNames({ entry }: NewRow): void {
    const names = entry.shelfNames.map((spelling) => namesBySpelling.get(spelling) ?? spelling);
    entry.shelfNames = [...new Set(names)];
  }
  await visitInTimeSlices(newRows, applyShelfNames, { signal });

  const newShelfNames = await listNewShelfNames(database, listShelfNames(newRows));
  await yieldToEventLoop();

  return {
    rowCount: newRows.length + skippedRows.length + failedRows.length,
    newRows,
    skippedRows,
    failedRows,
    newShelfCount: newShelfNames.length,
    storedBookCount: await countRows(database, 'books'),
    ...inferDateOrder(dateEvidence),
  };
}
