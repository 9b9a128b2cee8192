import { BACKUP_TABLES } from '@/database/backupRepository';
import type { Book } from '@/domain/book';
import type { FileService } from '@/services/files';
import type { TaskOptions } from '@/services/taskOptions';

import { forEachTablePart, openArchive, type Archive } from './archive/openArchive';
import { createRowValidator } from './archive/rowValidator';
import { createProgressTracker } from './progressTracker';

/** An archive whose rows and covers are all valid. Usable while its file exists. */
export interface ValidatedBackup extends Archive {
  coverEntryNames: string[];
}

/** Checks every row and cover in the file at `uri`. Refuses it with `InvalidArchiveError`. */
export async function validateBackup(
  files: FileService,
  uri: string,
  options: TaskOptions,
): Promise<ValidatedBackup> {
  const archive = await openArchive(files, uri);
  const progress = createProgressTracker(archive.manifest, options);
  const validator = createRowValidator();
  const coverEntryNames: string[] = [];

  for (const table of BACKUP_TABLES) {
    await forEachTablePart(archive, table, async (rows) => {
      validator.validateRows(table, rows);
      if (table === 'books') {
        coverEntryNames.push(...(rows as Book[]).flatMap(({ coverPath }) => coverPath ?? []));
      }
      progress.completeRows(rows.length);
    });
  }
  for (const entryName of coverEntryNames) {
    // Reading an entry verifies its checksum.
    await archive.reader.readBytes(entryName);
    progress.completeCover();
  }
  return { ...archive, coverEntryNames };
}
