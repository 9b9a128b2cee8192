import { yieldToEventLoop } from '@/services/yieldToEventLoop';

const SLICE_DURATION_MS = 20;

interface TimeSliceOptions {
  signal?: AbortSignal;
  onYield?: (visitedCount: number) => void;
}

/** Calls `visitItem` for each of `items`, and yields to the event loop after each time slice. */
export async function visitInTimeSlices<Item>(
  items: Iterable<Item>,
  visitItem: (item: Item) => void,
  { signal, onYield }: TimeSliceOptions,
): Promise<void> {
  let visitedCount = 0;
  let sliceDeadlineMs = 0;
  for (const item of items) {
    if (performance.now() >= sliceDeadlineMs) {
      onYield?.(visitedCount);
      await yieldToEventLoop();
      signal?.throwIfAborted();
      sliceDeadlineMs = performance.now() + SLICE_DURATION_MS;
    }
    visitItem(item);
    visitedCount++;
  }
}
