import { createContext, type RefObject } from 'react';
import type { HostInstance } from 'react-native';

export type ViewRef = RefObject<HostInstance | null>;

/** The screens are the root layer, and each open overlay is a layer above it. */
export interface Layer {
  /** Sets the view that gets the screen reader's focus when this layer becomes the top one. */
  setFocusTarget(viewRef: ViewRef): void;
  /** Returns null if there is no target, or if it has unmounted. */
  getFocusTarget(): HostInstance | null;
}

export function createLayer(initialTargetRef?: ViewRef): Layer {
  let targetRef = initialTargetRef;
  return {
    setFocusTarget(viewRef) {
      targetRef = viewRef;
    },
    getFocusTarget: () => targetRef?.current ?? null,
  };
}

/** The layer that contains a component. */
export const LayerContext = createContext<Layer | null>(null);
