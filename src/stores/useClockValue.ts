import { useSyncExternalStore } from 'react';

import { toLocalDate, type LocalDate } from '@/domain/localDate';
import { subscribeToForeground } from '@/services/appForeground';
import { useServices } from '@/services/ServicesContext';
import type { Unsubscribe } from '@/services/system';

const POLL_INTERVAL_MS = 60_000;

function subscribeToClock(listener: () => void): Unsubscribe {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  const unsubscribeFromForeground = subscribeToForeground(listener);
  return () => {
    clearInterval(intervalId);
    unsubscribeFromForeground();
  };
}

/** Returns a primitive derived from the time. Re-evaluated each minute and on foreground. */
export function useClockValue<T extends string | number | boolean>(
  selectValue: (now: Date) => T,
): T {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToClock, () => selectValue(clock.getNow()));
}

export function useToday(): LocalDate {
  return useClockValue(toLocalDate);
}
