import { convert } from 'html-to-text';

import type { LanguageTag } from '@/domain/languages';
import { createJournalLocale } from '@dev/node/createJournalLocale';
import { UNOBSERVED_TASK } from '@dev/node/unobservedTask';
import type { LibraryData } from '@dev/scenarios/libraryData';
import {
  buildLibrary,
  createContextWithCovers,
  listTemporaryFiles,
} from '@tests/backup/backupHelpers';
import { buildBook, buildBooks, buildQuote } from '@tests/builders';
import { createTestContext, type TestContext } from '@tests/testContext';

import { buildJournalHtml } from './buildJournalHtml';
import { getThumbnailWidth } from './coverRenderer';

function renderContext(context: TestContext, language: LanguageTag = 'en') {
  return buildJournalHtml(
    { ...context, locale: createJournalLocale(language) },
    '',
    UNOBSERVED_TASK,
  );
}

async function renderLibrary(library: Partial<LibraryData>, language?: LanguageTag) {
  return renderContext(await createContextWithCovers(library), language);
}

function selectTexts(html: string, tag: string) {
  return convert(html, {
    baseElements: { selectors: [tag] },
    selectors: [{ selector: tag, format: 'block' }],
  }).split(/\n+/);
}

describe('buildJournalHtml', () => {
  it('has a chapter for each status that has books', async () => {
    const books = [buildBook({ status: 'want' }), buildBook({ status: 'reading' })];

    expect(selectTexts(await renderLibrary({ books }), 'h2')).toEqual(['Reading', 'Want to read']);
  });

  it('lists every book in title order across batches', async () => {
    const books = buildBooks(120);

    const html = await renderLibrary({ books: [...books].reverse() });

    expect(selectTexts(html, 'h3')).toEqual(books.map(({ title }) => title));
  });

  it('orders quotes by page, and those without a page last', async () => {
    const book = buildBook();
    const quotes = [null, 90, 7].map((page) =>
      buildQuote({ bookId: book.id, page, text: `At ${page}` }),
    );

    const html = await renderLibrary({ books: [book], quotes });

    expect(selectTexts(html, 'blockquote')).toEqual(['At 7', 'At 90', 'At null']);
  });

  it('includes the notes', async () => {
    expect(await renderLibrary(buildLibrary('Emma'))).toContain('Notes on Emma');
  });

  it('escapes the title, authors, notes, quote and comment', async () => {
    const text = '<script>&';
    const book = buildBook({ title: text, authors: [text], notes: text });
    const quote = buildQuote({ bookId: book.id, text, comment: text });

    const html = await renderLibrary({ books: [book], quotes: [quote] });

    expect(html.match(/&#60;script&#62;&#38;/g)).toHaveLength(5);
    expect(html).not.toContain('<script');
  });

  it('inlines a cover as a data URI', async () => {
    const html = await renderLibrary(buildLibrary('Emma'));

    expect(html).toContain(`src="data:image/jpeg;base64,${btoa('Image Emma.jpg')}"`);
  });

  it('deletes its thumbnails', async () => {
    const context = await createContextWithCovers(buildLibrary('Emma'));

    await renderContext(context);

    expect(await listTemporaryFiles(context)).toEqual([]);
  });

  it('uses the placeholder when a cover file is missing', async () => {
    const context = await createTestContext({ books: [buildBook({ coverPath: 'missing.jpg' })] });

    expect(await renderContext(context)).toContain('<use href="#binding-0"/>');
  });

  it('defines each of the four bindings once', async () => {
    const html = await renderLibrary({ books: buildBooks(120) });

    expect(html.match(/id="binding-/g)).toHaveLength(4);
  });

  it('references no remote resource', async () => {
    const book = buildBook({ coverUrl: 'https://covers.example/1.jpg' });

    expect(await renderLibrary({ books: [book] })).not.toMatch(/https?:/);
  });

  it('omits diary coordinates', async () => {
    const library = buildLibrary('Emma');
    library.diaryEntries[0].lat = 48.8566;

    expect(await renderLibrary(library)).not.toContain('48.8566');
  });

  it('is right to left in Arabic', async () => {
    expect(await renderLibrary(buildLibrary('Emma'), 'ar')).toContain('<html lang="ar" dir="rtl">');
  });
});

describe('getThumbnailWidth', () => {
  it.each([
    [0, 160],
    [600, 160],
    [2400, 80],
    [10_000, 48],
  ])('returns for %i covers a width of %i pixels', (coverCount, expectedWidth) => {
    expect(getThumbnailWidth(coverCount)).toBe(expectedWidth);
  });
});
