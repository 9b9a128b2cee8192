import { useEffect, useRef } from 'react';

interface Cancellation {
  /** Returns the signal for a new operation. It aborts on `cancelOperation` and on unmount. */
  createSignal(): AbortSignal;
  cancelOperation(): void;
}

export function useCancellation(): Cancellation {
  const controllerRef = useRef<AbortController | null>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    createSignal() {
      controllerRef.current = new AbortController();
      return controllerRef.current.signal;
    },
    cancelOperation: () => controllerRef.current?.abort(),
  };
}
