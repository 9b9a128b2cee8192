import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { BACKUP_TABLES } from '@/database/backupRepository';
import { SEARCH_TABLES } from '@/database/searchIndex';
import { restoreBackup } from '@/features/backup/restoreBackup';
import { validateBackup } from '@/features/backup/validateBackup';
import { writeBackup } from '@/features/backup/writeBackup';
import { getCoverUri } from '@/services/coverFiles';
import { withTemporaryFile } from '@/services/temporaryFiles';
import { createStores } from '@/stores/stores';
import { UNOBSERVED_TASK } from '@dev/node/unobservedTask';
import type { LibraryData } from '@dev/scenarios/libraryData';

import {
  buildBook,
  buildDiaryEntry,
  buildPastRead,
  buildQuote,
  buildSession,
  buildShelf,
} from '../builders';
import { dumpTables } from '../faultInjection';
import { createTestContext, type TestContext } from '../testContext';

/** Returns one book named `title`, with a cover and a row in each table that references it. */
export function buildLibrary(title: string): LibraryData {
  const book = buildBook({ title, notes: `Notes on ${title}`, coverPath: `${title}.jpg` });
  const shelf = buildShelf();
  const session = buildSession({ bookId: book.id });
  return {
    books: [book],
    pastReads: [buildPastRead({ bookId: book.id, finishedAt: '2020-03-01' })],
    shelves: [shelf],
    bookShelves: [{ bookId: book.id, shelfId: shelf.id }],
    sessions: [session],
    diaryEntries: [buildDiaryEntry({ sessionId: session.id, text: 'Rain', lat: 51.5, lng: -0.12 })],
    quotes: [buildQuote({ bookId: book.id })],
    goals: [{ year: 2026, targetBooks: 12 }],
  };
}

/** Returns a context that holds `library`. Each cover file contains `Image <coverPath>`. */
export async function createContextWithCovers(library: Partial<LibraryData>) {
  const context = await createTestContext(library);
  for (const { coverPath } of library.books ?? []) {
    if (coverPath === null) continue;
    await context.files.writeBytes(
      getCoverUri(context.files, coverPath),
      strToU8(`Image ${coverPath}`),
    );
  }
  return context;
}

export function createArchive(context: TestContext, options = UNOBSERVED_TASK) {
  const source = {
    ...context,
    settings: createStores(context.keyValueStorage).settings.getState(),
    createdAt: '2026-03-10T12:00:00.000Z',
  };
  return withTemporaryFile(context, 'backup.zip', async (uri) => {
    await writeBackup(source, uri, options);
    return context.files.readBytes(uri);
  });
}

/** Returns the backup of `buildLibrary(title)` and one watch delivery: a row in every table. */
export async function buildArchive(title: string) {
  const library = buildLibrary(title);
  const context = await createContextWithCovers(library);
  const [{ id: sessionId, startedAt: receivedAt }] = library.sessions;
  await context.database.insertInto('watchDeliveries').values({ sessionId, receivedAt }).execute();
  return createArchive(context);
}

export async function validateArchive({ files }: Pick<TestContext, 'files'>, archive: Uint8Array) {
  const uri = `${files.temporaryDirectoryUri}picked.zip`;
  await files.writeBytes(uri, archive);
  return validateBackup(files, uri, UNOBSERVED_TASK);
}

export async function restoreArchive(
  context: TestContext,
  archive: Uint8Array,
  options = UNOBSERVED_TASK,
) {
  const target = { ...context, stores: createStores(context.keyValueStorage) };
  return restoreBackup(target, await validateArchive(context, archive), options);
}

/** Returns `archive`, repacked with DEFLATE after `editValue` has changed the JSON of `entryName`. */
export function editJsonEntry(
  archive: Uint8Array,
  entryName: string,
  editValue: (value: any) => unknown,
) {
  const entries = unzipSync(archive);
  const editedValue = editValue(JSON.parse(strFromU8(entries[entryName])));
  return zipSync({ ...entries, [entryName]: strToU8(JSON.stringify(editedValue)) });
}

/** Returns every row and search entry, with each `coverPath` replaced by the file's content. */
export async function dumpLibrary({ sql, files }: Pick<TestContext, 'sql' | 'files'>) {
  const tables = dumpTables(sql);
  for (const book of tables.books) {
    book.coverPath &&= await files.readBase64(getCoverUri(files, book.coverPath));
  }
  return Object.fromEntries(
    [...BACKUP_TABLES, ...SEARCH_TABLES].map((name) => [name, tables[name]]),
  );
}

export function listTitles({ sql }: Pick<TestContext, 'sql'>) {
  return sql.sqlite.prepare('select title from books').pluck().all();
}

export function listCoverFiles({ files }: Pick<TestContext, 'files'>) {
  return files.listFileNames(files.coversDirectoryUri);
}

export function listTemporaryFiles({ files }: Pick<TestContext, 'files'>) {
  return files.listFileNames(files.temporaryDirectoryUri);
}

/** Suspends each call of `service[method]` until the returned function is called. */
export function suspendCalls<Service>(service: Service, method: keyof Service) {
  const implementation = service[method];
  let resumeCalls: () => void;
  const resumption = new Promise<void>((resolve) => (resumeCalls = resolve));
  service[method] = (...parameters) => resumption.then(() => implementation(...parameters));
  return resumeCalls;
}
