import { useEffect } from 'react';
import { useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';

import { GENTLE_SPRING } from '@/themes/themes';

/** Returns a value that animates from 0 to 1 after mounting. */
export function useEntryProgress(): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(
    () => progress.set(withSpring(1, { ...GENTLE_SPRING, overshootClamping: true })),
    [progress],
  );
  return progress;
}
