import { useStore } from 'zustand';

import type { ReadingTimer } from '@/domain/readingTimer';

import { useStores } from './stores';

export function useActiveTimer(): ReadingTimer | null {
  return useStore(useStores().timer, (state) => state.activeTimer);
}
