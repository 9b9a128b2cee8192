import type { FileService } from '@/services/files';

export interface MemoryFiles extends FileService {
  /** File contents by URI. */
  contents: Map<string, Uint8Array>;
  /** The response bodies of `downloadFile` by URL. Any other URL fails. */
  downloads: Map<string, Uint8Array>;
}

/** Receives each write, and each deletion with `bytes` null. */
type ChangeListener = (uri: string, bytes: Uint8Array | null) => Promise<void>;

function encodeBase64(bytes: Uint8Array): string {
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

/** Returns a `downloadFile` that reads from `downloads` instead of the network. */
export function createFakeDownload(
  downloads: MemoryFiles['downloads'],
  writeBytes: FileService['writeBytes'],
): FileService['downloadFile'] {
  return async (url, outputUri) => {
    const bytes = downloads.get(url);
    if (bytes === undefined) throw new Error(`No download is registered for url ${url}`);
    await writeBytes(outputUri, bytes);
  };
}

export function createMemoryFiles(onChange?: ChangeListener): MemoryFiles {
  const contents = new Map<string, Uint8Array>();
  const downloads = new Map<string, Uint8Array>();

  function getBytes(uri: string): Uint8Array {
    const bytes = contents.get(uri);
    if (bytes === undefined) throw new Error(`No file exists at uri ${uri}`);
    return bytes;
  }

  async function writeBytes(uri: string, bytes: Uint8Array): Promise<void> {
    contents.set(uri, bytes);
    await onChange?.(uri, bytes);
  }

  return {
    contents,
    downloads,
    coversDirectoryUri: 'memory://covers/',
    temporaryDirectoryUri: 'memory://temporary/',
    getDisplayUri: (uri) => uri,
    getFileSize: async (uri) => contents.get(uri)?.length ?? null,
    listFileNames: async (directoryUri) =>
      [...contents.keys()]
        .filter((uri) => uri.startsWith(directoryUri))
        .map((uri) => uri.slice(directoryUri.length)),
    readBytes: async (uri) => getBytes(uri),
    readRange: async (uri, offset, byteCount) => getBytes(uri).slice(offset, offset + byteCount),
    readBase64: async (uri) => encodeBase64(getBytes(uri)),
    writeBytes,
    async appendBytes(uri, bytes) {
      const existingBytes = contents.get(uri) ?? new Uint8Array();
      const joinedBytes = new Uint8Array(existingBytes.length + bytes.length);
      joinedBytes.set(existingBytes);
      joinedBytes.set(bytes, existingBytes.length);
      await writeBytes(uri, joinedBytes);
    },
    async deleteFile(uri) {
      contents.delete(uri);
      await onChange?.(uri, null);
    },
    downloadFile: createFakeDownload(downloads, writeBytes),
  };
}
