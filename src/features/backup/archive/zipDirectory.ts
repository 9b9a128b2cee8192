import { strFromU8 } from 'fflate';

import { InvalidArchiveError } from './archiveFormat';

// fflate's readers either load the whole archive or scan each byte for signatures, and neither
// verifies checksums. The record layouts below are those of PKWARE's APPNOTE, section 4.3.
const LOCAL_HEADER = { length: 30, nameLength: 26, extraLength: 28 };
const DIRECTORY_HEADER = {
  signature: 0x02014b50,
  length: 46,
  method: 10,
  crc: 16,
  compressedSize: 20,
  size: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  localHeaderOffset: 42,
};
const END_RECORD = { signature: 0x06054b50, length: 22, directorySize: 12, directoryOffset: 16 };

const STORED_METHOD = 0;
const MAX_COMMENT_BYTES = 65_535;
const MAX_DIRECTORY_BYTES = 16 * 1024 * 1024;

export interface ArchiveFile {
  size: number;
  /** Rejects if the range extends past the end of the file. */
  readRange(offset: number, byteCount: number): Promise<Uint8Array>;
}

export interface ZipEntry {
  name: string;
  isStored: boolean;
  crc: number;
  compressedSize: number;
  size: number;
  localHeaderOffset: number;
}

/** Reads a little-endian unsigned integer. */
function readInteger(bytes: Uint8Array, offset: number, byteCount: 2 | 4): number {
  if (offset + byteCount > bytes.length) {
    throw new InvalidArchiveError('corrupted', `offset ${offset} is outside the record`);
  }
  const view = new DataView(bytes.buffer, bytes.byteOffset + offset);
  return byteCount === 2 ? view.getUint16(0, true) : view.getUint32(0, true);
}

async function readEndRecord(file: ArchiveFile): Promise<Uint8Array> {
  const tailSize = Math.min(file.size, END_RECORD.length + MAX_COMMENT_BYTES);
  const tail = await file.readRange(file.size - tailSize, tailSize);
  for (let offset = tailSize - END_RECORD.length; offset >= 0; offset--) {
    if (readInteger(tail, offset, 4) === END_RECORD.signature) return tail.subarray(offset);
  }
  throw new InvalidArchiveError('truncated', `No end record in the last ${tailSize} bytes`);
}

function parseDirectoryHeader(bytes: Uint8Array): { entry: ZipEntry; headerSize: number } {
  const signature = readInteger(bytes, 0, 4);
  if (signature !== DIRECTORY_HEADER.signature) {
    throw new InvalidArchiveError('corrupted', `Invalid directory header signature ${signature}`);
  }
  const nameEnd = DIRECTORY_HEADER.length + readInteger(bytes, DIRECTORY_HEADER.nameLength, 2);
  return {
    entry: {
      name: strFromU8(bytes.subarray(DIRECTORY_HEADER.length, nameEnd), true),
      isStored: readInteger(bytes, DIRECTORY_HEADER.method, 2) === STORED_METHOD,
      crc: readInteger(bytes, DIRECTORY_HEADER.crc, 4),
      compressedSize: readInteger(bytes, DIRECTORY_HEADER.compressedSize, 4),
      size: readInteger(bytes, DIRECTORY_HEADER.size, 4),
      localHeaderOffset: readInteger(bytes, DIRECTORY_HEADER.localHeaderOffset, 4),
    },
    headerSize:
      nameEnd +
      readInteger(bytes, DIRECTORY_HEADER.extraLength, 2) +
      readInteger(bytes, DIRECTORY_HEADER.commentLength, 2),
  };
}

export async function readCentralDirectory(file: ArchiveFile): Promise<ZipEntry[]> {
  const endRecord = await readEndRecord(file);
  const directoryOffset = readInteger(endRecord, END_RECORD.directoryOffset, 4);
  const directorySize = readInteger(endRecord, END_RECORD.directorySize, 4);
  if (directorySize > MAX_DIRECTORY_BYTES) {
    const message = `directorySize ${directorySize} exceeds ${MAX_DIRECTORY_BYTES}`;
    throw new InvalidArchiveError('corrupted', message);
  }

  const entries: ZipEntry[] = [];
  let remainingBytes = await file.readRange(directoryOffset, directorySize);
  while (remainingBytes.length > 0) {
    const { entry, headerSize } = parseDirectoryHeader(remainingBytes);
    entries.push(entry);
    remainingBytes = remainingBytes.subarray(headerSize);
  }
  return entries;
}

/** Returns the data of `entry` as the file holds it, without decompressing it. */
export async function readRawEntry(file: ArchiveFile, entry: ZipEntry): Promise<Uint8Array> {
  const header = await file.readRange(entry.localHeaderOffset, LOCAL_HEADER.length);
  const headerSize =
    LOCAL_HEADER.length +
    readInteger(header, LOCAL_HEADER.nameLength, 2) +
    readInteger(header, LOCAL_HEADER.extraLength, 2);
  return file.readRange(entry.localHeaderOffset + headerSize, entry.compressedSize);
}

/** Reads only the first local header, so it also identifies a file without a central directory. */
export async function startsWithEntry(file: ArchiveFile, name: string): Promise<boolean> {
  if (file.size < LOCAL_HEADER.length + name.length) return false;
  return strFromU8(await file.readRange(LOCAL_HEADER.length, name.length), true) === name;
}
