import { BOOK_ID, createBookContext } from '@tests/bookContext';
import { buildBook, buildSession } from '@tests/builders';

import { findMinutesPerPage, listBookJournal } from './sessionReads';

describe('listBookJournal', () => {
  it('orders sessions by date, latest first', async () => {
    const sessions = ['2026-06-02', '2026-06-03', '2026-06-01'].map((localDate) =>
      buildSession({ bookId: BOOK_ID, localDate }),
    );
    const { database } = await createBookContext({}, { sessions });

    const entries = await listBookJournal(database, BOOK_ID);

    expect(entries.map(({ localDate }) => localDate)).toEqual([
      '2026-06-03',
      '2026-06-02',
      '2026-06-01',
    ]);
  });
});

describe('findMinutesPerPage', () => {
  it('ignores sessions that lack minutes or pages', async () => {
    const sessions = [
      buildSession({ bookId: BOOK_ID, durationMin: 30, endPage: 20 }),
      buildSession({ bookId: BOOK_ID, durationMin: 0, endPage: 50 }),
      buildSession({ bookId: BOOK_ID, durationMin: 90, endPage: 0 }),
    ];
    const { database } = await createBookContext({}, { sessions });

    expect(await findMinutesPerPage(database, BOOK_ID)).toBe(1.5);
  });

  it('uses other books when the book has no timed pages', async () => {
    const { database } = await createBookContext(
      {},
      {
        books: [buildBook({ id: 'emma' })],
        sessions: [buildSession({ bookId: 'emma', durationMin: 40, endPage: 20 })],
      },
    );

    expect(await findMinutesPerPage(database, BOOK_ID)).toBe(2);
  });

  it('returns null without sessions', async () => {
    const { database } = await createBookContext();

    expect(await findMinutesPerPage(database, BOOK_ID)).toBeNull();
  });
});
