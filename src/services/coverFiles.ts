import type { FileService } from './files';
import type { Services } from './services';
import { deleteTemporaryFile, withTemporaryFile } from './temporaryFiles';
import { createTimeoutSignal } from './timeoutSignal';

const MAX_COVER_WIDTH = 600;
const COVER_DOWNLOAD_TIMEOUT_MS = 30_000;

export type CoverServices = Pick<Services, 'files' | 'images' | 'ids'>;
export type CoverDownloadServices = CoverServices & Pick<Services, 'catalogue'>;

export function getCoverUri(files: FileService, coverPath: string): string {
  return files.coversDirectoryUri + coverPath;
}

/** Stores the image at `imageUri` in the covers directory and returns its `coverPath`. */
async function storeCover(
  { files, images, ids }: CoverServices,
  imageUri: string,
): Promise<string> {
  const coverPath = `${ids.createId()}.jpg`;
  await images.writeReducedJpeg(imageUri, getCoverUri(files, coverPath), MAX_COVER_WIDTH);
  return coverPath;
}

/** Stores a photo that the reader picks. Returns its `coverPath`, or null if the reader cancels. */
export async function storePickedCover(
  services: CoverServices & Pick<Services, 'photoPicker'>,
): Promise<string | null> {
  const photoUri = await services.photoPicker.pickPhoto();
  if (photoUri === null) return null;
  try {
    return await storeCover(services, photoUri);
  } finally {
    await deleteTemporaryFile(services.files, photoUri);
  }
}

/** Downloads `coverUrl` into the covers directory and returns its `coverPath`. */
export async function downloadCover(
  services: CoverDownloadServices,
  coverUrl: string,
  cancelSignal?: AbortSignal,
): Promise<string> {
  const { coversBaseUrl } = services.catalogue;
  // A restored backup can hold any URL, and the privacy statement names only the catalogue's hosts.
  if (!coverUrl.startsWith(`${coversBaseUrl}/`)) {
    throw new Error(`coverUrl ${coverUrl} is outside coversBaseUrl ${coversBaseUrl}`);
  }
  const signal = createTimeoutSignal(COVER_DOWNLOAD_TIMEOUT_MS, cancelSignal);
  return withTemporaryFile(services, 'cover.jpg', async (downloadUri) => {
    await services.files.downloadFile(coverUrl, downloadUri, signal);
    return storeCover(services, downloadUri);
  });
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
