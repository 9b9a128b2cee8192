import { countBackupRows, type RowCounts } from '@/database/backupRepository';
import { countCovers } from '@/database/coverReferences';
import type { Database } from '@/database/schema';

/** The size of the stored library, or of the library in a backup. */
export interface LibraryContents {
  rowCounts: RowCounts;
  coverCount: number;
}

export async function getLibraryContents(database: Database): Promise<LibraryContents> {
  return { rowCounts: await countBackupRows(database), coverCount: await countCovers(database) };
}
