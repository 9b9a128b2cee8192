import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';

import { createRequiredContext } from '@/services/createRequiredContext';
import { useServices } from '@/services/ServicesContext';

import { useIsTopLayer } from './LayerStack';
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

const ActiveToastContext = createContext<ToastProps | null>(null);

/** Each layer is a separate window, so each has an outlet. The top one displays the toast. */
export function ToastOutlet(): ReactNode {
  const toast = use(ActiveToastContext);
  const isTopLayer = useIsTopLayer();
  return toast && isTopLayer && <Toast key={toast.message} {...toast} />;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const { screenReader } = useServices();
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
      screenReader.announceWithPriority(message);
      void notificationAsync(
        isError ? NotificationFeedbackType.Error : NotificationFeedbackType.Success,
      );
    }
    return {
      showSuccess: (message) => showToast({ message, isError: false }),
      showError: (message) => showToast({ message, isError: true }),
    };
  }, [screenReader]);

  return (
    <ToastContext value={api}>
      <ActiveToastContext value={toast}>
        {children}
        <ToastOutlet />
      </ActiveToastContext>
    </ToastContext>
  );
}
