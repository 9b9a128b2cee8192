import { strToU8 } from 'fflate';

import { BACKUP_TABLES, forEachBackupPage } from '@/database/backupRepository';
import type { Database } from '@/database/schema';
import type { Book } from '@/domain/book';
import type { Instant } from '@/domain/localDate';
import type { Settings } from '@/domain/settings';
import { getCoverUri } from '@/services/coverFiles';
import type { FileService } from '@/services/files';
import type { TaskOptions } from '@/services/taskOptions';
import { yieldToEventLoop } from '@/services/yieldToEventLoop';

import {
  FORMAT_NAME,
  FORMAT_VERSION,
  getCoverEntryName,
  getTableEntryName,
  MANIFEST_ENTRY_NAME,
} from './archive/archiveFormat';
import type { Manifest } from './archive/manifest';
import { TABLE_RULES } from './archive/tableRules';
import { createZipWriter, type ZipWriter } from './archive/zipWriter';
import { getLibraryContents } from './libraryContents';
import { createProgressTracker, type ProgressTracker } from './progressTracker';

/** Bounds the work of one JavaScript task when the part is validated or restored. */
const MAX_PART_LENGTH = 400_000;

interface BackupSource {
  database: Database;
  files: FileService;
  settings: Settings;
  createdAt: Instant;
}

/** Returns `rows` as JSON arrays. Only an array with a single row exceeds `MAX_PART_LENGTH`. */
function serializeParts(rows: unknown[]): string[] {
  const json = JSON.stringify(rows);
  if (json.length <= MAX_PART_LENGTH || rows.length === 1) return [json];
  const middleIndex = Math.floor(rows.length / 2);
  return [rows.slice(0, middleIndex), rows.slice(middleIndex)].flatMap(serializeParts);
}

/** Returns a function that archives the covers of `books` and sets each `coverPath` to its entry. */
function createCoverArchiver(
  files: FileService,
  writer: ZipWriter,
  progress: ProgressTracker,
): (books: Book[]) => Promise<Book[]> {
  let coverCount = 0;

  /** Returns null if the file is missing, so that a lost cover does not prevent the backup. */
  async function archiveCover(coverPath: string): Promise<string | null> {
    const coverUri = getCoverUri(files, coverPath);
    if ((await files.getFileSize(coverUri)) === null) return null;
    const entryName = getCoverEntryName(++coverCount);
    await writer.addEntry(entryName, await files.readBytes(coverUri));
    progress.completeCover();
    return entryName;
  }

  return async (books) => {
    const archivedBooks: Book[] = [];
    for (const book of books) {
      const coverPath = book.coverPath === null ? null : await archiveCover(book.coverPath);
      archivedBooks.push({ ...book, coverPath });
    }
    return archivedBooks;
  };
}

/** Writes every table, the settings and the covers to `outputUri`, which must not exist. */
export function writeBackup(
  { database, files, settings, createdAt }: BackupSource,
  outputUri: string,
  options: TaskOptions,
): Promise<void> {
  // The transaction holds the only connection, so no row changes and no referenced cover is
  // deleted until the archive is complete.
  return database.transaction().execute(async (transaction) => {
    const contents = await getLibraryContents(transaction);
    const progress = createProgressTracker(contents, options);
    const writer = createZipWriter(files, outputUri);
    const archiveCovers = createCoverArchiver(files, writer, progress);

    const manifest: Manifest = {
      format: FORMAT_NAME,
      version: FORMAT_VERSION,
      createdAt,
      ...contents,
      settings: { ...settings, lastBackupAt: createdAt },
    };
    await writer.addEntry(MANIFEST_ENTRY_NAME, strToU8(JSON.stringify(manifest)));

    for (const table of BACKUP_TABLES) {
      const columns = Object.keys(TABLE_RULES[table].columns);
      let partCount = 0;
      await forEachBackupPage(transaction, { table, columns }, async (rows) => {
        const archivedRows = table === 'books' ? await archiveCovers(rows as Book[]) : rows;
        for (const json of serializeParts(archivedRows)) {
          await writer.addEntry(getTableEntryName(table, ++partCount), strToU8(json));
        }
        progress.completeRows(rows.length);
        await yieldToEventLoop();
      });
    }
    await writer.finishArchive();
    options.signal.throwIfAborted();
  });
}
