import { screen } from '@testing-library/react-native';

import { countRows } from '@/database/rowCounts';
import { BOOK_ID, createBookContext } from '@tests/bookContext';
import { buildBooks, buildShelf } from '@tests/builders';
import { pressControl, renderApp } from '@tests/renderApp';
import { renderBookDetail } from '@tests/renderBookDetail';
import { createTestContext, failStatements } from '@tests/testContext';

const BOOK_CLUB_LIBRARY = {
  shelves: [buildShelf({ id: 'book-club', name: 'Book club' })],
  bookShelves: [{ bookId: BOOK_ID, shelfId: 'book-club' }],
};

describe('Book Detail', () => {
  it('shows the shelves of the book', async () => {
    await renderBookDetail({}, BOOK_CLUB_LIBRARY);

    expect(screen.getByText('Book club')).toBeOnTheScreen();
  });

  it('shows the not-found state for an unknown bookId', async () => {
    await renderApp(await createTestContext(), 'book/unknown');

    expect(await screen.findByText('This is no longer in your library')).toBeOnTheScreen();
  });

  it('loads the book on retry after a failed read', async () => {
    const context = await createBookContext();
    failStatements(context, /from "pastReads"/);
    await renderApp(context, `book/${BOOK_ID}`);
    await screen.findByText('Couldn’t load this');
    context.sql.onStatement = null;

    await pressControl('Try again');

    expect(await screen.findByRole('heading', { name: 'Persuasion' })).toBeOnTheScreen();
  });
});

describe('the menu', () => {
  it('deletes the book after confirmation', async () => {
    const { database } = await renderBookDetail();
    await pressControl('More actions');
    await pressControl('Delete');

    await pressControl('Delete');

    await screen.findByRole('tab', { name: 'Library' });
    expect(await countRows(database, 'books')).toBe(0);
  });

  it('prefills a duplicate with the title and shelves, without the ISBN', async () => {
    await renderBookDetail({ isbn: '9780141439518' }, BOOK_CLUB_LIBRARY);
    await pressControl('More actions');

    await pressControl('Duplicate');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Persuasion');
    expect(await screen.findByRole('checkbox', { name: 'Book club' })).toBeChecked();
    expect(screen.getByLabelText('ISBN')).toHaveDisplayValue('');
  });

  it('opens the Paywall in place of a duplicate at the free limit', async () => {
    await renderBookDetail({}, { books: buildBooks(29) });
    await pressControl('More actions');

    await pressControl('Duplicate');

    expect(await screen.findByText('Unlimited books')).toBeOnTheScreen();
  });
});
