/** A timer made of timestamps, so that it survives backgrounding and a restart. */
export interface ReadingTimer {
  bookId: string;
  /** Epoch milliseconds of the first start. */
  startedAtMs: number;
  /** Running time before `resumedAtMs`. */
  accumulatedMs: number;
  /** Epoch milliseconds of the latest start or resume. Null while paused. */
  resumedAtMs: number | null;
}

export function startTimer(bookId: string, nowMs: number): ReadingTimer {
  return { bookId, startedAtMs: nowMs, accumulatedMs: 0, resumedAtMs: nowMs };
}

export function getElapsedMs(timer: ReadingTimer, nowMs: number): number {
  if (timer.resumedAtMs === null) return timer.accumulatedMs;
  // The device clock can be set back while the timer runs.
  return timer.accumulatedMs + Math.max(0, nowMs - timer.resumedAtMs);
}

export function pauseTimer(timer: ReadingTimer, nowMs: number): ReadingTimer {
  return { ...timer, accumulatedMs: getElapsedMs(timer, nowMs), resumedAtMs: null };
}

export function resumeTimer(timer: ReadingTimer, nowMs: number): ReadingTimer {
  return { ...timer, resumedAtMs: timer.resumedAtMs ?? nowMs };
}

/** A timer that exceeds this duration was probably left running. */
const MAX_PLAUSIBLE_MINUTES = 6 * 60;
const MS_PER_MINUTE = 60_000;

/** Returns the whole minutes to store, at least 1, or null if the reader has to enter them. */
export function getTimerMinutes(timer: ReadingTimer, nowMs: number): number | null {
  const minutes = Math.max(1, Math.round(getElapsedMs(timer, nowMs) / MS_PER_MINUTE));
  return minutes > MAX_PLAUSIBLE_MINUTES ? null : minutes;
}
