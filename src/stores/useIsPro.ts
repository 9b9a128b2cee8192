import { useStore } from 'zustand';

import { isProActive } from '@/domain/entitlement';

import { useStores } from './stores';
import { useClockValue } from './useClockValue';

export function useIsPro(): boolean {
  const entitlement = useStore(useStores().entitlement);
  return useClockValue((now) => isProActive(entitlement, now));
}
