import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { getBook } from '@/database/bookReads';
import { listLibraryBookIds } from '@/database/libraryReads';
import { countRows } from '@/database/rowCounts';
import { listBookShelves } from '@/database/shelfRepository';
import { buildBook, buildShelf } from '@tests/builders';
import { fillField, pressControl, renderApp } from '@tests/renderApp';
import { createTestContext, failStatements, type TestContext } from '@tests/testContext';

let context: TestContext;

beforeEach(async () => {
  context = await createTestContext({
    books: [
      buildBook({ id: 'emma', title: 'Emma', status: 'finished', finishedAt: '2025-02-01' }),
      buildBook({ id: 'kokoro', title: 'Kokoro', status: 'dnf', dnfAt: '2025-03-01' }),
      buildBook({ id: 'walden', title: 'Walden', status: 'want' }),
    ],
    shelves: [buildShelf({ id: 'favourites', name: 'Favourites' })],
    bookShelves: [{ bookId: 'emma', shelfId: 'favourites' }],
  });
  await renderApp(context);
});

async function selectBooks(firstTitle: string, ...otherTitles: string[]) {
  await fireEvent(
    await screen.findByRole('button', { name: new RegExp(`^${firstTitle}`) }),
    'longPress',
  );
  for (const title of otherTitles) await pressControl(new RegExp(`^${title}`), 'checkbox');
}

async function chooseStatus(statusName: string) {
  await pressControl('Status');
  await pressControl(statusName);
}

function listFavouriteIds() {
  return listLibraryBookIds(context.database, { shelfId: 'favourites' });
}

describe('selection mode', () => {
  it('counts the selected books', async () => {
    await selectBooks('Emma', 'Walden');

    expect(screen.getByRole('heading', { name: '2 selected' })).toBeOnTheScreen();
  });

  it('starts from an accessibility action', async () => {
    await fireEvent(screen.getByRole('button', { name: /^Emma/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'select' },
    });

    expect(screen.getByRole('checkbox', { name: /^Emma/ })).toBeChecked();
  });

  it('selects every book with "Select all"', async () => {
    await selectBooks('Emma');

    await pressControl('Select all');

    expect(screen.getByRole('heading', { name: '3 selected' })).toBeOnTheScreen();
  });

  it('limits "Select all" to the filter', async () => {
    await pressControl('Finished, 1', 'tab');
    await selectBooks('Emma');

    await pressControl('Select all');

    expect(screen.getByRole('heading', { name: '1 selected' })).toBeOnTheScreen();
  });

  it('ends when the last book is deselected', async () => {
    await selectBooks('Emma');

    await pressControl(/^Emma/, 'checkbox');

    expect(screen.queryAllByRole('checkbox')).toHaveLength(0);
  });

  it('ends when the filter changes', async () => {
    await selectBooks('Emma');

    await pressControl('DNF, 1', 'tab');

    expect(screen.queryAllByRole('checkbox')).toHaveLength(0);
  });

  it('ends when the Library loses the focus', async () => {
    await selectBooks('Emma');

    await pressControl('Shelves', 'tab');
    await pressControl('Library', 'tab');

    expect(screen.queryAllByRole('checkbox')).toHaveLength(0);
  });

  it('ends on the Android back button', async () => {
    const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    await selectBooks('Emma');
    const handleBackPress = addListenerSpy.mock.lastCall?.[1];

    await act(async () => handleBackPress?.());

    expect(screen.queryAllByRole('checkbox')).toHaveLength(0);
  });
});

describe('the shelves of a selection', () => {
  it('marks a shelf that holds some of the books as mixed', async () => {
    await selectBooks('Emma', 'Walden');

    await pressControl('Shelves');

    expect(await screen.findByRole('checkbox', { name: 'Favourites' })).toBePartiallyChecked();
  });

  it('adds the books to a shelf', async () => {
    await selectBooks('Emma', 'Walden');
    await pressControl('Shelves');

    await pressControl('Favourites', 'checkbox');

    expect(await listFavouriteIds()).toEqual(['emma', 'walden']);
  });

  it('removes the books from a shelf that holds all of them', async () => {
    await selectBooks('Emma');
    await pressControl('Shelves');

    await pressControl('Favourites', 'checkbox');

    expect(await listFavouriteIds()).toEqual([]);
  });

  it('adds the books to a new shelf', async () => {
    await selectBooks('Walden');
    await pressControl('Shelves');
    await pressControl('New shelf');
    await fillField('Shelf name', 'Nature');

    await pressControl('Save');

    expect(await listBookShelves(context.database, 'walden')).toMatchObject([{ name: 'Nature' }]);
  });
});

describe('the status of a selection', () => {
  it('changes without a question if no date is cleared', async () => {
    await selectBooks('Emma', 'Walden');

    await chooseStatus('Finished');

    expect(await screen.findByRole('tab', { name: 'Finished, 2' })).toBeOnTheScreen();
  });

  it('states how many books would lose dates', async () => {
    await selectBooks('Emma', 'Kokoro', 'Walden');

    await chooseStatus('Want to read');

    expect(
      await screen.findByText('This clears or replaces the reading dates of 2 books.'),
    ).toBeOnTheScreen();
  });

  it('changes every book after one confirmation', async () => {
    await selectBooks('Emma', 'Kokoro');
    await chooseStatus('Want to read');

    await pressControl('Change status');

    expect(await screen.findByRole('tab', { name: 'Want to read, 3' })).toBeOnTheScreen();
  });

  it('keeps the dates if the reader cancels', async () => {
    await selectBooks('Emma');
    await chooseStatus('Want to read');

    await pressControl('Cancel');

    expect(await getBook(context.database, 'emma')).toMatchObject({ finishedAt: '2025-02-01' });
  });

  it.each([
    { choice: 'Keep finished reads', pastReadCount: 1 },
    { choice: 'Don’t keep them', pastReadCount: 0 },
  ])('stores $pastReadCount past reads after "$choice"', async ({ choice, pastReadCount }) => {
    await selectBooks('Emma');
    await chooseStatus('Reading');

    await pressControl(choice);

    await screen.findByRole('tab', { name: 'Reading, 1' });
    expect(await countRows(context.database, 'pastReads')).toBe(pastReadCount);
  });

  it('keeps the selection after a failed write', async () => {
    await selectBooks('Walden');
    failStatements(context);

    await chooseStatus('Finished');

    await screen.findByText(/^Couldn’t save that/);
    expect(screen.getByRole('checkbox', { name: /^Walden/ })).toBeChecked();
  });
});

describe('deleting a selection', () => {
  it('removes only the selected books', async () => {
    await selectBooks('Emma', 'Walden');
    await pressControl('Delete');

    await pressControl('Delete 2 books');

    expect(await listLibraryBookIds(context.database, {})).toEqual(['kokoro']);
  });

  it('removes nothing if the reader cancels', async () => {
    await selectBooks('Emma');
    await pressControl('Delete');

    await pressControl('Cancel');

    expect(await countRows(context.database, 'books')).toBe(3);
  });

  it('reports the result when the library becomes empty', async () => {
    await selectBooks('Emma', 'Kokoro', 'Walden');
    await pressControl('Delete');

    await pressControl('Delete 3 books');

    expect(await screen.findByText('3 books deleted')).toBeOnTheScreen();
  });
});
