import type { BookStatus } from '@/domain/book';
import { buildBook, buildBooks, buildSession } from '@tests/builders';
import { expectAtomicWrite } from '@tests/faultInjection';
import { createTestContext, type TestContext } from '@tests/testContext';

import { findCurrentBook, getBook } from './bookReads';
import { changeBookStatus } from './bookStatusRepository';

const FINISHED_BOOK = buildBook({
  id: 'finished',
  status: 'finished',
  pageCount: 300,
  currentPage: 300,
  startedAt: '2025-01-01',
  finishedAt: '2025-02-01',
});

function setStatus(context: TestContext, bookIds: string[], status: BookStatus) {
  return changeBookStatus(context, { bookIds, status, shouldKeepFinishedRead: false });
}

function startReread(context: TestContext, bookIds: string[]) {
  return changeBookStatus(context, { bookIds, status: 'reading', shouldKeepFinishedRead: true });
}

function listPastReads({ database }: TestContext) {
  return database.selectFrom('pastReads').select(['bookId', 'startedAt', 'finishedAt']).execute();
}

describe('changeBookStatus', () => {
  it('finishes each book on its own last page', async () => {
    const context = await createTestContext({
      books: [buildBook({ id: 'short', pageCount: 90 }), buildBook({ id: 'long', pageCount: 800 })],
    });

    await setStatus(context, ['short', 'long'], 'finished');

    expect(await getBook(context.database, 'short')).toMatchObject({ currentPage: 90 });
    expect(await getBook(context.database, 'long')).toMatchObject({ currentPage: 800 });
  });

  it('does not change a book that already has the status', async () => {
    const context = await createTestContext({ books: [FINISHED_BOOK] });

    await setStatus(context, ['finished'], 'finished');

    expect(await getBook(context.database, 'finished')).toEqual(FINISHED_BOOK);
  });

  it('does not change a book outside bookIds', async () => {
    const context = await createTestContext({ books: [FINISHED_BOOK, buildBook({ id: 'want' })] });

    await setStatus(context, ['want'], 'dnf');

    expect(await getBook(context.database, 'finished')).toEqual(FINISHED_BOOK);
  });

  it('makes a started book the current book', async () => {
    const context = await createTestContext({
      books: [
        buildBook({ id: 'started' }),
        buildBook({ status: 'reading', progressAt: '2026-06-01T12:00:00.000Z' }),
      ],
    });

    await setStatus(context, ['started'], 'reading');

    expect(await findCurrentBook(context.database)).toMatchObject({ id: 'started' });
  });

  it('stores no past read without shouldKeepFinishedRead', async () => {
    const context = await createTestContext({ books: [FINISHED_BOOK] });

    await setStatus(context, ['finished'], 'reading');

    expect(await listPastReads(context)).toEqual([]);
  });

  it('changes 100 books with one select and one update', async () => {
    const books = buildBooks(100);
    const bookIds = books.map(({ id }) => id);
    const context = await createTestContext({ books });
    const keywords: unknown[] = [];
    context.sql.onStatement = (statement) => keywords.push(statement.trim().split(' ')[0]);

    await setStatus(context, bookIds, 'finished');

    expect(keywords).toEqual(['begin', 'select', 'update', 'commit']);
  });
});

describe('changeBookStatus from Finished to Reading', () => {
  function createSessionContext(endPage: number, localDate: string) {
    return createTestContext({
      books: [FINISHED_BOOK],
      sessions: [buildSession({ bookId: 'finished', endPage, localDate })],
    });
  }

  it('restores currentPage from the sessions', async () => {
    const context = await createSessionContext(134, '2025-01-20');

    await setStatus(context, ['finished'], 'reading');

    expect(await getBook(context.database, 'finished')).toMatchObject({ currentPage: 134 });
  });

  it.each([
    ['before startedAt', 134, '2024-01-20'],
    ['beyond pageCount', 320, '2025-01-20'],
    ['without pages', 0, '2025-01-20'],
  ])('ignores a session %s', async (_, endPage, localDate) => {
    const context = await createSessionContext(endPage, localDate);

    await setStatus(context, ['finished'], 'reading');

    expect(await getBook(context.database, 'finished')).toMatchObject({ currentPage: 300 });
  });
});

describe('changeBookStatus with shouldKeepFinishedRead', () => {
  it('stores a past read for the finished books only', async () => {
    const context = await createTestContext({ books: [FINISHED_BOOK, buildBook({ id: 'want' })] });

    await startReread(context, ['finished', 'want']);

    expect(await listPastReads(context)).toEqual([
      { bookId: 'finished', startedAt: '2025-01-01', finishedAt: '2025-02-01' },
    ]);
  });

  it('restarts a finished book today at page 0', async () => {
    const context = await createTestContext({ books: [FINISHED_BOOK] });

    await startReread(context, ['finished']);

    expect(await getBook(context.database, 'finished')).toMatchObject({
      status: 'reading',
      currentPage: 0,
      startedAt: '2026-06-15',
      finishedAt: null,
    });
  });

  it('leaves the database unchanged if any statement fails', async () => {
    const context = await createTestContext({ books: [FINISHED_BOOK] });

    await expectAtomicWrite(context, () => startReread(context, ['finished']));
  });
});
