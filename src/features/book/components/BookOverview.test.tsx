import { fireEvent, screen } from '@testing-library/react-native';

import { listPastReads } from '@/database/pastReadRepository';
import { BOOK_ID, readBook } from '@tests/bookContext';
import { buildPastRead } from '@tests/builders';
import { pickDate, pressControl } from '@tests/renderApp';
import { renderBookDetail } from '@tests/renderBookDetail';

const FINISHED_FIELDS = {
  status: 'finished',
  currentPage: 300,
  startedAt: '2025-03-01',
  finishedAt: '2025-03-20',
} as const;

describe('the status picker', () => {
  it('sets the last page and today as finishedAt for Finished', async () => {
    const context = await renderBookDetail();

    await pressControl('Finished', 'radio');

    expect(await readBook(context)).toMatchObject({ currentPage: 300, finishedAt: '2026-06-15' });
  });

  it('clears both dates for Want to read after confirmation', async () => {
    const context = await renderBookDetail(FINISHED_FIELDS);
    await pressControl('Want to read', 'radio');

    await pressControl('Move');

    expect(await readBook(context)).toMatchObject({
      status: 'want',
      startedAt: null,
      finishedAt: null,
    });
  });

  it('changes nothing when the confirmation is cancelled', async () => {
    const context = await renderBookDetail(FINISHED_FIELDS);
    await pressControl('Want to read', 'radio');

    await pressControl('Cancel');

    expect(await readBook(context)).toMatchObject(FINISHED_FIELDS);
  });
});

describe('a finished book', () => {
  it('shows its dates and the number of its past reads', async () => {
    await renderBookDetail(FINISHED_FIELDS, { pastReads: [buildPastRead({ bookId: BOOK_ID })] });

    const expectedName = 'Finished 20 Mar 2025, Started 1 Mar 2025, Past reads · 1';
    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  it('gets a missing finishedAt from its card', async () => {
    await renderBookDetail({ status: 'finished', finishedAt: null });
    await pressControl('Finished · No date');
    await pickDate('Finished', '2025-12-31');

    await pressControl('Save');

    expect(await screen.findByText('Finished 31 Dec 2025')).toBeOnTheScreen();
  });

  it('keeps its finished read and restarts at page 0 on "Read again"', async () => {
    const context = await renderBookDetail(FINISHED_FIELDS);
    await pressControl('Read again');

    await pressControl('Start again');

    expect(await screen.findByRole('button', { name: 'Page 0 of 300' })).toBeOnTheScreen();
    expect(await listPastReads(context.database, BOOK_ID)).toMatchObject([
      { finishedAt: '2025-03-20' },
    ]);
  });

  it('returns to Reading without a past read when it was finished by mistake', async () => {
    const context = await renderBookDetail(FINISHED_FIELDS);
    await pressControl('Reading', 'radio');

    await pressControl('I haven’t finished it yet');

    await screen.findByRole('radio', { name: 'Reading', checked: true });
    expect(await listPastReads(context.database, BOOK_ID)).toEqual([]);
  });
});

describe('the rating', () => {
  async function tapFirstHalfStar() {
    await fireEvent(screen.getByRole('adjustable', { name: 'Rating' }), 'responderRelease', {
      nativeEvent: { locationX: 5 },
    });
  }

  it('stores the tapped half star', async () => {
    const context = await renderBookDetail({ rating: null });

    await tapFirstHalfStar();

    expect(await readBook(context)).toMatchObject({ rating: 0.5 });
  });

  it('is cleared by a tap on the current rating', async () => {
    const context = await renderBookDetail({ rating: 0.5 });

    await tapFirstHalfStar();

    expect(await readBook(context)).toMatchObject({ rating: null });
  });

  it('rises by half a star on the increment accessibility action', async () => {
    const context = await renderBookDetail({ rating: 4 });

    await fireEvent(screen.getByRole('adjustable', { name: 'Rating' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(await readBook(context)).toMatchObject({ rating: 4.5 });
  });
});
