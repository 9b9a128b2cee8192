import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, ScrollView } from 'react-native';

import { startTimer } from '@/domain/readingTimer';
import { LIBRARY_VIEWS } from '@/domain/settings';
import { createStores } from '@/stores/stores';
import { buildBook, buildShelf } from '@tests/builders';
import { pressControl, renderApp, restartApp } from '@tests/renderApp';
import { createTestContext, failStatements } from '@tests/testContext';

const EMMA = buildBook({
  id: 'emma',
  title: 'Emma',
  status: 'reading',
  currentPage: 134,
  pageCount: 209,
  rating: 4.5,
});
const PERSUASION = buildBook({ id: 'persuasion', title: 'Persuasion' });
const LIBRARY = {
  books: [EMMA, PERSUASION],
  shelves: [buildShelf({ id: 'favourites', name: 'Favourites' })],
  bookShelves: [{ bookId: 'persuasion', shelfId: 'favourites' }],
};

function getDisplayedTitles() {
  return screen
    .queryAllByRole('button', { name: /^(Emma|Persuasion), / })
    .map(({ props }) => props.accessibilityLabel.split(', ')[0]);
}

describe('the empty Library', () => {
  it('invites the reader to add a book', async () => {
    await renderApp(await createTestContext());

    expect(await screen.findByRole('heading', { name: 'Add your first book' })).toBeOnTheScreen();
  });

  it.each([
    ['Scan', 'Add book'],
    ['Search', 'Add book'],
    ['Import from Goodreads or StoryGraph', 'Import CSV'],
    ['Restore a backup', 'Backup'],
  ])('opens the screen of "%s"', async (buttonName, headingName) => {
    await renderApp(await createTestContext());

    await pressControl(buttonName);

    expect(await screen.findByRole('heading', { name: headingName })).toBeOnTheScreen();
  });
});

describe('a Library book', () => {
  it.each(LIBRARY_VIEWS)(
    'has one sentence as its accessible name in the %s view',
    async (libraryView) => {
      const context = await createTestContext(LIBRARY);
      createStores(context.keyValueStorage).settings.setState({ libraryView });

      await renderApp(context);

      const name = 'Emma, Jane Austen, Reading, Page 134 of 209, 4.5 out of 5 stars';
      expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
    },
  );

  it('has no progress without a page count', async () => {
    await renderApp(
      await createTestContext({ books: [buildBook({ title: 'Emma', status: 'reading' })] }),
    );

    expect(
      await screen.findByRole('button', { name: 'Emma, Jane Austen, Reading' }),
    ).toBeOnTheScreen();
  });

  it('opens Book Detail', async () => {
    await renderApp(await createTestContext(LIBRARY));

    await pressControl(/^Persuasion/);

    expect(await screen.findByRole('heading', { name: 'Persuasion' })).toBeOnTheScreen();
  });
});

describe('the Library filters', () => {
  beforeEach(async () => {
    await renderApp(await createTestContext(LIBRARY));
  });

  it('limit the books to a status', async () => {
    await pressControl('Reading, 1', 'tab');

    expect(getDisplayedTitles()).toEqual(['Emma']);
  });

  it('center the selected status tab', async () => {
    const windowCenter = Dimensions.get('window').width / 2;
    await fireEvent(screen.getByRole('tab', { name: /^DNF/ }), 'layout', {
      nativeEvent: { layout: { x: windowCenter + 100, width: 60 } },
    });

    await pressControl(/^DNF/, 'tab');

    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ x: 150 });
  });

  it('limit the books to a shelf', async () => {
    await pressControl('Filter by shelf, All shelves');
    await pressControl('Favourites', 'radio');

    expect(getDisplayedTitles()).toEqual(['Persuasion']);
  });

  it('hide the current book card', async () => {
    await pressControl('Reading, 1', 'tab');

    expect(screen.queryByText('Now reading')).not.toBeOnTheScreen();
  });

  it('are cleared from the no-match state', async () => {
    await pressControl('DNF, 0', 'tab');

    await pressControl('Show all books');

    expect(getDisplayedTitles()).toEqual(['Persuasion', 'Emma']);
  });
});

describe('after a restart, the Library', () => {
  it('keeps its sort', async () => {
    const context = await createTestContext(LIBRARY);
    await renderApp(context);
    await pressControl('Sort by, Date added');
    await pressControl('Title', 'radio');

    await restartApp(context);

    expect(getDisplayedTitles()).toEqual(['Emma', 'Persuasion']);
  });

  it('keeps its view', async () => {
    const context = await createTestContext(LIBRARY);
    await renderApp(context);
    await pressControl('Show as a list');

    await restartApp(context);

    expect(await screen.findByText('134 of 209')).toBeOnTheScreen();
  });
});

describe('the current book card', () => {
  it('starts the timer with one tap', async () => {
    const context = await createTestContext(LIBRARY);
    await renderApp(context);

    await pressControl('Start reading timer');

    const { activeTimer } = createStores(context.keyValueStorage).timer.getState();
    expect(activeTimer).toMatchObject({ bookId: 'emma', resumedAtMs: expect.any(Number) });
  });

  it.each([
    { bookId: 'emma', buttonName: 'Open reading timer' },
    { bookId: 'persuasion', buttonName: 'Start reading timer' },
  ])('keeps the active timer of $bookId', async ({ bookId, buttonName }) => {
    const context = await createTestContext(LIBRARY);
    createStores(context.keyValueStorage).timer.setState({ activeTimer: startTimer(bookId, 1000) });
    await renderApp(context);

    await pressControl(buttonName);

    const { activeTimer } = createStores(context.keyValueStorage).timer.getState();
    expect(activeTimer).toMatchObject({ bookId, startedAtMs: 1000 });
  });
});

describe('a failed Library read', () => {
  it.each([
    ['counts', /group by "status"/],
    ['books', /order by createdAt desc/],
  ])('of the %s can be retried', async (_name, statementPattern) => {
    const context = await createTestContext(LIBRARY);
    failStatements(context, statementPattern);
    await renderApp(context);
    context.sql.onStatement = null;

    await pressControl('Try again');

    expect(await screen.findByRole('button', { name: /^Persuasion/ })).toBeOnTheScreen();
  });
});
