import { findCurrentBook } from '@/database/bookReads';
import { listShelves } from '@/database/shelfRepository';
import { generateGoodreadsCsv } from '@dev/scenarios/generateGoodreadsCsv';
import { buildBook, buildBooks, buildShelf } from '@tests/builders';
import { importCsv, readFixture } from '@tests/csv/importCsv';
import { dumpTables, expectAtomicWrite } from '@tests/faultInjection';
import { createTestContext } from '@tests/testContext';

import { planImport } from '../plan/planImport';

import { writeImport } from './writeImport';

const LARGE_CSV = generateGoodreadsCsv({ rowCount: 700, seed: 1 });

async function prepareImport(text: string) {
  const context = await createTestContext();
  const plan = await planImport(context, text);
  return { context, options: { plan, dateOrder: 'dmy', isPro: true } as const };
}

describe('writeImport', () => {
  it('is atomic', async () => {
    const { context, options } = await prepareImport(
      'Title,Status,CurrentPage,Shelves,Quotes,My Review,Read Count\nEmma,finished,0,Classics,Badly done,Good,2',
    );

    await expectAtomicWrite(context, () => writeImport(context, options));
  });

  it('leaves the library unchanged when it is cancelled after a batch', async () => {
    const { context, options } = await prepareImport(LARGE_CSV);
    const initialTables = dumpTables(context.sql);
    const controller = new AbortController();

    const result = writeImport(context, {
      ...options,
      signal: controller.signal,
      onProgress: () => controller.abort(new Error('Cancelled')),
    });

    await expect(result).rejects.toThrow('Cancelled');
    expect(dumpTables(context.sql)).toEqual(initialTables);
  });

  it('skips the rows over the free limit', async () => {
    const { context, options } = await prepareImport(LARGE_CSV);

    const { addedCount, skippedRows } = await writeImport(context, { ...options, isPro: false });

    expect([addedCount, skippedRows.length]).toEqual([30, 670]);
  });

  it('adds exactly the rest when the same file is imported with Pro', async () => {
    const singleImport = await importCsv(LARGE_CSV);
    const { context, options } = await prepareImport(LARGE_CSV);
    await writeImport(context, { ...options, isPro: false });

    const secondImport = await importCsv(LARGE_CSV, { context });

    expect(secondImport.books).toEqual(singleImport.books);
  });

  it('uses a stored shelf whose name differs in case', async () => {
    const context = await createTestContext({ shelves: [buildShelf({ name: 'Classics' })] });

    const { books } = await importCsv('Title,Bookshelves\nEmma,classics', { context });

    expect(books[0].shelves).toEqual(['Classics']);
  });

  it('creates no shelf for a row over the free limit', async () => {
    const context = await createTestContext({ books: buildBooks(29) });
    const plan = await planImport(context, 'Title,Bookshelves\nEmma,classics\nWalden,nature');

    await writeImport(context, { plan, dateOrder: 'dmy', isPro: false });

    expect(await listShelves(context.database)).toMatchObject([{ name: 'classics' }]);
  });

  it('keeps the current book', async () => {
    const book = buildBook({ status: 'reading', progressAt: '2026-06-01T12:00:00.000Z' });
    const context = await createTestContext({ books: [book] });

    await importCsv(readFixture('basic.csv'), { context });

    expect(await findCurrentBook(context.database)).toEqual(book);
  });
});
