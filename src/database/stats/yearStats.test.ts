import * as fc from 'fast-check';

import { BOOK_STATUSES } from '@/domain/book';
import { addLocalDays } from '@/domain/localDate';
import { MOODS } from '@/domain/session';
import { computeYearStats } from '@dev/reference/referenceStats';
import { createEmptyLibrary } from '@dev/scenarios/libraryData';
import { buildBook, buildDiaryEntry, buildPastRead, buildSession } from '@tests/builders';
import { buildFinishedBook } from '@tests/statsBuilders';
import { createTestContext } from '@tests/testContext';

import { getYearStats, listActiveYears } from './yearStats';

function createDateArbitrary(maxDayOffset: number) {
  return fc
    .integer({ min: -maxDayOffset, max: maxDayOffset })
    .map((dayOffset) => addLocalDays('2026-01-01', dayOffset));
}

// Half of the dates are near one new year, so that streaks and year boundaries are frequent.
const newYearDate = createDateArbitrary(10);
const anyDate = fc.oneof(newYearDate, createDateArbitrary(400));

const bookHistory = fc.record({
  status: fc.constantFrom(...BOOK_STATUSES),
  endDate: fc.option(anyDate),
  pageCount: fc.option(fc.integer({ min: 100, max: 900 })),
  rating: fc.option(fc.integer({ min: 1, max: 10 }).map((halfStarCount) => halfStarCount / 2)),
  genres: fc.subarray(['art', 'classics', 'drama', 'essays', 'horror', 'poetry', "Sailors' tales"]),
  pastFinishDates: fc.array(fc.option(anyDate), { maxLength: 2 }),
  sessions: fc.array(
    fc.record({
      localDate: anyDate,
      durationMin: fc.nat(120),
      startPage: fc.nat(50),
      endPage: fc.integer({ min: 50, max: 100 }),
      mood: fc.option(fc.constantFrom(...MOODS)),
    }),
  ),
});

const libraryArbitrary = fc.array(bookHistory, { maxLength: 15 }).map((histories) => {
  const library = { ...createEmptyLibrary(), goals: [{ year: 2026, targetBooks: 12 }] };
  for (const { endDate, pastFinishDates, sessions, ...fields } of histories) {
    const book = buildBook({
      ...fields,
      finishedAt: fields.status === 'finished' ? endDate : null,
      dnfAt: fields.status === 'dnf' ? endDate : null,
    });
    library.books.push(book);
    library.pastReads.push(
      ...pastFinishDates.map((finishedAt) => buildPastRead({ bookId: book.id, finishedAt })),
    );
    for (const { mood, ...sessionFields } of sessions) {
      const session = buildSession({ bookId: book.id, ...sessionFields });
      library.sessions.push(session);
      library.diaryEntries.push(buildDiaryEntry({ sessionId: session.id, mood }));
    }
  }
  return library;
});

describe('getYearStats', () => {
  it('equals a direct implementation of the formulas', async () => {
    const anyYear = fc.integer({ min: 2024, max: 2027 });

    await fc.assert(
      fc.asyncProperty(libraryArbitrary, anyYear, newYearDate, async (library, year, today) => {
        const { database } = await createTestContext(library);

        expect(await getYearStats(database, year, today)).toEqual(
          computeYearStats(library, year, today),
        );
      }),
      { seed: 20260101, numRuns: 200 },
    );
  });
});

describe('listActiveYears', () => {
  it('returns the years of finishes, past reads, DNF books, sessions and goals once each', async () => {
    const book = buildFinishedBook({ finishedAt: '2025-03-01' });
    const { database } = await createTestContext({
      books: [
        book,
        buildFinishedBook({ finishedAt: null }),
        buildBook({ status: 'dnf', dnfAt: '2023-03-01' }),
      ],
      pastReads: [buildPastRead({ bookId: book.id, finishedAt: '2021-03-01' })],
      sessions: [buildSession({ bookId: book.id, localDate: '2019-03-01' })],
      goals: [2017, 2025].map((year) => ({ year, targetBooks: 10 })),
    });

    const years = await listActiveYears(database);

    expect(years.sort()).toEqual([2017, 2019, 2021, 2023, 2025]);
  });
});
