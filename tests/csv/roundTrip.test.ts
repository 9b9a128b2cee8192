import * as fc from 'fast-check';

import { listCsvExportEntries } from '@/database/csvExportRepository';
import { BOOK_STATUSES } from '@/domain/book';
import { toLocalDate } from '@/domain/localDate';
import { getShelfNameKey } from '@/domain/shelf';
import { collapseWhitespace } from '@/domain/text';
import { writeCsvExport } from '@/features/export/csv/writeCsvExport';
import { generateIsbn } from '@dev/scenarios/generateText';
import { createEmptyLibrary } from '@dev/scenarios/libraryData';
import { createRandom } from '@dev/scenarios/random';
import { buildBook, buildQuote, buildShelf } from '@tests/builders';
import { createTestContext, type TestContext } from '@tests/testContext';

import { CSV_URI, importCsv } from './importCsv';

const RESERVED_TOKENS = [...',;|\\"\'=+-@ \t\n', ', "', '<b>', '&amp;', '[b:a|1]', 'read', 'Title'];
const token = fc.constantFrom(...RESERVED_TOKENS, 'a', 'é', '7', '森', 'مَّ', '👩‍💻', '\u200c');
const text = fc.string({ unit: token, maxLength: 12 }).filter((value) => value.trim() !== '');
const name = text.map(collapseWhitespace);
const date = fc.date({ min: new Date(1950, 0), max: new Date(2026, 0), noInvalidDate: true });

const entryFields = fc.record({
  title: name,
  authors: fc.array(name, { maxLength: 3 }),
  pageCount: fc.option(fc.integer({ min: 1, max: 99_999 })),
  page: fc.nat(99_999),
  status: fc.constantFrom(...BOOK_STATUSES),
  rating: fc.option(fc.integer({ min: 1, max: 10 }).map((halfStars) => halfStars / 2)),
  finishDate: fc.option(date.map(toLocalDate)),
  createdAt: date.map((value) => value.toISOString()),
  notes: fc.oneof(fc.constant(''), text),
  quoteTexts: fc.array(text, { maxLength: 3 }),
  shelfCount: fc.nat(3),
});

const shelfNames = fc.uniqueArray(
  name.filter((value) => value.length <= 40),
  { selector: getShelfNameKey, maxLength: 3 },
);

const libraries = fc.tuple(fc.array(entryFields), shelfNames).map(([entries, names]) => {
  const random = createRandom(1);
  const library = createEmptyLibrary();
  library.shelves = names.map((shelfName) => buildShelf({ name: shelfName }));

  for (const { page, finishDate, quoteTexts, shelfCount, ...fields } of entries) {
    const book = buildBook({
      ...fields,
      isbn: generateIsbn(random),
      currentPage: Math.min(page, fields.pageCount ?? page),
      finishedAt: fields.status === 'finished' ? finishDate : null,
    });
    library.books.push(book);
    for (const quoteText of quoteTexts) {
      library.quotes.push(buildQuote({ bookId: book.id, text: quoteText.trim() }));
    }
    for (const shelf of library.shelves.slice(0, shelfCount)) {
      library.bookShelves.push({ bookId: book.id, shelfId: shelf.id });
    }
  }
  return library;
});

async function listExportedFields({ database }: TestContext) {
  const entries = await listCsvExportEntries(database, { afterRowId: 0, limit: 100 });
  return entries.map(({ book, shelfNames, quoteTexts }) => ({
    title: book.title,
    authors: book.authors,
    isbn: book.isbn,
    pageCount: book.pageCount,
    status: book.status,
    currentPage: book.currentPage,
    rating: book.rating,
    finishedAt: book.finishedAt,
    dateAdded: toLocalDate(new Date(book.createdAt)),
    notes: book.notes,
    shelfNames,
    quoteTexts,
  }));
}

describe('export, then import', () => {
  it('preserves the exported fields of any library', async () => {
    await fc.assert(
      fc.asyncProperty(libraries, async (library) => {
        const sourceContext = await createTestContext(library);
        await writeCsvExport(sourceContext, CSV_URI);

        const { context } = await importCsv(await sourceContext.files.readBytes(CSV_URI));

        expect(await listExportedFields(context)).toEqual(await listExportedFields(sourceContext));
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});
