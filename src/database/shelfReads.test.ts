import { buildBook, buildBooks, buildShelf } from '@tests/builders';
import { createTestContext } from '@tests/testContext';

import { listShelfMemberships, listShelfSummaries } from './shelfReads';

describe('listShelfSummaries', () => {
  it('returns the book count and the three covers that were shelved last', async () => {
    const books = buildBooks(4);
    const { database } = await createTestContext({
      books,
      shelves: [buildShelf({ id: 'shelf' })],
      bookShelves: books.map(({ id }) => ({ bookId: id, shelfId: 'shelf' })),
    });

    expect(await listShelfSummaries(database)).toMatchObject([
      { bookCount: 4, covers: [{ title: 'Book 4' }, { title: 'Book 3' }, { title: 'Book 2' }] },
    ]);
  });

  it('includes an empty shelf', async () => {
    const { database } = await createTestContext({ shelves: [buildShelf()] });

    expect(await listShelfSummaries(database)).toMatchObject([{ bookCount: 0, covers: [] }]);
  });

  it('runs one statement for several shelves', async () => {
    const { database, sql } = await createTestContext({
      shelves: ['A', 'B', 'C'].map((name) => buildShelf({ name })),
    });
    sql.onStatement = jest.fn();

    await listShelfSummaries(database);

    expect(sql.onStatement).toHaveBeenCalledTimes(1);
  });
});

describe('listShelfMemberships', () => {
  it('counts only the books in bookIds', async () => {
    const { database } = await createTestContext({
      books: [buildBook({ id: 'selected' }), buildBook({ id: 'other' })],
      shelves: [buildShelf({ id: 'a', name: 'A' }), buildShelf({ id: 'b', name: 'B' })],
      bookShelves: [
        { bookId: 'selected', shelfId: 'a' },
        { bookId: 'other', shelfId: 'b' },
      ],
    });

    expect(await listShelfMemberships(database, ['selected'])).toEqual([
      { id: 'a', name: 'A', memberCount: 1 },
      { id: 'b', name: 'B', memberCount: 0 },
    ]);
  });
});
