import type { BackupTable } from '@/database/backupRepository';

export const FORMAT_NAME = 'deckle-backup';
export const FORMAT_VERSION = 1;
export const MANIFEST_ENTRY_NAME = 'deckle-backup.json';

/** Applies to the file and to the sum of its decompressed entries. ZIP64 is not needed below it. */
export const MAX_ARCHIVE_GIGABYTES = 4;
const MAX_ARCHIVE_BYTES = MAX_ARCHIVE_GIGABYTES * 1e9;
const MAX_ENTRY_COUNT = 65_535;
/** Holds the largest possible row: a 10 MB imported review with every character escaped. */
const MAX_ENTRY_BYTES = 64 * 1024 * 1024;

export type RefusalReason = 'foreign' | 'truncated' | 'corrupted' | 'oversized' | 'newer';

export class InvalidArchiveError extends Error {
  readonly reason: RefusalReason;

  constructor(reason: RefusalReason, message: string) {
    super(message);
    this.reason = reason;
  }
}

const LIMITS = {
  archiveSize: MAX_ARCHIVE_BYTES,
  entrySize: MAX_ENTRY_BYTES,
  entryCount: MAX_ENTRY_COUNT,
};

/** The writer and the reader share the limits, so every archive that is written can be read. */
export function assertWithinLimit(name: keyof typeof LIMITS, value: number): void {
  if (value > LIMITS[name]) {
    throw new InvalidArchiveError('oversized', `${name} ${value} exceeds ${LIMITS[name]}`);
  }
}

/** `partNumber` starts at 1. */
export function getTableEntryName(table: BackupTable, partNumber: number): string {
  return `tables/${table}/${partNumber}.json`;
}

/** `coverNumber` starts at 1. */
export function getCoverEntryName(coverNumber: number): string {
  return `covers/${coverNumber}.jpg`;
}
