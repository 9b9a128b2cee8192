import { array, assert, asyncProperty, constantFrom, nat, oneof, record, string } from 'fast-check';

import { DEFAULT_BOOK_FIELDS } from '@/domain/book';
import { toIndexedText } from '@/domain/searchText';
import { deleteCoverFiles, getCoverUri } from '@/services/coverFiles';
import { buildBook } from '@tests/builders';
import { dumpTables } from '@tests/faultInjection';
import { createTestContext } from '@tests/testContext';

import { createBook, saveBookEdit } from './bookEditRepository';
import { deleteBooks, updateBook } from './bookRepository';
import { changeBookStatus } from './bookStatusRepository';
import { createQuote, deleteQuote, updateQuote } from './quoteRepository';
import { SEARCH_TABLES } from './searchIndex';
import { createSession, deleteSession, updateSession } from './sessionRepository';

const SHELF = { id: 'shelf', name: 'Shelf', sortIndex: 0, createdAt: '2026-01-01T00:00:00.000Z' };

function buildSessionDraft(text) {
  return {
    fields: {
      startedAt: '2026-06-01T12:00:00.000Z',
      localDate: '2026-06-01',
      durationMin: 5,
      startPage: 0,
      endPage: 0,
    },
    diary: text === '' ? null : { mood: null, placeName: null, lat: null, lng: null, text },
    correctedPageCount: null,
  };
}

function buildQuoteFields(text) {
  return { text: `Quote ${text}`, page: null, comment: null };
}

/** Each write, grouped by the table from which its target `id` is taken. */
const WRITES = {
  shelves: {
    async createBook(context, id, text) {
      const coverPath = `${context.ids.createId()}.jpg`;
      await context.files.writeBytes(getCoverUri(context.files, coverPath), new Uint8Array(1));
      const fields = {
        ...DEFAULT_BOOK_FIELDS,
        title: `Title ${text}`,
        notes: text,
        status: 'finished',
        coverPath,
      };
      await createBook(context, { fields, shelfIds: [id] }, { isPro: true });
    },
  },
  books: {
    editTitle: (context, id, text) =>
      saveBookEdit(context, { bookId: id, changes: { title: `New ${text}` } }),
    editAuthors: (context, id, text) =>
      saveBookEdit(context, { bookId: id, changes: { authors: [text] } }),
    editNotes: (context, id, text) => updateBook(context, id, (book) => ({ ...book, notes: text })),
    rereadBook: (context, id) =>
      changeBookStatus(context, { bookIds: [id], status: 'reading', shouldKeepFinishedRead: true }),
    deleteBook: async (context, id) =>
      deleteCoverFiles(context.files, await deleteBooks(context, [id])),
    createQuote: (context, id, text) => createQuote(context, id, buildQuoteFields(text)),
    createSession: (context, id, text) => createSession(context, id, buildSessionDraft(text)),
  },
  quotes: {
    deleteQuote,
    editQuote: (context, id, text) => updateQuote(context, id, buildQuoteFields(text)),
  },
  sessions: {
    deleteSession,
    editSession: (context, id, text) => updateSession(context, id, buildSessionDraft(text)),
  },
};

const STEP_SEQUENCES = array(
  record({
    write: constantFrom(
      ...Object.entries(WRITES).flatMap(([table, writes]) =>
        Object.keys(writes).map((name) => ({ table, name })),
      ),
    ),
    rowIndex: nat(),
    text: oneof(constantFrom('', 'Crème brûlée', 'ノルウェイの森'), string({ unit: 'grapheme' })),
  }),
  { minLength: 20, maxLength: 80, size: 'max' },
);

/** Calls `checkContext` after each of 60 generated sequences of writes. */
function checkAfterWrites(checkContext) {
  const property = asyncProperty(STEP_SEQUENCES, async (steps) => {
    const context = await createTestContext({ shelves: [SHELF] });
    await WRITES.shelves.createBook(context, SHELF.id, 'first');
    for (const { write, rowIndex, text } of steps) {
      const rows = await context.database.selectFrom(write.table).select('id').execute();
      if (rows.length > 0)
        await WRITES[write.table][write.name](context, rows[rowIndex % rows.length].id, text);
    }
    await checkContext(context, dumpTables(context.sql));
  });
  return assert(property, { seed: 1, numRuns: 60 });
}

function rebuildEntries(rows, getText) {
  return rows.flatMap((row) => {
    const terms = toIndexedText(getText(row))
      .toLowerCase()
      .match(/[\p{L}\p{N}\p{M}]+/gu);
    return terms === null ? [] : { rowid: row.rowId, text: terms.join(' ') };
  });
}

describe('the search index', () => {
  it('separates the words around an emoji', async () => {
    const { sql } = await createTestContext({ books: [buildBook({ notes: 'Wow🥰Loved it' })] });

    expect(dumpTables(sql).noteSearch).toMatchObject([{ text: 'wow loved it' }]);
  });
});

describe('after any sequence of creates, edits and deletes', () => {
  it('the search index equals one rebuilt from the tables', async () => {
    await checkAfterWrites((_context, tables) => {
      const { books, quotes, diaryEntries } = tables;
      const storedEntries = SEARCH_TABLES.map((table) => tables[table]);

      expect(storedEntries).toEqual([
        rebuildEntries(
          books,
          ({ title, authors }) => `${title}\n${JSON.parse(authors).join('\n')}`,
        ),
        rebuildEntries(books, ({ notes }) => notes),
        rebuildEntries(quotes, ({ text }) => text),
        rebuildEntries(diaryEntries, ({ text }) => text),
      ]);
    });
  });

  it('no row references a deleted book or session', async () => {
    await checkAfterWrites(({ sql }) => {
      expect(sql.sqlite.pragma('foreign_key_check')).toEqual([]);
    });
  });

  it('only the remaining books have cover files', async () => {
    await checkAfterWrites(async ({ files }, { books }) => {
      expect(await files.listFileNames(files.coversDirectoryUri)).toEqual(
        books.map(({ coverPath }) => coverPath),
      );
    });
  });
});
