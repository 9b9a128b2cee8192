/** Returns a signal that aborts after `timeoutMs`, or when `cancelSignal` aborts. */
export function createTimeoutSignal(timeoutMs: number, cancelSignal?: AbortSignal): AbortSignal {
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  return cancelSignal ? AbortSignal.any([cancelSignal, timeoutSignal]) : timeoutSignal;
}
