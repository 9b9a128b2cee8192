import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Book } from '@/domain/book';
import { LIBRARY_VIEWS, type LibraryView } from '@/domain/settings';
import { createStores } from '@/stores/stores';
import { buildBooks } from '@tests/builders';
import { flushUpdates, pressControl, renderApp } from '@tests/renderApp';
import { createTestContext } from '@tests/testContext';

import * as bookLabelModule from './hooks/useBookLabel';

/** The height that FlashList's Jest setup gives each row. */
const ROW_HEIGHT = 100;
const HOUR_MS = 3_600_000;

async function renderLibrary(books: Book[], libraryView: LibraryView) {
  const context = await createTestContext({ books });
  createStores(context.keyValueStorage).settings.setState({ libraryView, librarySort: 'title' });
  await renderApp(context);
  return context;
}

async function scrollToRow(rowIndex: number) {
  await fireEvent.scroll(screen.getByTestId('book-list'), {
    nativeEvent: { contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT } },
  });
  await flushUpdates();
}

afterEach(() => jest.useRealTimers());

describe.each(LIBRARY_VIEWS)('the %s view', (libraryView) => {
  it('re-renders no other book after a page step', async () => {
    const books = buildBooks(5, { status: 'reading', currentPage: 10, pageCount: 900 });
    await renderLibrary(books, libraryView);
    // The filter hides the current book card, which is not a row.
    await pressControl('Reading, 5', 'tab');
    // Each render of a book calls this hook.
    const labelSpy = jest.spyOn(bookLabelModule, 'useBookLabel');

    await pressControl(/^Book 2, /);
    await pressControl('Next page');
    await pressControl('Back');
    await screen.findByRole('button', { name: /^Book 2, .*11 of 900/ });

    const renderedTitles = new Set(labelSpy.mock.calls.map(([book]) => book.title));
    labelSpy.mockRestore();
    expect(renderedTitles).toEqual(new Set(['Book 2']));
  });
});

describe('scrolling the Library', () => {
  it('loads more books at the end of the first page', async () => {
    await renderLibrary(buildBooks(70), 'list');

    await scrollToRow(57);

    expect(await screen.findByRole('button', { name: /^Book 61, / })).toBeOnTheScreen();
  });

  it('refreshes every loaded book with one statement after a write', async () => {
    const { sql } = await renderLibrary(buildBooks(300), 'list');
    for (const rowIndex of [57, 117, 237]) await scrollToRow(rowIndex);
    const statements = [];
    sql.onStatement = (statement) => statements.push(statement);

    await pressControl(/^Book 241, /);
    await pressControl('Finished', 'radio');
    await pressControl('Back');
    await screen.findByRole('button', { name: 'Book 241, Jane Austen, Finished' });

    expect(
      statements.filter((statement) => statement.includes('order by titleSortKey')),
    ).toHaveLength(1);
  });

  it('keeps its position after an hour on another screen', async () => {
    jest.useFakeTimers();
    await renderLibrary(buildBooks(70), 'list');
    await scrollToRow(57);
    await pressControl(/^Book 61, /);

    await act(() => jest.advanceTimersByTimeAsync(HOUR_MS));
    await pressControl('Back');

    expect(await screen.findByRole('button', { name: /^Book 61, / })).toBeOnTheScreen();
  });
});
