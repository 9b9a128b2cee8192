import type { HostInstance } from 'react-native';

export interface ScreenReaderService {
  moveFocus(view: HostInstance): void;
  /** Speaks `message` to its end, even if the focus moves meanwhile. */
  announceWithPriority(message: string): void;
}
