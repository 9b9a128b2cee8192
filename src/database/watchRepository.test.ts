import type { WatchPayload } from '@/domain/watchSession';
import { buildWatchPayload } from '@dev/fakes/watch/watchApp';
import { buildBook, buildBooks } from '@tests/builders';
import { expectAtomicWrite } from '@tests/faultInjection';
import { createTestContext, TEST_NOW } from '@tests/testContext';

import { getBook } from './bookReads';
import { countRows } from './rowCounts';
import {
  clearWatchNotice,
  findPendingWatchNotice,
  listWatchBooks,
  recordWatchDelivery,
} from './watchRepository';

const BOOK = buildBook({ id: 'emma', status: 'reading', pageCount: 300, currentPage: 50 });

function buildDelivery(fields: Partial<WatchPayload> = {}, sessionId = 'session') {
  return { sessionId, payload: buildWatchPayload(TEST_NOW, { bookId: 'emma', ...fields }) };
}

describe('listWatchBooks', () => {
  it('returns the Reading books, most recent progress first', async () => {
    const { database } = await createTestContext({
      books: [
        buildBook({ id: 'recent', status: 'reading', progressAt: '2026-06-14T12:00:00.000Z' }),
        buildBook({ id: 'older', status: 'reading', progressAt: '2026-06-01T12:00:00.000Z' }),
        buildBook({ id: 'unread', status: 'want' }),
      ],
    });

    const books = await listWatchBooks(database);

    expect(books.map(({ id }) => id)).toEqual(['recent', 'older']);
  });

  it('returns at most 30 books', async () => {
    const { database } = await createTestContext({ books: buildBooks(31, { status: 'reading' }) });

    expect(await listWatchBooks(database)).toHaveLength(30);
  });
});

describe('recordWatchDelivery', () => {
  it('stores a repeated delivery once', async () => {
    const context = await createTestContext({ books: [BOOK] });

    await recordWatchDelivery(context, buildDelivery());
    await recordWatchDelivery(context, buildDelivery());

    expect(await countRows(context.database, 'sessions')).toBe(1);
  });

  it('does not store a session again after the reader deleted it', async () => {
    const context = await createTestContext({ books: [BOOK] });
    await recordWatchDelivery(context, buildDelivery());
    await context.database.deleteFrom('sessions').execute();

    await recordWatchDelivery(context, buildDelivery());

    expect(await countRows(context.database, 'sessions')).toBe(0);
  });

  it('clamps endPage to the current pageCount', async () => {
    const context = await createTestContext({ books: [BOOK] });

    await recordWatchDelivery(context, buildDelivery({ endPage: 340 }));

    expect(await getBook(context.database, 'emma')).toMatchObject({ currentPage: 300 });
  });

  it('keeps currentPage when a late session ends before it', async () => {
    const context = await createTestContext({ books: [BOOK] });

    await recordWatchDelivery(context, buildDelivery({ endPage: 20 }));

    expect(await getBook(context.database, 'emma')).toMatchObject({ currentPage: 50 });
  });

  it('creates no notice for the last page of a finished book', async () => {
    const context = await createTestContext({ books: [{ ...BOOK, status: 'finished' }] });

    await recordWatchDelivery(context, buildDelivery({ endPage: 300 }));

    expect(await findPendingWatchNotice(context.database)).toBeNull();
  });

  it('is atomic', async () => {
    const context = await createTestContext({ books: [BOOK] });

    await expectAtomicWrite(context, () =>
      recordWatchDelivery(context, buildDelivery({ endPage: 300 })),
    );
  });
});

describe('clearWatchNotice', () => {
  const LAST_PAGE_NOTICE = { kind: 'lastPageReached', bookId: 'emma' } as const;

  it('clears the equal notices of other sessions', async () => {
    const context = await createTestContext({ books: [BOOK] });
    await recordWatchDelivery(context, buildDelivery({ endPage: 300 }, 'first'));
    await recordWatchDelivery(context, buildDelivery({ endPage: 300 }, 'second'));

    await clearWatchNotice(context, LAST_PAGE_NOTICE);

    expect(await findPendingWatchNotice(context.database)).toBeNull();
  });

  it('keeps a different notice', async () => {
    const context = await createTestContext({ books: [BOOK] });
    await recordWatchDelivery(context, buildDelivery({ endPage: 300 }, 'first'));
    await recordWatchDelivery(context, { sessionId: 'second', payload: null });

    await clearWatchNotice(context, LAST_PAGE_NOTICE);

    expect(await findPendingWatchNotice(context.database)).toEqual({
      sessionId: 'second',
      notice: { kind: 'malformed' },
    });
  });

  it('is atomic', async () => {
    const context = await createTestContext({ books: [BOOK] });
    await recordWatchDelivery(context, buildDelivery({ endPage: 300 }));

    await expectAtomicWrite(context, () => clearWatchNotice(context, LAST_PAGE_NOTICE));
  });
});
