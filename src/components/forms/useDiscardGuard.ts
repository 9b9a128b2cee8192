import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useDiscardPrompt } from './useDiscardPrompt';

interface DiscardGuard {
  /** Call after saving and before navigating away. */
  disableGuard(): void;
}

/** Asks before the screen closes while `hasUnsavedChanges`, by any button or gesture. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const askToDiscard = useDiscardPrompt();
  const isDisabledRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isDisabledRef.current || (await askToDiscard())) navigation.dispatch(data.action);
  });

  return {
    disableGuard() {
      isDisabledRef.current = true;
    },
  };
}
