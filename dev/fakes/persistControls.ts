import type { KeyValueStorage } from '@/services/storage';

import type { FakeControl } from './fakeControl';

/** Restores each of `controls` from `storage` and saves its later changes there. */
export function persistControls(
  controls: Record<string, FakeControl>,
  storage: KeyValueStorage,
): void {
  for (const [name, control] of Object.entries(controls)) {
    const storageKey = `dev.${name}`;
    control.setValue(storage.getItem(storageKey) ?? control.getValue());
    control.subscribe(() => storage.setItem(storageKey, control.getValue()));
  }
}
