import { countRows } from '@/database/rowCounts';
import { toLocalDate } from '@/domain/localDate';
import type { Services } from '@/services/services';
import type { TaskOptions } from '@/services/taskOptions';
import { shareTemporaryFile } from '@/services/temporaryFiles';

import { writeCsvExport } from './csv/writeCsvExport';
import type { JournalContext } from './pdf/buildJournalHtml';
import { writePdfExport } from './pdf/writePdfExport';

const FILE_TYPES = {
  csv: { baseName: 'deckle-library', mimeType: 'text/csv' },
  pdf: { baseName: 'deckle-journal', mimeType: 'application/pdf' },
};

export type ExportFormat = keyof typeof FILE_TYPES;

export interface ExportSummary {
  fileName: string;
  bookCount: number;
}

/** Writes the library in `format` and opens the share sheet. Returns null for an empty library. */
export async function shareExport(
  context: JournalContext & Pick<Services, 'printing' | 'sharing'>,
  format: ExportFormat,
  options: TaskOptions,
): Promise<ExportSummary | null> {
  const bookCount = await countRows(context.database, 'books');
  if (bookCount === 0) return null;

  async function writeFile(outputUri: string): Promise<void> {
    if (format === 'pdf') {
      await writePdfExport(context, outputUri, options);
    } else {
      await writeCsvExport(context, outputUri, {
        signal: options.signal,
        onProgress: (writtenCount) => options.onProgress(writtenCount / bookCount),
      });
    }
    options.signal.throwIfAborted();
    options.onProgress(1);
  }

  const { baseName, mimeType } = FILE_TYPES[format];
  const fileName = `${baseName}-${toLocalDate(context.clock.getNow())}.${format}`;
  await shareTemporaryFile(context, { fileName, mimeType, writeFile });
  return { fileName, bookCount };
}
