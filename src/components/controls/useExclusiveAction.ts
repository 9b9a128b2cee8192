import { useRef, useState } from 'react';

interface ExclusiveAction {
  isRunning: boolean;
  runAction(): Promise<void>;
}

/** Ignores calls while the promise that `action` returned is pending, so a double tap acts once. */
export function useExclusiveAction(action: () => unknown): ExclusiveAction {
  // State updates too late for a second tap in the same frame.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(): Promise<void> {
    if (isRunningRef.current) return;
    const result = action();
    if (!(result instanceof Promise)) return;

    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await result;
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runAction };
}
