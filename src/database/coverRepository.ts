import { selectValues } from './bulkSql';
import type { Database } from './schema';

interface DownloadedCover {
  bookId: string;
  coverUrl: string;
  coverPath: string;
}

/**
 * Sets `coverPath` if the book still waits for the download of `coverUrl`.
 * Returns false if the book was deleted or its cover was changed in the meantime.
 */
export async function setDownloadedCover(
  database: Database,
  { bookId, coverUrl, coverPath }: DownloadedCover,
): Promise<boolean> {
  const row = await database
    .updateTable('books')
    .set({ coverPath })
    .where('id', '=', bookId)
    .where('coverUrl', '=', coverUrl)
    .where('coverPath', 'is', null)
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

/** Returns those of `coverPaths` that no book references. */
export async function listUnreferencedCoverPaths(
  database: Database,
  coverPaths: string[],
): Promise<string[]> {
  const rows = await database
    .selectFrom('books')
    .select('coverPath')
    .where('coverPath', 'in', selectValues(coverPaths))
    .execute();
  return coverPaths.filter((coverPath) => !rows.some((row) => row.coverPath === coverPath));
}
