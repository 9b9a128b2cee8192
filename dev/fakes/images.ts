import type { FileService, ImageService } from '@/services/files';

/** Copies the bytes without decoding them. */
export function createFakeImages(files: FileService): ImageService {
  return {
    writeReducedJpeg: async (inputUri, outputUri) =>
      files.writeBytes(outputUri, await files.readBytes(inputUri)),
  };
}
