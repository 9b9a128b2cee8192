/** Resolves in a later task, so that rendering and touch events run between batches of work. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
