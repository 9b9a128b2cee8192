import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { countRows } from '@/database/rowCounts';
import * as eventLoop from '@/services/yieldToEventLoop';
import { listBookReports } from '@dev/tools/inspectCsv/buildReport';
import { buildBook, buildBooks } from '@tests/builders';
import { readFixture } from '@tests/csv/importCsv';
import {
  getListRow,
  openImportPreview,
  openImportScreen,
  pickCsvFile,
} from '@tests/csv/importScreen';
import { pressControl } from '@tests/renderApp';
import { createTestContext, failStatements } from '@tests/testContext';

const THREE_BOOKS_CSV = 'Title\nEmma\nDracula\nWalden';

/** Suspends the importer at its next yield. Returns the function that resumes it. */
function suspendImporter() {
  let resumeImporter = () => {};
  const suspension = new Promise<void>((resolve) => (resumeImporter = resolve));
  jest.spyOn(eventLoop, 'yieldToEventLoop').mockReturnValueOnce(suspension);
  return resumeImporter;
}

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

describe('picking a file', () => {
  it('stays on the first step when the picker is cancelled', async () => {
    await openImportScreen(await createTestContext());

    await pressControl('Choose a file');

    expect(screen.getByText('Where to get a file')).toBeOnTheScreen();
  });

  it('names the cause of a refusal', async () => {
    const context = await createTestContext();
    await openImportScreen(context);

    await pickCsvFile(context, 'Title,Author,author');

    expect(await screen.findByRole('alert')).toHaveTextContent(/more than one “Author” column/);
  });

  it('reports a file that cannot be read', async () => {
    const context = await createTestContext();
    await openImportScreen(context);
    jest.spyOn(context.files, 'readBytes').mockRejectedValue(new Error('Injected failure'));

    await pickCsvFile(context, THREE_BOOKS_CSV);

    expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn’t read this file/);
  });

  it('deletes the copy of an accepted file', async () => {
    const context = await createTestContext();

    await openImportPreview(context, THREE_BOOKS_CSV);

    expect(context.files.contents.size).toBe(0);
  });

  it('deletes the copy of a refused file', async () => {
    const context = await createTestContext();
    await openImportScreen(context);

    await pickCsvFile(context, readFixture('not-utf8.csv'));
    await screen.findByRole('alert');

    expect(context.files.contents.size).toBe(0);
  });

  it('returns to the first step when reading is cancelled', async () => {
    const context = await createTestContext();
    await openImportScreen(context);
    const resumeImporter = suspendImporter();
    await pickCsvFile(context, THREE_BOOKS_CSV);

    await pressControl('Cancel');
    resumeImporter();

    expect(await screen.findByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  });
});

describe('the preview', () => {
  it('counts the rows, statuses and new shelves', async () => {
    await openImportPreview(await createTestContext(), readFixture('basic.csv'));

    expect(screen.getByText('books.csv · 5 rows')).toBeOnTheScreen();
    expect(getListRow('Finished')).toHaveTextContent('Finished2');
    expect(getListRow('New shelves')).toHaveTextContent('New shelves2');
  });

  it('lists a book that is already in the library', async () => {
    const context = await createTestContext({ books: [buildBook({ isbn: '9780141439686' })] });

    await openImportPreview(context, readFixture('storygraph.csv'));

    expect(getListRow('Persuasion')).toHaveTextContent(/Same ISBN$/);
  });

  it('lists a failed row with its number and reason', async () => {
    await openImportPreview(await createTestContext(), 'Title,Author\nEmma,\n,Anonymous');

    expect(getListRow('Row 3')).toHaveTextContent(/No title/);
  });

  it('offers another file when no row is new', async () => {
    await openImportPreview(await createTestContext(), 'Title,Author');

    expect(screen.getByRole('button', { name: 'Choose another file' })).toBeOnTheScreen();
  });

  it('mounts only some of 2,000 skipped rows', async () => {
    await openImportPreview(await createTestContext(), `Title${'\nEmma'.repeat(2001)}`);

    expect(screen.getAllByText('Repeated in the file').length).toBeLessThan(50);
  });

  it('disables the import until the date order is chosen', async () => {
    await openImportPreview(await createTestContext(), 'Title,Date Read\nEmma,3/4/24');

    expect(screen.getByRole('button', { name: 'Import 1 book' })).toBeDisabled();
  });

  it('imports in the chosen date order', async () => {
    const context = await createTestContext();
    await openImportPreview(context, 'Title,Date Read\nEmma,3/4/24');

    await pressControl('4 Mar 2024, Month first', 'radio');
    await pressControl('Import 1 book');
    await findHeading('1 book added to your library');

    expect(await listBookReports(context.database)).toMatchObject([{ finishedAt: '2024-03-04' }]);
  });
});

describe('the import', () => {
  it('announces its progress', async () => {
    await openImportPreview(await createTestContext(), THREE_BOOKS_CSV);

    await pressControl('Import 3 books');
    await findHeading('3 books added to your library');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringMatching(/^Importing your books, \d+%$/),
    );
  });

  it.each(['Cancel', 'Close'])('adds nothing after %s', async (buttonName) => {
    const context = await createTestContext();
    await openImportPreview(context, THREE_BOOKS_CSV);
    const resumeImporter = suspendImporter();
    await pressControl('Import 3 books');

    await pressControl(buttonName);
    resumeImporter();
    await screen.findByText('Import cancelled. Your library is unchanged.');

    expect(await countRows(context.database, 'books')).toBe(0);
  });

  it('returns to the preview after a write error', async () => {
    const context = await createTestContext();
    await openImportPreview(context, THREE_BOOKS_CSV);
    failStatements(context);

    await pressControl('Import 3 books');
    await screen.findByText(/Nothing was changed/);

    expect(screen.getByRole('button', { name: 'Import 3 books' })).toBeEnabled();
  });

  it('counts unreadable values in the summary', async () => {
    await openImportPreview(await createTestContext(), readFixture('spreadsheet-resave.csv'));

    await pressControl('Import 3 books');
    await findHeading('3 books added to your library');

    expect(getListRow('Dates')).toHaveTextContent('Dates1');
  });

  it('leads to Find covers', async () => {
    await openImportPreview(await createTestContext(), THREE_BOOKS_CSV);
    await pressControl('Import 3 books');
    await findHeading('3 books added to your library');

    await pressControl('Find covers');

    expect(await findHeading('Find covers')).toBeOnTheScreen();
  });
});

describe('over the free limit', () => {
  it('imports every row after the reader subscribes', async () => {
    await openImportPreview(await createTestContext({ books: buildBooks(28) }), THREE_BOOKS_CSV);

    await pressControl('Import all with Pro');
    await pressControl(/^Subscribe/);
    await pressControl('Continue');

    expect(await findHeading('3 books added to your library')).toBeOnTheScreen();
  });

  it('imports the first rows and lists the rest as skipped', async () => {
    await openImportPreview(await createTestContext({ books: buildBooks(28) }), THREE_BOOKS_CSV);

    await pressControl('Import the first 2');
    await findHeading('2 books added to your library');

    expect(getListRow('Walden')).toHaveTextContent(/Over the free limit$/);
  });

  it('offers only Pro when the library is full', async () => {
    await openImportPreview(await createTestContext({ books: buildBooks(30) }), THREE_BOOKS_CSV);

    expect(screen.getByRole('button', { name: /^Import/ })).toHaveTextContent(
      'Import all with Pro',
    );
  });
});
