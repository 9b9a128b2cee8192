import type { GoalProgress } from '@/domain/goal';
import { getYearRange } from '@/domain/localDate';

import type { Database, WriteContext } from './schema';
import { isInRange } from './stats/statsSql';

export async function getGoalProgress(database: Database, year: number): Promise<GoalProgress> {
  return database
    .selectFrom('finishedReads')
    .select(({ fn, selectFrom }) => [
      fn.countAll<number>().as('finishedCount'),
      selectFrom('goals').select('targetBooks').where('year', '=', year).as('targetBooks'),
    ])
    .where(isInRange('finishedReads.finishedAt', getYearRange(year)))
    .executeTakeFirstOrThrow();
}

/** Creates or replaces the goal of `year`. A null `targetBooks` deletes it. */
export async function setGoalTarget(
  { database }: WriteContext,
  year: number,
  targetBooks: number | null,
): Promise<void> {
  if (targetBooks === null) {
    await database.deleteFrom('goals').where('year', '=', year).execute();
  } else {
    await database.replaceInto('goals').values({ year, targetBooks }).execute();
  }
}
