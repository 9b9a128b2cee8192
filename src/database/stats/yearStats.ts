import { sql } from 'kysely';

import type { GoalProgress } from '@/domain/goal';
import type { LocalDate } from '@/domain/localDate';
import type { BookStats, SessionStats } from '@/domain/stats';

import { getGoalProgress } from '../goalRepository';
import type { Database } from '../schema';

import { getBookStats } from './bookStats';
import { getSessionStats } from './sessionStats';

export interface YearStats extends BookStats, SessionStats, GoalProgress {
  year: number;
}

export async function getYearStats(
  database: Database,
  year: number,
  today: LocalDate,
): Promise<YearStats> {
  return {
    year,
    ...(await getGoalProgress(database, year)),
    ...(await getBookStats(database, year)),
    ...(await getSessionStats(database, year, today)),
  };
}

/** Returns each year that has a finished read, a DNF, a session or a goal, in no defined order. */
export async function listActiveYears(database: Database): Promise<number[]> {
  const { rows } = await sql<{ year: number }>`
    select cast(substr(date, 1, 4) as integer) as year
    from (
      select finishedAt as date from finishedReads
      union all select dnfAt from books where status = 'dnf'
      union all select distinct localDate from sessions
    )
    where date is not null
    union select year from goals
  `.execute(database);
  return rows.map(({ year }) => year);
}
