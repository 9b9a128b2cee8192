// The specification's formulas over arrays, independent of the SQL. They are the oracle of the
// property test and the baseline of the benchmark.
import type { YearStats } from '@/database/stats/yearStats';
import type { Book, PastRead } from '@/domain/book';
import type { Goal } from '@/domain/goal';
import type { LocalDate } from '@/domain/localDate';
import type { DiaryEntry, Session } from '@/domain/session';
import type { BookStats, SessionStats, Streaks } from '@/domain/stats';

const DAY_MS = 24 * 60 * 60 * 1000;

type StatsBook = Pick<
  Book,
  'id' | 'status' | 'pageCount' | 'rating' | 'genres' | 'finishedAt' | 'dnfAt'
>;

export interface StatsRows {
  books: StatsBook[];
  pastReads: Pick<PastRead, 'bookId' | 'finishedAt'>[];
  sessions: Omit<Session, 'startedAt' | 'origin'>[];
  diaryEntries: Pick<DiaryEntry, 'sessionId' | 'mood'>[];
  goals: Goal[];
}

function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function getRatio(numerator: number, denominator: number): number | null {
  return denominator === 0 ? null : numerator / denominator;
}

function getDayNumber(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

/** Returns each distinct value with its frequency: most frequent first, then alphabetical. */
function rankValues<Value extends string>(values: Value[]): [Value, number][] {
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts].sort(
    ([leftValue, leftCount], [rightValue, rightCount]) =>
      rightCount - leftCount || (leftValue < rightValue ? -1 : 1),
  );
}

function computeBookStats({ books, pastReads }: StatsRows, yearPrefix: string): BookStats {
  const booksById = new Map(books.map((book) => [book.id, book]));
  const allReads = [
    ...books
      .filter(({ status }) => status === 'finished')
      .map(({ id, finishedAt }) => ({ bookId: id, finishedAt })),
    ...pastReads,
  ];
  const reads = allReads.filter(({ finishedAt }) => finishedAt?.startsWith(yearPrefix));
  const monthNumbers = reads.map(({ finishedAt }) => Number(finishedAt?.slice(5, 7)));
  const finishedBooks = reads.flatMap(({ bookId }) => booksById.get(bookId) ?? []);
  const pageCounts = finishedBooks.flatMap(({ pageCount }) => pageCount ?? []);
  const ratings = finishedBooks.flatMap(({ rating }) => rating ?? []);
  const dnfBooks = books.filter(({ status }) => status === 'dnf');
  const dnfCount = dnfBooks.filter(({ dnfAt }) => dnfAt?.startsWith(yearPrefix)).length;

  return {
    finishedCount: reads.length,
    totalPageCount: getSum(pageCounts),
    averagePageCount: getRatio(getSum(pageCounts), pageCounts.length),
    averageRating: getRatio(getSum(ratings), ratings.length),
    finishRate: getRatio(reads.length, reads.length + dnfCount),
    monthlyCounts: Array.from(
      { length: 12 },
      (_, monthIndex) =>
        monthNumbers.filter((monthNumber) => monthNumber === monthIndex + 1).length,
    ),
    topGenres: rankValues(finishedBooks.flatMap(({ genres }) => genres))
      .slice(0, 5)
      .map(([genre, bookCount]) => ({ genre, bookCount })),
    undatedBookCount: new Set([
      ...allReads.filter(({ finishedAt }) => finishedAt === null).map(({ bookId }) => bookId),
      ...dnfBooks.filter(({ dnfAt }) => dnfAt === null).map(({ id }) => id),
    ]).size,
  };
}

function computeStreaks(sortedDates: LocalDate[], today: LocalDate): Streaks {
  const streaks: number[][] = [];
  for (const dayNumber of sortedDates.map(getDayNumber)) {
    const lastStreak = streaks.at(-1);
    if (lastStreak?.at(-1) === dayNumber - 1) lastStreak.push(dayNumber);
    else streaks.push([dayNumber]);
  }
  const todayNumber = getDayNumber(today);
  const currentStreak = streaks.find(
    (streak) => streak.includes(todayNumber) || streak.includes(todayNumber - 1),
  );
  return {
    currentStreak: currentStreak?.length ?? 0,
    longestStreak: Math.max(0, ...streaks.map((streak) => streak.length)),
  };
}

function computeSessionStats(
  { books, sessions, diaryEntries }: StatsRows,
  yearPrefix: string,
  today: LocalDate,
): SessionStats {
  const minutesByDate = new Map<LocalDate, number>();
  for (const { localDate, durationMin } of sessions) {
    minutesByDate.set(localDate, (minutesByDate.get(localDate) ?? 0) + durationMin);
  }
  const dates = [...minutesByDate.keys()].sort();
  const yearSessions = sessions.filter(({ localDate }) => localDate.startsWith(yearPrefix));
  const yearSessionIds = new Set(yearSessions.map(({ id }) => id));
  const moods = diaryEntries
    .filter(({ sessionId }) => yearSessionIds.has(sessionId))
    .flatMap(({ mood }) => mood ?? []);

  const weekStart = new Date(Date.parse(today) - 6 * DAY_MS).toISOString().slice(0, 10);
  const pagedBookIds = new Set(
    books.filter(({ pageCount }) => pageCount !== null).map(({ id }) => id),
  );
  const weekSessions = sessions.filter(
    ({ localDate, bookId }) =>
      localDate >= weekStart && localDate <= today && pagedBookIds.has(bookId),
  );

  return {
    ...computeStreaks(dates, today),
    pagesPerWeek: getSum(weekSessions.map(({ startPage, endPage }) => endPage - startPage)),
    totalMinutes: getSum(yearSessions.map(({ durationMin }) => durationMin)),
    readingDays: dates
      .filter((date) => date.startsWith(yearPrefix))
      .map((date) => ({ date, minutes: minutesByDate.get(date) ?? 0 })),
    moodCounts: rankValues(moods).map(([mood, sessionCount]) => ({ mood, sessionCount })),
  };
}

export function computeYearStats(rows: StatsRows, year: number, today: LocalDate): YearStats {
  return {
    year,
    targetBooks: rows.goals.find((goal) => goal.year === year)?.targetBooks ?? null,
    ...computeBookStats(rows, `${year}-`),
    ...computeSessionStats(rows, `${year}-`, today),
  };
}
