import { BACKUP_TABLES } from '@/database/backupRepository';
import type { TaskOptions } from '@/services/taskOptions';

import type { LibraryContents } from './libraryContents';

/** The approximate cost of processing one cover, in rows. */
const COVER_WEIGHT = 100;

/** Each call reports progress, and throws if the task's `signal` has aborted. */
export interface ProgressTracker {
  completeRows(rowCount: number): void;
  completeCover(): void;
}

export function createProgressTracker(
  { rowCounts, coverCount }: LibraryContents,
  { signal, onProgress }: TaskOptions,
): ProgressTracker {
  const totalRowCount = BACKUP_TABLES.reduce((sum, table) => sum + rowCounts[table], 0);
  const totalWeight = totalRowCount + coverCount * COVER_WEIGHT;
  let completedWeight = 0;

  function addWeight(weight: number): void {
    signal.throwIfAborted();
    completedWeight += weight;
    onProgress(Math.min(1, completedWeight / totalWeight));
  }

  return { completeRows: addWeight, completeCover: () => addWeight(COVER_WEIGHT) };
}
