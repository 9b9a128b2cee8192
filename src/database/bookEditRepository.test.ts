import { DEFAULT_BOOK_FIELDS } from '@/domain/book';
import { buildBook, buildSession, buildShelf } from '@tests/builders';
import { expectAtomicWrite } from '@tests/faultInjection';
import { createTestContext } from '@tests/testContext';

import { createBook, findDuplicateBook, saveBookEdit } from './bookEditRepository';
import { getBook } from './bookReads';

describe('findDuplicateBook', () => {
  it('finds a non-Latin title in another case', async () => {
    const { database } = await createTestContext({
      books: [buildBook({ id: 'stored', title: 'Οδύσσεια', authors: ['Όμηρος'] })],
    });

    const book = await findDuplicateBook(database, {
      title: 'ΟΔΎΣΣΕΙΑ',
      authors: ['ΌΜΗΡΟΣ'],
      isbn: null,
    });

    expect(book?.id).toBe('stored');
  });

  it('distinguishes titles that share a sort key', async () => {
    const { database } = await createTestContext({
      books: [buildBook({ title: 'The Trial', authors: [] })],
    });

    expect(
      await findDuplicateBook(database, { title: 'A Trial', authors: [], isbn: null }),
    ).toBeNull();
  });
});

describe('createBook', () => {
  it('is atomic', async () => {
    const context = await createTestContext({ shelves: [buildShelf({ id: 'shelf' })] });
    const newBook = { fields: { ...DEFAULT_BOOK_FIELDS, title: 'Emma' }, shelfIds: ['shelf'] };

    await expectAtomicWrite(context, () => createBook(context, newBook, { isPro: false }));
  });
});

describe('saveBookEdit', () => {
  it('restores currentPage from the sessions when a finished book returns to Reading', async () => {
    const context = await createTestContext({
      books: [buildBook({ id: 'book', status: 'finished', pageCount: 300, currentPage: 300 })],
      sessions: [buildSession({ bookId: 'book', endPage: 120 })],
    });

    await saveBookEdit(context, { bookId: 'book', changes: { status: 'reading' } });

    expect((await getBook(context.database, 'book')).currentPage).toBe(120);
  });

  it('is atomic', async () => {
    const context = await createTestContext({
      books: [buildBook({ id: 'book', status: 'finished' })],
      shelves: [buildShelf({ id: 'shelf' })],
    });

    await expectAtomicWrite(context, () =>
      saveBookEdit(context, {
        bookId: 'book',
        changes: { title: 'Emma', notes: 'Second read', status: 'reading' },
        shelfIds: ['shelf'],
        shouldKeepFinishedRead: true,
      }),
    );
  });
});
