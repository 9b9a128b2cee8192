import type { TourContext } from './tours/tour';

/** Captures the task that `startTask` starts, by suspending it at `yieldToEventLoop`. */
export async function captureRunningTask(
  { page, t, captureState }: TourContext,
  stateName: string,
  startTask: () => Promise<void>,
) {
  const resumeHandle = await page.evaluateHandle(() => {
    const originalSetTimeout = window.setTimeout;
    const deferredCallbacks: (() => void)[] = [];
    window.setTimeout = (callback, delayMs, ...parameters) => {
      const isTaskYield = new Error().stack.includes('yieldToEventLoop');
      if (!isTaskYield) return originalSetTimeout(callback, delayMs, ...parameters);
      deferredCallbacks.push(callback);
      return 0;
    };
    return () => {
      window.setTimeout = originalSetTimeout;
      deferredCallbacks.forEach((callback) => callback());
    };
  });
  await startTask();
  await page.getByRole('button', { name: t('common.cancel') }).waitFor();
  await captureState(stateName);
  await resumeHandle.evaluate((resumeTask) => resumeTask());
}
