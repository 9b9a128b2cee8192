import type { Clock } from '@/services/system';
import type { WatchLink } from '@/services/watch';

import { createFakeControl, type FakeAction, type FakeControl } from '../fakeControl';

export interface FakeWatch extends WatchLink {
  control: FakeControl<'connected' | 'disconnected'>;
  actions: Record<string, FakeAction>;
}

export function createFakeWatch(_clock: Clock): FakeWatch {
  return {
    control: createFakeControl(['connected', 'disconnected']),
    actions: {},
    sendSnapshot: async () => {},
  };
}
