import { strFromU8, unzipSync } from 'fflate';

import { BACKUP_TABLES } from '@/database/backupRepository';
import { deleteBooks } from '@/database/bookRepository';
import { createStores } from '@/stores/stores';
import { UNOBSERVED_TASK } from '@dev/node/unobservedTask';
import {
  buildArchive,
  buildLibrary,
  createArchive,
  createContextWithCovers,
  dumpLibrary,
  restoreArchive,
} from '@tests/backup/backupHelpers';
import { buildBook, buildBooks } from '@tests/builders';
import { createTestContext } from '@tests/testContext';

import { TABLE_RULES } from './archive/tableRules';

describe('writeBackup', () => {
  it('writes a standard ZIP file that starts with the manifest', async () => {
    const entries = unzipSync(await buildArchive('Emma'));

    expect(Object.keys(entries).slice(0, 3)).toEqual([
      'deckle-backup.json',
      'covers/1.jpg',
      'tables/books/1.json',
    ]);
  });

  it('includes every column of the schema that is not derived', async () => {
    const { sql } = await createTestContext();

    const storedColumns = sql.sqlite
      .prepare(
        `select tables.name || '.' || columns.name
         from pragma_table_list as tables, pragma_table_info(tables.name) as columns
         where tables.type = 'table' and tables.name not like 'sqlite%'
           and columns.name not in ('rowId', 'titleSortKey', 'authorSortKey', 'nameKey')`,
      )
      .pluck()
      .all();

    const archivedColumns = BACKUP_TABLES.flatMap((table) =>
      Object.keys(TABLE_RULES[table].columns).map((column) => `${table}.${column}`),
    );
    expect(archivedColumns.sort()).toEqual(storedColumns.sort());
  });

  it('omits the entitlement', async () => {
    const context = await createTestContext();
    createStores(context.keyValueStorage).entitlement.setState({ isPro: true });

    const archive = await createArchive(context);

    expect(strFromU8(archive, true)).not.toContain('isPro');
  });

  it('archives a book without its cover when the cover file is missing', async () => {
    const context = await createTestContext({ books: [buildBook({ coverPath: 'missing.jpg' })] });

    const entries = unzipSync(await createArchive(context));

    expect(JSON.parse(strFromU8(entries['tables/books/1.json']))).toMatchObject([
      { coverPath: null },
    ]);
  });

  it('splits a page of long rows into several parts', async () => {
    const context = await createTestContext({
      books: buildBooks(2, { notes: 'x'.repeat(600_000) }),
    });

    const entries = unzipSync(await createArchive(context));

    expect(Object.keys(entries)).toContain('tables/books/2.json');
  });

  it('excludes a write that is issued during the backup', async () => {
    const library = buildLibrary('Emma');
    const source = await createContextWithCovers(library);
    const expectedLibrary = await dumpLibrary(source);
    const target = await createTestContext();

    const archive = await createArchive(source, {
      ...UNOBSERVED_TASK,
      onProgress: () => void deleteBooks(source, [library.books[0].id]),
    });

    await restoreArchive(target, archive);
    expect(await dumpLibrary(target)).toEqual(expectedLibrary);
  });
});
