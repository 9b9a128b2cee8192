import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { ImageService } from '../files';

import { moveFile } from './files';

const JPEG_QUALITY = 0.8;

export const deviceImages: ImageService = {
  async writeReducedJpeg(inputUri, outputUri, maxWidth) {
    const context = ImageManipulator.manipulate(inputUri);
    let image = await context.renderAsync();
    if (image.width > maxWidth) {
      image.release();
      image = await context.resize({ width: maxWidth }).renderAsync();
    }
    const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    // Releases the bitmaps now instead of at garbage collection: covers are processed in batches.
    image.release();
    context.release();
    await moveFile(uri, outputUri);
  },
};
