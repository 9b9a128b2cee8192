import type { LibraryData } from '@dev/scenarios/libraryData';
import { buildBook, buildSession } from '@tests/builders';
import { buildSessionHistory } from '@tests/statsBuilders';
import { createTestContext } from '@tests/testContext';

import { getSessionStats } from './sessionStats';

const TODAY = '2026-06-15';

async function getStats(library: Partial<LibraryData>) {
  const { database } = await createTestContext(library);
  return getSessionStats(database, 2026, TODAY);
}

describe('pagesPerWeek', () => {
  it.each([
    { date: '2026-06-08', expectedPages: 0 },
    { date: '2026-06-09', expectedPages: 70 },
    { date: '2026-06-15', expectedPages: 70 },
    { date: '2026-06-16', expectedPages: 0 },
  ])(
    'is $expectedPages on 15 June after a 70-page session on $date',
    async ({ date, expectedPages }) => {
      const stats = await getStats(buildSessionHistory([date], { startPage: 50, endPage: 120 }));

      expect(stats.pagesPerWeek).toBe(expectedPages);
    },
  );

  it('leaves out a book without pageCount', async () => {
    const book = buildBook({ pageCount: null });
    const session = buildSession({ bookId: book.id, localDate: TODAY, endPage: 20 });

    const stats = await getStats({ books: [book], sessions: [session] });

    expect(stats.pagesPerWeek).toBe(0);
  });
});

describe('streaks', () => {
  it('keeps a streak current if it reached yesterday', async () => {
    const stats = await getStats(buildSessionHistory(['2026-06-13', '2026-06-14']));

    expect(stats.currentStreak).toBe(2);
  });

  it('ends the current streak after a full day without a session', async () => {
    const stats = await getStats(buildSessionHistory(['2026-06-12', '2026-06-13']));

    expect(stats).toMatchObject({ currentStreak: 0, longestStreak: 2 });
  });

  it('counts two sessions on one date as one day', async () => {
    const stats = await getStats(buildSessionHistory([TODAY, TODAY]));

    expect(stats.currentStreak).toBe(1);
  });

  it('continues a streak across the new year', async () => {
    const stats = await getStats(buildSessionHistory(['2025-12-30', '2025-12-31', '2026-01-01']));

    expect(stats.longestStreak).toBe(3);
  });

  it('keeps a streak whose last date is tomorrow after a time zone change', async () => {
    const stats = await getStats(buildSessionHistory([TODAY, '2026-06-16']));

    expect(stats.currentStreak).toBe(2);
  });
});
