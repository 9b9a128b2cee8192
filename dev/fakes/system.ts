import type { Clock, IdGenerator } from '@/services/system';

export interface FakeClock extends Clock {
  /** Stops the clock at `now`. Until the first call it follows the system time. */
  setNow(now: Date): void;
}

export function createFakeClock(): FakeClock {
  let fixedTime: Date | null = null;
  return {
    getNow: () => fixedTime ?? new Date(),
    setNow(now) {
      fixedTime = now;
    },
  };
}

export function createSequentialIds(): IdGenerator {
  let idCount = 0;
  return { createId: () => `00000000-0000-4000-8000-${String(++idCount).padStart(12, '0')}` };
}
