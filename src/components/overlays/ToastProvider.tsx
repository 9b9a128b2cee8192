import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { createRequiredContext } from '@/services/createRequiredContext';

import { Toast, type ToastProps } from './Toast';

const SUCCESS_DURATION_MS = 2500;
const ERROR_DURATION_MS = 6000;

/** Each toast is also announced to the screen reader and accompanied by haptic feedback. */
interface ToastApi {
  showSuccess(message: string): void;
  showError(message: string): void;
}

const [ToastContext, useToast] = createRequiredContext<ToastApi>('ToastContext');

export { useToast };

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastProps | null>(null);

  useEffect(() => {
    if (toast === null) return;
    const timeoutId = setTimeout(
      () => setToast(null),
      toast.isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [toast]);

  const api = useMemo((): ToastApi => {
    function showToast({ message, isError }: ToastProps): void {
      setToast({ message, isError });
      AccessibilityInfo.announceForAccessibility(message);
      void notificationAsync(
        isError ? NotificationFeedbackType.Error : NotificationFeedbackType.Success,
      );
    }
    return {
      showSuccess: (message) => showToast({ message, isError: false }),
      showError: (message) => showToast({ message, isError: true }),
    };
  }, []);

  return (
    <ToastContext value={api}>
      {children}
      {toast && <Toast key={toast.message} {...toast} />}
    </ToastContext>
  );
}
