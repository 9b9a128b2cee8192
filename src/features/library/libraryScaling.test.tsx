import { fireEvent, screen } from '@testing-library/react-native';

import { LIBRARY_VIEWS, type LibraryView } from '@/domain/settings';
import { createStores } from '@/stores/stores';
import { buildBooks } from '@tests/builders';
import { flushUpdates, pressControl, renderApp } from '@tests/renderApp';
import { createTestContext } from '@tests/testContext';

import * as bookLabelModule from './hooks/useBookLabel';

async function createLibraryContext(bookCount: number, libraryView: LibraryView) {
  const context = await createTestContext({ books: buildBooks(bookCount, { pageCount: 900 }) });
  createStores(context.keyValueStorage).settings.setState({ libraryView, librarySort: 'title' });
  return context;
}

async function measureLaunch(bookCount: number, libraryView: LibraryView) {
  const context = await createLibraryContext(bookCount, libraryView);
  let statementCount = 0;
  context.sql.onStatement = () => statementCount++;

  await renderApp(context);
  const mountedBookCount = screen.getAllByLabelText(/^Book \d+, /).length;
  await screen.unmount();
  return { statementCount, mountedBookCount };
}

describe.each(LIBRARY_VIEWS)('the %s view', (libraryView) => {
  it('mounts the same rows and runs the same statements for 300 and 3,000 books', async () => {
    const smallLibraryCost = await measureLaunch(300, libraryView);
    const largeLibraryCost = await measureLaunch(3000, libraryView);

    expect(largeLibraryCost).toEqual(smallLibraryCost);
  });

  it('re-renders only the book that changed', async () => {
    await renderApp(await createLibraryContext(5, libraryView));
    // Each render of a book calls this hook.
    const labelSpy = jest.spyOn(bookLabelModule, 'useBookLabel');

    await pressControl(/^Book 2, /);
    await pressControl('Finished', 'radio');
    await pressControl('Back');
    await screen.findByRole('button', { name: 'Book 2, Jane Austen, Finished' });

    const renderedTitles = labelSpy.mock.calls.map(([book]) => book.title);
    labelSpy.mockRestore();
    expect(renderedTitles).toEqual(['Book 2']);
  });
});

describe('scrolling the Library', () => {
  it('loads the second page at the end of the first', async () => {
    await renderApp(await createLibraryContext(70, 'list'));

    // FlashList's Jest setup makes each row 100 points high.
    await fireEvent.scroll(screen.getByTestId('book-list'), {
      nativeEvent: { contentOffset: { x: 0, y: 5700 } },
    });
    await flushUpdates();

    expect(await screen.findByRole('button', { name: /^Book 61, / })).toBeOnTheScreen();
  });
});
