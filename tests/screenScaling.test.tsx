import { screen } from '@testing-library/react-native';

import { LIBRARY_VIEWS, type LibraryView } from '@/domain/settings';
import { createStores } from '@/stores/stores';

import { buildBooks, buildQuote, buildShelf } from './builders';
import { fillField, pressControl, renderApp } from './renderApp';
import { createTestContext, type TestContext } from './testContext';

/** Every book is on one shelf, and matches the query "book" in its title, notes and quote. */
function createLibraryContext(bookCount: number) {
  const books = buildBooks(bookCount, { title: 'Book', pageCount: 900, notes: 'A good book' });
  return createTestContext({
    books,
    shelves: [buildShelf({ id: 'shelf', name: 'Favourites' })],
    bookShelves: books.map(({ id }) => ({ bookId: id, shelfId: 'shelf' })),
    quotes: books.map(({ id }) => buildQuote({ bookId: id, text: 'A line from the book' })),
  });
}

async function measureScreen(
  bookCount: number,
  openScreen: (context: TestContext) => Promise<void>,
) {
  const context = await createLibraryContext(bookCount);
  let statementCount = 0;
  context.sql.onStatement = () => statementCount++;

  await openScreen(context);
  const viewCount = screen.container.queryAll(() => true).length;
  await screen.unmount();
  return { statementCount, viewCount };
}

async function openLibrary(context: TestContext, libraryView: LibraryView) {
  createStores(context.keyValueStorage).settings.setState({ libraryView });
  await renderApp(context);
  await screen.findAllByLabelText(/^Book, /);
}

async function openShelves(context: TestContext) {
  await renderApp(context, 'shelves');
  await screen.findByLabelText(/^Favourites, /);
}

async function openSearchResults(context: TestContext) {
  await renderApp(context, 'search');
  await fillField('Search your library', 'book');
  await screen.findByLabelText('Show more, Books');
}

/** Finishes every book in March of the current year first. */
async function openStats(context: TestContext) {
  await context.database
    .updateTable('books')
    .set({ status: 'finished', finishedAt: '2026-03-10' })
    .execute();
  context.billing.control.setValue('active');
  await renderApp(context, 'stats');
  await screen.findByText('Reading days');
}

async function openMonthSheet(context: TestContext) {
  await openStats(context);
  await pressControl(/^March, /);
  await screen.findByRole('button', { name: 'Show more' });
}

async function openYearlyReview(context: TestContext) {
  await openStats(context);
  await pressControl(/^Yearly review/);
  await screen.findByText('My year in books');
}

describe.each([
  ...LIBRARY_VIEWS.map((view) => [
    `the Library’s ${view} view`,
    (context) => openLibrary(context, view),
  ]),
  ['Shelves', openShelves],
  ['Search', openSearchResults],
  ['Stats', openStats],
  ['a month in Stats', openMonthSheet],
  ['the Yearly Review', openYearlyReview],
])('%s', (_screenName, openScreen) => {
  it('mounts as many views and runs as many statements for 3,000 books as for 300', async () => {
    const smallLibraryCost = await measureScreen(300, openScreen);
    const largeLibraryCost = await measureScreen(3000, openScreen);

    expect(largeLibraryCost).toEqual(smallLibraryCost);
  });
});
