import { Zip, ZipPassThrough } from 'fflate';

import type { FileService } from '@/services/files';

import { assertWithinLimit } from './archiveFormat';

export interface ZipWriter {
  addEntry(name: string, bytes: Uint8Array): Promise<void>;
  /** Writes the central directory, which completes the file. */
  finishArchive(): Promise<void>;
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((byteCount, chunk) => byteCount + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/**
 * Returns a writer that appends each entry to `outputUri` as it is added. Entries are stored:
 * JPEG data does not compress, and DEFLATE is slow in a JavaScript engine without a JIT.
 */
export function createZipWriter(files: FileService, outputUri: string): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  let archiveSize = 0;
  let entryCount = 0;

  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });

  async function flushChunks(): Promise<void> {
    const bytes = concatenateChunks(pendingChunks.splice(0));
    archiveSize += bytes.length;
    assertWithinLimit('archiveSize', archiveSize);
    await files.appendBytes(outputUri, bytes);
  }

  return {
    async addEntry(name, bytes) {
      assertWithinLimit('entryCount', ++entryCount);
      assertWithinLimit('entrySize', bytes.length);
      const entry = new ZipPassThrough(name);
      zip.add(entry);
      entry.push(bytes, true);
      await flushChunks();
    },
    async finishArchive() {
      zip.end();
      await flushChunks();
    },
  };
}
