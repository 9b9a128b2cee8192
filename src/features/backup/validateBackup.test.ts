import { strToU8, unzipSync, zipSync } from 'fflate';

import { buildArchive, editJsonEntry, validateArchive } from '@tests/backup/backupHelpers';
import { createTestServices } from '@tests/testContext';

const MANIFEST = 'deckle-backup.json';
const WATCH_PAYLOAD = {
  bookId: 'book',
  bookTitle: 'Emma',
  startedAt: '2026-06-14T12:00:00Z',
  localDate: '2026-06-14',
  elapsedSeconds: 60,
  startPage: 0,
  endPage: 1,
};

let archive: Uint8Array;

beforeAll(async () => {
  archive = await buildArchive('Emma');
});

function getRefusalReason(bytes: Uint8Array, services = createTestServices()) {
  return validateArchive(services, bytes).then(
    () => null,
    (error) => error.reason,
  );
}

/** Overwrites the decompressed size in the first central directory header. */
function declareFirstEntrySize(bytes: Uint8Array, size: number) {
  const buffer = Buffer.from(bytes);
  buffer.writeUInt32LE(size, buffer.indexOf('PK\x01\x02') + 24);
  return new Uint8Array(buffer);
}

describe('validateBackup', () => {
  it('accepts a backup that another tool has compressed and reordered', async () => {
    const reversedEntries = Object.fromEntries(Object.entries(unzipSync(archive)).reverse());

    expect(await getRefusalReason(zipSync(reversedEntries))).toBeNull();
  });

  it.each([
    ['an empty file', new Uint8Array()],
    ['a CSV file', strToU8('Title,Author\nEmma,Jane Austen\n'.repeat(5))],
    ['another ZIP file', zipSync({ 'readme.txt': strToU8('Hello') })],
    ['another format', zipSync({ [MANIFEST]: strToU8('{"format":"other","version":1}') })],
  ])('refuses %s as foreign', async (_name, bytes) => {
    expect(await getRefusalReason(bytes)).toBe('foreign');
  });

  it.each([
    { kind: 'malformed' },
    { kind: 'lastPageReached', bookId: 'book' },
    { kind: 'bookDeleted', payload: WATCH_PAYLOAD },
  ])('accepts a pending $kind watch notice', async (notice) => {
    const bytes = editJsonEntry(archive, 'tables/watchDeliveries/1.json', ([row]) => [
      { ...row, pendingNotice: JSON.stringify(notice) },
    ]);

    expect(await getRefusalReason(bytes)).toBeNull();
  });

  it('refuses a backup without its last byte as truncated', async () => {
    expect(await getRefusalReason(archive.slice(0, -1))).toBe('truncated');
  });

  it('refuses a later version as newer, whatever its other fields are', async () => {
    const bytes = editJsonEntry(archive, MANIFEST, ({ format }) => ({ format, version: 2 }));

    expect(await getRefusalReason(bytes)).toBe('newer');
  });

  it('refuses a file above 4 GB without reading it', async () => {
    const services = createTestServices();
    jest.spyOn(services.files, 'getFileSize').mockResolvedValue(4_000_000_001);
    const readRange = jest.spyOn(services.files, 'readRange');

    expect(await getRefusalReason(archive, services)).toBe('oversized');
    expect(readRange).not.toHaveBeenCalled();
  });

  it('refuses an entry that declares more than 64 MiB as oversized', async () => {
    const bytes = declareFirstEntrySize(archive, 64 * 1024 * 1024 + 1);

    expect(await getRefusalReason(bytes)).toBe('oversized');
  });

  it('refuses an entry that inflates beyond its declared size', async () => {
    const bytes = declareFirstEntrySize(zipSync({ [MANIFEST]: new Uint8Array(100_000) }), 10);

    expect(await getRefusalReason(bytes)).toBe('corrupted');
  });

  it('refuses a cover with one changed bit', async () => {
    const bytes = archive.slice();
    bytes[Buffer.from(bytes).indexOf('Image Emma.jpg')] ^= 1;

    expect(await getRefusalReason(bytes)).toBe('corrupted');
  });

  it.each(['covers/1.jpg', 'tables/quotes/1.json'])('refuses a backup without %s', async (name) => {
    const entries = unzipSync(archive, { filter: (entry) => entry.name !== name });

    expect(await getRefusalReason(zipSync(entries))).toBe('corrupted');
  });

  it.each([
    ['books', { title: ' ' }],
    ['books', { authors: [1] }],
    ['books', { rating: 3.3 }],
    ['books', { pageCount: 10, currentPage: 11 }],
    ['books', { status: 'want', finishedAt: '2026-01-01' }],
    ['books', { notes: undefined }],
    ['books', { unknownColumn: 1 }],
    ['pastReads', { finishedAt: '2026-02-30' }],
    ['shelves', { name: 'x'.repeat(41) }],
    ['shelves', { name: '\0' }],
    ['bookShelves', { shelfId: 'missing' }],
    ['sessions', { startedAt: 'yesterday' }],
    ['sessions', { startPage: 2, endPage: 1 }],
    ['diaryEntries', { lat: null }],
    ['diaryEntries', { sessionId: 'missing' }],
    ['quotes', { bookId: 'missing' }],
    ['goals', { targetBooks: 0 }],
    ['watchDeliveries', { pendingNotice: '{"kind":"bookDeleted"}' }],
  ])('refuses a row of %s with %j', async (table, columns) => {
    const bytes = editJsonEntry(archive, `tables/${table}/1.json`, ([row]) => [
      { ...row, ...columns },
    ]);

    expect(await getRefusalReason(bytes)).toBe('corrupted');
  });

  it.each([
    ['id', { name: 'Other' }],
    ['name', { id: 'other', name: 'FAVOURITES' }],
  ])('refuses two shelves with the same %s', async (_key, columns) => {
    const withSecondShelf = editJsonEntry(archive, 'tables/shelves/1.json', ([shelf]) => [
      shelf,
      { ...shelf, ...columns },
    ]);
    const bytes = editJsonEntry(withSecondShelf, MANIFEST, (manifest) => ({
      ...manifest,
      rowCounts: { ...manifest.rowCounts, shelves: 2 },
    }));

    expect(await getRefusalReason(bytes)).toBe('corrupted');
  });
});
