import type { Book } from '@/domain/book';
import { LIBRARY_SORTS, type LibrarySort } from '@/domain/settings';
import { buildBook, buildBooks, buildShelf } from '@tests/builders';
import { createTestContext } from '@tests/testContext';

import { getLibraryOverview, listLibraryBookIds, listLibraryBooks } from './libraryReads';

async function listSortedBooks(sort: LibrarySort, books: Partial<Book>[]) {
  const { database } = await createTestContext({ books: books.map(buildBook) });
  return listLibraryBooks(database, { sort, limit: 60 });
}

function createShelvedContext() {
  return createTestContext({
    books: [
      buildBook({ id: 'shelved-reading', status: 'reading' }),
      buildBook({ id: 'shelved-dnf', status: 'dnf' }),
      buildBook({ id: 'unshelved-reading', status: 'reading' }),
    ],
    shelves: [buildShelf({ id: 'shelf' })],
    bookShelves: [
      { bookId: 'shelved-reading', shelfId: 'shelf' },
      { bookId: 'shelved-dnf', shelfId: 'shelf' },
    ],
  });
}

describe('listLibraryBooks', () => {
  it('sorts by date added, newest first', async () => {
    const books = await listSortedBooks('dateAdded', [
      { id: 'newer', createdAt: '2026-02-01T00:00:00.000Z' },
      { id: 'older', createdAt: '2026-01-01T00:00:00.000Z' },
    ]);

    expect(books.map(({ id }) => id)).toEqual(['newer', 'older']);
  });

  it('sorts by title, ignoring case, accents and a leading article', async () => {
    const books = await listSortedBooks('title', [
      { title: 'Walden' },
      { title: 'émile' },
      { title: 'The Awakening' },
    ]);

    expect(books.map(({ title }) => title)).toEqual(['The Awakening', 'émile', 'Walden']);
  });

  it('sorts by surname, with books that have no author last', async () => {
    const books = await listSortedBooks('author', [
      { authors: [] },
      { authors: ['Edith Wharton'] },
      { authors: ['Jane Austen'] },
    ]);

    expect(books.map(({ authors }) => authors)).toEqual([['Jane Austen'], ['Edith Wharton'], []]);
  });

  it('sorts by rating, with unrated books last', async () => {
    const books = await listSortedBooks('rating', [
      { rating: null },
      { rating: 0.5 },
      { rating: 5 },
    ]);

    expect(books.map(({ rating }) => rating)).toEqual([5, 0.5, null]);
  });

  it('sorts by date finished, with undated books last', async () => {
    const books = await listSortedBooks('dateFinished', [
      { id: 'undated' },
      { id: 'january', status: 'finished', finishedAt: '2026-01-01' },
      { id: 'may', status: 'finished', finishedAt: '2026-05-01' },
    ]);

    expect(books.map(({ id }) => id)).toEqual(['may', 'january', 'undated']);
  });

  it('combines the status and shelf filters', async () => {
    const { database } = await createShelvedContext();

    const books = await listLibraryBooks(database, {
      status: 'reading',
      shelfId: 'shelf',
      sort: 'title',
      limit: 60,
    });

    expect(books.map(({ id }) => id)).toEqual(['shelved-reading']);
  });

  it.each(LIBRARY_SORTS)('keeps the order of equal %s keys when limit grows', async (sort) => {
    const { database } = await createTestContext({ books: buildBooks(70, { title: 'Emma' }) });

    const firstPage = await listLibraryBooks(database, { sort, limit: 60 });
    const allBooks = await listLibraryBooks(database, { sort, limit: 120 });

    expect(allBooks.slice(0, 60)).toEqual(firstPage);
  });

  it.each(LIBRARY_SORTS)(
    'reads a status in %s order from one index, without sorting',
    async (sort) => {
      const { database, sql } = await createTestContext();
      let pageStatement = '';
      sql.onStatement = (statement) => {
        pageStatement = statement;
      };

      await listLibraryBooks(database, { status: 'finished', sort, limit: 60 });

      const queryPlan = sql.sqlite
        .prepare(`explain query plan ${pageStatement}`)
        .all('finished', 60);
      expect(queryPlan).toMatchObject([
        { detail: expect.stringMatching(/^SCAN books USING INDEX/) },
      ]);
    },
  );
});

describe('listLibraryBookIds', () => {
  it('is not limited to one page', async () => {
    const { database } = await createTestContext({ books: buildBooks(70) });

    expect(await listLibraryBookIds(database, {})).toHaveLength(70);
  });
});

describe('getLibraryOverview', () => {
  it('counts each status within the shelf', async () => {
    const { database } = await createShelvedContext();

    const { statusCounts } = await getLibraryOverview(database, 'shelf');

    expect(statusCounts).toEqual({ all: 2, want: 0, reading: 1, finished: 0, dnf: 1 });
  });

  it('ignores a shelfId that does not exist', async () => {
    const { database } = await createShelvedContext();

    const overview = await getLibraryOverview(database, 'deleted-shelf');

    expect(overview).toMatchObject({ activeShelf: undefined, statusCounts: { all: 3 } });
  });
});
