import type { GoalProgress } from '@/domain/goal';

import type { Database } from './schema';

export async function getGoalProgress(database: Database, year: number): Promise<GoalProgress> {
  return database
    .selectFrom('finishedReads')
    .select(({ fn, selectFrom }) => [
      fn.countAll<number>().as('finishedCount'),
      selectFrom('goals').select('targetBooks').where('year', '=', year).as('targetBooks'),
    ])
    .where('finishedAt', '>=', `${year}-01-01`)
    .where('finishedAt', '<=', `${year}-12-31`)
    .executeTakeFirstOrThrow();
}
