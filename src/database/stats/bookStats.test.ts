import { getMonthRange } from '@/domain/localDate';
import type { LibraryData } from '@dev/scenarios/libraryData';
import { buildBook, buildPastRead } from '@tests/builders';
import { buildFinishedBook } from '@tests/statsBuilders';
import { createTestContext } from '@tests/testContext';

import { getBookStats, listFinishedBooks } from './bookStats';

async function getStats(library: Partial<LibraryData>, year = 2026) {
  const { database } = await createTestContext(library);
  return getBookStats(database, year);
}

describe('getBookStats', () => {
  it('returns null for each ratio without data', async () => {
    expect(await getStats({})).toMatchObject({
      averageRating: null,
      averagePageCount: null,
      finishRate: null,
    });
  });

  it('includes the first and last day of the year only', async () => {
    const dates = ['2025-12-31', '2026-01-01', '2026-12-31', '2027-01-01'];

    const stats = await getStats({
      books: dates.map((finishedAt) => buildFinishedBook({ finishedAt })),
    });

    expect(stats.monthlyCounts).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1]);
  });

  it.each([
    { year: 2024, expectedCount: 1 },
    { year: 2025, expectedCount: 0 },
    { year: 2026, expectedCount: 1 },
  ])(
    'counts a book read in 2024 and 2026 $expectedCount times in $year',
    async ({ year, expectedCount }) => {
      const book = buildFinishedBook({ finishedAt: '2026-03-10' });
      const pastRead = buildPastRead({ bookId: book.id, finishedAt: '2024-08-01' });

      const stats = await getStats({ books: [book], pastReads: [pastRead] }, year);

      expect(stats.finishedCount).toBe(expectedCount);
    },
  );

  it('keeps the finish of a book that is being read again', async () => {
    const book = buildBook({ status: 'reading' });
    const pastRead = buildPastRead({ bookId: book.id, finishedAt: '2026-02-01' });

    const stats = await getStats({ books: [book], pastReads: [pastRead] });

    expect(stats.finishedCount).toBe(1);
  });

  it('counts undated finished and DNF books in no year', async () => {
    const books = [
      buildFinishedBook({ finishedAt: null }),
      buildBook({ status: 'dnf', dnfAt: null }),
    ];

    expect(await getStats({ books })).toMatchObject({
      finishedCount: 0,
      finishRate: null,
      undatedBookCount: 2,
    });
  });

  it('counts a book with two undated reads as one undated book', async () => {
    const book = buildFinishedBook({ finishedAt: null });

    const stats = await getStats({
      books: [book],
      pastReads: [buildPastRead({ bookId: book.id })],
    });

    expect(stats.undatedBookCount).toBe(1);
  });

  it('leaves a book without pageCount out of the average length', async () => {
    const books = [100, 300, null].map((pageCount) => buildFinishedBook({ pageCount }));

    expect(await getStats({ books })).toMatchObject({ finishedCount: 3, averagePageCount: 200 });
  });

  it('leaves an unrated book out of the average rating', async () => {
    const books = [4, 5, null].map((rating) => buildFinishedBook({ rating }));

    expect(await getStats({ books })).toMatchObject({ averageRating: 4.5 });
  });

  it('computes the finish rate from the DNF books of the same year', async () => {
    const books = [
      buildFinishedBook(),
      buildBook({ status: 'dnf', dnfAt: '2026-05-01' }),
      buildBook({ status: 'dnf', dnfAt: '2025-05-01' }),
    ];

    expect(await getStats({ books })).toMatchObject({ finishRate: 0.5 });
  });

  it('returns the five most frequent genres, with ties in alphabetical order', async () => {
    const books = [
      buildFinishedBook({ genres: ['travel', 'poetry', 'horror', 'essays', 'drama', 'art'] }),
      buildFinishedBook({ genres: ['travel'] }),
    ];

    const { topGenres } = await getStats({ books });

    expect(topGenres.map(({ genre }) => genre)).toEqual([
      'travel',
      'art',
      'drama',
      'essays',
      'horror',
    ]);
  });
});

describe('listFinishedBooks', () => {
  it('lists a leap February in date order', async () => {
    const dates = ['2024-03-01', '2024-02-29', '2024-02-01', '2024-01-31'];
    const { database } = await createTestContext({
      books: dates.map((finishedAt) => buildFinishedBook({ finishedAt })),
    });

    const books = await listFinishedBooks(database, getMonthRange(2024, 1), 10);

    expect(books.map(({ finishedAt }) => finishedAt)).toEqual(['2024-02-01', '2024-02-29']);
  });
});
