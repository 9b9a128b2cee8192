import type { FileService, ImageService } from '@/services/files';
import type { PixelSize } from '@/services/viewCapture';

import { toBlob } from './files';

export async function encodeImage(
  image: CanvasImageSource,
  size: PixelSize,
  mimeType: string,
): Promise<Uint8Array> {
  const canvas = new OffscreenCanvas(size.width, size.height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, size.width, size.height);
  const blob = await canvas.convertToBlob({ type: mimeType });
  return new Uint8Array(await blob.arrayBuffer());
}

export function createBrowserImages(files: FileService): ImageService {
  return {
    async writeReducedJpeg(inputUri, outputUri, maxWidth) {
      const image = await createImageBitmap(toBlob(await files.readBytes(inputUri)));
      const width = Math.min(image.width, maxWidth);
      const height = Math.round((image.height * width) / image.width);
      await files.writeBytes(outputUri, await encodeImage(image, { width, height }, 'image/jpeg'));
    },
  };
}
