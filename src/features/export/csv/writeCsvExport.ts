import { listCsvExportEntries } from '@/database/csvExportRepository';
import type { Database } from '@/database/schema';
import type { FileService } from '@/services/files';
import { yieldToEventLoop } from '@/services/yieldToEventLoop';

import { formatCsvHeader, formatCsvRows } from './formatCsvRows';

const PAGE_SIZE = 200;

interface CsvExportContext {
  database: Database;
  files: Pick<FileService, 'writeBytes' | 'appendBytes'>;
}

interface CsvExportOptions {
  signal?: AbortSignal;
  /** Receives the number of books written so far. */
  onProgress?: (bookCount: number) => void;
}

/** Writes one row per book to `outputUri`. If it rejects, the caller deletes the partial file. */
export async function writeCsvExport(
  { database, files }: CsvExportContext,
  outputUri: string,
  { signal, onProgress }: CsvExportOptions = {},
): Promise<void> {
  const encoder = new TextEncoder();
  await files.writeBytes(outputUri, encoder.encode(formatCsvHeader()));

  let afterRowId = 0;
  let bookCount = 0;
  while (true) {
    signal?.throwIfAborted();
    const entries = await listCsvExportEntries(database, { afterRowId, limit: PAGE_SIZE });
    const lastEntry = entries.at(-1);
    if (lastEntry === undefined) return;

    await files.appendBytes(outputUri, encoder.encode(formatCsvRows(entries)));
    afterRowId = lastEntry.rowId;
    bookCount += entries.length;
    onProgress?.(bookCount);
    await yieldToEventLoop();
  }
}
