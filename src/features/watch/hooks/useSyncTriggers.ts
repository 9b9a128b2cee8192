import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/ServicesContext';

/** Calls `synchronize` on mount, on foreground and on each change of the watch link. */
export function useSyncTriggers(synchronize: () => void): void {
  const { watch } = useServices();
  const runSync = useEffectEvent(synchronize);

  useEffect(() => {
    const unsubscribeFromWatch = watch.subscribeToChanges(() => runSync());
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') runSync();
    });
    runSync();
    return () => {
      unsubscribeFromWatch();
      appStateSubscription.remove();
    };
  }, [watch]);
}
