/** Access to the app's own files, addressed by URI. */
export interface FileService {
  /** Ends with a slash. */
  coversDirectoryUri: string;
  /** Ends with a slash. Emptied at startup. */
  temporaryDirectoryUri: string;
  /** Returns the URI from which an image component loads the file at `uri`. */
  getDisplayUri(uri: string): string;
  /** Returns the size in bytes, or null if the file does not exist. */
  getFileSize(uri: string): Promise<number | null>;
  listFileNames(directoryUri: string): Promise<string[]>;
  readBytes(uri: string): Promise<Uint8Array>;
  /** Returns up to `byteCount` bytes from `offset`. */
  readRange(uri: string, offset: number, byteCount: number): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  /** Creates or replaces the file. */
  writeBytes(uri: string, bytes: Uint8Array): Promise<void>;
  /** Creates the file if it does not exist. */
  appendBytes(uri: string, bytes: Uint8Array): Promise<void>;
  /** Does nothing if the file does not exist. */
  deleteFile(uri: string): Promise<void>;
  /** Rejects on a status outside 2xx, and when `signal` aborts. */
  downloadFile(url: string, outputUri: string, signal: AbortSignal): Promise<void>;
}

export interface ImageService {
  /** Writes the image at `inputUri` to `outputUri` as a JPEG, reduced to `maxWidth` and never enlarged. */
  writeReducedJpeg(inputUri: string, outputUri: string, maxWidth: number): Promise<void>;
}
