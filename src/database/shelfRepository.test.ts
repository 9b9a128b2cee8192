import { buildBook, buildShelf } from '@tests/builders';
import { expectAtomicWrite } from '@tests/faultInjection';
import { createTestContext, type TestContext } from '@tests/testContext';

import { listLibraryBookIds } from './libraryReads';
import {
  addBooksToShelf,
  createShelf,
  deleteShelf,
  listBookShelves,
  listShelves,
  removeBooksFromShelf,
  renameShelf,
  reorderShelves,
} from './shelfRepository';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext({
    books: [buildBook({ id: 'shelved' }), buildBook({ id: 'unshelved' })],
    shelves: [
      buildShelf({ id: 'poetry', name: 'Poetry' }),
      buildShelf({ id: 'travel', name: 'Travel' }),
    ],
    bookShelves: [
      { bookId: 'shelved', shelfId: 'poetry' },
      { bookId: 'shelved', shelfId: 'travel' },
    ],
  });
});

async function listShelfNames() {
  const shelves = await listShelves(context.database);
  return shelves.map(({ name }) => name);
}

describe('createShelf', () => {
  it('appends the shelf', async () => {
    await createShelf(context, 'Essays');

    expect(await listShelfNames()).toEqual(['Poetry', 'Travel', 'Essays']);
  });

  it('collapses whitespace in the name', async () => {
    expect(await createShelf(context, ' Book   club ')).toMatchObject({ name: 'Book club' });
  });

  it('rejects a name that differs from another only in case', async () => {
    await expect(createShelf(context, 'POETRY')).rejects.toThrow('UNIQUE');
  });
});

describe('renameShelf', () => {
  it('makes the previous name available', async () => {
    await renameShelf(context, { shelfId: 'poetry', name: 'Verse' });
    await createShelf(context, 'Poetry');

    expect(await listShelfNames()).toEqual(['Verse', 'Travel', 'Poetry']);
  });

  it('rejects the name of another shelf', async () => {
    await expect(renameShelf(context, { shelfId: 'poetry', name: 'travel' })).rejects.toThrow(
      'UNIQUE',
    );
  });
});

describe('reorderShelves', () => {
  it('stores the order of shelfIds', async () => {
    await reorderShelves(context, ['travel', 'poetry']);

    expect(await listShelfNames()).toEqual(['Travel', 'Poetry']);
  });
});

describe('addBooksToShelf', () => {
  it('skips a book that is already on the shelf', async () => {
    await addBooksToShelf(context, { shelfId: 'poetry', bookIds: ['shelved', 'unshelved'] });

    const bookIds = await listLibraryBookIds(context.database, { shelfId: 'poetry' });
    expect(bookIds).toEqual(['shelved', 'unshelved']);
  });
});

describe('removeBooksFromShelf', () => {
  it('keeps the book on its other shelves', async () => {
    await removeBooksFromShelf(context, { shelfId: 'poetry', bookIds: ['shelved'] });

    expect(await listBookShelves(context.database, 'shelved')).toMatchObject([{ id: 'travel' }]);
  });
});

describe('a failing statement', () => {
  it.each(
    Object.entries({
      createShelf: () => createShelf(context, 'Essays', ['shelved']),
      renameShelf: () => renameShelf(context, { shelfId: 'poetry', name: 'Verse' }),
      deleteShelf: () => deleteShelf(context, 'poetry'),
      reorderShelves: () => reorderShelves(context, ['travel', 'poetry']),
      addBooksToShelf: () =>
        addBooksToShelf(context, { shelfId: 'poetry', bookIds: ['unshelved'] }),
      removeBooksFromShelf: () =>
        removeBooksFromShelf(context, { shelfId: 'poetry', bookIds: ['shelved'] }),
    }),
  )('in %s leaves the database unchanged', async (_name, writeChange) => {
    await expectAtomicWrite(context, writeChange);
  });
});
