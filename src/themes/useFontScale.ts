import { useSyncExternalStore } from 'react';

import { useServices } from '@/services/ServicesContext';

const LARGE_TEXT_FONT_SCALE = 1.4;

export function useFontScale(): number {
  const { textSize } = useServices();
  return useSyncExternalStore(textSize.subscribeToFontScale, textSize.getFontScale);
}

/** Returns whether the text is large enough that rows stack into columns. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_TEXT_FONT_SCALE;
}
