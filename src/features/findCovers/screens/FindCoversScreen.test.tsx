import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { getBook } from '@/database/bookReads';
import { buildBook } from '@tests/builders';
import { flushUpdates, pressControl, renderApp } from '@tests/renderApp';
import { createTestContext, type TestContext } from '@tests/testContext';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

async function openFindCovers(isbn: string | null = '9780141439686') {
  const context = await createTestContext({ books: [buildBook({ id: 'book', isbn })] });
  jest.spyOn(context.catalogue, 'lookupIsbnBatch');
  await renderApp(context, 'settings');
  await pressControl(/^Find covers/);
  return context;
}

/** Makes the next download stay pending until its signal aborts. */
function blockNextDownload({ files }: TestContext) {
  return jest
    .spyOn(files, 'downloadFile')
    .mockImplementationOnce(
      (_url, _outputUri, signal) =>
        new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
}

describe('FindCoversScreen', () => {
  it('says that ISBNs are sent before it sends any', async () => {
    const { catalogue } = await openFindCovers();

    expect(await screen.findByText(/The ISBNs of these books are sent/)).toBeOnTheScreen();
    expect(catalogue.lookupIsbnBatch).not.toHaveBeenCalled();
  });

  it('fills the cover and genres', async () => {
    const { database } = await openFindCovers();

    await pressControl('Start looking');
    await screen.findByText('All done');

    expect(await getBook(database, 'book')).toMatchObject({
      coverPath: expect.stringMatching(/\.jpg$/),
      genres: ['classics', 'romance'],
    });
  });

  it('has nothing to look up when no book has an ISBN', async () => {
    await openFindCovers(null);

    expect(await screen.findByText('Nothing to look up')).toBeOnTheScreen();
  });

  it('sends no request while offline', async () => {
    const { catalogue, connectivity } = await openFindCovers();
    connectivity.control.setValue('offline');

    await pressControl('Start looking');

    expect(await screen.findByText('You’re offline')).toBeOnTheScreen();
    expect(catalogue.lookupIsbnBatch).not.toHaveBeenCalled();
  });

  it('retries after a catalogue error', async () => {
    const { catalogue } = await openFindCovers();
    catalogue.control.setValue('error');
    await pressControl('Start looking');
    await screen.findByText('Couldn’t finish');

    catalogue.control.setValue('success');
    await pressControl('Try again');

    expect(await screen.findByText('All done')).toBeOnTheScreen();
  });

  it('keeps the screen awake during the search', async () => {
    const { catalogue } = await openFindCovers();
    catalogue.control.setValue('pending');
    jest.mocked(useKeepAwake).mockClear();

    await pressControl('Start looking');
    await screen.findByText('Finding covers…');

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('cancels without waiting for a pending lookup', async () => {
    const { catalogue } = await openFindCovers();
    catalogue.control.setValue('pending');
    await pressControl('Start looking');
    await flushUpdates();

    await pressControl('Cancel');

    expect(await screen.findByText('Stopped')).toBeOnTheScreen();
  });

  it('repeats a cancelled download on resume', async () => {
    const context = await openFindCovers();
    blockNextDownload(context);
    await pressControl('Start looking');

    await pressControl('Cancel');
    await pressControl('Resume');
    await screen.findByText('All done');

    expect((await getBook(context.database, 'book')).coverPath).not.toBeNull();
  });

  it('cancels the search when the screen closes', async () => {
    const downloadSpy = blockNextDownload(await openFindCovers());
    await pressControl('Start looking');
    await flushUpdates();

    await pressControl('Back');

    const [, , signal] = downloadSpy.mock.lastCall;
    expect(signal.aborted).toBe(true);
  });
});
