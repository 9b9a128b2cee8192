import { act, screen } from '@testing-library/react-native';

import { getBook } from '@/database/bookReads';
import type { WatchPayload } from '@/domain/watchSession';
import { buildBook } from '@tests/builders';
import { emitAppState, flushUpdates, pressControl, renderApp, restartApp } from '@tests/renderApp';
import { createTestContext, failStatements, type TestContext } from '@tests/testContext';

const ADDED_MESSAGE = '1 session added from your watch';
const FINISH_TITLE = 'Mark as finished?';

function createContext() {
  return createTestContext({
    books: [buildBook({ id: 'emma', status: 'reading', pageCount: 300, currentPage: 50 })],
  });
}

async function launchApp() {
  const context = await createContext();
  await renderApp(context, 'settings');
  return context;
}

async function logSession({ watch }: TestContext, fields: Partial<WatchPayload> = {}) {
  await act(async () => watch.app.logSession({ bookId: 'emma', ...fields }));
}

describe('snapshot', () => {
  it('is sent at launch', async () => {
    const { watch } = await launchApp();

    expect(watch.app.getBooks()).toMatchObject([{ id: 'emma', currentPage: 50 }]);
  });

  it('is sent again when a Reading book changes', async () => {
    const context = await launchApp();

    await logSession(context, { endPage: 120 });

    expect(context.watch.app.getBooks()).toMatchObject([{ id: 'emma', currentPage: 120 }]);
  });

  it('is not sent after a write that changes no Reading book', async () => {
    const context = await launchApp();
    await logSession(context, { bookId: 'deleted-book' });
    const sendSnapshot = jest.spyOn(context.watch, 'sendSnapshot');

    await pressControl('Close');
    await flushUpdates();

    expect(sendSnapshot).not.toHaveBeenCalled();
  });
});

describe('inbox', () => {
  it('is drained at launch', async () => {
    const context = await createContext();
    context.watch.app.logSession({ bookId: 'emma' });

    await renderApp(context, 'settings');

    expect(await screen.findByText(ADDED_MESSAGE)).toBeOnTheScreen();
  });

  it('reports the sessions of one reconnection together', async () => {
    const context = await launchApp();
    context.watch.control.setValue('disconnected');
    await logSession(context);
    await logSession(context);

    await act(async () => context.watch.control.setValue('connected'));

    expect(await screen.findByText('2 sessions added from your watch')).toBeOnTheScreen();
  });

  it('reports a write error', async () => {
    const context = await launchApp();
    failStatements(context);

    await logSession(context);

    expect(await screen.findByText(/^Couldn’t sync with your watch/)).toBeOnTheScreen();
  });

  it('reports a read error', async () => {
    const context = await launchApp();
    jest.spyOn(context.watch, 'readInbox').mockRejectedValue(new Error('I/O error'));

    await logSession(context);

    expect(await screen.findByText(/^Couldn’t sync with your watch/)).toBeOnTheScreen();
  });

  it('is drained again on foreground after a write error', async () => {
    const context = await launchApp();
    failStatements(context);
    await logSession(context);
    context.sql.onStatement = null;

    await emitAppState('active');

    expect(await screen.findByText(ADDED_MESSAGE)).toBeOnTheScreen();
  });
});

describe('notices', () => {
  it('reports a session whose book was deleted', async () => {
    const context = await launchApp();

    await logSession(context, {
      bookId: 'deleted-book',
      bookTitle: 'Villette',
      localDate: '2026-06-14',
      elapsedSeconds: 1920,
    });

    expect(
      await screen.findByText(/^You read “Villette” for 32 min on 14 Jun 2026/),
    ).toBeOnTheScreen();
  });

  it('reports a malformed payload', async () => {
    const context = await launchApp();

    await logSession(context, { localDate: 'invalid' });

    expect(await screen.findByText(/^It arrived incomplete/)).toBeOnTheScreen();
  });

  it('finishes the book when the reader accepts the question after the last page', async () => {
    const context = await launchApp();
    await logSession(context, { endPage: 300 });

    await pressControl('Mark as finished');
    await flushUpdates();

    expect(await getBook(context.database, 'emma')).toMatchObject({ status: 'finished' });
  });

  it('shows an unanswered notice again after a restart', async () => {
    const context = await launchApp();
    await logSession(context, { endPage: 300 });

    await restartApp(context, 'settings');

    expect(await screen.findByText(FINISH_TITLE)).toBeOnTheScreen();
  });

  it('does not show an answered notice after a restart', async () => {
    const context = await launchApp();
    await logSession(context, { endPage: 300 });
    await pressControl('Not yet');

    await restartApp(context, 'settings');

    expect(screen.queryByText(FINISH_TITLE)).not.toBeOnTheScreen();
  });

  it('does not repeat an open notice when another session arrives', async () => {
    const context = await launchApp();
    await logSession(context, { endPage: 300 });
    await logSession(context, { endPage: 120 });

    await pressControl('Not yet');
    await flushUpdates();

    expect(screen.queryByText(FINISH_TITLE)).not.toBeOnTheScreen();
  });

  it('shows the next notice after the reader closes the first', async () => {
    const context = await launchApp();
    await logSession(context, { bookId: 'deleted-book' });
    await logSession(context, { endPage: 300 });

    await pressControl('Close');

    expect(await screen.findByText(FINISH_TITLE)).toBeOnTheScreen();
  });
});
