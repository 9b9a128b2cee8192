import type { TourContext } from './tours/tour';

/** Captures the task that `startTask` starts, by deferring its zero-delay timeouts meanwhile. */
export async function captureRunningTask(
  { page, captureState }: TourContext,
  stateName: string,
  startTask: () => Promise<void>,
) {
  const resumeHandle = await page.evaluateHandle(() => {
    const originalSetTimeout = window.setTimeout;
    const deferredCallbacks: (() => void)[] = [];
    window.setTimeout = (callback, delayMs, ...parameters) => {
      if (delayMs !== 0) return originalSetTimeout(callback, delayMs, ...parameters);
      deferredCallbacks.push(callback);
      return 0;
    };
    return () => {
      window.setTimeout = originalSetTimeout;
      deferredCallbacks.forEach((callback) => callback());
    };
  });
  await startTask();
  await page.getByRole('progressbar').waitFor();
  await captureState(stateName);
  await resumeHandle.evaluate((resumeTask) => resumeTask());
}
