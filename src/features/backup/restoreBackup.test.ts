import { readFileSync } from 'node:fs';

import { unzipSync, zipSync } from 'fflate';

import { startTimer } from '@/domain/readingTimer';
import { createStores } from '@/stores/stores';
import { UNOBSERVED_TASK } from '@dev/node/unobservedTask';
import {
  buildArchive,
  buildLibrary,
  createArchive,
  createContextWithCovers,
  dumpLibrary,
  editJsonEntry,
  listCoverFiles,
  listTitles,
  restoreArchive,
} from '@tests/backup/backupHelpers';
import { buildBooks } from '@tests/builders';
import { createTestContext, type TestContext } from '@tests/testContext';

const FIRST_COVER_PATH = '00000000-0000-4000-8000-000000000001.jpg';

let target: TestContext;

beforeEach(async () => {
  target = await createContextWithCovers(buildLibrary('Emma'));
});

describe('restoreBackup', () => {
  it('opens the version 1 fixture', async () => {
    await restoreArchive(target, readFileSync('tests/fixtures/backup/version-1.zip'));

    expect(await dumpLibrary(target)).toMatchObject({
      books: [{ title: 'Dracula', coverPath: btoa('Image Dracula.jpg') }],
      pastReads: [{ finishedAt: '2020-03-01' }],
      shelves: [{ name: 'Favourites' }],
      bookShelves: [{ bookId: 'book-1' }],
      sessions: [{ durationMin: 30 }],
      diaryEntries: [{ text: 'Rain', lat: 51.5, lng: -0.12 }],
      quotes: [{ text: 'I am half agony, half hope.' }],
      goals: [{ year: 2026, targetBooks: 12 }],
      watchDeliveries: [{ sessionId: 'session-3' }],
    });
  });

  it('keeps every book of a large library without Pro', async () => {
    const source = await createTestContext({ books: buildBooks(1001) });

    await restoreArchive(target, await createArchive(source));

    expect(listTitles(target)).toHaveLength(1001);
  });

  it('applies the settings of the backup', async () => {
    const source = await createTestContext();
    createStores(source.keyValueStorage).settings.setState({ theme: 'indigo' });

    await restoreArchive(target, await createArchive(source));

    expect(createStores(target.keyValueStorage).settings.getState()).toMatchObject({
      theme: 'indigo',
      lastBackupAt: '2026-03-10T12:00:00.000Z',
    });
  });

  it('clears the timer', async () => {
    createStores(target.keyValueStorage).timer.setState({ activeTimer: startTimer('book', 0) });

    await restoreArchive(target, await buildArchive('Dracula'));

    expect(createStores(target.keyValueStorage).timer.getState().activeTimer).toBeNull();
  });

  it('keeps the entitlement of the phone', async () => {
    createStores(target.keyValueStorage).entitlement.setState({ isPro: true });

    await restoreArchive(target, await buildArchive('Dracula'));

    expect(createStores(target.keyValueStorage).entitlement.getState().isPro).toBe(true);
  });

  it('deletes the covers of the replaced books', async () => {
    await restoreArchive(target, await buildArchive('Dracula'));

    expect(await listCoverFiles(target)).toEqual([FIRST_COVER_PATH]);
  });

  it('does not use an entry name as a path', async () => {
    const coverPath = '../deckle.db';
    const entries = unzipSync(await buildArchive('Dracula'));
    const archive = editJsonEntry(
      zipSync({ ...entries, [coverPath]: entries['covers/1.jpg'] }),
      'tables/books/1.json',
      ([book]) => [{ ...book, coverPath }],
    );

    await restoreArchive(target, archive);

    expect(await listCoverFiles(target)).toEqual([FIRST_COVER_PATH]);
  });

  it('reports complete progress at the end', async () => {
    const onProgress = jest.fn();

    await restoreArchive(target, await buildArchive('Dracula'), { ...UNOBSERVED_TASK, onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });
});
