import type { TextSizeService } from '@/services/system';

import { createFakeControl, type FakeControl } from './fakeControl';

export interface FakeTextSize extends TextSizeService {
  control: FakeControl;
}

export function createFakeTextSize(): FakeTextSize {
  const control = createFakeControl(['1', '1.35', '2', '3.1']);
  return {
    control,
    getFontScale: () => Number(control.getValue()),
    subscribeToFontScale: control.subscribe,
  };
}
