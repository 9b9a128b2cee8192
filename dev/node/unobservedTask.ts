import type { TaskOptions } from '@/services/taskOptions';

/** Options for a task that is never cancelled and whose progress is ignored. */
export const UNOBSERVED_TASK: TaskOptions = {
  signal: new AbortController().signal,
  onProgress: () => {},
};
