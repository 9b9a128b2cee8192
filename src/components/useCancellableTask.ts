import { useEffect, useRef, useState } from 'react';

import type { TaskOptions } from '@/services/taskOptions';

type TaskOutcome<Result> =
  | { status: 'completed'; result: Result }
  | { status: 'failed'; error: unknown }
  | { status: 'cancelled' };

interface CancellableTask {
  /** The progress of the latest task, as a whole number between 0 and 100. */
  percent: number;
  /** Never rejects. */
  runTask<Result>(task: (options: TaskOptions) => Promise<Result>): Promise<TaskOutcome<Result>>;
  cancelTask(): void;
}

/** Tracks one long-running task at a time, and cancels it when the component unmounts. */
export function useCancellableTask(): CancellableTask {
  const [percent, setPercent] = useState(0);
  const controllerRef = useRef<AbortController | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      controllerRef.current?.abort();
    };
  }, []);

  return {
    percent,
    async runTask(task) {
      if (!isMountedRef.current) return { status: 'cancelled' };
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      setPercent(0);
      try {
        const result = await task({
          signal,
          onProgress: (fraction) => setPercent(Math.floor(fraction * 100)),
        });
        return { status: 'completed', result };
      } catch (error) {
        return signal.aborted ? { status: 'cancelled' } : { status: 'failed', error };
      }
    },
    cancelTask: () => controllerRef.current?.abort(),
  };
}
