import { Directory, File, FileMode } from 'expo-file-system';
import { deleteAsync, readDirectoryAsync } from 'expo-file-system/legacy';

import type { FileService } from '../files';

/** Returns the file at `uri` after creating its directory: the system can purge the cache at any time. */
function prepareOutputFile(uri: string): File {
  const file = new File(uri);
  file.parentDirectory.create({ idempotent: true, intermediates: true });
  return file;
}

export function moveFile(inputUri: string, outputUri: string): Promise<void> {
  return new File(inputUri).move(prepareOutputFile(outputUri), { overwrite: true });
}

export function createDeviceFiles(
  coversDirectory: Directory,
  temporaryDirectory: Directory,
): FileService {
  return {
    coversDirectoryUri: coversDirectory.uri,
    temporaryDirectoryUri: temporaryDirectory.uri,
    getDisplayUri: (uri) => uri,
    async getFileSize(uri) {
      const file = new File(uri);
      return file.exists ? file.size : null;
    },
    async listFileNames(directoryUri) {
      // Directory.list() blocks the JavaScript thread and creates a native object for each file.
      return new Directory(directoryUri).exists ? readDirectoryAsync(directoryUri) : [];
    },
    readBytes: async (uri) => new File(uri).bytes(),
    async readRange(uri, offset, byteCount) {
      const handle = new File(uri).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return await handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },
    readBase64: async (uri) => new File(uri).base64(),
    writeBytes: async (uri, bytes) => prepareOutputFile(uri).write(bytes),
    async appendBytes(uri, bytes) {
      const file = prepareOutputFile(uri);
      if (!file.exists) file.create();
      // On iOS, File.write() with `append` raises an Objective-C exception when the disk is full.
      // A handle rejects instead.
      const handle = file.open(FileMode.Append);
      try {
        await handle.writeBytes(bytes);
      } finally {
        handle.close();
      }
    },
    // File.delete() blocks the JavaScript thread, and a restore can delete thousands of covers.
    deleteFile: (uri) => deleteAsync(uri, { idempotent: true }),
    async downloadFile(url, outputUri, signal) {
      await File.downloadFileAsync(url, prepareOutputFile(outputUri), { idempotent: true, signal });
    },
  };
}
