import type { FileService } from './files';
import type { Services } from './services';
import type { SharedFileDetails } from './sharing';

interface TemporaryFileRequest extends SharedFileDetails {
  /** Creates the file at `outputUri`. Rejects to cancel the share. */
  writeFile(outputUri: string): Promise<unknown>;
}

/** Never rejects: the startup cleanup deletes any file that remains. */
export async function deleteTemporaryFile(files: FileService, uri: string): Promise<void> {
  await Promise.allSettled([files.deleteFile(uri)]);
}

/** Calls `operation` with an unused URI that ends with `fileName`, then deletes the file there. */
export async function withTemporaryFile<Result>(
  { files, ids }: Pick<Services, 'files' | 'ids'>,
  fileName: string,
  operation: (uri: string) => Promise<Result>,
): Promise<Result> {
  const uri = `${files.temporaryDirectoryUri}${ids.createId()}-${fileName}`;
  try {
    return await operation(uri);
  } finally {
    await deleteTemporaryFile(files, uri);
  }
}

/** Writes a file and opens the share sheet. Deletes the file afterwards, also after a failure. */
export function shareTemporaryFile(
  services: Pick<Services, 'files' | 'ids' | 'sharing'>,
  { fileName, mimeType, writeFile }: TemporaryFileRequest,
): Promise<void> {
  return withTemporaryFile(services, fileName, async (uri) => {
    await writeFile(uri);
    await services.sharing.shareFile(uri, { fileName, mimeType });
  });
}
