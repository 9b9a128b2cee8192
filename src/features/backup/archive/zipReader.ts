import { Inflate, strFromU8, ZipPassThrough } from 'fflate';

import type { FileService } from '@/services/files';

import { assertWithinLimit, InvalidArchiveError } from './archiveFormat';
import { readRawEntry, type ArchiveFile, type ZipEntry } from './zipDirectory';

/** DEFLATE expands at most 1,032 times, so one chunk produces at most about 4 MB. */
const INFLATE_CHUNK_BYTES = 4096;

/** Each read rejects with `InvalidArchiveError` if the entry is missing or damaged. */
export interface ZipReader {
  readBytes(entryName: string): Promise<Uint8Array>;
  readJson(entryName: string): Promise<unknown>;
}

export async function openArchiveFile(files: FileService, uri: string): Promise<ArchiveFile> {
  const size = await files.getFileSize(uri);
  if (size === null) throw new Error(`No file exists at uri ${uri}`);
  assertWithinLimit('archiveSize', size);

  return {
    size,
    async readRange(offset, byteCount) {
      if (offset + byteCount > size) {
        const message = `offset ${offset} plus byteCount ${byteCount} exceeds size ${size}`;
        throw new InvalidArchiveError('corrupted', message);
      }
      return files.readRange(uri, offset, byteCount);
    },
  };
}

/** fflate exposes its CRC-32 only through its ZIP entry streams. */
function computeCrc(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => {};
  stream.push(bytes, true);
  return stream.crc >>> 0;
}

/** Stops at the first chunk whose output exceeds the declared `entry.size`. */
function inflateEntry(entry: ZipEntry, rawBytes: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(entry.size);
  let byteCount = 0;
  const stream = new Inflate((chunk) => {
    bytes.set(chunk, byteCount);
    byteCount += chunk.length;
  });
  try {
    for (let offset = 0; offset < rawBytes.length; offset += INFLATE_CHUNK_BYTES) {
      const chunkEnd = offset + INFLATE_CHUNK_BYTES;
      stream.push(rawBytes.subarray(offset, chunkEnd), chunkEnd >= rawBytes.length);
    }
  } catch (error) {
    throw new InvalidArchiveError('corrupted', `Cannot inflate entry ${entry.name}: ${error}`);
  }
  return bytes;
}

/** Throws if the declared sizes of `entries` exceed the limits, before any of them is read. */
export function createZipReader(file: ArchiveFile, entries: ZipEntry[]): ZipReader {
  let decompressedSize = 0;
  for (const { size, compressedSize } of entries) {
    assertWithinLimit('entrySize', Math.max(size, compressedSize));
    decompressedSize += size;
  }
  assertWithinLimit('archiveSize', decompressedSize);

  const entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
  // A restore reads each entry twice from its private copy, and the checksum dominates the cost.
  const verifiedEntries = new Set<ZipEntry>();

  async function readBytes(entryName: string): Promise<Uint8Array> {
    const entry = entriesByName.get(entryName);
    if (entry === undefined) throw new InvalidArchiveError('corrupted', `No entry ${entryName}`);

    const rawBytes = await readRawEntry(file, entry);
    const bytes = entry.isStored ? rawBytes : inflateEntry(entry, rawBytes);
    const isIntact =
      bytes.length === entry.size &&
      (verifiedEntries.has(entry) || computeCrc(bytes) === entry.crc);
    if (!isIntact) {
      throw new InvalidArchiveError('corrupted', `Size or CRC-32 mismatch in entry ${entryName}`);
    }
    verifiedEntries.add(entry);
    return bytes;
  }

  async function readJson(entryName: string): Promise<unknown> {
    const json = strFromU8(await readBytes(entryName));
    try {
      return JSON.parse(json);
    } catch (error) {
      throw new InvalidArchiveError('corrupted', `Cannot parse entry ${entryName}: ${error}`);
    }
  }

  return { readBytes, readJson };
}
