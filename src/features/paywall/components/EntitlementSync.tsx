import { useEffect } from 'react';

import { refreshEntitlement } from '@/queries/entitlementRefresh';
import { subscribeToForeground } from '@/services/appForeground';
import { useServices } from '@/services/ServicesContext';
import { useStores } from '@/stores/stores';

/** Refreshes the cached entitlement at launch, on foreground and on a store update. */
export function EntitlementSync(): null {
  const services = useServices();
  const { entitlement } = useStores();

  useEffect(() => {
    function refreshCache(): void {
      refreshEntitlement(services, entitlement).catch(() => {
        // The cached entitlement applies until its deadline.
      });
    }

    refreshCache();
    const unsubscribeFromStore = services.billing.subscribeToUpdates(refreshCache);
    const unsubscribeFromForeground = subscribeToForeground(refreshCache);
    return () => {
      unsubscribeFromStore();
      unsubscribeFromForeground();
    };
  }, [services, entitlement]);

  return null;
}
