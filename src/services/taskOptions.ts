/** The options of a long-running operation. */
export interface TaskOptions {
  /** The operation rejects soon after it aborts. */
  signal: AbortSignal;
  /** `fraction` is between 0 and 1. */
  onProgress(fraction: number): void;
}
