import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface WrapDetection {
  /** Stays true once set, so that a layout which depends on it cannot oscillate. */
  hasWrapped: boolean;
  /** The `onLayout` of an item in a wrapping row without vertical padding or alignment. */
  detectWrap(event: LayoutChangeEvent): void;
}

/** Reports that the items of a row do not fit on one line. */
export function useWrapDetection(): WrapDetection {
  const [hasWrapped, setHasWrapped] = useState(false);
  return {
    hasWrapped,
    detectWrap({ nativeEvent }) {
      if (nativeEvent.layout.y > 0) setHasWrapped(true);
    },
  };
}
