import type { FileService } from './files';
import type { Services } from './services';

const MAX_COVER_WIDTH = 600;
const COVER_DOWNLOAD_TIMEOUT_MS = 30_000;

export type CoverServices = Pick<Services, 'files' | 'images' | 'ids'>;

export function getCoverUri(files: FileService, coverPath: string): string {
  return files.coversDirectoryUri + coverPath;
}

/** Stores the image at `imageUri` in the covers directory and returns its `coverPath`. */
export async function storeCover(
  { files, images, ids }: CoverServices,
  imageUri: string,
): Promise<string> {
  const coverPath = `${ids.createId()}.jpg`;
  await images.writeReducedJpeg(imageUri, getCoverUri(files, coverPath), MAX_COVER_WIDTH);
  return coverPath;
}

/** Downloads `coverUrl` into the covers directory and returns its `coverPath`. */
export async function downloadCover(services: CoverServices, coverUrl: string): Promise<string> {
  const { files, ids } = services;
  const downloadUri = `${files.temporaryDirectoryUri}${ids.createId()}.jpg`;
  try {
    await files.downloadFile(coverUrl, downloadUri, AbortSignal.timeout(COVER_DOWNLOAD_TIMEOUT_MS));
    return await storeCover(services, downloadUri);
  } finally {
    await files.deleteFile(downloadUri);
  }
}

/**
 * Deletes cover files that no row references any more. Never rejects: the transaction has already
 * committed, and the startup cleanup deletes any file that remains.
 */
export async function deleteCoverFiles(files: FileService, coverPaths: string[]): Promise<void> {
  await Promise.allSettled(
    coverPaths.map((coverPath) => files.deleteFile(getCoverUri(files, coverPath))),
  );
}
