import { fireEvent, screen } from '@testing-library/react-native';

import { buildBook, buildShelf } from '@tests/builders';
import { fillField, pressControl, renderApp, restartApp } from '@tests/renderApp';
import { createTestContext, failStatements } from '@tests/testContext';

const LIBRARY = {
  books: [buildBook({ id: 'walden', title: 'Walden' }), buildBook({ title: 'Emma' })],
  shelves: [buildShelf({ id: 'nature', name: 'Nature' }), buildShelf({ name: 'Poetry' })],
  bookShelves: [{ bookId: 'walden', shelfId: 'nature' }],
};

async function renderShelves() {
  const context = await createTestContext(LIBRARY);
  await renderApp(context, 'shelves');
  return context;
}

function getRowLabels() {
  return screen
    .getAllByRole('button', { name: /, \d+ books?$/ })
    .map(({ props }) => props.accessibilityLabel);
}

async function saveShelfName(name: string) {
  await fillField('Shelf name', name);
  await pressControl('Save');
}

describe('the Shelves tab', () => {
  it('lists each shelf with its book count', async () => {
    await renderShelves();

    expect(getRowLabels()).toEqual(['Nature, 1 book', 'Poetry, 0 books']);
  });

  it('can retry a failed read', async () => {
    const context = await createTestContext(LIBRARY);
    failStatements(context, /from "shelves"/);
    await renderApp(context, 'shelves');
    context.sql.onStatement = null;

    await pressControl('Try again');

    expect(await screen.findByRole('button', { name: 'Nature, 1 book' })).toBeOnTheScreen();
  });
});

describe('opening a shelf', () => {
  it('filters the Library to its books', async () => {
    await renderShelves();

    await pressControl('Nature, 1 book');

    expect(await screen.findByRole('button', { name: /^Walden/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Emma/ })).not.toBeOnTheScreen();
  });

  it('clears the status filter', async () => {
    await renderShelves();
    await pressControl('Nature, 1 book');
    await pressControl('DNF, 0', 'tab');
    await pressControl('Shelves', 'tab');

    await pressControl('Nature, 1 book');

    expect(await screen.findByRole('tab', { name: 'All, 1' })).toBeSelected();
  });

  it('applies the filter again after the reader cleared it', async () => {
    await renderShelves();
    await pressControl('Nature, 1 book');
    await pressControl('Clear shelf filter');
    await pressControl('Shelves', 'tab');

    await pressControl('Nature, 1 book');

    expect(
      await screen.findByRole('button', { name: 'Filter by shelf, Nature' }),
    ).toBeOnTheScreen();
  });
});

describe('creating a shelf', () => {
  it('works from the empty state', async () => {
    await renderApp(await createTestContext(), 'shelves');
    await pressControl('New shelf');

    await saveShelfName('Essays');

    expect(getRowLabels()).toEqual(['Essays, 0 books']);
  });

  it.each([
    [' ', 'Give the shelf a name.'],
    ['POETRY', 'You already have a shelf with that name.'],
    ['a'.repeat(41), 'That name is too long. The limit is 40 characters.'],
  ])('rejects the name "%s"', async (name, expectedMessage) => {
    await renderShelves();
    await pressControl('New shelf');

    await saveShelfName(name);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('keeps the name after a failed write', async () => {
    failStatements(await renderShelves());
    await pressControl('New shelf');

    await saveShelfName('Essays');

    expect(screen.getByLabelText('Shelf name')).toHaveDisplayValue('Essays');
  });

  it('asks before discarding a typed name', async () => {
    await renderShelves();
    await pressControl('New shelf');
    await fillField('Shelf name', 'Essays');

    await pressControl('Close');

    expect(await screen.findByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });
});

describe('renaming a shelf', () => {
  it('accepts its own name in another case', async () => {
    await renderShelves();
    await pressControl('Options for Nature');
    await pressControl('Rename');

    await saveShelfName('NATURE');

    expect(getRowLabels()).toEqual(['NATURE, 1 book', 'Poetry, 0 books']);
  });
});

describe('moving a shelf', () => {
  it('persists across a restart', async () => {
    const context = await renderShelves();
    await pressControl('Options for Nature');
    await pressControl('Move down');

    await restartApp(context, 'shelves');

    expect(getRowLabels()).toEqual(['Poetry, 0 books', 'Nature, 1 book']);
  });

  it('works from an accessibility action', async () => {
    await renderShelves();

    await fireEvent(
      screen.getByRole('button', { name: 'Poetry, 0 books' }),
      'accessibilityAction',
      {
        nativeEvent: { actionName: 'Move up' },
      },
    );

    expect(getRowLabels()).toEqual(['Poetry, 0 books', 'Nature, 1 book']);
  });

  it('does not offer "Move up" for the first shelf', async () => {
    await renderShelves();

    await pressControl('Options for Nature');

    expect(screen.queryByRole('button', { name: 'Move up' })).not.toBeOnTheScreen();
  });

  it('returns to the stored order after a failed write', async () => {
    failStatements(await renderShelves());
    await pressControl('Options for Nature');

    await pressControl('Move down');

    await screen.findByText(/^Couldn’t save that/);
    expect(getRowLabels()).toEqual(['Nature, 1 book', 'Poetry, 0 books']);
  });
});
