import type { LibraryData } from '@dev/scenarios/libraryData';
import { buildPastRead } from '@tests/builders';
import { buildFinishedBook } from '@tests/statsBuilders';
import { createTestContext } from '@tests/testContext';

import { getYearlyReview } from './yearlyReview';

async function getReview(library: Partial<LibraryData>, maxCoverCount = 10) {
  const { database } = await createTestContext(library);
  return getYearlyReview(database, 2026, maxCoverCount);
}

describe('getYearlyReview', () => {
  it('selects the longest book of the requested year', async () => {
    const books = [
      buildFinishedBook({ title: 'Emma', pageCount: 474 }),
      buildFinishedBook({ title: 'Middlemarch', pageCount: 880 }),
      buildFinishedBook({ title: 'Clarissa', pageCount: 1534, finishedAt: '2025-12-31' }),
    ];

    expect(await getReview({ books })).toMatchObject({ longestBook: { title: 'Middlemarch' } });
  });

  it('selects the most recent of the books with the top rating', async () => {
    const books = [
      buildFinishedBook({ title: 'Emma', rating: 5, finishedAt: '2026-01-10' }),
      buildFinishedBook({ title: 'Middlemarch', rating: 5, finishedAt: '2026-02-10' }),
      buildFinishedBook({ title: 'Clarissa', rating: 4.5, finishedAt: '2026-03-10' }),
    ];

    expect(await getReview({ books })).toMatchObject({ topRatedBook: { title: 'Middlemarch' } });
  });

  it('has no highlights without page counts and ratings', async () => {
    const books = [buildFinishedBook({ pageCount: null, rating: null })];

    expect(await getReview({ books })).toMatchObject({ longestBook: null, topRatedBook: null });
  });

  it('shows one cover for a book that was finished twice', async () => {
    const book = buildFinishedBook();
    const pastRead = buildPastRead({ bookId: book.id, finishedAt: '2026-01-05' });

    const review = await getReview({ books: [book], pastReads: [pastRead] });

    expect(review).toMatchObject({
      finishedCount: 2,
      distinctBookCount: 1,
      collageBooks: [{ id: book.id }],
    });
  });

  it('keeps the highest ratings when the books exceed maxCoverCount', async () => {
    const books = [
      buildFinishedBook({ title: 'Clarissa', rating: null }),
      buildFinishedBook({ title: 'Emma', rating: 3 }),
      buildFinishedBook({ title: 'Middlemarch', rating: 5 }),
    ];

    const { collageBooks } = await getReview({ books }, 2);

    expect(collageBooks.map(({ title }) => title)).toEqual(['Middlemarch', 'Emma']);
  });
});
