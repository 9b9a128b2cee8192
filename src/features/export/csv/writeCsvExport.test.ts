import { parse } from 'papaparse';

import type { LibraryData } from '@dev/scenarios/libraryData';
import { buildBook, buildBooks, buildQuote, buildShelf } from '@tests/builders';
import { createTestContext } from '@tests/testContext';

import { writeCsvExport } from './writeCsvExport';

const OUTPUT_URI = 'memory://temporary/library.csv';

async function exportLibrary(library: Partial<LibraryData>) {
  const context = await createTestContext(library);
  await writeCsvExport(context, OUTPUT_URI);
  const text = Buffer.from(await context.files.readBytes(OUTPUT_URI)).toString();
  const { data: rows } = parse<Record<string, string>>(text, {
    header: true,
    skipEmptyLines: true,
  });
  return { text, rows };
}

describe('writeCsvExport', () => {
  it('starts with a byte order mark and the header', async () => {
    const { text } = await exportLibrary({});

    expect(text).toBe(
      '\ufeffTitle,Author,Additional Authors,ISBN,ISBN13,My Rating,Number of Pages,Date Read,Date Added,Bookshelves,Exclusive Shelf,My Review,Status,Shelves,CurrentPage,Quotes\r\n',
    );
  });

  it('writes one row per book across pages', async () => {
    const { rows } = await exportLibrary({ books: buildBooks(401) });

    expect(rows).toHaveLength(401);
  });

  it('keeps ISBNs as text in a spreadsheet', async () => {
    const { rows } = await exportLibrary({ books: [buildBook({ isbn: '9780141439518' })] });

    expect(rows[0]).toMatchObject({ ISBN: '="0141439513"', ISBN13: '="9780141439518"' });
  });

  it('writes an ISBN whose registrant range is unknown to isbn3', async () => {
    const { rows } = await exportLibrary({ books: [buildBook({ isbn: '9799999999990' })] });

    expect(rows[0].ISBN13).toBe('="9799999999990"');
  });

  it('keeps a malformed ISBN inside its string literal', async () => {
    const { rows } = await exportLibrary({ books: [buildBook({ isbn: '"&SUM(A1:A9)&' })] });

    expect(rows[0].ISBN13).toBe('="""&SUM(A1:A9)&"');
  });

  it('escapes a formula in every text column', async () => {
    const book = buildBook({ title: '=A1', authors: ['+A1', '-A1'], notes: '@A1' });
    const shelf = buildShelf({ name: '=B1' });

    const { rows } = await exportLibrary({
      books: [book],
      shelves: [shelf],
      bookShelves: [{ bookId: book.id, shelfId: shelf.id }],
      quotes: [buildQuote({ bookId: book.id, text: '=C1' })],
    });

    expect(rows[0]).toMatchObject({
      Title: "'=A1",
      Author: "'+A1",
      'Additional Authors': "'-A1",
      'My Review': "'@A1",
      Bookshelves: "'=B1",
      Shelves: "'=B1",
      Quotes: "'=C1",
    });
  });

  it('quotes a cell that contains a semicolon', async () => {
    const { text } = await exportLibrary({ books: [buildBook({ title: 'Emma;=A1' })] });

    expect(text).toContain('\r\n"Emma;=A1",');
  });

  it('reports the number of books written', async () => {
    const context = await createTestContext({ books: buildBooks(201) });
    const onProgress = jest.fn();

    await writeCsvExport(context, OUTPUT_URI, { onProgress });

    expect(onProgress.mock.calls).toEqual([[200], [201]]);
  });

  it('rejects when signal aborts', async () => {
    const context = await createTestContext({ books: buildBooks(201) });
    const controller = new AbortController();

    const result = writeCsvExport(context, OUTPUT_URI, {
      signal: controller.signal,
      onProgress: () => controller.abort(new Error('Cancelled')),
    });

    await expect(result).rejects.toThrow('Cancelled');
  });
});
