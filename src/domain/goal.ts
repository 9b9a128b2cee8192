export const MIN_GOAL_TARGET = 1;
export const MAX_GOAL_TARGET = 999;

export interface Goal {
  year: number;
  targetBooks: number;
}

export interface GoalProgress {
  finishedCount: number;
  /** Null in a year without a goal. */
  targetBooks: number | null;
}

/** Returns `finishedCount` ÷ `targetBooks`, limited to 1. Returns 0 without a goal. */
export function getGoalFraction({ finishedCount, targetBooks }: GoalProgress): number {
  return targetBooks === null ? 0 : Math.min(1, finishedCount / targetBooks);
}
