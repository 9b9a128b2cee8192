import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageService } from '../files';

import { moveFile } from './files';

const JPEG_QUALITY = 0.8;

export const deviceImages: ImageService = {
  async writeReducedJpeg(inputUri, outputUri, maxWidth) {
    // `maxWidth` downsamples while decoding, so a large photo is never in memory at full size.
    const context = ImageManipulator.manipulate(inputUri, { maxWidth });
    const image = await context.renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    // Releases the bitmaps now instead of at garbage collection: covers are processed in batches.
    image.release();
    context.release();
    await moveFile(uri, outputUri);
  },
};
