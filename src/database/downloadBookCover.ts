import { deleteCoverFiles, downloadCover, type CoverDownloadServices } from '@/services/coverFiles';

import { setDownloadedCover } from './coverRepository';
import type { Database } from './schema';

/** Downloads `coverUrl` for the book and returns whether it became its cover. Leaves no unused file. */
export async function downloadBookCover(
  context: CoverDownloadServices & { database: Database },
  { bookId, coverUrl }: { bookId: string; coverUrl: string },
  cancelSignal?: AbortSignal,
): Promise<boolean> {
  const coverPath = await downloadCover(context, coverUrl, cancelSignal);
  let isCoverSet = false;
  try {
    isCoverSet = await setDownloadedCover(context.database, { bookId, coverUrl, coverPath });
    return isCoverSet;
  } finally {
    if (!isCoverSet) await deleteCoverFiles(context.files, [coverPath]);
  }
}
