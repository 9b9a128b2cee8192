import { File, Paths, type Directory } from 'expo-file-system';

import { deviceImages } from '../images';

/** Three pixels a point for the widest cover. WidgetKit rejects a view with a large image. */
const THUMBNAIL_WIDTH = 420;

/**
 * Leaves the thumbnail of `coverUri` as the only file in `directory`, and returns its URI.
 * A cover file is never modified, so a thumbnail with the same file name is up to date.
 */
export async function replaceThumbnail(
  directory: Directory,
  coverUri: string | null,
): Promise<string | null> {
  if (coverUri === null) {
    emptyDirectory(directory);
    return null;
  }

  const thumbnail = new File(directory, Paths.basename(coverUri));
  if (!thumbnail.exists) {
    emptyDirectory(directory);
    await deviceImages.writeReducedJpeg(coverUri, thumbnail.uri, THUMBNAIL_WIDTH);
  }
  return thumbnail.uri;
}

function emptyDirectory(directory: Directory): void {
  for (const entry of directory.list()) entry.delete();
}
