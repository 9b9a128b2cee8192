import {
  BACKUP_TABLES,
  deleteAllRows,
  insertBackupRows,
  type BackupRows,
  type BackupTable,
} from '@/database/backupRepository';
import { listCoverPaths } from '@/database/coverReferences';
import type { Database } from '@/database/schema';
import type { Book } from '@/domain/book';
import type { Settings } from '@/domain/settings';
import { deleteCoverFiles, getCoverUri } from '@/services/coverFiles';
import type { Services } from '@/services/services';
import type { TaskOptions } from '@/services/taskOptions';
import type { Stores } from '@/stores/stores';

import { forEachTablePart } from './archive/openArchive';
import { createProgressTracker, type ProgressTracker } from './progressTracker';
import type { ValidatedBackup } from './validateBackup';

interface RestoreTarget extends Pick<Services, 'files' | 'ids'> {
  database: Database;
  stores: Pick<Stores, 'settings' | 'timer'>;
}

interface RestoreJob {
  backup: ValidatedBackup;
  /** The new `coverPath` for each cover entry name. An entry name is never used as a path. */
  coverPaths: Map<string, string>;
  progress: ProgressTracker;
}

export interface RestoreResult {
  /** False if the library was replaced but key-value storage rejected a write. */
  areSettingsSaved: boolean;
}

async function extractCovers(
  { files }: RestoreTarget,
  { backup, coverPaths, progress }: RestoreJob,
): Promise<void> {
  for (const [entryName, coverPath] of coverPaths) {
    await files.writeBytes(getCoverUri(files, coverPath), await backup.reader.readBytes(entryName));
    progress.completeCover();
  }
}

/** Replaces every row in one transaction. Returns the `coverPath` values of the replaced books. */
function replaceRows(
  { database }: RestoreTarget,
  { backup, coverPaths, progress }: RestoreJob,
): Promise<string[]> {
  function relinkCover(book: Book): Book {
    if (book.coverPath === null) return book;
    return { ...book, coverPath: coverPaths.get(book.coverPath) ?? null };
  }

  return database.transaction().execute(async (transaction) => {
    const replacedCoverPaths = await listCoverPaths(transaction);
    await deleteAllRows(transaction);
    for (const table of BACKUP_TABLES) {
      await forEachTablePart(backup, table, async (rows) => {
        const restoredRows = table === 'books' ? (rows as Book[]).map(relinkCover) : rows;
        await insertBackupRows(transaction, table, restoredRows as BackupRows[BackupTable][]);
        progress.completeRows(rows.length);
      });
    }
    return replacedCoverPaths;
  });
}

/** Attempts both writes, and returns whether both were persisted. */
async function resetStores({ stores }: RestoreTarget, settings: Settings): Promise<boolean> {
  const writes = [
    async () => stores.settings.setState(settings),
    async () => stores.timer.setState({ activeTimer: null }),
  ];
  const results = await Promise.allSettled(writes.map((write) => write()));
  return results.every(({ status }) => status === 'fulfilled');
}

/** Replaces the library and settings with those of `backup`. If it rejects, nothing has changed. */
export async function restoreBackup(
  target: RestoreTarget,
  backup: ValidatedBackup,
  options: TaskOptions,
): Promise<RestoreResult> {
  const { files, ids } = target;
  const coverPaths = new Map(backup.coverEntryNames.map((name) => [name, `${ids.createId()}.jpg`]));
  const job = { backup, coverPaths, progress: createProgressTracker(backup.manifest, options) };

  let replacedCoverPaths: string[];
  try {
    await extractCovers(target, job);
    replacedCoverPaths = await replaceRows(target, job);
  } catch (error) {
    await deleteCoverFiles(files, [...coverPaths.values()]);
    throw error;
  }

  const areSettingsSaved = await resetStores(target, backup.manifest.settings);
  await deleteCoverFiles(files, replacedCoverPaths);
  return { areSettingsSaved };
}
