import type { ConnectivityService } from '@/services/system';

import { createFakeControl, type FakeControl } from './fakeControl';

export interface FakeConnectivity extends ConnectivityService {
  control: FakeControl<'online' | 'offline'>;
}

export function createFakeConnectivity(): FakeConnectivity {
  const control = createFakeControl(['online', 'offline']);
  return { control, isConnected: async () => control.getValue() === 'online' };
}
