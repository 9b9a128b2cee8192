import type { ScannerService } from '@/services/scanner';

import { createFakeControl, type FakeAction, type FakeControl } from './fakeControl';

export interface FakeScanner extends ScannerService {
  control: FakeControl<'granted' | 'denied'>;
  actions: Record<string, FakeAction>;
}

export function createFakeScanner(): FakeScanner {
  const control = createFakeControl(['granted', 'denied']);
  return {
    control,
    actions: {},
    requestPermission: async () => control.getValue(),
    ScannerView: () => null,
  };
}
