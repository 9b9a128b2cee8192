import { screen } from '@testing-library/react-native';

import { countRows } from '@/database/rowCounts';
import { buildBooks, buildShelf } from '@tests/builders';
import { pressControl, renderApp } from '@tests/renderApp';
import { createTestContext } from '@tests/testContext';

async function renderShelfOfThreeBooks() {
  const books = buildBooks(3);
  const context = await createTestContext({
    books,
    shelves: [buildShelf({ id: 'favourites', name: 'Favourites' })],
    bookShelves: books.map(({ id }) => ({ bookId: id, shelfId: 'favourites' })),
  });
  await renderApp(context, 'shelves');
  return context;
}

async function deleteShelf() {
  await pressControl('Options for Favourites');
  await pressControl('Delete');
  await screen.findByRole('heading', { name: 'Delete the shelf “Favourites”?' });
  await pressControl('Delete');
  await screen.findByText('Shelf deleted');
}

describe('deleting a shelf that holds 3 books', () => {
  it('keeps the books in the Library', async () => {
    await renderShelfOfThreeBooks();

    await deleteShelf();

    await pressControl('Library', 'tab');
    expect(await screen.findAllByRole('button', { name: /^Book \d/ })).toHaveLength(3);
  });

  it('leaves the books on no shelf', async () => {
    const { database } = await renderShelfOfThreeBooks();

    await deleteShelf();

    expect(await countRows(database, 'bookShelves')).toBe(0);
  });

  it('removes it as the Library filter', async () => {
    await renderShelfOfThreeBooks();
    await pressControl('Favourites, 3 books');
    await pressControl('Shelves', 'tab');

    await deleteShelf();

    await pressControl('Library', 'tab');
    expect(
      await screen.findByRole('button', { name: 'Filter by shelf, All shelves' }),
    ).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /^Book \d/ })).toHaveLength(3);
  });
});
