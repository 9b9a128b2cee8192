import { act, fireEvent, screen } from '@testing-library/react-native';
import { strFromU8 } from 'fflate';

import type { LibraryData } from '@dev/scenarios/libraryData';
import { buildBooks, buildSession } from '@tests/builders';
import { emitAppState, pressControl, renderApp } from '@tests/renderApp';
import { buildFinishedBook } from '@tests/statsBuilders';
import { createTestContext, TEST_NOW } from '@tests/testContext';

async function openReview(library: Partial<LibraryData>, now = TEST_NOW) {
  const context = await createTestContext(library);
  context.clock.setNow(now);
  context.billing.control.setValue('active');
  await renderApp(context, 'stats');
  await pressControl(/^Yearly review.*books$/);
  await screen.findByText('My year in books');
  return context;
}

function getCoverImages() {
  return screen.container.queryAll(({ props }) => props.recyclingKey !== undefined);
}

describe('YearlyReviewScreen', () => {
  it.each([
    '2 books',
    '1,129 pages',
    '3 hours',
    'Longest, Middlemarch, 880 pages',
    'Top rated, Persuasion, 5 out of 5 stars',
  ])('shows "%s"', async (name) => {
    const books = [
      buildFinishedBook({ title: 'Middlemarch', pageCount: 880, rating: 4 }),
      buildFinishedBook({ title: 'Persuasion', pageCount: 249, rating: 5 }),
    ];

    await openReview({
      books,
      sessions: [buildSession({ bookId: books[0].id, durationMin: 170 })],
    });

    expect(screen.getByRole('group', { name })).toBeOnTheScreen();
  });

  it('omits the hours of a year without sessions', async () => {
    await openReview({ books: [buildFinishedBook()] });

    expect(screen.queryByText('hours')).toBeNull();
  });

  it('opens on the previous year in January', async () => {
    await openReview({}, new Date(2027, 0, 9));

    expect(screen.getByRole('heading', { name: 'My year in books 2026' })).toBeOnTheScreen();
  });

  it('switches to the selected year', async () => {
    await openReview({}, new Date(2027, 0, 9));

    await pressControl('Year');
    await pressControl('2027', 'radio');

    expect(await screen.findByRole('heading', { name: 'My year in books 2027' })).toBeOnTheScreen();
  });

  it('counts the covers that do not fit the collage', async () => {
    await openReview({ books: buildBooks(300, { status: 'finished', finishedAt: '2026-03-10' }) });

    expect(screen.getByText('+247')).toBeOnTheScreen();
  });

  it('locks when the subscription lapses', async () => {
    const { billing } = await openReview({ books: [buildFinishedBook()] });

    await act(async () => billing.control.setValue('lapsed'));
    await emitAppState('active');

    expect(await screen.findByRole('button', { name: 'Unlock with Pro' })).toBeOnTheScreen();
    expect(screen.queryByText('My year in books')).toBeNull();
  });
});

describe('Share card', () => {
  it('shares a PNG that is 1080 pixels wide', async () => {
    const { sharing } = await openReview({ books: [buildFinishedBook()] });

    await pressControl('Share card');

    expect(sharing.sharedFiles).toMatchObject([{ name: 'deckle-2026.png', mimeType: 'image/png' }]);
    expect(strFromU8(sharing.sharedFiles[0].bytes)).toBe('{"pixelWidth":1080}');
  });

  it('leaves no temporary file', async () => {
    const { files } = await openReview({ books: [buildFinishedBook()] });

    await pressControl('Share card');

    expect(await files.listFileNames(files.temporaryDirectoryUri)).toEqual([]);
  });

  it('is disabled in a year without books', async () => {
    await openReview({});

    expect(screen.getByRole('button', { name: 'Share card' })).toBeDisabled();
  });

  it('is disabled while one cover is still loading', async () => {
    await openReview({
      books: ['a.jpg', 'b.jpg'].map((coverPath) => buildFinishedBook({ coverPath })),
    });

    for (const image of getCoverImages().slice(0, -1))
      await fireEvent(image, 'load', { nativeEvent: {} });

    expect(screen.getByRole('button', { name: 'Share card' })).toBeDisabled();
  });

  it.each(['load', 'error'])('is enabled after the %s event of every cover', async (eventName) => {
    await openReview({
      books: ['a.jpg', 'b.jpg'].map((coverPath) => buildFinishedBook({ coverPath })),
    });

    for (const image of getCoverImages()) await fireEvent(image, eventName, { nativeEvent: {} });

    expect(screen.getByRole('button', { name: 'Share card' })).toBeEnabled();
  });

  it('reports a failed capture', async () => {
    const { viewCapture } = await openReview({ books: [buildFinishedBook()] });
    jest.spyOn(viewCapture, 'writePng').mockRejectedValue(new Error('Injected capture failure'));

    await pressControl('Share card');

    expect(await screen.findByText('Couldn’t share the card. Please try again.')).toBeOnTheScreen();
  });
});
