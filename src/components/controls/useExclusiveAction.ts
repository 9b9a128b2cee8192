import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/overlays/ToastProvider';

interface ExclusiveAction {
  isRunning: boolean;
  /** Never rejects: an error that `action` does not handle shows a toast. */
  runAction(): Promise<void>;
}

/** Ignores calls while the promise that `action` returned is pending, so a double tap acts once. */
export function useExclusiveAction(action: () => unknown): ExclusiveAction {
  const { t } = useTranslation();
  const toast = useToast();
  // State updates too late for a second tap in the same frame.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(): Promise<void> {
    if (isRunningRef.current) return;
    try {
      const result = action();
      if (!(result instanceof Promise)) return;

      isRunningRef.current = true;
      setIsRunning(true);
      await result;
    } catch {
      toast.showError(t('recovery.crash.title'));
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runAction };
}
