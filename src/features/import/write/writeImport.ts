import { findOrCreateShelves, insertImportBatch } from '@/database/importRepository';
import { countRows } from '@/database/rowCounts';
import type { WriteContext } from '@/database/schema';
import { getRemainingBookCapacity } from '@/domain/entitlement';
import type { TaskOptions } from '@/services/taskOptions';
import { yieldToEventLoop } from '@/services/yieldToEventLoop';

import {
  countUnreadableValues,
  listShelfNames,
  type FailedRow,
  type ImportPlan,
  type NewRow,
  type SkippedRow,
  type UnreadableCounts,
} from '../plan/importPlan';
import type { ImportEntry } from '../plan/readEntry';
import type { DateOrder } from '../values/dates';

import { buildImportBatch } from './buildImportBatch';

const MAX_BATCH_ROW_COUNT = 250;
const MAX_BATCH_TEXT_LENGTH = 50_000;

interface WriteImportOptions extends Partial<TaskOptions> {
  plan: ImportPlan;
  dateOrder: DateOrder;
  isPro: boolean;
}

export interface ImportSummary {
  addedCount: number;
  skippedRows: SkippedRow[];
  failedRows: FailedRow[];
  unreadableCounts: UnreadableCounts;
}

/** Limits both the database rows and the indexed text of a batch, because either can make it slow. */
function* splitIntoBatches(rows: NewRow[]): Generator<ImportEntry[]> {
  let batch: ImportEntry[] = [];
  let rowCount = 0;
  let textLength = 0;
  for (const { entry } of rows) {
    batch.push(entry);
    rowCount += Math.max(1, entry.readCount) + entry.quoteTexts.length;
    textLength += entry.notes.length + entry.quoteTexts.join('').length;
    if (rowCount >= MAX_BATCH_ROW_COUNT || textLength >= MAX_BATCH_TEXT_LENGTH) {
      yield batch;
      batch = [];
      rowCount = 0;
      textLength = 0;
    }
  }
  if (batch.length > 0) yield batch;
}

function summarizeImport(plan: ImportPlan, addedCount: number): ImportSummary {
  const rowsOverLimit = plan.newRows.slice(addedCount).map(({ rowNumber, entry }): SkippedRow => ({
    rowNumber,
    title: entry.title,
    reason: 'freeLimit',
    coverPath: null,
  }));
  return {
    addedCount,
    skippedRows: [...plan.skippedRows, ...rowsOverLimit],
    failedRows: plan.failedRows,
    unreadableCounts: countUnreadableValues(plan.newRows.slice(0, addedCount)),
  };
}

/**
 * Adds the plan's new rows in one transaction. Without Pro, it adds the first rows up to the free
 * limit and skips the rest. If it rejects, also through `signal`, the library is unchanged.
 */
export async function writeImport(
  { database, clock, ids }: WriteContext,
  { plan, dateOrder, isPro, signal, onProgress }: WriteImportOptions,
): Promise<ImportSummary> {
  const addedCount = await database.transaction().execute(async (transaction) => {
    const bookCount = await countRows(transaction, 'books');
    const rows = plan.newRows.slice(0, getRemainingBookCapacity({ isPro, bookCount }));
    const shelfIdsByName = await findOrCreateShelves(
      transaction,
      { clock, ids },
      listShelfNames(rows),
    );
    const buildOptions = { ids, now: clock.getNow().toISOString(), dateOrder, shelfIdsByName };
    await yieldToEventLoop();

    let writtenCount = 0;
    for (const entries of splitIntoBatches(rows)) {
      await insertImportBatch(transaction, buildImportBatch(entries, buildOptions), { isPro });
      writtenCount += entries.length;
      onProgress?.(writtenCount / rows.length);
      await yieldToEventLoop();
      signal?.throwIfAborted();
    }
    return writtenCount;
  });

  return summarizeImport(plan, addedCount);
}
