import { useEffect, useEffectEvent } from 'react';

import { subscribeToForeground } from '@/services/appForeground';
import { useServices } from '@/services/ServicesContext';

/** Calls `synchronize` on mount, on foreground and on each change of the watch link. */
export function useSyncTriggers(synchronize: () => void): void {
  const { watch } = useServices();
  const runSync = useEffectEvent(synchronize);

  useEffect(() => {
    const unsubscribeFromWatch = watch.subscribeToChanges(() => runSync());
    const unsubscribeFromForeground = subscribeToForeground(() => runSync());
    runSync();
    return () => {
      unsubscribeFromWatch();
      unsubscribeFromForeground();
    };
  }, [watch]);
}
