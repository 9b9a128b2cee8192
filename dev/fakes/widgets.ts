import type { WidgetService, WidgetSnapshot } from '@/services/widgets';

interface FakeWidgets extends WidgetService {
  /** Every snapshot written, oldest first. */
  snapshots: WidgetSnapshot[];
}

export function createFakeWidgets(): FakeWidgets {
  const snapshots: WidgetSnapshot[] = [];
  return {
    snapshots,
    async writeSnapshot(snapshot) {
      snapshots.push(snapshot);
    },
  };
}
