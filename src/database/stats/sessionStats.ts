import { sql, type NotNull } from 'kysely';

import { addLocalDays, getYearRange, type DateRange, type LocalDate } from '@/domain/localDate';
import {
  getLastWeekRange,
  type MoodCount,
  type ReadingDay,
  type SessionStats,
  type Streaks,
} from '@/domain/stats';

import type { Database } from '../schema';

import { isInRange } from './statsSql';

/** Leaves out the sessions of books without a page count. */
async function sumSessionPages(database: Database, range: DateRange): Promise<number> {
  const { totalPageCount } = await database
    .selectFrom('sessions')
    .innerJoin('books', 'books.id', 'sessions.bookId')
    .select(sql<number>`coalesce(sum(endPage - startPage), 0)`.as('totalPageCount'))
    .where(isInRange('sessions.localDate', range))
    .where('books.pageCount', 'is not', null)
    .executeTakeFirstOrThrow();
  return totalPageCount;
}

export async function sumSessionMinutes(database: Database, range: DateRange): Promise<number> {
  const { totalMinutes } = await database
    .selectFrom('sessions')
    .select(sql<number>`coalesce(sum(durationMin), 0)`.as('totalMinutes'))
    .where(isInRange('sessions.localDate', range))
    .executeTakeFirstOrThrow();
  return totalMinutes;
}

function listReadingDays(database: Database, range: DateRange): Promise<ReadingDay[]> {
  return database
    .selectFrom('sessions')
    .select(({ fn }) => ['localDate as date', fn.sum<number>('durationMin').as('minutes')])
    .where(isInRange('sessions.localDate', range))
    .groupBy('localDate')
    .orderBy('localDate')
    .execute();
}

function listMoodCounts(database: Database, range: DateRange): Promise<MoodCount[]> {
  return database
    .selectFrom('sessions')
    .innerJoin('diaryEntries', 'diaryEntries.sessionId', 'sessions.id')
    .select(({ fn }) => ['mood', fn.countAll<number>().as('sessionCount')])
    .where(isInRange('sessions.localDate', range))
    .where('mood', 'is not', null)
    .$narrowType<{ mood: NotNull }>()
    .groupBy('mood')
    .orderBy('sessionCount', 'desc')
    .orderBy('mood')
    .execute();
}

/** A streak is current if it includes `today` or the day before. */
function getStreaks(database: Database, today: LocalDate): Promise<Streaks> {
  const yesterday = addLocalDays(today, -1);
  const dates = database.selectFrom('sessions').select('localDate').distinct();
  // The day number minus the row number is constant within a run of consecutive dates.
  const keyedDates = database
    .selectFrom(dates.as('dates'))
    .select([
      'localDate',
      sql<number>`julianday(localDate) - row_number() over (order by localDate)`.as('streakKey'),
    ]);
  const streaks = database
    .selectFrom(keyedDates.as('keyedDates'))
    .select([
      sql`count(*)`.as('dayCount'),
      sql`max(localDate in (${yesterday}, ${today}))`.as('isCurrent'),
    ])
    .groupBy('streakKey');

  return database
    .selectFrom(streaks.as('streaks'))
    .select([
      sql<number>`coalesce(max(dayCount) filter (where isCurrent), 0)`.as('currentStreak'),
      sql<number>`coalesce(max(dayCount), 0)`.as('longestStreak'),
    ])
    .executeTakeFirstOrThrow();
}

export async function getSessionStats(
  database: Database,
  year: number,
  today: LocalDate,
): Promise<SessionStats> {
  const range = getYearRange(year);
  return {
    ...(await getStreaks(database, today)),
    pagesPerWeek: await sumSessionPages(database, getLastWeekRange(today)),
    totalMinutes: await sumSessionMinutes(database, range),
    readingDays: await listReadingDays(database, range),
    moodCounts: await listMoodCounts(database, range),
  };
}
