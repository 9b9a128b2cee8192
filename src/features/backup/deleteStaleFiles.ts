import { listCoverPaths } from '@/database/coverReferences';
import type { Database } from '@/database/schema';
import { deleteCoverFiles } from '@/services/coverFiles';
import type { Services } from '@/services/services';
import { deleteTemporaryFile } from '@/services/temporaryFiles';

/**
 * Deletes the temporary files and unreferenced covers that earlier launches left. Call it at launch:
 * it lists both directories first, so a file that this launch creates is never a candidate.
 */
export async function deleteStaleFiles(
  { files, sharing }: Pick<Services, 'files' | 'sharing'>,
  database: Database,
): Promise<void> {
  const [temporaryFileNames, coverFileNames] = await Promise.all([
    files.listFileNames(files.temporaryDirectoryUri),
    files.listFileNames(files.coversDirectoryUri),
  ]);

  for (const fileName of temporaryFileNames) {
    await deleteTemporaryFile(files, files.temporaryDirectoryUri + fileName);
  }
  const referencedPaths = new Set(await listCoverPaths(database));
  const unreferencedPaths = coverFileNames.filter((fileName) => !referencedPaths.has(fileName));
  await deleteCoverFiles(files, unreferencedPaths);
  await sharing.deleteExpiredFiles();
}
