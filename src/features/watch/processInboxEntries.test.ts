import { getBook } from '@/database/bookReads';
import { buildBook } from '@tests/builders';
import { createTestContext, failStatements, type TestContext } from '@tests/testContext';

import { processInboxEntries } from './processInboxEntries';

function createContext() {
  return createTestContext({ books: [buildBook({ id: 'emma', status: 'want' })] });
}

async function drainInbox(context: TestContext) {
  return processInboxEntries(context, await context.watch.readInbox());
}

describe('processInboxEntries', () => {
  it.each([
    { outcome: 'stored', fields: { bookId: 'emma' } },
    { outcome: 'book deleted', fields: { bookId: 'deleted-book' } },
    { outcome: 'malformed', fields: { localDate: 'invalid' } },
  ])('acknowledges and deletes the entry after the outcome $outcome', async ({ fields }) => {
    const context = await createContext();
    context.watch.app.logSession(fields);

    await drainInbox(context);

    expect(await context.watch.readInbox()).toEqual([]);
    expect(context.watch.app.getPendingCount()).toBe(0);
  });

  it('neither acknowledges nor deletes the entry after a write error', async () => {
    const context = await createContext();
    context.watch.app.logSession({ bookId: 'emma' });
    failStatements(context);

    await drainInbox(context);

    expect(await context.watch.readInbox()).toHaveLength(1);
    expect(context.watch.app.getPendingCount()).toBe(1);
  });

  it('does not count a session whose book was deleted as stored', async () => {
    const context = await createContext();
    context.watch.app.logSession({ bookId: 'deleted-book' });

    expect(await drainInbox(context)).toEqual({ storedCount: 0, failedCount: 0 });
  });

  it('stores the session that follows a malformed payload', async () => {
    const context = await createContext();
    context.watch.app.logSession({ localDate: 'invalid' });
    context.watch.app.logSession({ bookId: 'emma' });

    expect(await drainInbox(context)).toEqual({ storedCount: 1, failedCount: 0 });
  });

  it('stores the session that follows a failed acknowledgement', async () => {
    const context = await createContext();
    context.watch.app.logSession({ bookId: 'emma' });
    context.watch.app.logSession({ bookId: 'emma' });
    jest.spyOn(context.watch, 'acknowledgeSession').mockRejectedValueOnce(new Error('I/O error'));

    expect(await drainInbox(context)).toEqual({ storedCount: 2, failedCount: 1 });
  });

  it('applies the earliest session first', async () => {
    const context = await createContext();
    const { logSession } = context.watch.app;
    logSession({ bookId: 'emma', startedAt: '2026-06-12T12:00:00Z', localDate: '2026-06-12' });
    logSession({ bookId: 'emma', startedAt: '2026-06-10T12:00:00Z', localDate: '2026-06-10' });

    await drainInbox(context);

    expect(await getBook(context.database, 'emma')).toMatchObject({ startedAt: '2026-06-10' });
  });
});
