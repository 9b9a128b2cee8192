import { AccessibilityInfo } from 'react-native';

import type { ScreenReaderService } from '../screenReader';

export const deviceScreenReader: ScreenReaderService = {
  moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
  announceWithPriority: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { priority: 'high' }),
};
