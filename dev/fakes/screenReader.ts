import type { HostInstance } from 'react-native';

import type { ScreenReaderService } from '@/services/screenReader';

export interface FakeScreenReader extends ScreenReaderService {
  announcements: string[];
  getFocusedView(): HostInstance | null;
}

export function createFakeScreenReader(): FakeScreenReader {
  const announcements: string[] = [];
  let focusedView: HostInstance | null = null;
  return {
    announcements,
    getFocusedView: () => focusedView,
    moveFocus(view) {
      focusedView = view;
    },
    announceWithPriority(message) {
      announcements.push(message);
    },
  };
}
