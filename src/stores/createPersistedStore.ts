import { createStore, type StoreApi } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStorage } from '@/services/storage';

const STORAGE_FORMAT_VERSION = 1;

/**
 * Returns a store that is saved in `storage` under `name`.
 * `parseState` receives the stored value, or undefined on the first launch.
 */
export function createPersistedStore<State>(
  storage: KeyValueStorage,
  name: string,
  parseState: (storedValue: unknown) => State,
): StoreApi<State> {
  return createStore<State>()(
    persist(() => parseState(undefined), {
      name,
      version: STORAGE_FORMAT_VERSION,
      storage: createJSONStorage(() => storage),
      migrate: parseState,
      merge: parseState,
    }),
  );
}
