import type { BackupTable } from '@/database/backupRepository';
import type { FileService } from '@/services/files';
import { yieldToEventLoop } from '@/services/yieldToEventLoop';

import { getTableEntryName, InvalidArchiveError, MANIFEST_ENTRY_NAME } from './archiveFormat';
import { parseManifest, type Manifest } from './manifest';
import {
  readCentralDirectory,
  startsWithEntry,
  type ArchiveFile,
  type ZipEntry,
} from './zipDirectory';
import { createZipReader, openArchiveFile, type ZipReader } from './zipReader';

export interface Archive {
  manifest: Manifest;
  reader: ZipReader;
}

/** A file that starts with the manifest is a backup, however damaged the remainder is. */
async function readBackupEntries(file: ArchiveFile): Promise<ZipEntry[]> {
  if (await startsWithEntry(file, MANIFEST_ENTRY_NAME)) return readCentralDirectory(file);

  // Repacking with another ZIP tool can change the order of the entries.
  try {
    const entries = await readCentralDirectory(file);
    if (entries.some(({ name }) => name === MANIFEST_ENTRY_NAME)) return entries;
  } catch (error) {
    if (!(error instanceof InvalidArchiveError)) throw error;
  }
  throw new InvalidArchiveError('foreign', `No entry ${MANIFEST_ENTRY_NAME}`);
}

/** Reads the central directory and the manifest of the file at `uri`. */
export async function openArchive(files: FileService, uri: string): Promise<Archive> {
  const file = await openArchiveFile(files, uri);
  const reader = createZipReader(file, await readBackupEntries(file));
  return { reader, manifest: parseManifest(await reader.readJson(MANIFEST_ENTRY_NAME)) };
}

/** Calls `processRows` with each part of `table`, until the manifest's row count is reached. */
export async function forEachTablePart(
  { manifest, reader }: Archive,
  table: BackupTable,
  processRows: (rows: unknown[]) => Promise<void>,
): Promise<void> {
  let remainingRowCount = manifest.rowCounts[table];
  for (let partNumber = 1; remainingRowCount > 0; partNumber++) {
    const entryName = getTableEntryName(table, partNumber);
    const rows = await reader.readJson(entryName);
    if (!Array.isArray(rows) || rows.length > remainingRowCount) {
      const message = `Entry ${entryName} is not an array of at most ${remainingRowCount} rows`;
      throw new InvalidArchiveError('corrupted', message);
    }
    remainingRowCount -= rows.length;
    await processRows(rows);
    await yieldToEventLoop();
  }
}
