import { existsSync, mkdirSync } from 'node:fs';
import { appendFile, open, readdir, readFile, rm, stat, writeFile } from 'node:fs/promises';

import type { FileService } from '@/services/files';

/** Returns real files under `rootDirectory`. Each URI is a plain file system path. */
export function createNodeFiles(rootDirectory: string): FileService {
  const coversDirectoryUri = `${rootDirectory}/covers/`;
  const temporaryDirectoryUri = `${rootDirectory}/temporary/`;
  mkdirSync(coversDirectoryUri, { recursive: true });
  mkdirSync(temporaryDirectoryUri, { recursive: true });

  return {
    coversDirectoryUri,
    temporaryDirectoryUri,
    getDisplayUri: (uri) => uri,
    getFileSize: async (uri) => (existsSync(uri) ? (await stat(uri)).size : null),
    listFileNames: (directoryUri) => readdir(directoryUri),
    readBytes: (uri) => readFile(uri),
    async readRange(uri, offset, byteCount) {
      const handle = await open(uri);
      try {
        const bytes = new Uint8Array(byteCount);
        const { bytesRead } = await handle.read(bytes, 0, byteCount, offset);
        return bytes.subarray(0, bytesRead);
      } finally {
        await handle.close();
      }
    },
    readBase64: (uri) => readFile(uri, 'base64'),
    writeBytes: (uri, bytes) => writeFile(uri, bytes),
    appendBytes: (uri, bytes) => appendFile(uri, bytes),
    deleteFile: (uri) => rm(uri, { force: true }),
    async downloadFile(url) {
      throw new Error(`The Node FileService has no network access, got url ${url}`);
    },
  };
}
